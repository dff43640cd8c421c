"""The self-hosted engine: a server with the `/v1/audio/transcriptions` protocol."""

import logging
import re
from collections.abc import Sequence
from functools import partial
from itertools import accumulate

import httpx
from pydantic import ValidationError

from aftertaste.capacity import Capacity
from aftertaste.errors import ApiError, ErrorCode
from aftertaste.transcription.engine import REQUESTS_PER_WORKER
from aftertaste.transcription.schemas import TranscribeResponse
from aftertaste.transcription.worker_jobs import convert_speech_to_wav
from aftertaste.transcription.worker_pool import WorkerPool

TRANSCRIPTION_PATH = "v1/audio/transcriptions"
NAME_SEPARATOR = ", "
# Whisper keeps only the last 224 tokens of a prompt, and the app sends its likeliest names first.
MAX_PROMPT_LENGTH = 600
# Whisper describes sounds that are not speech: "[BLANK_AUDIO]", "(dishes clattering)", "♪".
SOUND_ANNOTATION_PATTERN = re.compile(r"\[[^\[\]]*\]|\([^()]*\)|\*[^*]*\*|♪")

logger = logging.getLogger(__name__)


def build_prompt(vocabulary: Sequence[str]) -> str:
    lengths = accumulate(len(name) + len(NAME_SEPARATOR) for name in vocabulary)
    return NAME_SEPARATOR.join(vocabulary[: sum(n <= MAX_PROMPT_LENGTH for n in lengths)])


def clean_text(text: str) -> str:
    """Return `text` on one line without sound annotations, or "" when no word remains."""
    spoken_text = " ".join(SOUND_ANNOTATION_PATTERN.sub(" ", text).split())
    return spoken_text if any(map(str.isalnum, spoken_text)) else ""


class RemoteTranscriptionEngine:
    def __init__(self, pool: WorkerPool, client: httpx.AsyncClient, model: str | None) -> None:
        self._pool = pool
        self._client = client
        self._model_field = {"model": model} if model else {}
        self._request_capacity = Capacity(REQUESTS_PER_WORKER * pool.size, "recordings")

    async def transcribe_audio(self, audio: bytes, vocabulary: Sequence[str]) -> str:
        with self._request_capacity.reserve():
            wav = await self._pool.run_job(partial(convert_speech_to_wav, audio))
            return clean_text(await self._request_text(wav, vocabulary)) if wav else ""

    async def _request_text(self, wav: bytes, vocabulary: Sequence[str]) -> str:
        fields = {"response_format": "json", "prompt": build_prompt(vocabulary)}
        try:
            response = await self._client.post(
                TRANSCRIPTION_PATH,
                data=fields | self._model_field,
                files={"file": ("audio.wav", wav, "audio/wav")},
            )
            return TranscribeResponse.model_validate_json(response.raise_for_status().content).text
        except (httpx.HTTPError, ValidationError) as error:
            # The error's message can quote the response body, so only its type is logged.
            logger.warning("The transcription server failed with %s.", type(error).__name__)
            raise ApiError(
                ErrorCode.ENGINE_UNAVAILABLE, "The transcription server failed."
            ) from None
