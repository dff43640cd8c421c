import pytest

from dev.sample_requests import AI_PATHS
from dev.server_process import run_server, wait_until
from tests.support.api_calls import get_error, post_sample
from tests.support.database_relay import run_database_relay


def wait_until_healthy(server):
    wait_until(lambda: server.client.get("/health").status_code == 200)


@pytest.fixture(scope="module")
def shared_relay(database_url):
    with run_database_relay(database_url) as relay:
        yield relay


@pytest.fixture(scope="module")
def server(shared_relay):
    # The server starts during an outage, which every test below thereby covers.
    shared_relay.drop_connections()
    with run_server(
        shared_relay.url, database_timeout_seconds=5, transcription_workers=1
    ) as server:
        yield server


@pytest.fixture
def relay(shared_relay, server):
    """The relay, at a moment when the server is connected through it."""
    shared_relay.restore_service()
    wait_until_healthy(server)
    yield shared_relay
    shared_relay.restore_service()


def test_server_reconnects_after_a_restart(server, relay):
    relay.drop_connections()
    relay.restore_service()

    assert post_sample(server, "/structure").status_code == 200
    wait_until_healthy(server)


def test_ai_routes_answer_while_postgresql_is_stopped(server, relay):
    relay.drop_connections()

    assert [post_sample(server, path).status_code for path in AI_PATHS] == [200] * 4


def test_ai_routes_answer_while_postgresql_hangs(server, relay):
    relay.pause_forwarding()

    assert [post_sample(server, path).status_code for path in AI_PATHS * 2] == [200] * 8


def test_outage_is_reported_by_health_and_logged_once(server, relay):
    log_offset = len(server.read_log())
    relay.drop_connections()

    results = [get_error(server.client.get("/health")) for _ in range(3)]

    assert results == [(503, "database_unavailable")] * 3
    assert server.read_log()[log_offset:].count("PostgreSQL is unavailable") == 1
