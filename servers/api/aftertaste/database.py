"""PostgreSQL access that never delays a request by more than the configured timeout."""

import asyncio
import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from sqlalchemy import URL, make_url
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session, create_engine

from aftertaste.errors import ApiError, ErrorCode
from aftertaste.settings import DatabaseSettings

CONNECTION_COUNT = 4
RECONNECT_INTERVAL_SECONDS = 5
# These release a thread whose caller has already timed out on an unreachable host.
LIBPQ_OPTIONS = {"connect_timeout": 5, "tcp_user_timeout": 5000, "keepalives_idle": 10}

Result = TypeVar("Result")

logger = logging.getLogger(__name__)


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a `postgresql://` or `postgres://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.DATABASE_UNAVAILABLE, "PostgreSQL is unavailable.")


class Database:
    """Runs transactions on dedicated threads, behind a circuit breaker.

    After a failure, one call per `RECONNECT_INTERVAL_SECONDS` tries PostgreSQL and the others
    fail immediately.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self._engine = create_engine(
            build_engine_url(settings.database_url),
            connect_args=LIBPQ_OPTIONS,
            pool_size=CONNECTION_COUNT,
            pool_pre_ping=True,
            hide_parameters=True,
        )
        self._executor = ThreadPoolExecutor(CONNECTION_COUNT, thread_name_prefix="database")
        self._timeout_seconds = settings.database_timeout_seconds
        self._next_attempt_time: float | None = None

    async def run_transaction(self, operation: Callable[[Session], Result]) -> Result:
        """Run and commit `operation`, or raise `DatabaseUnavailableError`."""
        if self._next_attempt_time is not None:
            if time.monotonic() < self._next_attempt_time:
                raise DatabaseUnavailableError
            self._postpone_next_attempt()

        future = asyncio.wrap_future(self._executor.submit(self._commit_operation, operation))
        try:
            result = await asyncio.wait_for(future, self._timeout_seconds)
        except (SQLAlchemyError, TimeoutError) as error:
            if self._next_attempt_time is None:
                logger.error("PostgreSQL is unavailable, so the rate limit is off: %r", error)
            self._postpone_next_attempt()
            raise DatabaseUnavailableError from error

        if self._next_attempt_time is not None:
            logger.info("PostgreSQL is available again.")
            self._next_attempt_time = None
        return result

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)
        self._engine.dispose()

    def _postpone_next_attempt(self) -> None:
        self._next_attempt_time = time.monotonic() + RECONNECT_INTERVAL_SECONDS

    def _commit_operation(self, operation: Callable[[Session], Result]) -> Result:
        with Session(self._engine) as session, session.begin():
            return operation(session)
