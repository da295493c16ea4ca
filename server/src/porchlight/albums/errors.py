from porchlight.core.errors import ConflictError, InvalidInputError, RateLimitError


class InvalidPhotoError(InvalidInputError):
    code = "invalid_photo"


class PixelLimitError(InvalidInputError):
    code = "photo_pixel_limit"


class PhotoLimitError(RateLimitError):
    code = "album_photo_limit"


class SelectionClosedError(ConflictError):
    code = "attendee_selection_closed"


class OptInRequiredError(ConflictError):
    code = "attendee_opt_in_required"
