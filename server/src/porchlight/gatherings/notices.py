"""The notifications that gatherings send."""

from zoneinfo import ZoneInfo

from porchlight.gatherings.models import Gathering
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent
from porchlight.users.models import User


def format_schedule(gathering: Gathering) -> str:
    """Return text such as "Thursday 14 January, 19:30 to 22:30", in the gathering's time zone."""
    time_zone = ZoneInfo(gathering.time_zone)
    start, end = gathering.start_at.astimezone(time_zone), gathering.end_at.astimezone(time_zone)
    return f"{start:%A} {start.day} {start:%B, %H:%M} to {end:%H:%M}"


def create_guest_notice(gathering: Gathering, title: str, body: str) -> NotificationContent:
    return NotificationContent(
        title, body, NotificationTarget.GATHERING, gathering.id, actor_id=gathering.host_id
    )


def create_request_notice(gathering: Gathering, guest: User) -> NotificationContent:
    return NotificationContent(
        "Someone would like to come",
        f"{guest.alias} asked for a seat at “{gathering.title}”.",
        NotificationTarget.GUEST_LIST,
        gathering.id,
        actor_id=guest.id,
    )


def create_approval_notice(gathering: Gathering) -> NotificationContent:
    return create_guest_notice(
        gathering, "You’re in", f"You have a seat at “{gathering.title}”. Open it for the address."
    )


def create_decline_notice(gathering: Gathering) -> NotificationContent:
    return create_guest_notice(
        gathering, "Not this time", f"The host can’t offer you a seat at “{gathering.title}”."
    )


def create_cancellation_notice(gathering: Gathering) -> NotificationContent:
    # No actor_id: guests must still see this when the host was suspended or has left.
    return NotificationContent(
        "Gathering cancelled",
        f"“{gathering.title}” is cancelled.",
        NotificationTarget.GATHERING,
        gathering.id,
    )


def create_invitation_notice(gathering: Gathering, host: User) -> NotificationContent:
    return create_guest_notice(
        gathering, "You’re invited", f"{host.alias} invited you to “{gathering.title}”."
    )


def create_free_seat_notice(gathering: Gathering) -> NotificationContent:
    return create_guest_notice(
        gathering, "A seat has opened", f"There’s room at “{gathering.title}”. Ask while it lasts."
    )


def create_announcement_notice(gathering: Gathering) -> NotificationContent:
    # The announcement's body may contain the address, so it stays off the lock screen.
    return create_guest_notice(
        gathering,
        "A note from your host",
        f"There’s news about “{gathering.title}”. Open it to read more.",
    )


def create_change_notice(
    gathering: Gathering,
    *,
    is_rescheduled: bool,
    is_relocated: bool,
    has_new_instructions: bool,
    has_new_rules: bool,
) -> NotificationContent:
    sentences = [f"“{gathering.title}” has changed."]
    if is_rescheduled:
        sentences.append(f"It’s now on {format_schedule(gathering)}.")
    if is_relocated:
        sentences.append("Open it for the new address.")
    if has_new_instructions:
        sentences.append("There are new arrival instructions.")
    if has_new_rules:
        sentences.append("Please accept the new house rules before you check in.")
    return create_guest_notice(gathering, "A change of plan", " ".join(sentences))
