"""A fixed-window rate limit that all replicas share through PostgreSQL."""

import hmac
import math
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from aftertaste.database import Database, DatabaseUnavailableError
from aftertaste.errors import ApiError, ErrorCode
from aftertaste.settings import Settings
from aftertaste.usage.tables import RateLimitWindow

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

INCREMENT_WINDOW = (
    insert(RateLimitWindow)
    .on_conflict_do_update(
        index_elements=["client_hash"], set_={"request_count": RateLimitWindow.request_count + 1}
    )
    .returning(col(RateLimitWindow.request_count))
)


def normalize_client_address(client_address: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return client_address
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)


class RateLimiter:
    def __init__(self, database: Database, settings: Settings) -> None:
        self._database = database
        self._secret = settings.rate_limit_secret.get_secret_value().encode()
        self._limit = settings.rate_limit_per_minute

    async def count_request(self, client_address: str, now: datetime) -> None:
        """Raise `rate_limited` above the limit. Every request passes during a database outage."""
        expires_at = now.replace(second=0, microsecond=0) + timedelta(minutes=1)
        # The minute is part of the hash, so that two windows of one client cannot be linked.
        message = f"{normalize_client_address(client_address)} {expires_at.timestamp()}"
        client_hash = hmac.digest(self._secret, message.encode(), "sha256")

        def increment_window(session: Session) -> int:
            row = {"client_hash": client_hash, "expires_at": expires_at, "request_count": 1}
            return session.connection().execute(INCREMENT_WINDOW, row).scalar_one()

        try:
            request_count = await self._database.run_transaction(increment_window)
        except DatabaseUnavailableError:
            return
        if request_count > self._limit:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"The client exceeded {self._limit} requests per minute.",
                retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
            )

    async def delete_expired_windows(self, now: datetime) -> None:
        statement = delete(RateLimitWindow).where(col(RateLimitWindow.expires_at) <= now)
        await self._database.run_transaction(lambda session: session.exec(statement))
