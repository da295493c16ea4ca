from porchlight.core.schemas import Schema
from porchlight.localities.catalogue import LocalityRow
from porchlight.localities.emergency_numbers import get_emergency_number


class Locality(Schema):
    id: int
    name: str
    region: str
    country: str
    lat: float
    lng: float
    time_zone: str
    emergency_number: str


def serialize_locality(row: LocalityRow) -> Locality:
    return Locality.model_validate(
        {**row._asdict(), "emergency_number": get_emergency_number(row.country_code)}
    )
