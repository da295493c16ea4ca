"""Sending, accepting and ignoring responses."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from porchlight.connections.models import Connection, ConnectionSource
from porchlight.connections.service import connect_users, find_connection_between
from porchlight.core.context import Context
from porchlight.core.errors import ConflictError, ForbiddenError, NotFoundError
from porchlight.core.rate_limits import RateLimit
from porchlight.listings.errors import AlreadyRespondedError, ListingResponseLimitError
from porchlight.listings.models import Listing, ListingResponse, ListingResponseState
from porchlight.listings.queries import get_listing, select_received_responses
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent, notify_user
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.users.models import User
from porchlight.users.visibility import lock_user_pair

RESPONSE_LIMIT = RateLimit(30, timedelta(days=1), ListingResponseLimitError)


def create_response_notice(sender: User) -> NotificationContent:
    return NotificationContent(
        "You have a reply",
        f"{sender.alias} wrote to you.",
        NotificationTarget.LISTING_RESPONSES,
        actor_id=sender.id,
    )


async def send_response(context: Context, sender: User, listing_id: UUID, text: str) -> None:
    """Store the sender's only response. Repeating the same `text` is a retry, and does nothing."""
    owner_id = (await get_listing(context, sender, listing_id)).owner.id
    if owner_id == sender.id:
        raise ForbiddenError(f"listing_id={listing_id} belongs to the sender")
    await lock_user_pair(context, sender.id, owner_id)
    # The row lock keeps the listing from being deleted before the response is inserted.
    await context.session.execute(
        select(Listing.id).where(Listing.id == listing_id).with_for_update(read=True)
    )

    if sent_response := (await get_listing(context, sender, listing_id)).sent_response:
        if sent_response.text != text:
            raise AlreadyRespondedError(f"listing_id={listing_id} has a response from the sender")
        return
    await RESPONSE_LIMIT.consume(context, sender.id)
    context.session.add(
        ListingResponse(listing_id=listing_id, from_id=sender.id, text=text, created_at=context.now)
    )
    notify_user(context, owner_id, create_response_notice(sender))


async def lock_received_response(
    context: Context, owner: User, response_id: UUID
) -> ListingResponse:
    """Lock the pair before the row, which is the order in which a block takes its locks."""
    statement = select_received_responses(owner.id).where(ListingResponse.id == response_id)
    sender_id = await context.session.scalar(statement.with_only_columns(ListingResponse.from_id))
    if sender_id:
        await lock_user_pair(context, owner.id, sender_id)
    response: ListingResponse | None = await context.session.scalar(
        statement.with_for_update(of=ListingResponse)
    )
    if response is None:
        raise NotFoundError(f"response_id={response_id} not found")
    return response


async def accept_response(context: Context, owner: User, response_id: UUID) -> Connection:
    response = await lock_received_response(context, owner, response_id)
    if response.state == ListingResponseState.IGNORED:
        # Blocking and removing a connection also set this state, to withdraw the sender's consent.
        raise ConflictError(f"response_id={response_id} has state={response.state}")
    if response.state == ListingResponseState.ACCEPTED:
        # A response is consent for one connection: it cannot restore one that was removed.
        connection = await find_connection_between(context, owner.id, response.from_id)
        if connection is None:
            raise ConflictError(f"response_id={response_id} has state={response.state}")
        return connection

    response.state = ListingResponseState.ACCEPTED
    # connect_users sends no notification when the pair is already connected.
    emit_to_user(context, response.from_id, StateChangedEvent())
    return await connect_users(context, owner, response.from_id, ConnectionSource.LISTING)


async def ignore_response(context: Context, owner: User, response_id: UUID) -> None:
    """The sender gets no notification or event."""
    response = await lock_received_response(context, owner, response_id)
    if response.state == ListingResponseState.ACCEPTED:
        raise ConflictError(f"response_id={response_id} has state={response.state}")
    response.state = ListingResponseState.IGNORED
