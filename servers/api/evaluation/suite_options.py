"""What the runner passes to each suite's `run_suite`."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import httpx

Split = Literal["tuning", "held-out"]


@dataclass(frozen=True)
class SuiteOptions:
    client: httpx.Client
    data_directory: Path | None
    split: Split
