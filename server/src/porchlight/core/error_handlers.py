"""Turns exceptions into the one JSON error format."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from porchlight.core.errors import ApiError, InvalidInputError, PayloadTooLargeError
from porchlight.core.schemas import Schema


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

    @app.exception_handler(PayloadTooLargeError.status_code)
    async def handle_oversized_body(_request: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(PayloadTooLargeError(error.detail))
