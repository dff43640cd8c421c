"""The built-in engine: PocketSphinx on a pool of worker processes."""

import asyncio
from collections.abc import Sequence
from contextlib import nullcontext
from functools import partial
from itertools import accumulate

from aftertaste.transcription.admission import REQUESTS_PER_WORKER, AdmissionLimit
from aftertaste.transcription.features import FRAME_RATE, Frames
from aftertaste.transcription.recognizer import RecognizedWord, VocabularyEntry
from aftertaste.transcription.transcript import format_transcript
from aftertaste.transcription.worker_jobs import (
    extract_segments,
    pronounce_vocabulary,
    recognize_segment,
)
from aftertaste.transcription.worker_pool import WorkerPool

LONG_RECORDING_FRAMES = 60 * FRAME_RATE
# With less, long recordings that share the workers would all miss the deadline.
WORKERS_PER_LONG_RECORDING = 2


class SphinxTranscriptionEngine:
    def __init__(self, pool: WorkerPool) -> None:
        self._pool = pool
        self._request_limit = AdmissionLimit(REQUESTS_PER_WORKER * pool.size)
        self._long_recording_limit = AdmissionLimit(max(1, pool.size // WORKERS_PER_LONG_RECORDING))

    async def transcribe_audio(self, audio: bytes, vocabulary: Sequence[str]) -> str:
        with self._request_limit.reserve_slot():
            segments = await self._pool.run_job(partial(extract_segments, audio))
            if not segments:
                return ""
            is_long = sum(map(len, segments)) > LONG_RECORDING_FRAMES
            with self._long_recording_limit.reserve_slot() if is_long else nullcontext():
                entries = await self._pool.run_job(partial(pronounce_vocabulary, vocabulary))
                words = await self._recognize_segments(segments, entries)
        return format_transcript(words, vocabulary)

    async def _recognize_segments(
        self, segments: Sequence[Frames], entries: Sequence[VocabularyEntry]
    ) -> list[RecognizedWord]:
        # One waiting job keeps the workers busy, and other requests queue behind that one only.
        job_limit = asyncio.Semaphore(self._pool.size + 1)

        async def recognize(cepstra: Frames, frame_offset: int) -> list[RecognizedWord]:
            async with job_limit:
                job = partial(recognize_segment, cepstra, frame_offset, entries)
                return await self._pool.run_job(job)

        frame_offsets = accumulate(map(len, segments), initial=0)
        tasks = list(map(asyncio.create_task, map(recognize, segments, frame_offsets)))
        try:
            return [word for words in await asyncio.gather(*tasks) for word in words]
        finally:
            for task in tasks:
                task.cancel()
