import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from aftertaste.errors import ApiError, ErrorCode
from aftertaste.usage.rate_limiter import RateLimiter
from aftertaste.usage.tables import RateLimitWindow

pytestmark = pytest.mark.anyio

LIMIT = 3
NOW = datetime(2026, 5, 1, 19, 30, 45, tzinfo=UTC)
NEXT_MINUTE = NOW + timedelta(seconds=15)
ADDRESS = "192.0.2.1"


@pytest.fixture
def rate_limiter(empty_database, settings):
    return RateLimiter(empty_database, settings.model_copy(update={"rate_limit_per_minute": LIMIT}))


async def is_admitted(rate_limiter, address, now=NOW):
    try:
        await rate_limiter.count_request(address, now)
    except ApiError:
        return False
    return True


async def exhaust_limit(rate_limiter, address=ADDRESS):
    for _ in range(LIMIT):
        await rate_limiter.count_request(address, NOW)


async def list_windows(database):
    statement = select(RateLimitWindow.client_hash, RateLimitWindow.expires_at)
    return await database.run_transaction(lambda session: session.exec(statement).all())


async def test_request_above_the_limit_is_rejected_until_the_minute_ends(rate_limiter):
    await exhaust_limit(rate_limiter)

    with pytest.raises(ApiError) as error:
        await rate_limiter.count_request(ADDRESS, NOW)

    assert (error.value.code, error.value.retry_after_seconds) == (ErrorCode.RATE_LIMITED, 15)


async def test_next_minute_starts_a_new_count(rate_limiter):
    await exhaust_limit(rate_limiter)

    assert await is_admitted(rate_limiter, ADDRESS, NEXT_MINUTE)


async def test_concurrent_requests_are_counted_exactly(rate_limiter):
    results = await asyncio.gather(*(is_admitted(rate_limiter, ADDRESS) for _ in range(20)))

    assert sum(results) == LIMIT


@pytest.mark.parametrize(
    ("first_address", "second_address", "is_same_client"),
    [
        ("192.0.2.1", "192.0.2.2", False),
        ("192.0.2.1", "::ffff:192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
    ],
)
async def test_a_client_is_an_ipv4_address_or_an_ipv6_network(
    rate_limiter, first_address, second_address, is_same_client
):
    await exhaust_limit(rate_limiter, first_address)

    assert await is_admitted(rate_limiter, second_address) is not is_same_client


async def test_hash_of_a_client_changes_every_minute(rate_limiter, empty_database):
    await rate_limiter.count_request(ADDRESS, NOW)
    await rate_limiter.count_request(ADDRESS, NEXT_MINUTE)

    assert len({window.client_hash for window in await list_windows(empty_database)}) == 2


async def test_only_expired_windows_are_deleted(rate_limiter, empty_database):
    await rate_limiter.count_request(ADDRESS, NOW)
    await rate_limiter.count_request(ADDRESS, NEXT_MINUTE)

    await rate_limiter.delete_expired_windows(NEXT_MINUTE)

    expiry_times = [window.expires_at for window in await list_windows(empty_database)]
    assert expiry_times == [NEXT_MINUTE + timedelta(minutes=1)]
