"""System tests run the API as a real process and reach it over loopback."""

import pytest

from dev.server_process import run_server, wait_until
from tests.support.model_server import run_model_server


@pytest.fixture(scope="session")
def shared_model_server():
    with run_model_server() as model_server:
        yield model_server


@pytest.fixture
def model_server(shared_model_server):
    yield shared_model_server
    shared_model_server.behavior = "reply"
    wait_until(lambda: not shared_model_server.held_requests)


@pytest.fixture(scope="session")
def built_in_api(database_url):
    with run_server(database_url, transcription_workers=1) as server:
        yield server


@pytest.fixture(scope="session")
def model_backed_api(database_url, shared_model_server):
    with run_server(
        database_url, transcription_workers=1, **shared_model_server.api_settings
    ) as server:
        yield server
