"""Scores /advisor on model-labelled questions.

A question set is a TOML file that names a notebook and holds groups of questions with one
expectation. A notebook is a JSON Lines file of context items.
"""

import datetime
import json
import tomllib
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import httpx
from pydantic import BaseModel, ConfigDict

from aftertaste.advisor.schemas import AdvisorResponse
from aftertaste.review_context import ContextReview
from evaluation.suite_options import Split, SuiteOptions

SUITE_DIRECTORY = Path(__file__).parent


class QuestionGroup(BaseModel):
    model_config = ConfigDict(extra="forbid")

    topic: str
    questions: list[str]
    # The first citation must be one of these restaurants. An empty list requires no citation.
    first_citation: list[str]
    # Text that the answer must and must not contain. "a|b" accepts either.
    includes: list[str] = []
    excludes: list[str] = []


class QuestionSet(BaseModel):
    notebook: str
    current_date: datetime.date
    groups: list[QuestionGroup]


@dataclass(frozen=True)
class QuestionResult:
    topic: str
    question: str
    answer: str
    is_correct: bool


def is_correct(
    group: QuestionGroup, response: AdvisorResponse, reviews: list[ContextReview]
) -> bool:
    open_names = {r.restaurant_id: r.restaurant for r in reviews if not r.closed}
    if not open_names.keys() >= set(response.cited_restaurant_ids):
        return False
    cited = [open_names[restaurant_id] for restaurant_id in response.cited_restaurant_ids]
    has_expected_citation = cited[0] in group.first_citation if cited else not group.first_citation
    answer = response.answer.casefold()

    def has_text(alternatives: str) -> bool:
        return any(text in answer for text in alternatives.casefold().split("|"))

    return (
        has_expected_citation
        and all(map(has_text, group.includes))
        and not any(map(has_text, group.excludes))
    )


def score_question_set(client: httpx.Client, path: Path) -> list[QuestionResult]:
    question_set = QuestionSet.model_validate(tomllib.loads(path.read_text("utf-8")))
    notebook_path = SUITE_DIRECTORY / "notebooks" / question_set.notebook
    items = [json.loads(line) for line in notebook_path.read_text("utf-8").splitlines()]
    reviews = [ContextReview.model_validate(item) for item in items]
    body = {"context": json.dumps(items), "currentDate": question_set.current_date.isoformat()}
    results = []
    for group in question_set.groups:
        for question in group.questions:
            http_response = client.post("/advisor", json=body | {"question": question})
            response = AdvisorResponse.model_validate(http_response.raise_for_status().json())
            correct = is_correct(group, response, reviews)
            results.append(QuestionResult(group.topic, question, response.answer, correct))
    return results


def score_split(client: httpx.Client, split: Split) -> list[QuestionResult]:
    paths = sorted((SUITE_DIRECTORY / split.replace("-", "_")).glob("*.toml"))
    return [result for path in paths for result in score_question_set(client, path)]


def run_suite(options: SuiteOptions) -> None:
    results = score_split(options.client, options.split)
    totals = Counter(result.topic for result in results)
    correct = Counter(result.topic for result in results if result.is_correct)
    for topic, total in sorted(totals.items()):
        print(f"{topic:<16}{correct[topic]:>4} of {total}")
    print(f"{'all':<16}{correct.total():>4} of {len(results)}", end=" ")
    print(f"({correct.total() / len(results):.1%} right, model-labelled)")
    if options.split == "tuning":
        for result in results:
            if not result.is_correct:
                print(f"\n{result.question}\n  {result.answer}")
