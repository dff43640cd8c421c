"""The interface that the built-in and the Ollama summary engines implement."""

from typing import Protocol

from aftertaste.history.records import RestaurantRecord


class SummaryEngine(Protocol):
    async def summarize_restaurant(self, restaurant: RestaurantRecord) -> str:
        """Return two to four sentences about `restaurant`, which is open."""
        ...
