"""Fixtures that every test directory can use."""

from collections.abc import Iterator
from contextlib import closing

import hypothesis
import pytest
from fastapi.testclient import TestClient

from aftertaste.app import create_app
from aftertaste.database import Database
from aftertaste.settings import Settings
from dev.databases import create_temporary_database
from dev.server_process import DEFAULT_SETTINGS

# Every run draws the same examples, and none fails for being slow.
hypothesis.settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend() -> str:
    return "asyncio"


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    """A migrated database that only this test run uses."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def empty_database_url() -> Iterator[str]:
    """A migrated database that only one test uses."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def empty_database(settings: Settings, empty_database_url: str) -> Iterator[Database]:
    database = Database(settings.model_copy(update={"database_url": empty_database_url}))
    with closing(database):
        yield database


@pytest.fixture(scope="session")
def settings(database_url: str) -> Settings:
    """The built-in engines, whichever model servers the environment names."""
    return Settings(
        **DEFAULT_SETTINGS,
        database_url=database_url,
        transcription_workers=1,
        transcription_url=None,
        ollama_url=None,
    )


@pytest.fixture(scope="session")
def client(settings: Settings) -> Iterator[TestClient]:
    """A shared client. Replace an engine with `monkeypatch.setitem(client.app_state, ...)`."""
    with TestClient(create_app(settings)) as test_client:
        yield test_client
