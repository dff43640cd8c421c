from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import text

from aftertaste.database import DatabaseUnavailableError
from aftertaste.usage.recorder import UsageRecorder

pytestmark = pytest.mark.anyio

HOUR = datetime(2026, 5, 1, 19, tzinfo=UTC)
NEXT_HOUR = HOUR + timedelta(hours=1)


async def list_totals(database):
    statement = text("SELECT * FROM usage_total ORDER BY hour, route, outcome")
    return await database.run_transaction(lambda session: session.exec(statement).all())


async def test_requests_are_totalled_by_hour_route_and_outcome(empty_database):
    recorder = UsageRecorder(empty_database)
    recorder.record_request("/advisor", "ok", 1, HOUR)
    recorder.record_request("/advisor", "ok", 2, HOUR + timedelta(minutes=59))
    recorder.record_request("/advisor", "overloaded", 4, HOUR)
    recorder.record_request("/summary", "ok", 8, HOUR)
    recorder.record_request("/advisor", "ok", 16, NEXT_HOUR)

    await recorder.flush_totals()

    assert await list_totals(empty_database) == [
        (HOUR, "/advisor", "ok", 2, 3),
        (HOUR, "/advisor", "overloaded", 1, 4),
        (HOUR, "/summary", "ok", 1, 8),
        (NEXT_HOUR, "/advisor", "ok", 1, 16),
    ]


async def test_replicas_add_to_the_same_row(empty_database):
    for recorder in (UsageRecorder(empty_database), UsageRecorder(empty_database)):
        recorder.record_request("/advisor", "ok", 1.5, HOUR)
        await recorder.flush_totals()

    assert await list_totals(empty_database) == [(HOUR, "/advisor", "ok", 2, 3)]


async def test_second_flush_adds_nothing(empty_database):
    recorder = UsageRecorder(empty_database)
    recorder.record_request("/advisor", "ok", 1, HOUR)

    await recorder.flush_totals()
    await recorder.flush_totals()

    assert await list_totals(empty_database) == [(HOUR, "/advisor", "ok", 1, 1)]


async def test_totals_of_a_failed_flush_are_written_by_the_next(empty_database):
    recorder = UsageRecorder(empty_database)
    recorder.record_request("/advisor", "ok", 1, HOUR)
    with (
        patch.object(empty_database, "run_transaction", side_effect=DatabaseUnavailableError),
        pytest.raises(DatabaseUnavailableError),
    ):
        await recorder.flush_totals()

    await recorder.flush_totals()

    assert await list_totals(empty_database) == [(HOUR, "/advisor", "ok", 1, 1)]
