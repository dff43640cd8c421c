"""A stand-in for the operator's transcription server and Ollama, with switchable faults."""

import json
import select
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Literal

TRANSCRIPT = "Four stars."


class ModelServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), ModelHandler)
        url = f"http://127.0.0.1:{self.server_port}"
        self.api_settings = {"transcription_url": url, "ollama_url": url, "ollama_model": "model"}
        # "hold" keeps each request waiting until the behavior changes.
        self.behavior: Literal["reply", "hold", "drop", "echo_as_500", "echo_as_200"] = "reply"
        self.held_requests: set[BaseHTTPRequestHandler] = set()


class ModelHandler(BaseHTTPRequestHandler):
    server: ModelServer

    def do_POST(self) -> None:
        request_body = self.rfile.read(int(self.headers["Content-Length"]))
        self.hold_request()
        match self.server.behavior:
            case "reply":
                self.send_body(200, json.dumps({"text": TRANSCRIPT}).encode())
            case "echo_as_500":
                self.send_body(500, request_body)
            case "echo_as_200":
                self.send_body(200, request_body)

    def hold_request(self) -> None:
        """Wait while the behavior is "hold" and the API keeps the connection open."""
        self.server.held_requests.add(self)
        while self.server.behavior == "hold":
            if select.select([self.connection], [], [], 0.05)[0]:
                break
        self.server.held_requests.remove(self)

    def send_body(self, status: int, body: bytes) -> None:
        with suppress(OSError):
            self.send_response(status)
            self.send_header("Content-Length", str(len(body)))
            self.end_headers()
            self.wfile.write(body)

    def log_message(self, *arguments: object) -> None:
        pass


@contextmanager
def run_model_server() -> Iterator[ModelServer]:
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield server
        finally:
            server.behavior = "drop"
            server.shutdown()
