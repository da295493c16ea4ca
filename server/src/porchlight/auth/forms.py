"""What the web pages that ask for a one-time code share."""

import math
from typing import Annotated

from fastapi import Form

from porchlight.core.errors import ApiError

FormText = Annotated[str, Form()]

ERROR_SENTENCES = {
    "invalid_email": "That doesn’t look like an e-mail address.",
    "invalid_phone": "Enter an e-mail address, or a phone number with its country code.",
    "wrong_code": "That code isn’t right. Check it and try again.",
    "code_expired": "That code has expired. Ask for a new one.",
}


def describe_code_error(error: ApiError) -> str:
    """Return the sentence for an error of `normalize_identifier`, `send_code` or `consume_code`."""
    if error.retry_after_seconds:
        minute_count = math.ceil(error.retry_after_seconds / 60)
        unit = "minute" if minute_count == 1 else "minutes"
        return f"Too many tries. Try again in {minute_count} {unit}."
    return ERROR_SENTENCES.get(error.code, "We couldn’t send the code. Please try again shortly.")
