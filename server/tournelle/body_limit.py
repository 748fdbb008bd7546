"""Refuses oversized request bodies before they are buffered."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# FastAPI parses a body on the event loop, before it authenticates the caller.
MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Unlike Starlette's own limit, which answers in plain text, it uses the error handlers."""

    def __init__(self, app: ASGIApp, limits_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        route_path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_byte_count = self.limits_by_path.get(route_path, MAX_BODY_BYTES)
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(declared_byte_count, max_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count, max_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(byte_count: int, max_byte_count: int) -> None:
    # FastAPI turns any other exception raised while it reads a body into a 400.
    if byte_count > max_byte_count:
        raise HTTPException(413, f"The request body exceeds {max_byte_count} bytes")
