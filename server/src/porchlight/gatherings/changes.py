"""Tells the seated guests what an edit changed."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from porchlight.core.context import Context
from porchlight.core.rate_limits import RateLimit
from porchlight.gatherings import notices
from porchlight.gatherings.access import list_seated_guests
from porchlight.gatherings.errors import GatheringChangeLimitError
from porchlight.gatherings.models import Gathering
from porchlight.notifications.service import notify_user, notify_user_on_all_channels
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.users.models import User

# Each change of time or address sends every guest an e-mail or SMS.
CHANGE_LIMIT = RateLimit(10, timedelta(days=1), GatheringChangeLimitError)


@dataclass(frozen=True)
class GatheringSnapshot:
    schedule: tuple[datetime, datetime]
    location: tuple[str, int, float | None, float | None]
    arrival_instructions: str
    rules_version: int


def create_snapshot(gathering: Gathering) -> GatheringSnapshot:
    return GatheringSnapshot(
        schedule=(gathering.start_at, gathering.end_at),
        location=(gathering.address, gathering.locality_id, gathering.lat, gathering.lng),
        arrival_instructions=gathering.arrival_instructions,
        rules_version=gathering.rules_version,
    )


async def notify_guests_of_changes(
    context: Context, host: User, gathering: Gathering, previous: GatheringSnapshot
) -> None:
    """Send each seated guest at most one notification, however many fields changed."""
    guests = await list_seated_guests(context, host, gathering.id)
    current = create_snapshot(gathering)
    if current == previous:
        for guest in guests:
            emit_to_user(context, guest.id, StateChangedEvent())
        return

    is_rescheduled = current.schedule != previous.schedule
    is_relocated = current.location != previous.location
    notice = notices.create_change_notice(
        gathering,
        is_rescheduled=is_rescheduled,
        is_relocated=is_relocated,
        has_new_instructions=current.arrival_instructions != previous.arrival_instructions,
        has_new_rules=current.rules_version != previous.rules_version,
    )
    is_urgent = is_rescheduled or is_relocated
    if guests and is_urgent:
        await CHANGE_LIMIT.consume(context, gathering.id)
    for guest in guests:
        if is_urgent:
            notify_user_on_all_channels(context, guest, notice)
        else:
            notify_user(context, guest.id, notice)
