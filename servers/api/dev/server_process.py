"""Runs the API as a child process, for tests, benchmarks and the evaluation."""

import os
import re
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil

from dev.databases import SERVER_DIRECTORY
from dev.serve import DEVELOPMENT_SECRET

PORT_PATTERN = re.compile(r"running on http://127\.0\.0\.1:(?P<port>\d+) ")
# The limits are ones that a slow machine does not reach.
DEFAULT_SETTINGS: dict[str, object] = {
    "database_timeout_seconds": 30,
    "rate_limit_secret": DEVELOPMENT_SECRET,
    "rate_limit_per_minute": 1_000_000,
}
WAIT_TIMEOUT_SECONDS = 120


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was false for {WAIT_TIMEOUT_SECONDS} seconds.")
        time.sleep(0.05)


def stop_process(process: subprocess.Popen[bytes]) -> None:
    process.terminate()
    try:
        process.wait(WAIT_TIMEOUT_SECONDS)
    finally:
        process.kill()


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    client: httpx.Client
    log_path: Path
    temporary_directory: Path

    def read_log(self) -> str:
        return self.log_path.read_text(errors="replace")

    def is_listening(self) -> bool:
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self.port)) == 0

    def list_processes(self) -> list[psutil.Process]:
        """List the server process and then its descendants."""
        server = psutil.Process(self.process.pid)
        return [server, *server.children(recursive=True)]

    def get_cpu_seconds(self) -> float:
        return float(sum(sum(process.cpu_times()[:2]) for process in self.list_processes()))

    def get_memory_bytes(self) -> int:
        return sum(process.memory_info().rss for process in self.list_processes())

    def stop(self) -> None:
        stop_process(self.process)


def wait_for_port(process: subprocess.Popen[bytes], log_path: Path) -> int:
    """Return the port that Uvicorn logs once it accepts connections."""
    wait_until(lambda: PORT_PATTERN.search(log_path.read_text()) or process.poll() is not None)
    if match := PORT_PATTERN.search(log_path.read_text()):
        return int(match["port"])
    raise RuntimeError(f"The server exited during start-up:\n{log_path.read_text()}")


@contextmanager
def run_server(database_url: str, **settings: object) -> Iterator[ServerProcess]:
    """Serve on a free loopback port. Each keyword is a setting, such as `ollama_url`."""
    variables = {name.upper(): str(value) for name, value in (DEFAULT_SETTINGS | settings).items()}
    with ExitStack() as stack:
        temporary_directory = stack.enter_context(tempfile.TemporaryDirectory())
        log_file = stack.enter_context(tempfile.NamedTemporaryFile())
        log_path = Path(log_file.name)
        variables |= {"DATABASE_URL": database_url, "TMPDIR": temporary_directory}
        process = subprocess.Popen(
            [sys.executable, "-m", "aftertaste", "--host", "127.0.0.1", "--port", "0"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | variables,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        stack.callback(stop_process, process)
        port = wait_for_port(process, log_path)
        with httpx.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        ) as client:
            yield ServerProcess(process, port, client, log_path, Path(temporary_directory))
