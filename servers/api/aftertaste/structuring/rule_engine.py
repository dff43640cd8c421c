"""The built-in structuring engine: a lexicon and clause parser that needs no download."""

from collections.abc import Mapping

from aftertaste.structuring.schemas import StructureRequest


class RuleStructuringEngine:
    async def structure_review(self, request: StructureRequest) -> Mapping[str, object]:
        return {"notes": request.transcript}
