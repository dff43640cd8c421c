"""Makes test recordings: synthesized speech, added noise and the app's file format."""

import io
import subprocess
import tempfile
from pathlib import Path

import av
import numpy as np

from aftertaste.transcription.audio import SAMPLE_RATE, Samples

VOICES = ("rms", "awb", "slt")
AAC_SAMPLE_RATE = 44_100
BIT_RATE = 64_000
WAV_HEADER_BYTES = 44
# People take a moment to start speaking and to press Stop.
MARGIN_SAMPLE_COUNT = SAMPLE_RATE // 2


def synthesize_speech(text: str, voice: str) -> Samples:
    """Speak `text` with one of flite's 16 kHz voices."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "speech.wav")
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        samples = np.fromfile(path, np.int16, offset=WAV_HEADER_BYTES)
    return np.pad(samples, MARGIN_SAMPLE_COUNT)


def add_noise(speech: Samples, noise: Samples, snr_decibels: float) -> Samples:
    """Mix `noise`, repeated as needed, into `speech` at the given ratio of mean power."""
    repeated_noise = np.resize(noise, len(speech)).astype(np.float64)
    gain = speech.std() / repeated_noise.std() / 10 ** (snr_decibels / 20)
    mixture: Samples = (speech + gain * repeated_noise).clip(-32768, 32767).astype(np.int16)
    return mixture


def encode_m4a(samples: Samples) -> bytes:
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        stream = container.add_stream("aac", AAC_SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        stream.options = {"aac_coder": "fast"}
        frame = av.AudioFrame.from_ndarray(samples[None, :], format="s16", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        frame.pts = 0
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()
