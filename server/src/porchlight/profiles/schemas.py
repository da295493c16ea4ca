import unicodedata
from datetime import date, datetime
from typing import Annotated, Literal, Self
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from porchlight.core.schemas import Schema, limit_text
from porchlight.users.interests import Interest
from porchlight.users.schemas import OwnProfile

TIME_ZONE_NAMES = available_timezones()


def check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("not an IANA time zone name")
    return name


def check_distinct(interests: list[Interest]) -> list[Interest]:
    if len(set(interests)) < len(interests):
        raise ValueError("an interest is listed twice")
    return interests


def normalize_to_nfc(value: object) -> object:
    """Run before the length check: some keyboards send an accented letter as two code points."""
    return unicodedata.normalize("NFC", value) if isinstance(value, str) else value


DistinctInterests = Annotated[list[Interest], AfterValidator(check_distinct)]


class TimeZoneInput(Schema):
    time_zone: Annotated[str, AfterValidator(check_time_zone)]


class AgeCheck(TimeZoneInput):
    birth_date: date


class ProfileInput(Schema):
    alias: Annotated[str, limit_text(20, min_length=3), BeforeValidator(normalize_to_nfc)]
    bio: Annotated[str, limit_text(500, min_length=0), BeforeValidator(normalize_to_nfc)]
    interests: DistinctInterests = Field(min_length=2, max_length=6)
    public_interests: DistinctInterests = Field(min_length=2, max_length=2)

    @model_validator(mode="after")
    def check_public_interests(self) -> Self:
        if not set(self.public_interests) <= set(self.interests):
            raise ValueError("publicInterests is not a subset of interests")
        return self


class SignUpInput(ProfileInput, AgeCheck):
    terms_accepted: Literal[True]


class Account(Schema):
    profile: OwnProfile | None
    support_email: str
    server_time: datetime
