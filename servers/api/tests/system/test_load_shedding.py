"""Saturation is produced by holding requests, so that no assertion depends on timing."""

import select

import pytest

from aftertaste.middleware.admission import MAX_BUFFERED_BYTES_PER_ROUTE
from aftertaste.middleware.body_limits import BODY_LIMITS_BY_PATH
from dev.sample_requests import build_upload
from dev.server_process import WAIT_TIMEOUT_SECONDS, run_server, wait_until
from tests.support.api_calls import finish_request, get_error, post_sample, start_request

CAPACITY = 2


@pytest.fixture(scope="module")
def server(database_url, shared_model_server):
    with run_server(
        database_url,
        transcription_url=shared_model_server.api_settings["transcription_url"],
        transcription_workers=CAPACITY,
        max_concurrent_requests=CAPACITY,
    ) as server:
        yield server


@pytest.fixture
def held_requests(server, model_server):
    """Requests that occupy the whole capacity of /transcribe."""
    model_server.behavior = "hold"
    connections = [start_request(server, "/transcribe") for _ in range(CAPACITY)]
    wait_until(lambda: len(model_server.held_requests) == CAPACITY)
    yield connections
    for connection in connections:
        connection.close()
    wait_until(lambda: not model_server.held_requests)


@pytest.mark.usefixtures("held_requests")
def test_ten_times_the_capacity_is_shed_with_retry_after(server):
    responses = [post_sample(server, "/transcribe") for _ in range(10 * CAPACITY)]

    assert {get_error(response) for response in responses} == {(503, "overloaded")}
    assert all(int(response.headers["Retry-After"]) > 0 for response in responses)


@pytest.mark.usefixtures("held_requests")
def test_shed_request_is_answered_before_its_body_arrives(server):
    connection = start_request(server, "/transcribe", withheld_byte_count=1000)

    assert finish_request(connection) == (503, "overloaded")


@pytest.mark.usefixtures("held_requests")
def test_other_routes_answer_while_transcription_is_saturated(server):
    responses = [post_sample(server, path) for path in ("/structure", "/summary", "/advisor")]
    responses.append(server.client.get("/health"))

    assert [response.status_code for response in responses] == [200] * 4


def test_admitted_requests_finish_and_free_their_capacity(server, model_server, held_requests):
    model_server.behavior = "reply"

    assert [finish_request(connection) for connection in held_requests] == [(200, None)] * CAPACITY
    assert post_sample(server, "/transcribe").status_code == 200


def test_uploads_past_the_memory_budget_are_shed(built_in_api):
    upload_size = BODY_LIMITS_BY_PATH["/transcribe"].max_bytes - 1000
    upload = build_upload(bytes(upload_size))
    connections = [
        start_request(built_in_api, "/transcribe", upload, withheld_byte_count=1)
        for _ in range(MAX_BUFFERED_BYTES_PER_ROUTE // upload_size + 1)
    ]
    by_socket = {connection.sock: connection for connection in connections}

    answered_sockets, _, _ = select.select(list(by_socket), [], [], WAIT_TIMEOUT_SECONDS)
    result = finish_request(by_socket[answered_sockets[0]])
    for connection in connections:
        connection.close()

    assert result == (503, "overloaded")


def test_stalled_upload_times_out(database_url):
    with run_server(database_url, upload_timeout_seconds=0.1, transcription_workers=1) as server:
        connection = start_request(server, "/transcribe", withheld_byte_count=1)

        assert finish_request(connection) == (503, "upload_timeout")
