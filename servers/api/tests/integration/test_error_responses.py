from unittest.mock import AsyncMock

import pytest

from aftertaste.errors import ApiError, ErrorCode
from dev.sample_requests import build_sample_request
from tests.support.api_calls import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
USER_TEXT = "dinner with Zebediah"


@pytest.fixture
def post_to_failing_engine(client, monkeypatch):
    def post_request(error):
        engine = AsyncMock(**{"structure_review.side_effect": error})
        monkeypatch.setitem(client.app_state, "structuring_engine", engine)
        return client.post("/structure", **build_sample_request("/structure"))

    return post_request


def test_unknown_path_is_not_found(client):
    assert get_error(client.get("/reviews")) == (404, "not_found")


def test_wrong_method_is_rejected_with_the_allowed_one(client):
    response = client.get("/advisor")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


def test_validation_error_names_the_field_and_the_limit(client):
    response = client.post("/structure", json={"transcript": "a", "knownDishes": ["a" * 81]})

    assert response.json()["detail"] == "body.knownDishes.0: string_too_long (max_length=80)"


def test_validation_error_lists_at_most_five_fields(client):
    response = client.post("/structure", json={"transcript": "a", "knownDishes": [1] * 100})

    assert response.json()["detail"].count("string_type") == 5


@pytest.mark.parametrize(
    "body",
    [b"", b'{"transcript": ', b'{"transcript": "\xff"}', b"[" * 100_000, b"9" * 100_000],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "huge integer"],
)
def test_malformed_json_is_an_invalid_request(client, body):
    response = client.post("/structure", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_malformed_multipart_body_is_an_invalid_request(client):
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = client.post("/transcribe", content=b"not multipart", headers=headers)

    assert get_error(response) == (422, "invalid_request")


def test_transient_failure_has_retry_after(post_to_failing_engine):
    response = post_to_failing_engine(ApiError(ErrorCode.ENGINE_UNAVAILABLE, "No reply.", 12))

    assert get_error(response) == (503, "engine_unavailable")
    assert response.headers["Retry-After"] == "12"


def test_unexpected_exception_is_a_500_without_its_message(post_to_failing_engine):
    response = post_to_failing_engine(KeyError(USER_TEXT))

    assert get_error(response) == (500, "internal_error")
    assert USER_TEXT not in response.text


@pytest.mark.parametrize(
    "error", [KeyError(USER_TEXT), ExceptionGroup(USER_TEXT, [KeyError(USER_TEXT)])]
)
def test_unexpected_exception_is_logged_by_type_and_stack(post_to_failing_engine, caplog, error):
    post_to_failing_engine(error)

    assert "KeyError" in caplog.text
    assert "in structure_review" in caplog.text
    assert USER_TEXT not in caplog.text
