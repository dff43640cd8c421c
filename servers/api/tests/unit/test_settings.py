import pytest
from pydantic import ValidationError

from aftertaste.settings import Settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://api:hunter2@db/aftertaste")
    monkeypatch.setenv("RATE_LIMIT_SECRET", "a-secret-of-sufficient-length")


def test_rate_limit_secret_is_required(monkeypatch):
    monkeypatch.delenv("RATE_LIMIT_SECRET")

    with pytest.raises(ValidationError, match="rate_limit_secret"):
        Settings()


def test_short_secret_is_rejected_without_being_printed(monkeypatch):
    monkeypatch.setenv("RATE_LIMIT_SECRET", "tiny1")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "tiny1" not in str(error.value)


def test_empty_variable_means_unset(monkeypatch):
    monkeypatch.setenv("OLLAMA_URL", "")

    assert Settings().ollama_url is None


def test_repr_hides_the_database_password():
    assert "hunter2" not in repr(Settings())
