"""Builders of `context` items, and direct calls to the Advisor and the built-in summary."""

import asyncio
import datetime
import json

from aftertaste.advisor.engine import AdvisorEngine
from aftertaste.advisor.guards import answer_with_guards
from aftertaste.advisor.rule_engine import RuleAdvisorEngine
from aftertaste.advisor.schemas import AdvisorRequest, AdvisorResponse
from aftertaste.history.records import RestaurantRecord, build_restaurant_records
from aftertaste.review_context import ContextReview

CURRENT_DATE = datetime.date(2027, 1, 10)


def build_review(
    restaurant: str = "Blue Lantern",
    rating: int = 4,
    *,
    age_days: int = 1,
    liked: tuple[str, ...] = (),
    neutral: tuple[str, ...] = (),
    disliked: tuple[str, ...] = (),
    **fields: object,
) -> dict:
    """Return a context item. Its restaurantId is the restaurant's name, for readable citations."""
    names_by_verdict = {"liked": liked, "neutral": neutral, "disliked": disliked}
    return {
        "restaurantId": restaurant,
        "restaurant": restaurant,
        "closed": False,
        "date": (CURRENT_DATE - datetime.timedelta(days=age_days)).isoformat(),
        "mode": "dineIn",
        "rating": rating,
        "dishes": [
            {"name": name, "verdict": verdict}
            for verdict, names in names_by_verdict.items()
            for name in names
        ],
    } | fields


def build_rated_reviews(restaurant: str, *ratings: int) -> list[dict]:
    """Return weekly reviews with `ratings`, which are given newest first."""
    return [
        build_review(restaurant, rating, age_days=1 + 7 * index)
        for index, rating in enumerate(ratings)
    ]


def build_record(reviews: list[dict]) -> RestaurantRecord:
    [record] = build_restaurant_records([ContextReview.model_validate(item) for item in reviews])
    return record


def ask_advisor(
    question: str, reviews: list[dict], engine: AdvisorEngine | None = None
) -> AdvisorResponse:
    request = AdvisorRequest(
        question=question, context=json.dumps(reviews), current_date=CURRENT_DATE
    )
    return asyncio.run(answer_with_guards(engine or RuleAdvisorEngine(), request))
