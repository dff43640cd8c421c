"""The speed suite. It starts its own server with two workers, and needs an idle machine."""

import statistics
import sys
import time
from collections.abc import Callable, Sequence
from functools import partial
from itertools import cycle
from pathlib import Path

import numpy as np

from aftertaste.schemas import MAX_VOCABULARY_SIZE
from aftertaste.structuring.word_lists import read_dish_names
from aftertaste.transcription.audio import SAMPLE_RATE, Samples, decode_audio
from dev.databases import create_temporary_database
from dev.server_process import ServerProcess, run_server
from evaluation.speech.recordings import add_noise, encode_m4a, synthesize_speech
from evaluation.speech.transcribers import (
    get_stock_decoder,
    transcribe_with_api,
    transcribe_with_stock,
)
from evaluation.suite_options import SuiteOptions
from evaluation.text.cases import load_spoken_cases

WORKER_COUNT = 2
SHORT_NOTE_SECONDS = 20
SHORT_NOTE_RUN_COUNT = 3
LONG_NOTE_SECONDS = 300
TYPICAL_VOCABULARY_SIZE = 50
NOISE_SNR_DECIBELS = 10
# Lets the workers finish clearing the previous request's vocabulary.
REST_SECONDS = 1


def run_suite(options: SuiteOptions) -> None:
    speech = synthesize_long_note([case.text for case in load_spoken_cases(options.split)])
    short_note = encode_m4a(speech[: SHORT_NOTE_SECONDS * SAMPLE_RATE])
    long_note = encode_m4a(speech)
    noisy_note = encode_m4a(add_noise(speech, load_noise(options, speech), NOISE_SNR_DECIBELS))
    all_names = read_dish_names()[:MAX_VOCABULARY_SIZE]
    names = all_names[:TYPICAL_VOCABULARY_SIZE]

    get_stock_decoder()
    with (
        create_temporary_database() as database_url,
        run_server(database_url, transcription_workers=WORKER_COUNT) as server,
    ):
        for title, audio, run_count in (
            ("20 s note", short_note, SHORT_NOTE_RUN_COUNT),
            ("5-minute note", long_note, 1),
        ):
            seconds = report_request(server, title, audio, names, run_count)
            stock_call = partial(transcribe_with_stock, audio, names)
            stock_seconds, stock_cpu_seconds, _ = time_call(
                stock_call, time.process_time, run_count
            )
            print(
                f"    stock: {stock_seconds:.2f} s, {stock_cpu_seconds:.2f} CPU s; "
                f"speed-up {stock_seconds / seconds:.1f}x",
                flush=True,
            )
        report_request(server, "20 s note, 500 names", short_note, all_names, SHORT_NOTE_RUN_COUNT)
        report_request(server, "5-minute note in noise", noisy_note, names, 1)
        if sys.platform == "linux":
            peak_bytes = max(read_peak_bytes(process.pid) for process in server.list_processes())
            print(f"Peak memory of the largest server process: {peak_bytes / 1e6:.0f} MB")


def read_peak_bytes(process_id: int) -> int:
    """Read the peak resident size. `getrusage` would include this process's size at the fork."""
    status = Path(f"/proc/{process_id}/status").read_text()
    return 1024 * int(status.partition("VmHWM:")[2].split()[0])


def synthesize_long_note(texts: Sequence[str]) -> Samples:
    speech = np.zeros(0, np.int16)
    text_cycle = cycle(texts)
    while len(speech) < LONG_NOTE_SECONDS * SAMPLE_RATE:
        speech = np.concatenate([speech, synthesize_speech(next(text_cycle), "rms")])
    return speech[: LONG_NOTE_SECONDS * SAMPLE_RATE]


def load_noise(options: SuiteOptions, speech: Samples) -> Samples:
    """Return the external café recording, or else a crowd made of shifted copies of `speech`."""
    if options.data_directory:
        return decode_audio((options.data_directory / "speech/cafe-noise.m4a").read_bytes())
    copies = [np.roll(speech, shift * SAMPLE_RATE) for shift in range(17, 250, 29)]
    crowd: Samples = np.mean(copies, axis=0).astype(np.int16)
    return crowd


def time_call(
    call: Callable[[], str], get_cpu_seconds: Callable[[], float], run_count: int
) -> tuple[float, float, str]:
    """Return the median elapsed seconds, the mean CPU seconds and the result of `call`."""
    durations = []
    initial_cpu_seconds = get_cpu_seconds()
    for _ in range(run_count):
        start_time = time.perf_counter()
        result = call()
        durations.append(time.perf_counter() - start_time)
        time.sleep(REST_SECONDS)
    cpu_seconds = (get_cpu_seconds() - initial_cpu_seconds) / run_count
    return statistics.median(durations), cpu_seconds, result


def report_request(
    server: ServerProcess, title: str, audio: bytes, names: Sequence[str], run_count: int
) -> float:
    """Print the time of both routes for `audio`, and return that of POST /transcribe."""
    call = partial(transcribe_with_api, server.client, audio, names)
    seconds, cpu_seconds, transcript = time_call(call, server.get_cpu_seconds, run_count)
    response = server.client.post(
        "/structure", json={"transcript": transcript, "knownDishes": names}
    )
    structure_ratio = response.raise_for_status().elapsed.total_seconds() / seconds
    print(
        f"{title}: {seconds:.2f} s, {cpu_seconds:.2f} CPU s; "
        f"/structure takes {structure_ratio:.1%} of that",
        flush=True,
    )
    return seconds
