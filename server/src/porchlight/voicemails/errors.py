from porchlight.core.errors import ConflictError, InvalidInputError


class UnreadableAudioError(InvalidInputError):
    code = "unreadable_audio"


class VoicemailTooShortError(InvalidInputError):
    code = "voicemail_too_short"


class VoicemailTooLongError(InvalidInputError):
    code = "voicemail_too_long"


class VoicemailExistsError(ConflictError):
    code = "voicemail_exists"


class VoicemailClosedError(ConflictError):
    code = "voicemail_closed"
