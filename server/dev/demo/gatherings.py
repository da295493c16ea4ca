import tomllib
from datetime import datetime, time, timedelta
from pathlib import Path
from uuid import uuid4
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from dev.demo.members import TIME_ZONE, Members
from porchlight.core.context import Context
from porchlight.gatherings.invites import set_invite_state
from porchlight.gatherings.models import (
    Announcement,
    Gathering,
    GatheringType,
    GatheringVisibility,
    Invite,
    InviteState,
)
from porchlight.gatherings.schemas import GatheringInput, Pin
from porchlight.gatherings.service import apply_input, cancel_gathering
from porchlight.localities.catalogue import get_locality

DATA_PATH = Path(__file__).with_suffix(".toml")
DURATION = timedelta(hours=3)


class DemoGathering(BaseModel):
    title: str
    type: GatheringType
    host: str
    day_offset: int
    start_hour: float | None = None
    locality_id: int
    address: str
    arrival_instructions: str = ""
    capacity: int
    description: str
    rules: list[str]
    guests: list[str]
    requests: dict[str, str] = {}
    announcements: list[str] = []
    invite_code: str | None = None
    is_invite_only: bool = False
    is_cancelled: bool = False


def get_start(context: Context, demo: DemoGathering) -> datetime:
    now = context.now.astimezone(ZoneInfo(TIME_ZONE))
    if demo.start_hour is None:
        return now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0) - timedelta(
            minutes=30
        )
    midnight = datetime.combine(now.date(), time(), now.tzinfo)
    start = midnight + timedelta(days=demo.day_offset, hours=demo.start_hour)
    # Today's gathering moves to tomorrow once its hour is near.
    is_too_soon = demo.day_offset == 0 and start < now + timedelta(hours=2)
    return start + timedelta(days=is_too_soon)


def create_gathering(
    context: Context, members: Members, demo: DemoGathering, index: int
) -> Gathering:
    locality = get_locality(demo.locality_id)
    values = GatheringInput(
        **demo.model_dump(include=set(GatheringInput.model_fields)),
        start_date=context.now.date() + timedelta(days=2),
        start_time=time(12),
        end_time=time(15),
        neighbourhood=locality.name,
        pin=Pin(lat=locality.lat + index % 5 / 1000, lng=locality.lng + index % 7 / 500),
        phones_away_suggested=demo.rules[0].startswith("Phones"),
        visibility=GatheringVisibility.INVITE
        if demo.is_invite_only
        else GatheringVisibility.PUBLIC,
    )
    gathering = Gathering(id=uuid4(), host_id=members[demo.host].id, created_at=context.now)
    apply_input(context, gathering, values)
    # Set afterwards, because apply_input refuses a start in the past.
    gathering.start_at = get_start(context, demo)
    gathering.end_at = gathering.start_at + DURATION
    if demo.invite_code:
        gathering.invite_code = demo.invite_code
    return gathering


def add_announcements(context: Context, demo: DemoGathering, gathering: Gathering) -> None:
    context.session.add_all(
        Announcement(
            gathering_id=gathering.id,
            author_id=gathering.host_id,
            body=body,
            created_at=context.now - timedelta(hours=2 + 20 * index),
        )
        for index, body in enumerate(demo.announcements)
    )


def add_invites(
    context: Context, members: Members, demo: DemoGathering, gathering: Gathering
) -> None:
    seated_state = (
        InviteState.CHECKED_IN if gathering.end_at < context.now else InviteState.APPROVED
    )
    for index, alias in enumerate([*demo.guests, *demo.requests]):
        invite = Invite(
            gathering_id=gathering.id,
            user_id=members[alias].id,
            state=InviteState.REQUESTED,
            note=demo.requests.get(alias, ""),
            accepted_rules_version=gathering.rules_version,
            rules_accepted_at=context.now,
            requested_at=context.now - timedelta(hours=24 - index),
        )
        if alias in demo.guests:
            set_invite_state(gathering, invite, seated_state)
        context.session.add(invite)


async def seed_gatherings(context: Context, members: Members) -> None:
    rows = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))["gatherings"]
    for index, row in enumerate(rows):
        demo = DemoGathering.model_validate(row)
        gathering = create_gathering(context, members, demo, index)
        context.session.add(gathering)
        await context.session.flush()
        add_invites(context, members, demo, gathering)
        add_announcements(context, demo, gathering)
        if demo.is_cancelled:
            await cancel_gathering(context, gathering)
