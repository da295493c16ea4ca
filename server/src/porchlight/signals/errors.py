from porchlight.core.errors import ConflictError, RateLimitError


class SignalInactiveError(ConflictError):
    code = "signal_inactive"


class WaveLimitError(RateLimitError):
    code = "wave_limit"


class CellChangeLimitError(RateLimitError):
    code = "cell_change_limit"
