"""Opens the transcription engine that the settings select."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx

from aftertaste.settings import Settings
from aftertaste.transcription.engine import TranscriptionEngine
from aftertaste.transcription.remote_engine import RemoteTranscriptionEngine
from aftertaste.transcription.sphinx_engine import SphinxTranscriptionEngine
from aftertaste.transcription.worker_jobs import clear_vocabulary, load_models
from aftertaste.transcription.worker_pool import open_worker_pool

# Shorter than the route's deadline, so that a silent server is reported as an engine failure.
REMOTE_TIMEOUT = httpx.Timeout(45, connect=5)


@asynccontextmanager
async def open_transcription_engine(settings: Settings) -> AsyncIterator[TranscriptionEngine]:
    worker_count = settings.transcription_workers
    if settings.transcription_url is None:
        async with open_worker_pool(worker_count, load_models, clear_vocabulary) as pool:
            yield SphinxTranscriptionEngine(pool)
        return
    # With `trust_env`, a proxy variable would send the audio through another host.
    client = httpx.AsyncClient(
        base_url=str(settings.transcription_url), timeout=REMOTE_TIMEOUT, trust_env=False
    )
    async with client, open_worker_pool(worker_count) as pool:
        yield RemoteTranscriptionEngine(pool, client, settings.transcription_model)
