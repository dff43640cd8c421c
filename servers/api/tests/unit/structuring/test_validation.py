"""What remains of an engine's candidate after validation."""

from datetime import date

import pytest

from aftertaste.structuring.schemas import StructureRequest
from aftertaste.structuring.validation import validate_candidate

REQUEST = StructureRequest(
    transcript="",
    known_restaurants=["Joe’s"],
    known_dishes=["Crème Brûlée"],
    recording_date=date(2027, 1, 10),
)


def validate_dishes(*dishes):
    response = validate_candidate({"dishes": list(dishes)}, REQUEST)
    return [(dish.name, dish.verdict, dish.rating) for dish in response.dishes]


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("rating", 0),
        ("rating", 6),
        ("rating", 3.5),
        ("rating", True),
        ("mode", "both"),
        ("restaurantName", "x" * 81),
        ("restaurantName", "  "),
        ("notes", ["text"]),
        ("visitDate", "Friday"),
        ("visitDate", "2027-01-11"),
    ],
)
def test_blanks_an_invalid_value_and_keeps_the_others(key, value):
    response = validate_candidate({"worked": "soup", key: value}, REQUEST)
    assert response.model_dump(by_alias=True, exclude_none=True) == {"worked": "soup", "dishes": []}


@pytest.mark.parametrize(
    "dish",
    [
        "soup",
        {"name": "Soup"},
        {"name": "", "verdict": "liked"},
        {"name": "Soup", "verdict": "good"},
    ],
)
def test_drops_a_dish_without_a_name_and_a_verdict(dish):
    assert validate_dishes(dish) == []


def test_keeps_a_dish_whose_rating_is_invalid():
    assert validate_dishes({"name": "Soup", "verdict": "liked", "rating": 9}) == [
        ("Soup", "liked", None)
    ]


def test_merges_a_repeated_dish_into_the_first_row():
    dishes = validate_dishes(
        {"name": "Soup", "verdict": "liked", "rating": 4}, {"name": "SOUP", "verdict": "neutral"}
    )
    assert dishes == [("Soup", "neutral", 4)]


def test_keeps_at_most_fifty_dishes():
    dishes = ({"name": f"Dish {index}", "verdict": "liked"} for index in range(60))
    assert len(validate_dishes(*dishes)) == 50


def test_spells_a_known_restaurant_as_the_user_does():
    assert validate_candidate({"restaurantName": "JOES"}, REQUEST).restaurant_name == "Joe’s"


def test_spells_a_known_dish_as_the_user_does():
    assert validate_dishes({"name": "creme brulee", "verdict": "liked"})[0][0] == "Crème Brûlée"
