"""The base class and field types of all request, response and event schemas."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def limit_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    """Constrain typed text: trimmed, counted in code points, and free of NUL.

    PostgreSQL cannot store NUL. Use as `Annotated[str, limit_text(80)]`.
    """
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
