"""The background task that writes usage totals and deletes expired rate-limit windows."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

from aftertaste.database import DatabaseUnavailableError
from aftertaste.usage.rate_limiter import RateLimiter
from aftertaste.usage.recorder import UsageRecorder

MAINTENANCE_INTERVAL_SECONDS = 10


@asynccontextmanager
async def run_maintenance(
    rate_limiter: RateLimiter, usage_recorder: UsageRecorder
) -> AsyncIterator[None]:
    """Maintain the tables periodically inside the context, and once more on exit."""
    stop_event = asyncio.Event()

    async def maintain_tables() -> None:
        is_stopping = False
        while not is_stopping:
            with suppress(TimeoutError):
                await asyncio.wait_for(stop_event.wait(), MAINTENANCE_INTERVAL_SECONDS)
            is_stopping = stop_event.is_set()
            # Database has logged the outage, and the next iteration retries.
            with suppress(DatabaseUnavailableError):
                await usage_recorder.flush_totals()
                await rate_limiter.delete_expired_windows(datetime.now(UTC))

    task = asyncio.create_task(maintain_tables())
    try:
        yield
    finally:
        stop_event.set()
        await task
