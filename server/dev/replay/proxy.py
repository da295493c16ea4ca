"""The app has one address for HTTP and sockets, so the replay server can pass HTTP on."""

import httpx
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

METHODS = ["GET", "POST", "PUT", "DELETE", "OPTIONS"]


def create_proxy_app(api_url: str) -> Starlette:
    async def forward_request(request: Request) -> Response:
        async with httpx.AsyncClient(base_url=api_url, trust_env=False) as client:
            response = await client.request(
                request.method,
                request.url.path,
                params=request.url.query,
                headers=request.headers.raw,
                content=await request.body(),
            )
        return Response(response.content, response.status_code, response.headers)

    return Starlette(routes=[Route("/{path:path}", forward_request, methods=METHODS)])
