import json

import pytest

from evaluation.advisor.suite import score_split
from tests.support.reviews import build_review

MIN_TUNING_ACCURACY = 0.98


def build_body(reviews: list[dict], question: str = "Where should I eat?") -> dict:
    return {"question": question, "context": json.dumps(reviews)}


def test_answer_cites_request_alias(client):
    response = client.post("/advisor", json=build_body([build_review(restaurantId="r1")]))

    assert response.json() == {
        "answer": "Go to Blue Lantern: 4 stars from one visit.",
        "citedRestaurantIds": ["r1"],
    }


def test_largest_context_is_answered(client):
    reviews = [
        build_review(f"Bistro {index}", liked=tuple(f"Plate {index}-{n}" for n in range(50)))
        for index in range(200)
    ]

    response = client.post("/advisor", json=build_body(reviews, "what's good at bistro 137"))

    assert response.json()["citedRestaurantIds"] == ["Bistro 137"]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_body([], "a" * 501), id="long question"),
        pytest.param(build_body([], "  "), id="blank question"),
        pytest.param(build_body([build_review()] * 201), id="too many reviews"),
        pytest.param(build_body([build_review(rating=6)]), id="invalid rating"),
        pytest.param({"question": "Where?", "context": "Blue Lantern"}, id="context not JSON"),
    ],
)
def test_invalid_request_is_rejected(client, body):
    response = client.post("/advisor", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_tuning_questions_do_not_regress(client):
    results = score_split(client, "tuning")

    wrong = [result.question for result in results if not result.is_correct]
    assert len(wrong) <= (1 - MIN_TUNING_ACCURACY) * len(results), wrong
