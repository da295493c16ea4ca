from porchlight.core.errors import ConflictError, ForbiddenError, InvalidInputError


class ProfileRequiredError(ForbiddenError):
    code = "profile_required"


class AccountRestrictedError(ForbiddenError):
    code = "account_restricted"


class UnderageError(ForbiddenError):
    code = "underage"


class IdentifierBannedError(ForbiddenError):
    code = "identifier_banned"


class InvalidBirthDateError(InvalidInputError):
    code = "invalid_birth_date"


class AliasTakenError(ConflictError):
    code = "alias_taken"


class AliasInvisibleCharacterError(InvalidInputError):
    code = "alias_invisible_character"


class AliasMixedScriptsError(InvalidInputError):
    code = "alias_mixed_scripts"
