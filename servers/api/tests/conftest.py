"""Fixtures that every test directory can use."""

from collections.abc import Callable, Iterator
from contextlib import ExitStack, closing

import pytest
from fastapi.testclient import TestClient

from aftertaste.app import create_app
from aftertaste.database import Database
from aftertaste.settings import Settings
from dev.databases import create_temporary_database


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
    """The built-in engines, with limits that a slow machine does not reach."""
    return Settings(
        database_url=database_url,
        database_timeout_seconds=30,
        rate_limit_secret="secret-of-the-test-run",
        rate_limit_per_minute=1_000_000,
        transcription_workers=1,
        transcription_url=None,
        ollama_url=None,
    )


@pytest.fixture(scope="session")
def client(settings: Settings) -> Iterator[TestClient]:
    """A shared client. Replace an engine with `monkeypatch.setitem(client.app_state, ...)`."""
    with TestClient(create_app(settings)) as test_client:
        yield test_client


@pytest.fixture
def create_client(settings: Settings) -> Iterator[Callable[..., TestClient]]:
    """Start a separate application whose settings differ by the given keyword arguments."""
    with ExitStack() as stack:

        def create(**overrides: object) -> TestClient:
            app = create_app(Settings(**settings.model_dump() | overrides))
            return stack.enter_context(TestClient(app))

        yield create
