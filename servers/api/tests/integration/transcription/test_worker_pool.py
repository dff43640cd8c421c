import asyncio
import gc
import os
import signal
import time
from functools import partial

import pytest

from aftertaste.errors import ApiError, ErrorCode
from aftertaste.transcription.worker_pool import open_worker_pool

pytestmark = pytest.mark.anyio


@pytest.fixture(scope="module")
async def pool():
    async with open_worker_pool(1) as worker_pool:
        yield worker_pool


async def test_job_runs_on_a_replacement_for_a_killed_worker(pool):
    killed_process_id = await pool.run_job(os.getpid)
    os.kill(killed_process_id, signal.SIGKILL)

    assert await pool.run_job(os.getpid) != killed_process_id


async def test_job_that_crashes_every_worker_fails_alone(pool):
    with pytest.raises(ApiError) as raised:
        await pool.run_job(partial(os._exit, 1))

    assert raised.value.code == ErrorCode.ENGINE_UNAVAILABLE
    assert await pool.run_job(partial(abs, -1)) == 1


async def test_cancelled_waiting_job_never_runs(pool, tmp_path):
    marker_path = tmp_path / "marker"
    running_task = asyncio.create_task(pool.run_job(os.getpid))
    waiting_task = asyncio.create_task(pool.run_job(marker_path.touch))
    await asyncio.sleep(0)

    waiting_task.cancel()
    await running_task

    assert not await pool.run_job(marker_path.exists)


async def test_cancelled_running_job_releases_its_worker(pool):
    running_task = asyncio.create_task(pool.run_job(os.getpid))
    await asyncio.sleep(0)

    running_task.cancel()

    assert await pool.run_job(partial(abs, -1)) == 1


async def test_failure_of_a_cancelled_job_is_not_logged(pool, caplog):
    running_task = asyncio.create_task(pool.run_job(partial(int, "private-marker")))
    await asyncio.sleep(0)

    running_task.cancel()
    await asyncio.gather(running_task, pool.run_job(os.getpid), return_exceptions=True)
    del running_task
    gc.collect()

    assert "private-marker" not in caplog.text


async def test_hung_worker_is_replaced():
    async with open_worker_pool(1, job_timeout_seconds=2) as pool:
        hung_process_id = await pool.run_job(os.getpid)

        with pytest.raises(ApiError):
            await pool.run_job(partial(time.sleep, 3600))

        assert await pool.run_job(os.getpid) != hung_process_id


async def test_idle_worker_runs_the_clean_up(tmp_path):
    marker_path = tmp_path / "marker"

    async with open_worker_pool(1, clean_up=marker_path.touch) as pool:
        await pool.run_job(os.getpid)

        assert await pool.run_job(marker_path.exists)
