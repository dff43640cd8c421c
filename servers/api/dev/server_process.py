"""Runs the API as a child process, for tests, benchmarks and the evaluation."""

import os
import random
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil

from dev.databases import SERVER_DIRECTORY
from dev.serve import DEVELOPMENT_SECRET

PORT_RANGE = range(8100, 8150)
WAIT_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    # The random order keeps simultaneous runs from choosing the same port.
    for port in random.SystemRandom().sample(PORT_RANGE, len(PORT_RANGE)):
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
    raise OSError(f"No port in {PORT_RANGE} is free.")


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was false for {WAIT_TIMEOUT_SECONDS} seconds.")
        time.sleep(0.05)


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
        self.process.terminate()
        try:
            self.process.wait(WAIT_TIMEOUT_SECONDS)
        finally:
            self.process.kill()


@contextmanager
def run_server(
    database_url: str, port: int | None = None, **settings: object
) -> Iterator[ServerProcess]:
    """Serve on a migrated database. Each keyword is a setting, such as `ollama_url`."""
    port = port or find_free_port()
    defaults = {"rate_limit_secret": DEVELOPMENT_SECRET, "rate_limit_per_minute": 1_000_000}
    variables = {name.upper(): str(value) for name, value in (defaults | settings).items()}
    with (
        tempfile.TemporaryDirectory() as temporary_directory,
        tempfile.NamedTemporaryFile() as log_file,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS) as client,
    ):
        variables |= {"DATABASE_URL": database_url, "TMPDIR": temporary_directory}
        process = subprocess.Popen(
            [sys.executable, "-m", "aftertaste", "--host", "127.0.0.1", "--port", str(port)],
            cwd=SERVER_DIRECTORY,
            env=os.environ | variables,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        server = ServerProcess(
            process, port, client, Path(log_file.name), Path(temporary_directory)
        )
        try:
            wait_until(lambda: process.poll() is not None or "running on" in server.read_log())
            if process.returncode is not None:
                raise RuntimeError(f"The server exited during start-up:\n{server.read_log()}")
            yield server
        finally:
            server.stop()
