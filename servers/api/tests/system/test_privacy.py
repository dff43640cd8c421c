"""Sends a marker through every route and error path, then searches all that the server wrote."""

import json
from dataclasses import dataclass

import psycopg
import pytest
from psycopg import sql

from dev.databases import create_temporary_database
from dev.sample_requests import AI_PATHS, build_review, build_upload, loop_audio
from dev.server_process import run_server
from tests.support.api_calls import start_request

MARKER = "zanzibarquokka"
CLIENT_ADDRESS = "203.0.113.77"
# The sample recording says this word, so the transcript contains it.
SPOKEN_WORD = "dinner"
SECRETS = [MARKER, MARKER.encode().hex(), CLIENT_ADDRESS, SPOKEN_WORD]


@dataclass
class ServerOutput:
    outcomes: set[str]
    error_responses: str
    log: str
    tables: str
    temporary_files: list[bytes]


def build_valid_requests():
    text_fields = ["restaurantId", "restaurant", "area", "forWhom", "worked", "skip", "notes"]
    review = build_review() | dict.fromkeys(text_fields, MARKER)
    review["dishes"] = [{"name": MARKER, "verdict": "liked", "note": MARKER}]
    context = json.dumps([review])
    # Two mebibytes exceed the size at which Starlette spools an upload by default.
    audio = loop_audio(2) + b"\0\0\0\0free" + MARKER.encode() * 150_000
    return {
        "/transcribe": {"files": {"audio": (MARKER, audio)}, "data": {"vocabulary": [MARKER]}},
        "/structure": {"json": {"transcript": f"Loved the {MARKER}.", "knownDishes": [MARKER]}},
        "/summary": {"json": {"context": context}},
        "/advisor": {"json": {"question": f"Is {MARKER} good?", "context": context}},
    }


def build_invalid_requests():
    invalid_context = json.dumps([dict.fromkeys([*build_review(), MARKER], MARKER)])
    fields = ["transcript", "knownDishes", "recordingDate", "question", "context", MARKER]
    multipart_headers = {"Content-Type": f"multipart/form-data; boundary={MARKER}"}
    return [
        {"json": dict.fromkeys(fields, MARKER * 2000)},
        {"json": {"question": MARKER, "context": invalid_context}},
        {"content": f'{{"{MARKER}', "headers": {"Content-Type": "application/json"}},
        {"content": f"--{MARKER}\r\n{MARKER} {MARKER}\r\n", "headers": multipart_headers},
        {"content": MARKER * 1_500_000},
        {"files": {"audio": (None, MARKER)}},
        build_upload(MARKER.encode(), [MARKER]),
        build_upload(loop_audio(2), [MARKER * 10]),
        build_upload(loop_audio(0.1), [MARKER]),
        build_upload(loop_audio(400), [MARKER]),
    ]


def send_requests(server, model_server):
    client = server.client
    client.headers.update({"X-Forwarded-For": CLIENT_ADDRESS, "User-Agent": MARKER})
    client.params = {MARKER: MARKER}
    valid_requests = build_valid_requests()
    responses = [client.get(f"/{MARKER}"), client.get("/advisor"), client.get("/health")]
    for path, arguments in valid_requests.items():
        start_request(server, path, arguments, withheld_byte_count=1).close()
        for behavior in ("drop", "echo_as_500", "echo_as_200", "reply"):
            model_server.behavior = behavior
            responses.append(client.post(path, **arguments))
    for arguments in build_invalid_requests():
        responses.extend(client.post(path, **arguments) for path in AI_PATHS)
    return responses


def dump_tables(database_url):
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        query = sql.SQL("SELECT each_row::text FROM {} AS each_row")
        return "\n".join(
            row
            for (table,) in tables
            for (row,) in connection.execute(query.format(sql.Identifier(table)))
        )


@pytest.fixture(scope="module", params=["built-in engines", "model servers"])
def output(request, shared_model_server):
    settings = {"transcription_workers": 1, "trusted_proxies": "127.0.0.1"}
    if request.param == "model servers":
        settings |= shared_model_server.api_settings
    with (
        create_temporary_database() as database_url,
        run_server(database_url, **settings) as server,
    ):
        responses = send_requests(server, shared_model_server)
        files = [path for path in server.temporary_directory.rglob("*") if path.is_file()]
        temporary_files = [path.read_bytes() for path in files]
        server.stop()
        return ServerOutput(
            outcomes={response.json().get("code", "ok") for response in responses},
            error_responses="\n".join(
                f"{response.headers} {response.text}" for response in responses if response.is_error
            ),
            log=server.read_log(),
            tables=dump_tables(database_url),
            temporary_files=temporary_files,
        )


def find_secrets(text):
    return [secret for secret in SECRETS if secret in text.lower()]


def test_requests_reach_every_kind_of_refusal(output):
    assert output.outcomes >= {
        *("ok", "invalid_request", "body_too_large", "not_found", "method_not_allowed"),
        *("audio_undecodable", "audio_too_long", "no_speech"),
    }


def test_error_responses_hold_no_user_data(output):
    assert find_secrets(output.error_responses) == []


def test_log_holds_no_user_data(output):
    assert "Application shutdown complete" in output.log
    assert find_secrets(output.log) == []


def test_tables_hold_no_user_data(output):
    assert "/transcribe" in output.tables
    assert find_secrets(output.tables) == []


def test_no_temporary_file_is_written(output):
    assert output.temporary_files == []
