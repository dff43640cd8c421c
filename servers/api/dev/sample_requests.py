"""Valid requests to the four AI routes, for tests and benchmarks."""

import io
import itertools
import json
from collections.abc import Sequence
from datetime import date, timedelta
from fractions import Fraction
from pathlib import Path
from typing import Any

import av

AI_PATHS = ("/transcribe", "/structure", "/summary", "/advisor")
# SAMPLE_TRANSCRIPT, spoken by flite's `rms` voice, as 32 kbit/s AAC.
SAMPLE_AUDIO = (Path(__file__).parent / "sample_note.m4a").read_bytes()
SAMPLE_TRANSCRIPT = (
    "We had dinner at the Copper Kettle last night, four stars. The roast chicken was excellent "
    "and the garlic bread was really good. My daughter loved the tomato soup. The salad was just "
    "okay. Skip the chocolate cake next time, it was dry and far too sweet. Service was friendly "
    "but a little slow."
)
DISH_NAMES = ("Roast chicken", "Garlic bread", "Tomato soup", "Salad", "Chocolate cake", "Ramen")
VERDICTS = ("liked", "liked", "neutral", "disliked")

# The keyword arguments of `httpx.Client.post`.
RequestArguments = dict[str, Any]


def loop_audio(duration_seconds: float, audio: bytes = SAMPLE_AUDIO) -> bytes:
    """Cut or repeat the MP4 file `audio` to `duration_seconds` without encoding it again."""
    buffer = io.BytesIO()
    with av.open(io.BytesIO(audio), "r") as source, av.open(buffer, "w", format="mp4") as target:
        source_stream = source.streams.audio[0]
        target_stream = target.add_stream_from_template(source_stream)
        payloads = [bytes(packet) for packet in source.demux(source_stream) if packet.size]
        frame_size = source_stream.codec_context.frame_size
        timestamps = range(0, int(duration_seconds * source_stream.rate), frame_size)
        for timestamp, payload in zip(timestamps, itertools.cycle(payloads)):
            packet = av.Packet(payload)
            packet.stream = target_stream
            packet.time_base = Fraction(1, source_stream.rate)
            packet.pts = packet.dts = timestamp
            packet.duration = frame_size
            target.mux(packet)
    return buffer.getvalue()


def build_upload(audio: bytes, vocabulary: Sequence[str] = ()) -> RequestArguments:
    return {
        "files": {"audio": ("note.m4a", audio, "audio/mp4")},
        "data": {"vocabulary": list(vocabulary)},
    }


def build_review(index: int = 0, restaurant_count: int = 1) -> dict[str, Any]:
    restaurant_index = index % restaurant_count
    return {
        "restaurantId": f"r{restaurant_index + 1}",
        "restaurant": f"Copper Kettle {restaurant_index + 1}",
        "closed": False,
        "date": (date(2026, 5, 1) - timedelta(days=index)).isoformat(),
        "mode": "dineIn",
        "rating": 5 - index % 4,
        "dishes": [
            {"name": DISH_NAMES[offset % len(DISH_NAMES)], "verdict": VERDICTS[offset % 4]}
            for offset in range(index, index + 3)
        ],
        "skip": "the chocolate cake, it was dry",
    }


def build_context(review_count: int, restaurant_count: int = 1) -> str:
    return json.dumps([build_review(index, restaurant_count) for index in range(review_count)])


def build_sample_request(path: str) -> RequestArguments:
    """Build a small request that `path` answers with 200."""
    if path == "/transcribe":
        return build_upload(loop_audio(2))
    bodies = {
        "/structure": {"transcript": SAMPLE_TRANSCRIPT},
        "/summary": {"context": build_context(3)},
        "/advisor": {"question": "Where should I eat tonight?", "context": build_context(3, 3)},
    }
    return {"json": bodies[path]}
