from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from porchlight.core.context import RequestContext
from porchlight.core.geohash import Geohash6
from porchlight.core.pagination import Page, Pagination
from porchlight.signals import service, waves
from porchlight.signals.schemas import (
    NearbySignal,
    ReceivedWave,
    SignalInput,
    SignalStatus,
    WaveInput,
    WaveResult,
)
from porchlight.users.dependencies import CurrentUser

router = APIRouter(tags=["signals"])


@router.get("/me/signal")
async def get_own_signal(context: RequestContext, user: CurrentUser) -> SignalStatus:
    signal = await service.find_active_signal(context, user.id)
    return SignalStatus.model_validate({"signal": signal})


@router.put("/me/signal")
async def start_signal(
    body: SignalInput, context: RequestContext, user: CurrentUser
) -> SignalStatus:
    signal = await service.start_signal(context, user, body.geohash)
    return SignalStatus.model_validate({"signal": signal})


@router.delete("/me/signal", status_code=204)
async def end_signal(context: RequestContext, user: CurrentUser) -> None:
    await service.end_signal(context, user.id)


@router.get("/signals")
async def list_nearby_signals(
    geohash: Annotated[Geohash6, Query()],
    context: RequestContext,
    user: CurrentUser,
    page: Pagination,
) -> Page[NearbySignal]:
    """Also subscribes the caller's sockets to `signal:nearby` for ten minutes."""
    return await service.list_nearby_signals(context, user, geohash, page)


@router.post("/signals/{signal_id}/waves")
async def send_wave(
    signal_id: UUID, body: WaveInput, context: RequestContext, user: CurrentUser
) -> WaveResult:
    connection = await waves.send_wave(context, user, signal_id, body.line)
    return WaveResult(connection_id=connection.id if connection else None)


@router.get("/me/waves")
async def list_received_waves(
    context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[ReceivedWave]:
    return await waves.list_received_waves(context, user, page)
