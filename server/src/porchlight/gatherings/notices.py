"""The notifications that gatherings send."""

from porchlight.gatherings.models import Gathering
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent
from porchlight.users.models import User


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
