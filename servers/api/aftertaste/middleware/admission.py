"""Decides whether a request to an AI route is served, before its body is parsed.

Each route has its own capacity, so a saturated route does not delay or reject the others.
"""

import asyncio
from collections import deque
from contextlib import ExitStack, suppress
from datetime import UTC, datetime

from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Receive, Scope, Send

from aftertaste.capacity import Capacity
from aftertaste.errors import ApiError, ErrorCode
from aftertaste.middleware.body_limits import BODY_LIMITS_BY_PATH, MEBIBYTE, BodyLimit
from aftertaste.middleware.disconnect import run_until_disconnect
from aftertaste.settings import Settings
from aftertaste.usage.rate_limiter import RateLimiter

MAX_BUFFERED_BYTES_PER_ROUTE = 64 * MEBIBYTE
# The memory of a chunk's object and reservation, which dominates when a body arrives bytewise.
CHUNK_OVERHEAD_BYTES = 512


def is_ai_request(scope: Scope) -> bool:
    return scope.get("method") == "POST" and scope["path"] in BODY_LIMITS_BY_PATH


class RouteAdmission:
    def __init__(self, body_limit: BodyLimit, settings: Settings) -> None:
        self._body_limit = body_limit
        self._body_format = body_limit.body_format
        self._upload_timeout_seconds = settings.upload_timeout_seconds
        self._requests = Capacity(settings.max_concurrent_requests, "concurrent requests")
        self._buffered_bytes = Capacity(MAX_BUFFERED_BYTES_PER_ROUTE, "buffered bytes")

    async def admit_request(self, request: Request, reservations: ExitStack) -> deque[bytes]:
        """Apply every limit and return the body. Closing `reservations` frees the capacity."""
        self._body_limit.check_size(int(request.headers.get("content-length", 0)))
        self._body_format.check_content_type(request.headers.get("content-type", ""))
        reservations.enter_context(self._requests.reserve())
        rate_limiter: RateLimiter = request.state.rate_limiter
        client_address = request.client.host if request.client else ""
        await rate_limiter.count_request(client_address, datetime.now(UTC))
        try:
            async with asyncio.timeout(self._upload_timeout_seconds):
                return await self._read_body(request, reservations)
        except TimeoutError:
            detail = f"The body did not arrive within {self._upload_timeout_seconds:g} seconds."
            raise ApiError(ErrorCode.UPLOAD_TIMEOUT, detail) from None

    async def _read_body(self, request: Request, reservations: ExitStack) -> deque[bytes]:
        chunks: deque[bytes] = deque()
        body_size = 0
        async for chunk in request.stream():
            body_size += len(chunk)
            self._body_limit.check_size(body_size)
            # Received bytes count, not declared ones, so a stalled upload reserves nothing.
            reservations.enter_context(
                self._buffered_bytes.reserve(len(chunk) + CHUNK_OVERHEAD_BYTES)
            )
            chunks.append(chunk)
        self._body_format.check_delimiter_count(chunks)
        return chunks


class AdmissionMiddleware:
    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._admissions_by_path = {
            path: RouteAdmission(body_limit, settings)
            for path, body_limit in BODY_LIMITS_BY_PATH.items()
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not is_ai_request(scope):
            await self._app(scope, receive, send)
            return

        admission = self._admissions_by_path[scope["path"]]
        with ExitStack() as reservations, suppress(ClientDisconnect):
            chunks = await admission.admit_request(Request(scope, receive), reservations)
            await run_until_disconnect(self._app, scope, chunks, receive, send)
