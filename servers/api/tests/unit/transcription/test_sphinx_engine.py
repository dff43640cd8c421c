import asyncio

import numpy as np
import pytest

from aftertaste.errors import ApiError, ErrorCode
from aftertaste.transcription.engine import REQUESTS_PER_WORKER
from aftertaste.transcription.sphinx_engine import SphinxTranscriptionEngine
from aftertaste.transcription.worker_jobs import extract_segments, recognize_segment

pytestmark = pytest.mark.anyio

# The fake pool yields one 5 s segment for each byte of audio.
SHORT_AUDIO = bytes(1)
ONE_MINUTE_AUDIO = bytes(12)
LONG_AUDIO = bytes(60)


class StalledPool:
    """A pool of one worker on which recognition never ends."""

    size = 1

    def __init__(self):
        self.pending_segment_count = 0
        self.last_profile = None

    async def run_job(self, job):
        if job.func is extract_segments:
            return [np.zeros((500, 13), np.float32) for _ in job.args[0]]
        if job.func is recognize_segment:
            self.last_profile = job.args[-1]
            self.pending_segment_count += 1
            try:
                await asyncio.Event().wait()
            finally:
                self.pending_segment_count -= 1
        return ()


async def run_ready_tasks():
    for _ in range(10):
        await asyncio.sleep(0)


@pytest.fixture
def pool():
    return StalledPool()


@pytest.fixture
async def start_request(pool):
    engine = SphinxTranscriptionEngine(pool)
    tasks = []

    async def start_transcription(audio):
        tasks.append(asyncio.create_task(engine.transcribe_audio(audio, [])))
        await run_ready_tasks()
        return tasks[-1]

    yield start_transcription
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)


async def test_request_beyond_the_limit_is_refused(start_request):
    for _ in range(REQUESTS_PER_WORKER):
        await start_request(SHORT_AUDIO)

    with pytest.raises(ApiError) as raised:
        await (await start_request(SHORT_AUDIO))

    assert raised.value.code == ErrorCode.OVERLOADED


async def test_more_speech_than_can_finish_in_time_is_refused(start_request):
    await start_request(ONE_MINUTE_AUDIO)

    assert (await start_request(ONE_MINUTE_AUDIO)).exception().code == ErrorCode.OVERLOADED


async def test_second_long_recording_is_refused_while_a_short_one_is_admitted(start_request):
    await start_request(LONG_AUDIO)

    long_request, short_request = await start_request(LONG_AUDIO), await start_request(SHORT_AUDIO)

    assert long_request.exception().code == ErrorCode.OVERLOADED
    assert not short_request.done()


async def test_long_recording_queues_one_segment_beyond_the_workers(pool, start_request):
    await start_request(LONG_AUDIO)

    assert pool.pending_segment_count == pool.size + 1


@pytest.mark.parametrize(("audio", "is_fast"), [(ONE_MINUTE_AUDIO, False), (LONG_AUDIO, True)])
async def test_only_a_long_recording_uses_the_fast_search(pool, start_request, audio, is_fast):
    await start_request(audio)

    assert pool.last_profile.is_fast == is_fast


async def test_cancellation_drops_the_pending_segments(pool, start_request):
    (await start_request(LONG_AUDIO)).cancel()
    await run_ready_tasks()

    assert pool.pending_segment_count == 0


async def test_cancellation_frees_the_slot(start_request):
    (await start_request(LONG_AUDIO)).cancel()
    await run_ready_tasks()

    assert not (await start_request(LONG_AUDIO)).done()
