"""The built-in engine: PocketSphinx on a pool of worker processes."""

from collections.abc import Sequence
from functools import partial

from aftertaste.transcription.recognizer import recognize_audio
from aftertaste.transcription.worker_pool import WorkerPool


class SphinxTranscriptionEngine:
    def __init__(self, pool: WorkerPool) -> None:
        self._pool = pool

    async def transcribe_audio(self, audio: bytes, vocabulary: Sequence[str]) -> str:
        return await self._pool.run_job(partial(recognize_audio, audio))
