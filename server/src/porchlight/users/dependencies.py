"""FastAPI dependencies that identify the caller."""

from typing import Annotated
from uuid import UUID, uuid5

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from porchlight.core.context import RequestContext
from porchlight.core.errors import UnauthenticatedError
from porchlight.users.errors import AccountRestrictedError, ProfileRequiredError
from porchlight.users.models import User, UserStatus
from porchlight.users.sessions import Principal, authenticate_token

bearer_scheme = HTTPBearer(auto_error=False)


async def get_principal(
    context: RequestContext,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("Authorization header with a bearer token is missing")
    return await authenticate_token(context, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_user_of_any_status(principal: CurrentPrincipal) -> User:
    if principal.user is None:
        raise ProfileRequiredError("session has no profile")
    return principal.user


# For what a suspended member may still do: close a safety plan, export data, delete the account.
UserOfAnyStatus = Annotated[User, Depends(get_user_of_any_status)]


async def get_active_user(user: UserOfAnyStatus) -> User:
    if user.status != UserStatus.ACTIVE:
        raise AccountRestrictedError(f"account has status={user.status}")
    return user


CurrentUser = Annotated[User, Depends(get_active_user)]


async def derive_row_id(
    context: RequestContext, user: CurrentUser, idempotency_key: Annotated[UUID, Header()]
) -> UUID:
    """Derive a new row's id from the `Idempotency-Key` header, so that a retry finds that row."""
    row_id = uuid5(user.id, str(idempotency_key))
    await context.acquire_lock(str(row_id))
    return row_id


IdempotentRowId = Annotated[UUID, Depends(derive_row_id)]
