"""The text suite: each case goes through `POST /structure` as written and without punctuation."""

import re
from collections.abc import Callable

from evaluation.review_case import ReviewCase
from evaluation.scoring import (
    CaseScore,
    describe_dish_errors,
    describe_errors,
    score_case,
    summarize_scores,
)
from evaluation.suite_options import SuiteOptions
from evaluation.text.cases import (
    load_external_spoken_cases,
    load_spoken_cases,
    load_varied_cases,
    load_written_cases,
)

PUNCTUATION_PATTERN = r'[.,;:!?"“”()…—–-]'
COLUMN_TITLES = ("cases", "restaurant", "rating", "dish F1", "no edit", "mode", "for whom")


def run_suite(options: SuiteOptions) -> None:
    spoken_sets = {"own notes": load_spoken_cases(options.split)}
    if options.split == "held-out":
        spoken_sets["varied notes"] = load_varied_cases()
    if options.data_directory:
        spoken_sets["external notes"] = load_external_spoken_cases(
            options.data_directory, options.split
        )

    rows = [_format_row("", *COLUMN_TITLES)]
    for title, cases in spoken_sets.items():
        rows.append(_format_totals(title, _score_cases(options, cases, describe_errors)))
        scores = _score_cases(options, list(map(remove_punctuation, cases)), describe_errors)
        rows.append(_format_totals(f"{title}, unpunctuated", scores))
    if options.data_directory:
        cases = load_written_cases(options.data_directory, options.split)
        totals = summarize_scores(_score_cases(options, cases, describe_dish_errors))
        rows.append(
            _format_row("written reviews", str(len(cases)), "", "", f"{totals.dish_f1:.2f}")
        )
    print("\n".join(rows))


def strip_punctuation(text: str) -> str:
    """Return `text` as a recognizer writes it: lower case, with apostrophes only."""
    return " ".join(re.sub(PUNCTUATION_PATTERN, " ", text).lower().split())


def remove_punctuation(case: ReviewCase) -> ReviewCase:
    return case.model_copy(update={"text": strip_punctuation(case.text)})


def _score_cases(
    options: SuiteOptions, cases: list[ReviewCase], describe: Callable[[CaseScore], list[str]]
) -> list[CaseScore]:
    scores = []
    for case in cases:
        body = {"transcript": case.text, "knownRestaurants": case.known_restaurants}
        response = options.client.post("/structure", json=body).raise_for_status()
        score = score_case(case, response.json())
        scores.append(score)
        if options.split == "tuning" and (errors := describe(score)):
            print(f"{case.id}: {case.text}\n    {'; '.join(errors)}")
    return scores


def _format_totals(title: str, scores: list[CaseScore]) -> str:
    totals = summarize_scores(scores)
    proportions = (
        totals.restaurant,
        totals.rating,
        totals.dish_f1,
        totals.no_edit,
        totals.mode,
        totals.for_whom,
    )
    return _format_row(title, str(totals.case_count), *(f"{value:.2f}" for value in proportions))


def _format_row(title: str, *cells: str) -> str:
    return f"{title:<30}" + "".join(f"{cell:>12}" for cell in cells)
