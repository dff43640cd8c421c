"""The limits in docs/deployment.md: input at a limit is served, and input past it is a 4xx."""

import json
import tempfile
from unittest.mock import AsyncMock, patch

import pytest

from aftertaste.middleware.body_limits import BODY_LIMITS_BY_PATH
from dev.sample_requests import AI_PATHS, build_context, build_review, build_upload
from tests.support.api_calls import get_error


def build_names(count):
    return [f"Name {index}" for index in range(count)]


def build_summary_body(**review_fields):
    return {"context": json.dumps([build_review() | review_fields])}


def build_dishes(count, **dish_fields):
    return [{"name": name, "verdict": "liked"} | dish_fields for name in build_names(count)]


FIELD_LIMITS = {
    "transcript": ("/structure", 20_000, lambda size: {"transcript": "a" * size}),
    "knownRestaurants": (
        "/structure",
        500,
        lambda size: {"transcript": "a", "knownRestaurants": build_names(size)},
    ),
    "knownDishes": (
        "/structure",
        500,
        lambda size: {"transcript": "a", "knownDishes": build_names(size)},
    ),
    "question": (
        "/advisor",
        500,
        lambda size: {"question": "a" * size, "context": build_context(1)},
    ),
    "Advisor context": (
        "/advisor",
        200,
        lambda size: {"question": "a", "context": build_context(size)},
    ),
    "summary context": ("/summary", 200, lambda size: {"context": build_context(size)}),
    "restaurant": ("/summary", 80, lambda size: build_summary_body(restaurant="a" * size)),
    "area": ("/summary", 80, lambda size: build_summary_body(area="a" * size)),
    "forWhom": ("/summary", 80, lambda size: build_summary_body(forWhom="a" * size)),
    "worked": ("/summary", 1000, lambda size: build_summary_body(worked="a" * size)),
    "skip": ("/summary", 1000, lambda size: build_summary_body(skip="a" * size)),
    "notes": ("/summary", 4000, lambda size: build_summary_body(notes="a" * size)),
    "dishes": ("/summary", 50, lambda size: build_summary_body(dishes=build_dishes(size))),
    "dish note": (
        "/summary",
        300,
        lambda size: build_summary_body(dishes=build_dishes(1, note="a" * size)),
    ),
}
for_each_field = pytest.mark.parametrize(
    ("path", "limit", "build_body"), FIELD_LIMITS.values(), ids=FIELD_LIMITS.keys()
)


@pytest.fixture
def stub_transcription(client, monkeypatch):
    engine = AsyncMock(**{"transcribe_audio.return_value": "four stars"})
    monkeypatch.setitem(client.app_state, "transcription_engine", engine)


@for_each_field
def test_field_at_its_limit_is_accepted(client, path, limit, build_body):
    assert client.post(path, json=build_body(limit)).status_code == 200


@for_each_field
def test_field_past_its_limit_is_rejected(client, path, limit, build_body):
    response = client.post(path, json=build_body(limit + 1))

    assert get_error(response) == (422, "invalid_request")
    assert f"max_length={limit}" in response.json()["detail"]


@pytest.mark.usefixtures("stub_transcription")
@pytest.mark.parametrize(("name_count", "expected_status"), [(500, 200), (501, 422), (5000, 413)])
def test_vocabulary_holds_at_most_500_names(client, name_count, expected_status):
    response = client.post("/transcribe", **build_upload(b"audio", build_names(name_count)))

    assert response.status_code == expected_status


def test_context_of_a_million_multibyte_characters_is_accepted(client):
    reviews = [
        build_review(index) | {"notes": "旨" * 4000, "skip": "辛" * 750} for index in range(200)
    ]
    context = json.dumps(reviews, ensure_ascii=False)
    assert len(context) >= 1_000_000

    assert client.post("/summary", json={"context": context}).status_code == 200


@pytest.mark.parametrize("path", AI_PATHS)
def test_declared_body_past_the_limit_is_rejected(client, path):
    response = client.post(path, content=bytes(BODY_LIMITS_BY_PATH[path].max_bytes + 1))

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("path", AI_PATHS)
def test_chunked_body_past_the_limit_is_rejected(client, path):
    limit = BODY_LIMITS_BY_PATH[path]
    chunks = iter([bytes(limit.max_bytes), b"x"])

    response = client.post(
        path, content=chunks, headers={"Content-Type": limit.body_format.media_type}
    )

    assert get_error(response) == (413, "body_too_large")


def test_context_with_the_most_values_is_accepted(client):
    dishes = build_dishes(50, note="hot, sour, sweet")
    reviews = [build_review(index) | {"dishes": dishes} for index in range(200)]

    assert client.post("/summary", json={"context": json.dumps(reviews)}).status_code == 200


def test_small_body_with_too_many_json_values_is_rejected(client):
    response = client.post("/summary", json={"context": json.dumps([[]] * 100_000)})

    assert get_error(response) == (413, "body_too_large")


def test_upload_must_be_multipart(client):
    response = client.post("/transcribe", data={"audio": "text"})

    assert response.json()["detail"] == "Content-Type must be multipart/form-data."


@pytest.mark.usefixtures("stub_transcription")
def test_largest_upload_is_not_spooled_to_disk(client):
    audio = bytes(BODY_LIMITS_BY_PATH["/transcribe"].max_bytes - 1000)

    with patch.object(tempfile.SpooledTemporaryFile, "rollover") as rollover:
        response = client.post("/transcribe", **build_upload(audio))

    assert response.status_code == 200
    rollover.assert_not_called()
