"""Schema-constrained completions from Ollama's /api/chat."""

import asyncio
import json
import logging
from collections.abc import Callable, Mapping
from http import HTTPStatus
from typing import TypeVar

import httpx
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, JsonValue, ValidationError

from aftertaste.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# Covers all attempts of one request. The app gives up after 30 seconds.
DEFAULT_TIMEOUT_SECONDS = 25.0
MAX_OUTPUT_TOKENS = 2048
# The fractions of the optional data that successive attempts send, while the prompt overflows.
RETAINED_FRACTIONS = (*(0.5**exponent for exponent in range(8)), 0.0)
OVERFLOW_ERROR_TEXT = "context length"

OutputT = TypeVar("OutputT", bound=BaseModel)
DocumentBuilder = Callable[[float], Mapping[str, JsonValue]]


class ChatMessage(BaseModel):
    content: str


class ChatResponse(BaseModel):
    message: ChatMessage
    # Absent when Ollama aborts a generation that repeats one token.
    done_reason: str | None = None


class OllamaClient:
    def __init__(
        self,
        http_client: httpx.AsyncClient,
        model: str,
        context_tokens: int,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> None:
        self._http_client = http_client
        self._model = model
        self._context_tokens = context_tokens
        self._timeout_seconds = timeout_seconds

    async def generate_output(
        self,
        system_prompt: str,
        build_document: DocumentBuilder,
        output_type: type[OutputT],
        schema: Mapping[str, JsonValue] | None = None,
    ) -> OutputT:
        """Return the model's validated output, or raise an `ApiError` with status 503.

        `build_document` receives the fraction of its optional data to include. `schema` constrains
        the generation, and defaults to the schema of `output_type`.
        """
        output_format = remove_upper_bounds(dict(schema or output_type.model_json_schema()))
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._post_until_fits(system_prompt, build_document, output_format)
            chat = ChatResponse.model_validate_json(response.raise_for_status().content)
            if chat.done_reason != "stop":
                raise build_unavailable_error("the output is incomplete")
            return output_type.model_validate_json(chat.message.content)
        except httpx.HTTPStatusError as error:
            raise build_unavailable_error(f"status {error.response.status_code}") from None
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            # The messages of these errors can quote user content, so only the type is kept.
            raise build_unavailable_error(type(error).__name__) from None

    async def _post_until_fits(
        self, system_prompt: str, build_document: DocumentBuilder, output_format: JsonValue
    ) -> httpx.Response:
        for retained_fraction in RETAINED_FRACTIONS:
            document = await run_in_threadpool(build_document, retained_fraction)
            response = await self._http_client.post(
                "/api/chat",
                json={
                    "model": self._model,
                    "messages": [
                        {"role": "system", "content": system_prompt},
                        {"role": "user", "content": serialize_document(document)},
                    ],
                    "format": output_format,
                    "stream": False,
                    "think": False,
                    # By default Ollama cuts a long prompt silently and still answers 200.
                    "truncate": False,
                    "options": {
                        "temperature": 0,
                        # One value for all routes, because a change reloads the model.
                        "num_ctx": self._context_tokens,
                        "num_predict": MAX_OUTPUT_TOKENS,
                    },
                },
            )
            if not is_context_overflow(response):
                return response
        raise build_unavailable_error("the prompt exceeds OLLAMA_CONTEXT_TOKENS")


def serialize_document(document: Mapping[str, JsonValue]) -> str:
    # Escaping "<" keeps chat-template tokens such as <|im_start|> in user text from taking effect.
    return json.dumps(document, ensure_ascii=False, separators=(",", ":")).replace("<", "\\u003c")


def is_context_overflow(response: httpx.Response) -> bool:
    return response.status_code == HTTPStatus.BAD_REQUEST and OVERFLOW_ERROR_TEXT in response.text


def remove_upper_bounds(schema: JsonValue) -> JsonValue:
    """Drop `maxLength` and `maxItems`, large values of which crash Ollama's grammar compiler."""
    if isinstance(schema, list):
        return [remove_upper_bounds(item) for item in schema]
    if isinstance(schema, dict):
        return {
            keyword: remove_upper_bounds(value)
            for keyword, value in schema.items()
            if keyword not in ("maxLength", "maxItems")
        }
    return schema


def build_unavailable_error(reason: str) -> ApiError:
    logger.warning("Ollama request failed: %s", reason)
    return ApiError(ErrorCode.ENGINE_UNAVAILABLE, "The language model returned no usable output.")
