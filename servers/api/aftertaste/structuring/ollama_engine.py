"""Structuring by a model on a self-hosted Ollama server."""

from collections.abc import Mapping
from functools import partial

from pydantic import JsonValue, RootModel

from aftertaste.llm.ollama_client import OllamaClient
from aftertaste.llm.prompts import STRUCTURING_PROMPT
from aftertaste.structuring.schemas import StructureRequest, StructureResponse

# Any JSON object: the route drops the invalid values and keeps the rest.
Candidate = RootModel[dict[str, JsonValue]]


class OllamaStructuringEngine:
    def __init__(self, client: OllamaClient) -> None:
        self._client = client
        self._schema = StructureResponse.model_json_schema()

    async def structure_review(self, request: StructureRequest) -> Mapping[str, object]:
        candidate = await self._client.generate_output(
            STRUCTURING_PROMPT, partial(build_document, request), Candidate, self._schema
        )
        return candidate.root


def build_document(request: StructureRequest, retained_fraction: float) -> dict[str, JsonValue]:
    """Shorten the name lists to `retained_fraction`. The transcript is always sent whole."""

    def truncate_names(names: list[str]) -> JsonValue:
        return [*names[: int(len(names) * retained_fraction)]]

    return {
        "knownRestaurants": truncate_names(request.known_restaurants),
        "knownDishes": truncate_names(request.known_dishes),
        "recordingDate": request.recording_date.isoformat() if request.recording_date else None,
        "transcript": request.transcript,
    }
