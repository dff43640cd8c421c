"""The built-in decoder pool, observed from outside the server process."""

import io
import select

import av
import numpy as np

from dev.sample_requests import build_upload, loop_audio
from dev.server_process import wait_until
from tests.support.api_calls import finish_request, get_error, post_sample, start_request


def encode_silence() -> bytes:
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        stream = container.add_stream("aac", rate=8000, layout="mono")
        frame = av.AudioFrame.from_ndarray(np.zeros((1, 80_000), np.float32), "fltp", "mono")
        frame.sample_rate = 8000
        container.mux(stream.encode(frame) + stream.encode(None))
    return buffer.getvalue()


def start_decoding(server, duration_seconds):
    """Start a transcription, and return once the server has spent CPU time on it."""
    initial_cpu_seconds = server.get_cpu_seconds()
    connection = start_request(server, "/transcribe", build_upload(loop_audio(duration_seconds)))
    wait_until(lambda: server.get_cpu_seconds() > initial_cpu_seconds + 0.3)
    return connection


def test_small_file_that_decodes_to_hours_is_rejected(built_in_api):
    audio = loop_audio(2 * 3600, encode_silence())
    assert len(audio) < 1_000_000

    response = built_in_api.client.post("/transcribe", **build_upload(audio))

    assert get_error(response) == (413, "audio_too_long")


def test_request_survives_a_killed_worker(built_in_api):
    processes = built_in_api.list_processes()
    (worker,) = [process for process in processes if "--multiprocessing-fork" in process.cmdline()]
    # A suspended worker cannot finish the request before it is killed.
    worker.suspend()
    connection = start_request(built_in_api, "/transcribe")
    post_sample(built_in_api, "/structure")

    worker.kill()

    assert finish_request(connection) == (200, None)
    assert "died" in built_in_api.read_log()


def test_disconnect_during_an_upload_is_not_an_error(built_in_api):
    log_offset = len(built_in_api.read_log())

    start_request(built_in_api, "/transcribe", withheld_byte_count=1000).close()

    assert post_sample(built_in_api, "/transcribe").status_code == 200
    assert "exception" not in built_in_api.read_log()[log_offset:].lower()


def test_short_recording_overtakes_a_long_one(built_in_api):
    long_request = start_decoding(built_in_api, 300)

    short_response = post_sample(built_in_api, "/transcribe")

    answered_sockets, _, _ = select.select([long_request.sock], [], [], 0)
    long_request.close()
    assert short_response.status_code == 200
    assert not answered_sockets
