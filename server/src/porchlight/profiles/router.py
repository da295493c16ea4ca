from fastapi import APIRouter

from porchlight.core.context import RequestContext
from porchlight.profiles import service
from porchlight.profiles.schemas import Account, AgeCheck, ProfileInput, SignUpInput, TimeZoneInput
from porchlight.users.dependencies import CurrentPrincipal, CurrentUser, UserOfAnyStatus
from porchlight.users.schemas import OwnProfile

router = APIRouter(prefix="/me", tags=["profiles"])


@router.get("")
async def get_account(context: RequestContext, principal: CurrentPrincipal) -> Account:
    return Account(
        profile=OwnProfile.model_validate(principal.user) if principal.user else None,
        support_email=context.settings.support_email,
        server_time=context.now,
    )


@router.post("/age-check", status_code=204)
async def check_age(body: AgeCheck, context: RequestContext, principal: CurrentPrincipal) -> None:
    await service.check_age(context, principal, body)


@router.post("/profile", status_code=201)
async def create_profile(
    body: SignUpInput, context: RequestContext, principal: CurrentPrincipal
) -> OwnProfile:
    return OwnProfile.model_validate(await service.create_profile(context, principal, body))


@router.put("/profile")
async def update_profile(
    body: ProfileInput, context: RequestContext, user: CurrentUser
) -> OwnProfile:
    await service.update_profile(context, user, body)
    return OwnProfile.model_validate(user)


@router.put("/time-zone", status_code=204)
async def update_time_zone(body: TimeZoneInput, user: UserOfAnyStatus) -> None:
    user.time_zone = body.time_zone
