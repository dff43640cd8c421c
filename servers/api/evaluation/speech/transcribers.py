"""The two transcribers that are compared: the API and the stock decoder."""

from collections.abc import Callable, Sequence
from functools import cache

import httpx
from pocketsphinx import Decoder

from aftertaste.errors import ErrorCode
from aftertaste.transcription.audio import SAMPLE_RATE, decode_audio
from dev.sample_requests import build_upload

# One utterance of several minutes would slow the stock decoder and flatter the comparison.
STOCK_UTTERANCE_SAMPLE_COUNT = 30 * SAMPLE_RATE

# Takes an MP4 file and the user's names.
Transcriber = Callable[[bytes, Sequence[str]], str]


@cache
def get_stock_decoder() -> Decoder:
    return Decoder(loglevel="FATAL")


def transcribe_with_stock(audio: bytes, vocabulary: Sequence[str]) -> str:
    """Decode with PocketSphinx's default model and settings, which ignore `vocabulary`."""
    decoder = get_stock_decoder()
    samples = decode_audio(audio)
    texts = []
    for start in range(0, len(samples), STOCK_UTTERANCE_SAMPLE_COUNT):
        decoder.reinit_feat()
        decoder.start_utt()
        utterance = samples[start : start + STOCK_UTTERANCE_SAMPLE_COUNT]
        decoder.process_raw(utterance.tobytes(), full_utt=True)
        decoder.end_utt()
        if hypothesis := decoder.hyp():
            texts.append(hypothesis.hypstr)
    return " ".join(texts)


def transcribe_with_api(client: httpx.Client, audio: bytes, vocabulary: Sequence[str]) -> str:
    response = client.post("/transcribe", **build_upload(audio, vocabulary))
    if response.is_client_error and response.json()["code"] == ErrorCode.NO_SPEECH:
        return ""
    return str(response.raise_for_status().json()["text"])
