"""These routes scan the whole list, so they are synchronous and run in FastAPI's thread pool."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query

from porchlight.core.geohash import Geohash, get_cell_centre
from porchlight.localities import catalogue
from porchlight.localities.schemas import Locality, serialize_locality
from porchlight.users.dependencies import get_active_user

router = APIRouter(
    prefix="/localities", tags=["localities"], dependencies=[Depends(get_active_user)]
)


@router.get("")
def search_localities(query: Annotated[str, Query(max_length=100)]) -> list[Locality]:
    return [serialize_locality(row) for row in catalogue.search_localities(query)]


@router.get("/nearest")
def get_nearest_locality(geohash: Annotated[Geohash, Query()]) -> Locality:
    return serialize_locality(catalogue.find_nearest_locality(get_cell_centre(geohash)))
