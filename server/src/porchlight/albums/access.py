from uuid import UUID

from porchlight.core.context import Context
from porchlight.core.errors import ForbiddenError, NotFoundError
from porchlight.gatherings.access import is_attendee, select_gatherings
from porchlight.gatherings.models import Gathering
from porchlight.users.models import User


async def get_attended_gathering(context: Context, viewer: User, gathering_id: UUID) -> Gathering:
    """Raise NotFoundError for a hidden gathering, and ForbiddenError for a non-attendee."""
    result = await context.session.execute(
        select_gatherings(viewer.id)
        .with_only_columns(Gathering, is_attendee(viewer.id))
        .where(Gathering.id == gathering_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"gathering_id={gathering_id} not found")
    gathering, has_attended = row
    if not has_attended:
        raise ForbiddenError(f"caller is not checked in to gathering_id={gathering_id}")
    return gathering
