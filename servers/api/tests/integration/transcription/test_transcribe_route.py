import asyncio
import random

import pytest

from aftertaste.name_key import build_name_key
from aftertaste.schemas import MAX_NAME_LENGTH, MAX_VOCABULARY_SIZE
from aftertaste.transcription import routes
from aftertaste.transcription.audio import decode_audio, encode_wav
from dev.sample_requests import SAMPLE_AUDIO, build_upload, loop_audio
from evaluation.speech.recordings import encode_m4a
from tests.support.api_calls import get_error
from tests.support.recordings import (
    REVIEW_AUDIO,
    UNKNOWN_NAME_AUDIO,
    generate_noise_bursts,
    generate_silence,
)


def post_audio(client, audio, vocabulary=()):
    return client.post("/transcribe", **build_upload(audio, vocabulary))


def get_text(client, audio, vocabulary=()):
    return post_audio(client, audio, vocabulary).raise_for_status().json()["text"]


def test_recognizes_a_new_restaurant_and_dishes_missing_from_the_stock_dictionary(client):
    text = get_text(client, REVIEW_AUDIO)

    assert text.startswith("Lunch at Silver Otter")
    assert build_name_key(text).endswith("three stars the ramen was great skip the tempura")


def test_joins_segments_in_spoken_order(client):
    text = get_text(client, SAMPLE_AUDIO)

    positions = [text.index(phrase) for phrase in ("dinner", "garlic bread", "salad", "friendly")]
    assert positions == sorted(positions)


def test_spells_a_vocabulary_name_as_the_user_does(client):
    assert "Zörvani" in get_text(client, UNKNOWN_NAME_AUDIO, ["Zörvani"])


def test_vocabulary_does_not_affect_the_next_request(client):
    expected_text = get_text(client, UNKNOWN_NAME_AUDIO)

    get_text(client, UNKNOWN_NAME_AUDIO, ["Zorvani"])

    assert get_text(client, UNKNOWN_NAME_AUDIO) == expected_text
    assert "Zorvani" not in expected_text


def test_finds_the_name_in_a_full_vocabulary(client):
    other_names = [f"Table {number}" for number in range(MAX_VOCABULARY_SIZE - 1)]

    assert "Zorvani" in get_text(client, UNKNOWN_NAME_AUDIO, [*other_names, "Zorvani"])


def test_unpronounceable_and_reserved_names_do_no_harm(client):
    names = ["寿司", "مطعم", "🍕", " ", "a", "<s>", "$dish(x:0)", "a\0b", "9" * MAX_NAME_LENGTH]

    assert get_text(client, REVIEW_AUDIO, names) == get_text(client, REVIEW_AUDIO)


def test_rejects_an_oversized_vocabulary(client):
    response = post_audio(client, REVIEW_AUDIO, ["Ramen"] * (MAX_VOCABULARY_SIZE + 1))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("generate_sound", [generate_silence, generate_noise_bursts])
def test_audio_without_speech_is_rejected(client, generate_sound):
    assert get_error(post_audio(client, encode_m4a(generate_sound(2)))) == (422, "no_speech")


@pytest.mark.parametrize(
    "audio",
    [b"", b"not audio", REVIEW_AUDIO[:200], encode_wav(decode_audio(REVIEW_AUDIO))],
    ids=["empty", "text", "truncated", "wav"],
)
def test_undecodable_audio_is_rejected(client, audio):
    assert get_error(post_audio(client, audio)) == (422, "audio_undecodable")


def test_audio_over_five_minutes_is_rejected(client):
    assert get_error(post_audio(client, loop_audio(310))) == (413, "audio_too_long")


@pytest.mark.parametrize("seed", range(12))
def test_mutated_audio_is_transcribed_or_rejected(client, seed):
    generator = random.Random(seed)
    audio = bytearray(UNKNOWN_NAME_AUDIO if seed % 2 else REVIEW_AUDIO)
    # The last 2,000 bytes hold the sample tables.
    first_index = len(audio) - 2000 if seed % 3 else 0
    for _ in range(8):
        audio[generator.randrange(first_index, len(audio))] = generator.randrange(256)

    assert post_audio(client, bytes(audio)).status_code in {200, 413, 422}


def test_missed_deadline_is_a_retryable_error(client, monkeypatch):
    class StalledEngine:
        async def transcribe_audio(self, audio, vocabulary):
            await asyncio.Event().wait()

    monkeypatch.setitem(client.app_state, "transcription_engine", StalledEngine())
    monkeypatch.setattr(routes, "DEADLINE_SECONDS", 0)

    assert get_error(post_audio(client, REVIEW_AUDIO)) == (503, "overloaded")
