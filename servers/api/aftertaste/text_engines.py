"""Selection of the structuring, summary and Advisor engines at start-up."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx

from aftertaste.advisor.engine import AdvisorEngine
from aftertaste.advisor.ollama_engine import OllamaAdvisorEngine
from aftertaste.advisor.rule_engine import RuleAdvisorEngine
from aftertaste.llm.ollama_client import OllamaClient
from aftertaste.settings import Settings
from aftertaste.structuring.engine import StructuringEngine
from aftertaste.structuring.ollama_engine import OllamaStructuringEngine
from aftertaste.structuring.rule_engine import RuleStructuringEngine
from aftertaste.summary.engine import SummaryEngine
from aftertaste.summary.ollama_engine import OllamaSummaryEngine
from aftertaste.summary.rule_engine import RuleSummaryEngine


@dataclass(frozen=True)
class TextEngines:
    structuring: StructuringEngine
    summary: SummaryEngine
    advisor: AdvisorEngine


@asynccontextmanager
async def open_text_engines(settings: Settings) -> AsyncIterator[TextEngines]:
    if settings.ollama_url is None:
        yield TextEngines(RuleStructuringEngine(), RuleSummaryEngine(), RuleAdvisorEngine())
        return
    if settings.ollama_model is None:
        raise ValueError("OLLAMA_MODEL is required when OLLAMA_URL is set")
    # OllamaClient applies one timeout to all attempts. Reviews never go through an ambient proxy.
    async with httpx.AsyncClient(
        base_url=str(settings.ollama_url), timeout=None, trust_env=False
    ) as http_client:
        client = OllamaClient(http_client, settings.ollama_model, settings.ollama_context_tokens)
        yield TextEngines(
            OllamaStructuringEngine(client),
            OllamaSummaryEngine(client),
            OllamaAdvisorEngine(client),
        )
