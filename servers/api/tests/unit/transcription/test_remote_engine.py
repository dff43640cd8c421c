from email import message_from_bytes

import httpx
import pytest

from aftertaste.errors import ApiError, ErrorCode
from aftertaste.transcription.remote_engine import (
    MAX_PROMPT_LENGTH,
    RemoteTranscriptionEngine,
    build_prompt,
    clean_text,
)
from evaluation.speech.recordings import encode_m4a
from tests.support.recordings import UNKNOWN_NAME_AUDIO, generate_silence

pytestmark = pytest.mark.anyio

BASE_URL = "http://127.0.0.1:1/speech"


class InlinePool:
    size = 1

    async def run_job(self, job):
        return job()


@pytest.fixture
def route(respx_mock):
    return respx_mock.post(f"{BASE_URL}/v1/audio/transcriptions")


@pytest.fixture
async def engine():
    async with httpx.AsyncClient(base_url=BASE_URL) as client:
        yield RemoteTranscriptionEngine(InlinePool(), client, "base.en")


def parse_form(request):
    header = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode()
    return {
        part.get_param("name", header="Content-Disposition"): part.get_payload(decode=True)
        for part in message_from_bytes(header + request.content).get_payload()
    }


async def test_sends_wav_with_the_names_as_the_prompt(engine, route):
    route.respond(json={"text": "Five stars."})

    await engine.transcribe_audio(UNKNOWN_NAME_AUDIO, ["Zorvani", "Pho"])

    form = parse_form(route.calls.last.request)
    assert form.pop("file").startswith(b"RIFF")
    assert form == {"response_format": b"json", "prompt": b"Zorvani, Pho", "model": b"base.en"}


async def test_returns_the_text_on_one_line(engine, route):
    route.respond(json={"text": " Dinner at Zorvani.\n Five stars.\n"})

    assert await engine.transcribe_audio(UNKNOWN_NAME_AUDIO, []) == "Dinner at Zorvani. Five stars."


async def test_silence_is_not_sent(engine, respx_mock):
    assert await engine.transcribe_audio(encode_m4a(generate_silence(1)), []) == ""
    assert not respx_mock.calls


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.Response(400, json={"error": "upstream-marker"}),
        httpx.Response(500, text="upstream-marker"),
        httpx.Response(200, json={"error": "upstream-marker"}),
        httpx.Response(200, text="upstream-marker"),
        httpx.ConnectError("upstream-marker"),
        httpx.ReadTimeout("upstream-marker"),
    ],
)
async def test_failure_is_retryable_and_quotes_nothing(engine, route, outcome, caplog):
    route.mock(side_effect=[outcome])

    with pytest.raises(ApiError) as raised:
        await engine.transcribe_audio(UNKNOWN_NAME_AUDIO, [])

    assert raised.value.code == ErrorCode.ENGINE_UNAVAILABLE
    assert "upstream-marker" not in caplog.text + raised.value.detail


@pytest.mark.parametrize("text", [" [BLANK_AUDIO]\n", "(dishes clattering) ...", "♪ *music* ♪"])
def test_sound_annotations_are_not_speech(text):
    assert clean_text(text) == ""


def test_prompt_keeps_the_first_whole_names():
    prompt = build_prompt([f"Restaurant {number}" for number in range(100, 600)])

    assert len(prompt) <= MAX_PROMPT_LENGTH
    assert prompt.split(", ") == [f"Restaurant {number}" for number in range(100, 137)]
