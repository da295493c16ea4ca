"""Normalizes e-mail addresses and phone numbers, so that each spelling gives one value."""

import unicodedata

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from porchlight.core.errors import InvalidInputError


class InvalidEmailError(InvalidInputError):
    code = "invalid_email"


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_phone(text: str, region: str | None, *, field: str) -> str:
    """Return the number in E.164. `region` is used for a number in national format."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError(f"{field} is not a phone number", field=field) from error
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneError(f"{field} is not in any numbering plan", field=field)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_identifier(text: str, region: str | None) -> str:
    text = unicodedata.normalize("NFKC", text).strip()
    if not is_email(text):
        return normalize_phone(text, region, field="identifier")
    try:
        return validate_email(text, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise InvalidEmailError(
            "identifier is not an e-mail address", field="identifier"
        ) from error
