from fastapi import APIRouter

from porchlight.auth import codes
from porchlight.auth.dependencies import ClientAddress
from porchlight.auth.schemas import CodeRequest, CodeSent, SessionToken, VerifyRequest
from porchlight.core.context import RequestContext
from porchlight.core.identifiers import normalize_identifier
from porchlight.realtime.revocation import revoke_sessions
from porchlight.users.bans import check_not_banned
from porchlight.users.dependencies import CurrentPrincipal
from porchlight.users.models import AuthSession
from porchlight.users.sessions import create_session

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def request_code(
    body: CodeRequest, context: RequestContext, client_address: ClientAddress
) -> CodeSent:
    identifier = normalize_identifier(body.identifier, body.region)
    await codes.send_code(context, identifier, client_address)
    return CodeSent(identifier=identifier)


@router.post("/verify")
async def verify_code(body: VerifyRequest, context: RequestContext) -> SessionToken:
    identifier = normalize_identifier(body.identifier, body.region)
    await codes.consume_code(context, identifier, body.code)
    await check_not_banned(context, identifier)
    return SessionToken(token=create_session(context, identifier))


@router.delete("/session", status_code=204)
async def sign_out(context: RequestContext, principal: CurrentPrincipal) -> None:
    await revoke_sessions(context, AuthSession.id == principal.session.id)


@router.delete("/other-sessions", status_code=204)
async def sign_out_other_devices(context: RequestContext, principal: CurrentPrincipal) -> None:
    await revoke_sessions(
        context,
        AuthSession.identifier == principal.session.identifier,
        AuthSession.id != principal.session.id,
    )
