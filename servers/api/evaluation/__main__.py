"""Measures the accuracy of the AI routes through HTTP."""

import argparse
import os
from collections.abc import Iterator
from contextlib import contextmanager
from importlib import import_module
from pathlib import Path
from typing import get_args

import httpx

from dev.databases import create_temporary_database
from dev.server_process import run_server
from evaluation.suite_options import Split, SuiteOptions

SUITE_NAMES = ("text", "speech", "speed", "advisor")
REQUEST_TIMEOUT_SECONDS = 120


def resolve_directory(argument: str) -> Path:
    # npm changes the working directory and keeps the caller's in INIT_CWD.
    directory = Path(os.environ.get("INIT_CWD", "."), argument)
    if not directory.is_dir():
        raise argparse.ArgumentTypeError(f"{directory} is not a directory")
    return directory


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m evaluation", description=__doc__)
    parser.add_argument(
        "--data", type=resolve_directory, metavar="DIR", help="directory of external data sets"
    )
    parser.add_argument("--suite", choices=SUITE_NAMES, help="run one suite instead of all")
    parser.add_argument(
        "--split",
        choices=get_args(Split),
        default="held-out",
        help="held-out (the default) prints totals only; tuning also lists the errors",
    )
    parser.add_argument("--url", help="use this running server instead of starting one")
    return parser.parse_args()


@contextmanager
def open_client(url: str | None) -> Iterator[httpx.Client]:
    """Connect to `url`, or to a new server on a temporary database if `url` is None."""
    if url:
        with httpx.Client(base_url=url, timeout=REQUEST_TIMEOUT_SECONDS) as client:
            yield client
    else:
        with create_temporary_database() as database_url, run_server(database_url) as server:
            yield server.client


def main() -> None:
    arguments = parse_arguments()
    with open_client(arguments.url) as client:
        options = SuiteOptions(client, arguments.data, arguments.split)
        for suite_name in [arguments.suite] if arguments.suite else SUITE_NAMES:
            print(f"\n== {suite_name} ({options.split}) ==")
            import_module(f"evaluation.{suite_name}.suite").run_suite(options)


if __name__ == "__main__":
    main()
