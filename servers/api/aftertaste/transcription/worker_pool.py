"""Warm worker processes for CPU-bound jobs, replaced one at a time when they die or hang.

A single ProcessPoolExecutor would fail every job when one process dies, and its queue is
unbounded. Each worker here is an executor of one process, and jobs wait in the event loop, where
cancelling them is free.
"""

import asyncio
import contextlib
import logging
import multiprocessing
import os
import signal
import threading
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from typing import TypeVar

from threadpoolctl import threadpool_limits

from aftertaste.errors import ApiError, ErrorCode

JOB_TIMEOUT_SECONDS = 30.0
# Workers yield the CPU to the server process, which answers the text routes and /health.
WORKER_NICENESS = 5

Result = TypeVar("Result")
Hook = Callable[[], None] | None
logger = logging.getLogger(__name__)


def exit_with_parent() -> None:
    """Exit this process when its parent dies, so that a killed server leaves no workers."""
    parent = multiprocessing.parent_process()
    if parent:
        parent.join()
        os._exit(1)


def initialize_process(warm_up: Hook) -> int:
    """Prepare a new worker process and return its process ID."""
    # Ctrl-C and service managers signal the whole group; the server drains requests first.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    os.nice(WORKER_NICENESS)
    # The pool already uses every core, so NumPy's own threads would only compete with it.
    threadpool_limits(1)
    threading.Thread(target=exit_with_parent, daemon=True).start()
    if warm_up:
        warm_up()
    return os.getpid()


class Worker:
    """One process, which starts loading as soon as it is constructed."""

    def __init__(self, warm_up: Hook) -> None:
        self.executor = ProcessPoolExecutor(1, multiprocessing.get_context("spawn"))
        self.process_id = asyncio.wrap_future(self.executor.submit(initialize_process, warm_up))

    async def kill_process(self) -> None:
        with contextlib.suppress(BrokenProcessPool, ProcessLookupError):
            os.kill(await self.process_id, signal.SIGKILL)


class WorkerPool:
    def __init__(
        self, size: int, warm_up: Hook, clean_up: Hook, job_timeout_seconds: float
    ) -> None:
        self.size = size
        self._warm_up = warm_up
        self._clean_up = clean_up
        self._waiting_job_count = 0
        self._job_timeout_seconds = job_timeout_seconds
        self._idle_workers = [Worker(warm_up) for _ in range(size)]
        self._semaphore = asyncio.Semaphore(size)
        self._running_tasks: set[asyncio.Task[object]] = set()

    async def wait_until_ready(self) -> None:
        await asyncio.gather(*(worker.process_id for worker in self._idle_workers))

    async def run_job(self, job: Callable[[], Result]) -> Result:
        """Run the picklable `job` on the next idle worker, in order of arrival.

        Cancellation drops a waiting job. A running job keeps its worker until it ends.
        """
        self._waiting_job_count += 1
        try:
            await self._semaphore.acquire()
        finally:
            self._waiting_job_count -= 1
        task = asyncio.create_task(self._run_with_retry(job))
        self._running_tasks.add(task)
        task.add_done_callback(self._release_worker)
        return await asyncio.shield(task)

    async def close(self) -> None:
        await asyncio.gather(*self._running_tasks, return_exceptions=True)
        await asyncio.gather(
            *(asyncio.to_thread(worker.executor.shutdown) for worker in self._idle_workers)
        )

    def _release_worker(self, task: asyncio.Task[object]) -> None:
        self._running_tasks.discard(task)
        self._semaphore.release()
        # asyncio would log an unretrieved exception with its message, which can quote the user.
        if not task.cancelled():
            task.exception()

    async def _run_with_retry(self, job: Callable[[], Result]) -> Result:
        """Run `job`, and once more on a replacement when its worker turns out to be dead."""
        worker = self._idle_workers.pop()
        try:
            for _ in range(2):
                try:
                    await worker.process_id
                    async with asyncio.timeout(self._job_timeout_seconds):
                        return await asyncio.wrap_future(worker.executor.submit(job))
                except BrokenProcessPool:
                    logger.warning("Replacing a transcription worker that died.")
                    worker = self._replace_worker(worker)
                except TimeoutError:
                    logger.warning("Replacing a transcription worker that timed out.")
                    await worker.kill_process()
                    worker = self._replace_worker(worker)
                    break
            raise ApiError(ErrorCode.ENGINE_UNAVAILABLE, "A transcription worker failed.")
        finally:
            self._idle_workers.append(worker)
            if self._clean_up and self._waiting_job_count == 0:
                with contextlib.suppress(BrokenProcessPool):
                    worker.executor.submit(self._clean_up)

    def _replace_worker(self, worker: Worker) -> Worker:
        worker.executor.shutdown(wait=False)
        return Worker(self._warm_up)


@contextlib.asynccontextmanager
async def open_worker_pool(
    size: int,
    warm_up: Hook = None,
    clean_up: Hook = None,
    job_timeout_seconds: float = JOB_TIMEOUT_SECONDS,
) -> AsyncIterator[WorkerPool]:
    """Start `size` workers, each of which has run `warm_up` by the time that this yields.

    A worker runs `clean_up` whenever it ends a job and no other job is waiting.
    """
    pool = WorkerPool(size, warm_up, clean_up, job_timeout_seconds)
    try:
        await pool.wait_until_ready()
        yield pool
    finally:
        await pool.close()
