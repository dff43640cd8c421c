"""The recordings that tests/fixtures/audio/README.md describes, and generated sounds."""

from pathlib import Path

import numpy as np

from aftertaste.transcription.audio import SAMPLE_RATE, Samples

AUDIO_DIRECTORY = Path(__file__).parent.parent / "fixtures" / "audio"
REVIEW_AUDIO = (AUDIO_DIRECTORY / "review-opus.m4a").read_bytes()
UNKNOWN_NAME_AUDIO = (AUDIO_DIRECTORY / "unknown-name-aac.m4a").read_bytes()


def generate_silence(seconds: int) -> Samples:
    return np.zeros(seconds * SAMPLE_RATE, np.int16)


def generate_noise(seconds: int) -> Samples:
    return np.random.default_rng(1).normal(0, 2000, seconds * SAMPLE_RATE).astype(np.int16)


def generate_noise_bursts(seconds: int) -> Samples:
    is_audible = np.arange(seconds * SAMPLE_RATE) % (SAMPLE_RATE // 2) < SAMPLE_RATE // 4
    return generate_noise(seconds) * is_audible


def generate_hum(seconds: int) -> Samples:
    times = np.arange(seconds * SAMPLE_RATE) / SAMPLE_RATE
    return (4000 * np.sin(2 * np.pi * 220 * times)).astype(np.int16)
