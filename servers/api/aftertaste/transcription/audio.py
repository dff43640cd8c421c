"""Conversion between audio files and 16 kHz mono samples, entirely in memory."""

import io
import wave

import av
import numpy as np
from numpy.typing import NDArray

from aftertaste.errors import ApiError, ErrorCode

SAMPLE_RATE = 16_000
# The app stops at 300 s; the margin covers timer drift and encoder padding.
MAX_DURATION_SECONDS = 305
SUPPORTED_CODECS = frozenset({"aac", "opus"})

Samples = NDArray[np.int16]


def decode_audio(audio: bytes) -> Samples:
    """Decode the first audio stream of the MP4 file `audio`.

    The duration is counted while decoding, because the file's header can understate it.
    """
    chunks: list[Samples] = [np.zeros(0, np.int16)]
    sample_count = 0
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    try:
        with av.open(io.BytesIO(audio), "r", format="mp4", metadata_errors="ignore") as container:
            for frame in container.decode(select_audio_stream(container)):
                for resampled_frame in resampler.resample(frame):
                    chunks.append(resampled_frame.to_ndarray()[0].astype(np.int16))
                    sample_count += resampled_frame.samples
                if sample_count > MAX_DURATION_SECONDS * SAMPLE_RATE:
                    raise ApiError(ErrorCode.AUDIO_TOO_LONG, "The audio is longer than 5 minutes.")
    except (av.FFmpegError, ValueError, OSError):
        raise ApiError(
            ErrorCode.AUDIO_UNDECODABLE, "The audio is not AAC or Opus in an MP4 file."
        ) from None
    return np.concatenate(chunks)


def select_audio_stream(container: av.container.InputContainer) -> av.AudioStream:
    for stream in container.streams.audio:
        if stream.codec_context and stream.codec_context.codec.canonical_name in SUPPORTED_CODECS:
            return stream
    raise ValueError("The container has no stream with a supported audio codec.")


def encode_wav(samples: Samples) -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(samples.itemsize)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(samples.tobytes())
    return buffer.getvalue()
