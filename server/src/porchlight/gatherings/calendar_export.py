"""A gathering as an iCalendar (RFC 5545) file."""

from uuid import UUID

from icalendar import Calendar, Event

from porchlight.core.context import Context
from porchlight.gatherings.access import get_gathering_view
from porchlight.gatherings.serializers import can_see_venue, serialize_public
from porchlight.users.models import User


async def export_calendar(context: Context, viewer: User, gathering_id: UUID) -> bytes:
    """The UID is constant and SEQUENCE rises with each edit, so a new import updates the event.

    Arrival instructions are omitted, because calendars are often shared.
    """
    view = await get_gathering_view(context, viewer, gathering_id)
    gathering = view.gathering
    public = serialize_public(context, viewer, view)
    location = public.neighbourhood
    if can_see_venue(viewer, view):
        location = f"{gathering.address}, {location}"

    event = Event()
    event.add("uid", str(gathering.id))
    event.add("sequence", gathering.revision)
    event.add("dtstamp", context.now)
    event.add("dtstart", gathering.start_at)
    event.add("dtend", gathering.end_at)
    event.add("summary", public.title)
    event.add("description", public.description)
    event.add("location", location)
    event.add("status", "CANCELLED" if gathering.cancelled_at else "CONFIRMED")

    calendar = Calendar()
    calendar.add("prodid", "-//Porchlight//Gatherings//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
