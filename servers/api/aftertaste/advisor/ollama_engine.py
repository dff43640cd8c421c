"""Advisor answers written by a model on a self-hosted Ollama server."""

from functools import partial

from pydantic import JsonValue

from aftertaste.advisor.engine import AdvisorQuery, Reply
from aftertaste.llm.ollama_client import OllamaClient
from aftertaste.llm.output_text import OutputText
from aftertaste.llm.prompts import ADVISOR_PROMPT
from aftertaste.llm.review_documents import build_review_document
from aftertaste.schemas import ApiModel


class AdvisorOutput(ApiModel):
    answer: OutputText
    cited_restaurant_ids: list[str]


class OllamaAdvisorEngine:
    def __init__(self, client: OllamaClient) -> None:
        self._client = client

    async def answer_query(self, query: AdvisorQuery) -> Reply:
        output = await self._client.generate_output(
            ADVISOR_PROMPT, partial(build_document, query), AdvisorOutput
        )
        return Reply(output.answer, output.cited_restaurant_ids)


def build_document(query: AdvisorQuery, retained_fraction: float) -> dict[str, JsonValue]:
    # The question comes last, so that Ollama can reuse the cached prefix of the previous one.
    return {
        **build_review_document(query.open_restaurants, retained_fraction),
        "closedRestaurants": [restaurant.name for restaurant in query.closed_restaurants],
        "currentDate": query.question.current_date.isoformat(),
        "question": query.question.text,
    }
