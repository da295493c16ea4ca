from fastapi import APIRouter

from porchlight.core.context import RequestContext
from porchlight.moderation import reports
from porchlight.moderation.console import router as console_router
from porchlight.moderation.schemas import ReportInput
from porchlight.users.dependencies import CurrentUser, IdempotentRowId

router = APIRouter(tags=["moderation"])
router.include_router(console_router.router)


@router.post("/reports", status_code=204)
async def create_report(
    body: ReportInput, context: RequestContext, user: CurrentUser, row_id: IdempotentRowId
) -> None:
    await reports.create_report(context, user, row_id, body)
