"""Runs a development server for the duration of an evaluation."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import httpx

API_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2
RATE_LIMIT_PER_MINUTE = 1_000_000


@contextmanager
def run_server() -> Iterator[str]:
    """Start the API on a free loopback port and yield its URL once it is healthy."""
    port = _find_free_port()
    url = f"http://127.0.0.1:{port}"
    with subprocess.Popen(
        [sys.executable, "-m", "dev.serve", "--port", str(port)],
        cwd=API_DIRECTORY,
        env=os.environ | {"RATE_LIMIT_PER_MINUTE": str(RATE_LIMIT_PER_MINUTE)},
    ) as process:
        try:
            _wait_until_healthy(url, process)
            yield url
        finally:
            process.terminate()


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def _wait_until_healthy(url: str, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        if process.poll() is not None:
            sys.exit(f"The server exited with status {process.returncode} during start-up.")
        try:
            httpx.get(f"{url}/health").raise_for_status()
        except httpx.HTTPError:
            time.sleep(POLL_INTERVAL_SECONDS)
        else:
            return
    sys.exit(f"{url}/health did not answer 200 within {START_TIMEOUT_SECONDS} seconds.")
