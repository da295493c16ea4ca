from fastapi import APIRouter

from porchlight.listings import service  # noqa: F401

router = APIRouter(tags=["listings"])
