"""Seeded property tests: every request gets a 200 or a well-formed 4xx."""

import json
import random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from aftertaste.errors import ErrorResponse
from dev.sample_requests import (
    AI_PATHS,
    DISH_NAMES,
    SAMPLE_TRANSCRIPT,
    build_review,
    build_sample_request,
    build_upload,
    loop_audio,
)

SHORT_AUDIO = loop_audio(1.5)
PHRASES = [
    *SAMPLE_TRANSCRIPT.split(),
    *DISH_NAMES,
    *("what should I", "where", "reorder", "avoid", "best", "takeaway", "for", "not", "out of"),
    *("yesterday", "last Friday", "days ago", "February 30", "99999999999", "4.5", "0/0", "²", "½"),
    *("(", "[", "\\", "*", "{0}", "%s", "'s", ",", "?", "\n", "\x00", "İ", "ß", "🍜", "ก๋วยเตี๋ยว"),
]


def generate_text(max_length):
    """Arbitrary Unicode, or the vocabulary of reviews in arbitrary order."""
    sentences = st.lists(st.sampled_from(PHRASES), min_size=1, max_size=30).map(" ".join)
    return (sentences | st.text(min_size=1)).map(lambda text: text[:max_length])


names = generate_text(80)
dates = st.dates().map(str) | st.sampled_from(["0001-01-01", "9999-12-31"])
dishes = st.fixed_dictionaries(
    {"name": names, "verdict": st.sampled_from(["liked", "neutral", "disliked"])},
    optional={"note": generate_text(300)},
)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters(codec=None)),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)


def generate_context(restaurant_ids):
    reviews = st.fixed_dictionaries(
        {
            "restaurantId": st.sampled_from(restaurant_ids),
            "restaurant": names,
            "closed": st.booleans(),
            "date": dates,
            "mode": st.sampled_from(["dineIn", "takeaway"]),
            "rating": st.integers(1, 5),
            "dishes": st.lists(dishes, max_size=4),
        },
        optional=dict.fromkeys(["area", "forWhom", "worked", "skip", "notes"], names),
    )
    return st.lists(reviews, min_size=1, max_size=5).map(json.dumps)


VALID_BODIES = {
    "/structure": st.fixed_dictionaries(
        {"transcript": generate_text(2000)},
        optional={
            "knownRestaurants": st.lists(names, max_size=5),
            "knownDishes": st.lists(names, max_size=5),
            "recordingDate": dates,
        },
    ),
    "/summary": st.fixed_dictionaries({"context": generate_context(["r1"])}),
    "/advisor": st.fixed_dictionaries(
        {
            "question": generate_text(500).filter(str.strip),
            "context": generate_context(["r1", "r2", "r3"]),
        },
        optional={"currentDate": dates},
    ),
}


def post_json(client, path, body):
    # json.dumps escapes lone surrogates and writes NaN, both of which httpx refuses to encode.
    return client.post(path, content=json.dumps(body), headers={"Content-Type": "application/json"})


def assert_success_or_refusal(response):
    assert response.status_code in (200, 413, 422)
    if response.status_code != 200:
        ErrorResponse.model_validate_json(response.content)


@pytest.mark.parametrize("path", VALID_BODIES)
@given(data=st.data())
def test_valid_text_request_succeeds(client, path, data):
    assert post_json(client, path, data.draw(VALID_BODIES[path])).status_code == 200


@pytest.mark.parametrize("path", VALID_BODIES)
@given(data=st.data(), value=json_values)
def test_arbitrary_value_in_a_request_field(client, path, data, value):
    body = build_sample_request(path)["json"]
    field = data.draw(st.sampled_from([*body, "knownDishes", "recordingDate", "currentDate"]))

    assert_success_or_refusal(post_json(client, path, body | {field: value}))


@pytest.mark.parametrize("path", ["/summary", "/advisor"])
@given(field=st.sampled_from(list(build_review())), value=json_values)
def test_arbitrary_value_in_a_context_field(client, path, field, value):
    body = {"question": "What is good?", "context": json.dumps([build_review() | {field: value}])}

    assert_success_or_refusal(post_json(client, path, body))


@given(
    path=st.sampled_from(AI_PATHS),
    body=st.binary(),
    content_type=st.sampled_from(
        [
            "application/json",
            "application/x-www-form-urlencoded",
            "multipart/form-data",
            "multipart/form-data; boundary=0; charset=unknown",
            "text/plain",
        ]
    ),
)
def test_arbitrary_bytes_as_the_body(client, path, body, content_type):
    response = client.post(path, content=body, headers={"Content-Type": content_type})

    assert_success_or_refusal(response)


@settings(max_examples=6)
@given(vocabulary=st.lists(names, min_size=1, max_size=20))
def test_arbitrary_vocabulary_is_transcribed(client, vocabulary):
    response = client.post("/transcribe", **build_upload(SHORT_AUDIO, vocabulary))

    assert response.status_code == 200


@pytest.mark.parametrize("seed", range(40))
def test_mutated_audio(client, seed):
    generator = random.Random(seed)
    audio = bytearray(SHORT_AUDIO)
    # The `moov` box describes the stream, so damage there reaches the demuxer and not the codec.
    start_index = generator.choice([0, audio.index(b"moov")])
    for _ in range(generator.choice([1, 4, 32])):
        audio[generator.randrange(start_index, len(audio))] = generator.randrange(256)
    if generator.random() < 0.2:
        del audio[generator.randrange(start_index, len(audio)) :]

    assert_success_or_refusal(client.post("/transcribe", **build_upload(bytes(audio))))
