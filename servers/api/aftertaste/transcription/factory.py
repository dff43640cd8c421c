"""Opens the transcription engine that the settings select."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aftertaste.settings import Settings
from aftertaste.transcription.engine import TranscriptionEngine
from aftertaste.transcription.recognizer import get_decoder
from aftertaste.transcription.sphinx_engine import SphinxTranscriptionEngine
from aftertaste.transcription.worker_pool import open_worker_pool


@asynccontextmanager
async def open_transcription_engine(settings: Settings) -> AsyncIterator[TranscriptionEngine]:
    async with open_worker_pool(settings.transcription_workers, get_decoder) as pool:
        yield SphinxTranscriptionEngine(pool)
