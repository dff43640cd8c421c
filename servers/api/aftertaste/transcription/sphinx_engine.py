"""The built-in engine: PocketSphinx on a pool of worker processes."""

import asyncio
from collections.abc import Sequence
from contextlib import AbstractContextManager
from functools import partial
from itertools import accumulate

from aftertaste.capacity import Capacity
from aftertaste.transcription.engine import REQUESTS_PER_WORKER
from aftertaste.transcription.features import FRAME_RATE, Frames
from aftertaste.transcription.recognizer import DecodingProfile, RecognizedWord
from aftertaste.transcription.transcript import format_transcript
from aftertaste.transcription.worker_jobs import (
    extract_segments,
    pronounce_vocabulary,
    recognize_segment,
)
from aftertaste.transcription.worker_pool import WorkerPool

# Recordings share the workers evenly, so admitting too much speech makes all of them miss the
# deadline. Long and short recordings are limited separately, and neither kind blocks the other.
MAX_SHORT_RECORDING_SECONDS = 60
SHORT_RECORDING_SECONDS_PER_WORKER = 75
WORKERS_PER_LONG_RECORDING = 2
# Beyond this, the full search of a noisy recording would come close to the deadline.
MAX_FULL_SEARCH_SECONDS = 120


class SphinxTranscriptionEngine:
    def __init__(self, pool: WorkerPool) -> None:
        self._pool = pool
        self._request_capacity = Capacity(REQUESTS_PER_WORKER * pool.size, "recordings")
        self._short_recording_capacity = Capacity(
            SHORT_RECORDING_SECONDS_PER_WORKER * pool.size, "seconds of speech"
        )
        self._long_recording_capacity = Capacity(
            max(1, pool.size // WORKERS_PER_LONG_RECORDING), "long recordings"
        )

    async def transcribe_audio(self, audio: bytes, vocabulary: Sequence[str]) -> str:
        with self._request_capacity.reserve():
            segments = await self._pool.run_job(partial(extract_segments, audio))
            if not segments:
                return ""
            duration_seconds = sum(map(len, segments)) // FRAME_RATE
            with self._reserve_speech(duration_seconds):
                entries = await self._pool.run_job(partial(pronounce_vocabulary, vocabulary))
                profile = DecodingProfile(entries, duration_seconds > MAX_FULL_SEARCH_SECONDS)
                words = await self._recognize_segments(segments, profile)
        return format_transcript(words, vocabulary)

    def _reserve_speech(self, duration_seconds: int) -> AbstractContextManager[None]:
        if duration_seconds > MAX_SHORT_RECORDING_SECONDS:
            return self._long_recording_capacity.reserve()
        return self._short_recording_capacity.reserve(duration_seconds)

    async def _recognize_segments(
        self, segments: Sequence[Frames], profile: DecodingProfile
    ) -> list[RecognizedWord]:
        # One waiting job keeps the workers busy, and other requests queue behind that one only.
        job_limit = asyncio.Semaphore(self._pool.size + 1)

        async def run_segment_job(cepstra: Frames, frame_offset: int) -> list[RecognizedWord]:
            async with job_limit:
                job = partial(recognize_segment, cepstra, frame_offset, profile)
                return await self._pool.run_job(job)

        frame_offsets = accumulate(map(len, segments), initial=0)
        tasks = list(map(asyncio.create_task, map(run_segment_job, segments, frame_offsets)))
        try:
            return [word for words in await asyncio.gather(*tasks) for word in words]
        finally:
            for task in tasks:
                task.cancel()
