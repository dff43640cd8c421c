import psycopg
import pytest

from dev.server_process import run_server, wait_until
from tests.support.api_calls import finish_request, post_sample, start_request


def list_usage(database_url):
    with psycopg.connect(database_url) as connection:
        query = "SELECT route, outcome, request_count FROM usage_total ORDER BY route, outcome"
        return connection.execute(query).fetchall()


@pytest.fixture
def server(empty_database_url, model_server):
    with run_server(
        empty_database_url,
        transcription_url=model_server.api_settings["transcription_url"],
        transcription_workers=1,
    ) as server:
        yield server


def test_sigterm_finishes_the_request_in_flight(server, model_server):
    model_server.behavior = "hold"
    connection = start_request(server, "/transcribe")
    wait_until(lambda: model_server.held_requests)

    server.process.terminate()
    wait_until(lambda: not server.is_listening())
    model_server.behavior = "reply"

    assert finish_request(connection) == (200, None)


def test_shutdown_writes_the_outcome_of_every_request(server, model_server, empty_database_url):
    post_sample(server, "/structure")
    server.client.post("/structure", json={})
    server.client.post("/structure", content=bytes(2_000_000))
    model_server.behavior = "hold"
    connection = start_request(server, "/transcribe")
    wait_until(lambda: model_server.held_requests)
    connection.close()

    server.stop()

    assert list_usage(empty_database_url) == [
        ("/structure", "body_too_large", 1),
        ("/structure", "invalid_request", 1),
        ("/structure", "ok", 1),
        ("/transcribe", "client_disconnected", 1),
    ]
