"""Turns exceptions into the one JSON error format."""

import logging

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from porchlight.core.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    UnavailableError,
)
from porchlight.core.outages import is_outage
from porchlight.core.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: str
    message: str
    field: str | None
    retry_after_seconds: int | None


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error)
    headers = {"Retry-After": str(error.retry_after_seconds)} if error.retry_after_seconds else None
    return JSONResponse(body.model_dump(), status_code=error.status_code, headers=headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's own handler echoes the input, which can be personal data.
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"][1:])
        return create_error_response(
            InvalidInputError(f"{field or 'body'}: {first_error['msg']}", field=field or None)
        )

    @app.exception_handler(status.HTTP_400_BAD_REQUEST)
    async def handle_unreadable_body(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI also answers 400 when the disk fills up while it spools an upload.
        if is_outage(error.__cause__):
            logger.warning("request body could not be spooled", exc_info=error.__cause__)
            return create_error_response(UnavailableError("request body could not be spooled"))
        return create_error_response(InvalidInputError("request body could not be parsed"))

    @app.exception_handler(PayloadTooLargeError.status_code)
    async def handle_oversized_body(_request: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(PayloadTooLargeError(error.detail))
