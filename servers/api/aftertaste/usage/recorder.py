"""Hourly usage totals, accumulated in memory and written to PostgreSQL in batches."""

from collections import defaultdict
from dataclasses import asdict, dataclass
from datetime import datetime
from typing import NamedTuple

from sqlalchemy.dialects.postgresql import insert

from aftertaste.database import Database, DatabaseUnavailableError
from aftertaste.usage.tables import UsageTotal


class UsageKey(NamedTuple):
    hour: datetime
    route: str
    outcome: str


@dataclass
class PendingTotal:
    request_count: int = 0
    processing_seconds: float = 0


class UsageRecorder:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._pending_totals: defaultdict[UsageKey, PendingTotal] = defaultdict(PendingTotal)

    def record_request(
        self, route: str, outcome: str, processing_seconds: float, now: datetime
    ) -> None:
        key = UsageKey(now.replace(minute=0, second=0, microsecond=0), route, outcome)
        self._add_total(key, PendingTotal(1, processing_seconds))

    async def flush_totals(self) -> None:
        """Add the pending totals to the table. They stay pending if the write fails."""
        totals, self._pending_totals = self._pending_totals, defaultdict(PendingTotal)
        if not totals:
            return
        # Replicas lock the rows in the same order, which prevents deadlocks.
        rows = [key._asdict() | asdict(totals[key]) for key in sorted(totals)]
        statement = insert(UsageTotal).values(rows)
        added = statement.excluded
        upsert = statement.on_conflict_do_update(
            index_elements=UsageKey._fields,
            set_={
                "request_count": UsageTotal.request_count + added.request_count,
                "processing_seconds": UsageTotal.processing_seconds + added.processing_seconds,
            },
        )
        try:
            await self._database.run_transaction(lambda session: session.exec(upsert))
        except DatabaseUnavailableError:
            for key, total in totals.items():
                self._add_total(key, total)
            raise

    def _add_total(self, key: UsageKey, total: PendingTotal) -> None:
        self._pending_totals[key].request_count += total.request_count
        self._pending_totals[key].processing_seconds += total.processing_seconds
