"""Compares `POST /structure` responses with the expected fields.

Names are compared by name key, ignoring a leading "the" and a plural "s". A dish is correct when
its verdict is equal and the two names share at least half of their combined words. A note needs
no edit when its restaurant, its rating and all its dishes are correct and no dish is extra.
"""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from aftertaste.name_key import build_name_key
from aftertaste.structuring.schemas import StructuredDish, StructureResponse
from evaluation.review_case import ExpectedDish, ReviewCase

MIN_SHARED_WORD_RATIO = 0.5


@dataclass(frozen=True)
class CaseScore:
    case: ReviewCase
    response: StructureResponse
    is_restaurant_correct: bool
    is_rating_correct: bool
    is_mode_correct: bool | None
    is_for_whom_correct: bool | None
    correct_dish_count: int
    missing_dishes: list[ExpectedDish]
    extra_dishes: list[StructuredDish]

    @property
    def needs_no_edit(self) -> bool:
        has_dish_error = bool(self.missing_dishes or self.extra_dishes)
        return self.is_restaurant_correct and self.is_rating_correct and not has_dish_error


@dataclass(frozen=True)
class Totals:
    """Proportions from 0 to 1. One is NaN when no case scores it."""

    case_count: int
    restaurant: float
    rating: float
    dish_f1: float
    no_edit: float
    mode: float
    for_whom: float


def score_case(case: ReviewCase, response_json: Mapping[str, object]) -> CaseScore:
    response = StructureResponse.model_validate(response_json)
    expected = case.expected
    extra_dishes = list(response.dishes)
    missing_dishes = []
    for expected_dish in expected.dishes:
        match = next((dish for dish in extra_dishes if _is_same_dish(expected_dish, dish)), None)
        if match:
            extra_dishes.remove(match)
        else:
            missing_dishes.append(expected_dish)
    return CaseScore(
        case=case,
        response=response,
        is_restaurant_correct=_is_same_name(expected.restaurant_name, response.restaurant_name),
        is_rating_correct=expected.rating == response.rating,
        is_mode_correct=expected.mode == response.mode if expected.mode else None,
        is_for_whom_correct=(
            _is_same_name(expected.for_whom, response.for_whom) if expected.for_whom else None
        ),
        correct_dish_count=len(expected.dishes) - len(missing_dishes),
        missing_dishes=missing_dishes,
        extra_dishes=extra_dishes,
    )


def summarize_scores(scores: Sequence[CaseScore]) -> Totals:
    correct_count = sum(score.correct_dish_count for score in scores)
    error_count = sum(len(score.missing_dishes) + len(score.extra_dishes) for score in scores)
    return Totals(
        case_count=len(scores),
        restaurant=_get_proportion(score.is_restaurant_correct for score in scores),
        rating=_get_proportion(score.is_rating_correct for score in scores),
        dish_f1=_compute_ratio(2 * correct_count, 2 * correct_count + error_count),
        no_edit=_get_proportion(score.needs_no_edit for score in scores),
        mode=_get_proportion(score.is_mode_correct for score in scores),
        for_whom=_get_proportion(score.is_for_whom_correct for score in scores),
    )


def describe_dish_errors(score: CaseScore) -> list[str]:
    return [
        *(f"missing {dish.name} ({dish.verdict})" for dish in score.missing_dishes),
        *(f"extra {dish.name} ({dish.verdict})" for dish in score.extra_dishes),
    ]


def describe_errors(score: CaseScore) -> list[str]:
    correctness_by_field = {
        "restaurant_name": score.is_restaurant_correct,
        "rating": score.is_rating_correct,
        "mode": score.is_mode_correct,
        "for_whom": score.is_for_whom_correct,
    }
    field_errors = [
        f"{field} {getattr(score.response, field)!r}, "
        f"expected {getattr(score.case.expected, field)!r}"
        for field, is_correct in correctness_by_field.items()
        if is_correct is False
    ]
    return field_errors + describe_dish_errors(score)


def _split_name(name: str) -> list[str]:
    return [word.removesuffix("s") for word in build_name_key(name).removeprefix("the ").split()]


def _is_same_name(expected: str | None, actual: str | None) -> bool:
    return _split_name(expected or "") == _split_name(actual or "")


def _is_same_dish(expected: ExpectedDish, actual: StructuredDish) -> bool:
    expected_words, actual_words = set(_split_name(expected.name)), set(_split_name(actual.name))
    shared_ratio = len(expected_words & actual_words) / len(expected_words | actual_words)
    return expected.verdict == actual.verdict and shared_ratio >= MIN_SHARED_WORD_RATIO


def _get_proportion(results: Iterable[bool | None]) -> float:
    scored_results = [result for result in results if result is not None]
    return _compute_ratio(sum(scored_results), len(scored_results))


def _compute_ratio(numerator: int, denominator: int) -> float:
    return numerator / denominator if denominator else float("nan")
