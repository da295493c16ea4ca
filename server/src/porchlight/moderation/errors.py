from porchlight.core.errors import RateLimitError


class ReportLimitError(RateLimitError):
    code = "report_limit"
