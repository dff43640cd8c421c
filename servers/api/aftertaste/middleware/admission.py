"""Decides whether a request to an AI route is served, before its body is parsed.

Each route has its own capacity, so a saturated route does not delay or reject the others.
"""

import asyncio
from collections import deque
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager, suppress
from datetime import UTC, datetime

from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Receive, Scope, Send

from aftertaste.errors import ApiError, ErrorCode
from aftertaste.middleware.disconnect import run_until_disconnect
from aftertaste.settings import Settings
from aftertaste.usage.rate_limiter import RateLimiter

MAX_BUFFERED_BYTES_PER_ROUTE = 64 * 1024 * 1024


class Capacity:
    """A bounded amount that is reserved without waiting."""

    def __init__(self, limit: int, unit: str) -> None:
        self._limit = limit
        self._unit = unit
        self._reserved_amount = 0

    @contextmanager
    def reserve(self, amount: int) -> Iterator[None]:
        if self._reserved_amount + amount > self._limit:
            detail = f"The route is at its limit of {self._limit} {self._unit}."
            raise ApiError(ErrorCode.OVERLOADED, detail)
        self._reserved_amount += amount
        try:
            yield
        finally:
            self._reserved_amount -= amount


class RouteLimits:
    def __init__(self, max_body_bytes: int, settings: Settings) -> None:
        self._max_body_bytes = max_body_bytes
        self._upload_timeout_seconds = settings.upload_timeout_seconds
        self._requests = Capacity(settings.max_concurrent_requests, "concurrent requests")
        self._buffered_bytes = Capacity(MAX_BUFFERED_BYTES_PER_ROUTE, "buffered bytes")

    async def admit_request(self, request: Request, reservations: ExitStack) -> deque[bytes]:
        """Apply every limit and return the body. Closing `reservations` frees the capacity."""
        self._check_body_size(int(request.headers.get("content-length", 0)))
        reservations.enter_context(self._requests.reserve(1))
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
            self._check_body_size(body_size)
            # Received bytes count, not declared ones, so a stalled upload reserves nothing.
            reservations.enter_context(self._buffered_bytes.reserve(len(chunk)))
            chunks.append(chunk)
        return chunks

    def _check_body_size(self, body_size: int) -> None:
        if body_size > self._max_body_bytes:
            detail = f"The body exceeds {self._max_body_bytes} bytes."
            raise ApiError(ErrorCode.BODY_TOO_LARGE, detail)


class AdmissionMiddleware:
    def __init__(
        self, app: ASGIApp, max_body_bytes_by_path: Mapping[str, int], settings: Settings
    ) -> None:
        self._app = app
        self._limits_by_path = {
            path: RouteLimits(max_body_bytes, settings)
            for path, max_body_bytes in max_body_bytes_by_path.items()
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] not in self._limits_by_path:
            await self._app(scope, receive, send)
            return

        limits = self._limits_by_path[scope["path"]]
        with ExitStack() as reservations, suppress(ClientDisconnect):
            chunks = await limits.admit_request(Request(scope, receive), reservations)
            await run_until_disconnect(self._app, scope, chunks, receive, send)
