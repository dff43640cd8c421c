"""The interface that the built-in and the Ollama summary engines implement."""

from typing import Protocol

from aftertaste.summary.schemas import SummaryRequest


class SummaryEngine(Protocol):
    async def summarize_reviews(self, request: SummaryRequest) -> str: ...
