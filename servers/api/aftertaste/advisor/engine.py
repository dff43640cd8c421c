"""The interface that the built-in and the Ollama Advisor engines implement."""

from typing import Protocol

from aftertaste.advisor.schemas import AdvisorRequest, AdvisorResponse


class AdvisorEngine(Protocol):
    async def answer_question(self, request: AdvisorRequest) -> AdvisorResponse: ...
