from fastapi import APIRouter

from porchlight.account_lifecycle import pages, restrictions
from porchlight.core.context import RequestContext
from porchlight.users.dependencies import UserOfAnyStatus

router = APIRouter(tags=["account"])
router.include_router(pages.router)


@router.delete("/me/warning", status_code=204)
async def acknowledge_warning(user: UserOfAnyStatus) -> None:
    user.warning_reason = None


@router.post("/me/deletion", status_code=204)
async def request_deletion(context: RequestContext, user: UserOfAnyStatus) -> None:
    await restrictions.request_deletion(context, user)


@router.delete("/me/deletion", status_code=204)
async def cancel_deletion(context: RequestContext, user: UserOfAnyStatus) -> None:
    await restrictions.cancel_deletion(context, user)
