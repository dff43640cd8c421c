"""Selection of the structuring, summary and Advisor engines at start-up."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from aftertaste.advisor.engine import AdvisorEngine
from aftertaste.advisor.rule_engine import RuleAdvisorEngine
from aftertaste.settings import Settings
from aftertaste.structuring.engine import StructuringEngine
from aftertaste.structuring.rule_engine import RuleStructuringEngine
from aftertaste.summary.engine import SummaryEngine
from aftertaste.summary.rule_engine import RuleSummaryEngine


@dataclass(frozen=True)
class TextEngines:
    structuring: StructuringEngine
    summary: SummaryEngine
    advisor: AdvisorEngine


@asynccontextmanager
async def open_text_engines(settings: Settings) -> AsyncIterator[TextEngines]:
    yield TextEngines(RuleStructuringEngine(), RuleSummaryEngine(), RuleAdvisorEngine())
