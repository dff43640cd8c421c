"""Measures the accuracy of the AI routes through HTTP."""

import argparse
import os
from contextlib import nullcontext
from importlib import import_module
from pathlib import Path
from typing import get_args

import httpx

from evaluation.server import run_server
from evaluation.suite_options import Split, SuiteOptions

SUITE_NAMES = ("text", "speech", "advisor")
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


def main() -> None:
    arguments = parse_arguments()
    with (
        nullcontext(arguments.url) if arguments.url else run_server() as url,
        httpx.Client(base_url=url, timeout=REQUEST_TIMEOUT_SECONDS) as client,
    ):
        options = SuiteOptions(client, arguments.data, arguments.split)
        for suite_name in [arguments.suite] if arguments.suite else SUITE_NAMES:
            print(f"\n== {suite_name} ({options.split}) ==")
            import_module(f"evaluation.{suite_name}.suite").run_suite(options)


if __name__ == "__main__":
    main()
