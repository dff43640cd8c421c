"""The built-in structuring engine: a lexicon and clause parser that needs no download."""

from collections.abc import Mapping

from fastapi.concurrency import run_in_threadpool

from aftertaste.structuring.rules.review import parse_review
from aftertaste.structuring.rules.text.lexicon import load_lexicon
from aftertaste.structuring.schemas import StructureRequest


class RuleStructuringEngine:
    def __init__(self) -> None:
        self._lexicon = load_lexicon()

    async def structure_review(self, request: StructureRequest) -> Mapping[str, object]:
        return await run_in_threadpool(parse_review, request, self._lexicon)
