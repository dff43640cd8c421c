import time

import psycopg
import pytest

from dev.databases import create_temporary_database
from dev.server_process import run_server
from tests.support.api_calls import get_error, post_sample

LIMIT = 2
ADMITTED = (200, None)
RATE_LIMITED = (503, "rate_limited")


@pytest.fixture(scope="module")
def replicas():
    """Two replicas on one database. Only the second treats this test process as a proxy."""
    settings = {"rate_limit_per_minute": LIMIT, "transcription_workers": 1}
    with (
        create_temporary_database() as database_url,
        run_server(database_url, **settings) as direct_replica,
        run_server(database_url, trusted_proxies="127.0.0.0/8", **settings) as proxied_replica,
    ):
        yield database_url, direct_replica, proxied_replica


def post_within_one_window(database_url, requests):
    """Send each (server, X-Forwarded-For) pair, and start again if the minute changes."""
    while True:
        with psycopg.connect(database_url) as connection:
            connection.execute("DELETE FROM rate_limit_window")
        start_minute = time.time() // 60
        results = [
            get_error(post_sample(server, "/structure", headers={"X-Forwarded-For": address}))
            for server, address in requests
        ]
        if time.time() // 60 == start_minute:
            return results


def test_two_replicas_enforce_one_limit(replicas):
    database_url, first, second = replicas
    requests = [(server, "127.0.0.1") for server in (first, second, first, second)]

    results = post_within_one_window(database_url, requests)

    assert results == [ADMITTED, ADMITTED, RATE_LIMITED, RATE_LIMITED]


def test_forwarded_address_is_ignored_by_default(replicas):
    database_url, direct_replica, _ = replicas
    requests = [(direct_replica, f"192.0.2.{index}") for index in range(3)]

    assert post_within_one_window(database_url, requests) == [ADMITTED, ADMITTED, RATE_LIMITED]


def test_clients_behind_a_trusted_proxy_have_separate_limits(replicas):
    database_url, _, proxied_replica = replicas
    requests = [(proxied_replica, f"192.0.2.{index}") for index in range(3)]

    assert post_within_one_window(database_url, requests) == [ADMITTED] * 3


def test_only_the_address_that_the_proxy_appended_counts(replicas):
    database_url, _, proxied_replica = replicas
    requests = [(proxied_replica, f"192.0.2.{index}, 198.51.100.1") for index in range(3)]

    assert post_within_one_window(database_url, requests) == [ADMITTED, ADMITTED, RATE_LIMITED]


def test_health_is_not_rate_limited(replicas):
    _, server, _ = replicas

    assert {server.client.get("/health").status_code for _ in range(LIMIT * 3)} == {200}
