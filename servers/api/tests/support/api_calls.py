"""Sends requests to the API and reads the parts of a response that tests compare."""

import json
from http.client import HTTPConnection

import httpx

from dev.sample_requests import RequestArguments, build_sample_request
from dev.server_process import WAIT_TIMEOUT_SECONDS, ServerProcess


def get_error(response: httpx.Response) -> tuple[int, str | None]:
    """Return the status and the error code, which is None in a successful response."""
    return response.status_code, response.json().get("code")


def post_sample(server: ServerProcess, path: str, **arguments: object) -> httpx.Response:
    return server.client.post(path, **build_sample_request(path), **arguments)


def start_request(
    server: ServerProcess,
    path: str,
    arguments: RequestArguments | None = None,
    withheld_byte_count: int = 0,
) -> HTTPConnection:
    """Send a request, except for its last `withheld_byte_count` bytes, and read no response."""
    request = server.client.build_request("POST", path, **arguments or build_sample_request(path))
    body = request.read()
    connection = HTTPConnection("127.0.0.1", server.port, timeout=WAIT_TIMEOUT_SECONDS)
    connection.request("POST", path, body[: len(body) - withheld_byte_count], request.headers)
    return connection


def finish_request(connection: HTTPConnection) -> tuple[int, str | None]:
    """Wait for the response to `start_request`, and return its status and error code."""
    response = connection.getresponse()
    result = response.status, json.load(response).get("code")
    connection.close()
    return result
