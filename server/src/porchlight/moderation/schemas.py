from typing import Annotated

from porchlight.core.schemas import limit_text
from porchlight.moderation.models import ReportReason
from porchlight.relationships.schemas import TargetReference


class ReportInput(TargetReference):
    reason: ReportReason
    details: Annotated[str, limit_text(1000, min_length=0)] = ""
    should_block: bool = False
