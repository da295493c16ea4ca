"""FastAPI spools a multipart body to disk before it runs a route's dependencies."""

from collections.abc import Iterable

from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from porchlight.core.context import Runtime
from porchlight.core.error_handlers import create_error_response
from porchlight.core.errors import ApiError
from porchlight.users.dependencies import bearer_scheme, get_principal


class UploadAuthenticationMiddleware:
    """Refuses a POST to a path that ends in one of `path_suffixes` unless its token is valid."""

    def __init__(self, app: ASGIApp, path_suffixes: Iterable[str]) -> None:
        self.app = app
        self.path_suffixes = tuple(path_suffixes)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "POST" and scope["path"].endswith(self.path_suffixes):
            request = Request(scope)
            runtime: Runtime = request.app.state.runtime
            try:
                async with runtime.open_context() as context:
                    await get_principal(context, await bearer_scheme(request))
            except ApiError as error:
                await create_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)
