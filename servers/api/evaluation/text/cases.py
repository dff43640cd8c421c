"""Loads the labelled review texts. All labels are model-labelled."""

import json
from pathlib import Path

from evaluation.review_case import ExpectedReview, ReviewCase
from evaluation.suite_options import Split

CASE_DIRECTORY = Path(__file__).parent / "data"


def load_spoken_cases(split: Split) -> list[ReviewCase]:
    """Load the project's own spoken-style notes."""
    paths = sorted(CASE_DIRECTORY.glob(f"spoken-{split}*.jsonl"))
    return [ReviewCase.model_validate_json(line) for path in paths for line in _read_lines(path)]


def load_varied_cases() -> list[ReviewCase]:
    """Load the held-out notes in British, American, Indian and Australian wording."""
    lines = _read_lines(CASE_DIRECTORY / "varied-held-out.jsonl")
    return [ReviewCase.model_validate_json(line) for line in lines]


def load_external_spoken_cases(data_directory: Path, split: Split) -> list[ReviewCase]:
    """Load the notes of `spoken-reviews.jsonl`. Those with an even id are held out."""
    lines = _read_lines(data_directory / "spoken-reviews.jsonl")
    cases = [ReviewCase.model_validate_json(line) for line in lines]
    return [case for case in cases if (int(case.id[-1]) % 2 == 0) == (split == "held-out")]


def load_written_cases(data_directory: Path, split: Split) -> list[ReviewCase]:
    """Join the project's dish labels with the CEBaB texts of `written-reviews.jsonl` by id."""
    reviews = map(json.loads, _read_lines(data_directory / "written-reviews.jsonl"))
    texts_by_id = {review["id"]: review["text"] for review in reviews}
    labels = map(json.loads, _read_lines(CASE_DIRECTORY / f"written-labels-{split}.jsonl"))
    return [
        ReviewCase(
            id=label["id"],
            text=texts_by_id[label["id"]],
            expected=ExpectedReview(dishes=label["dishes"]),
        )
        for label in labels
    ]


def _read_lines(path: Path) -> list[str]:
    return path.read_text(encoding="utf-8").splitlines()
