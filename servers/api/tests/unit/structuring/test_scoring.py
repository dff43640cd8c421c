"""How the evaluation scores a response."""

import pytest

from aftertaste.structuring.schemas import StructureRequest
from aftertaste.structuring.validation import validate_candidate
from evaluation.review_case import ExpectedReview, ReviewCase
from evaluation.scoring import score_case, summarize_scores

PHO = {"name": "beef pho", "verdict": "liked"}
CASE = ReviewCase(
    id="case", text="", expected=ExpectedReview(restaurant_name="The Oaks", rating=4, dishes=[PHO])
)


def score_response(**fields):
    candidate = {"restaurantName": "The Oaks", "rating": 4, "dishes": [PHO], **fields}
    response = validate_candidate(candidate, StructureRequest(transcript=""))
    return score_case(CASE, response.model_dump(by_alias=True))


def test_a_name_matches_without_its_article_and_plural():
    assert score_response(restaurantName="oak").is_restaurant_correct


@pytest.mark.parametrize(
    ("name", "verdict", "expected_count"),
    [("Pho", "liked", 1), ("Chicken pho", "liked", 0), ("Beef pho", "neutral", 0)],
)
def test_a_dish_needs_its_verdict_and_half_of_the_words(name, verdict, expected_count):
    score = score_response(dishes=[{"name": name, "verdict": verdict}])
    assert score.correct_dish_count == expected_count


def test_an_extra_dish_needs_an_edit():
    assert not score_response(dishes=[PHO, {"name": "Tea", "verdict": "liked"}]).needs_no_edit


def test_dish_f1_pools_the_dishes_of_all_cases():
    totals = summarize_scores([score_response(), score_response(dishes=[])])
    assert totals.dish_f1 == pytest.approx(2 / 3)
