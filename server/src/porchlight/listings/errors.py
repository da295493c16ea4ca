from porchlight.core.errors import ConflictError, RateLimitError


class ListingExpiredError(ConflictError):
    code = "listing_expired"


class AlreadyRespondedError(ConflictError):
    code = "already_responded"


class ActiveListingLimitError(RateLimitError):
    code = "active_listing_limit"


class ListingResponseLimitError(RateLimitError):
    code = "listing_response_limit"
