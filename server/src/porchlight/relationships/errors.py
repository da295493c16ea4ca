from porchlight.core.errors import InvalidInputError


class OwnTargetError(InvalidInputError):
    code = "own_target"
