from typing import Annotated

from porchlight.core.schemas import CountryCode, Schema, limit_text


class CodeRequest(Schema):
    identifier: Annotated[str, limit_text(254)]
    region: CountryCode | None = None
    """The device's region, for a phone number in national format."""


class VerifyRequest(CodeRequest):
    code: Annotated[str, limit_text(32)]


class CodeSent(Schema):
    identifier: str


class SessionToken(Schema):
    token: str
