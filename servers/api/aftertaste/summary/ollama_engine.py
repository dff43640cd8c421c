"""Summaries written by a model on a self-hosted Ollama server."""

from functools import partial

from aftertaste.history.records import RestaurantRecord
from aftertaste.llm.ollama_client import OllamaClient
from aftertaste.llm.output_text import OutputText
from aftertaste.llm.prompts import SUMMARY_PROMPT
from aftertaste.llm.review_documents import build_review_document
from aftertaste.schemas import ApiModel


class SummaryOutput(ApiModel):
    summary: OutputText


class OllamaSummaryEngine:
    def __init__(self, client: OllamaClient) -> None:
        self._client = client

    async def summarize_restaurant(self, restaurant: RestaurantRecord) -> str:
        build_document = partial(build_review_document, [restaurant])
        output = await self._client.generate_output(SUMMARY_PROMPT, build_document, SummaryOutput)
        return output.summary
