from porchlight.core.errors import ConflictError


class OpenSafetyPlanError(ConflictError):
    code = "deletion_blocked_by_safety_plan"
