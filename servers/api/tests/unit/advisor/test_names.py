"""How the built-in Advisor matches the names in a question."""

import pytest

from tests.support.reviews import ask_advisor, build_review

BEST_RESTAURANT = build_review("Casa Oaxaca", 5, liked=("Mole negro",))


@pytest.mark.parametrize(
    ("name", "typed"),
    [
        ("Blue Lantern", "BLUE  LANTERN"),
        ("Blue Lantern", "bluelantern"),
        ("Blue Lantern", "blue lantren"),
        ("Blue Lantern", "the lantern"),
        ("Café Zoë", "cafe zoe"),
        ("Joe’s Grill & Bar", "joes grill and bar"),
        ("St. John", "st john"),
        ("Пельменная", "пельменная"),
        ("一蘭ラーメン", "一蘭"),
        ("ส้มตำนัว", "ส้มตำนัว"),
        ("مطعم الشام", "مطعم الشام"),
        ("🍕", "🍕"),
        ("1947", "1947"),
        ("Eat", "eat"),
        ("The Good Place", "the good place"),
        ("Never Again", "never again"),
        ("What the Duck", "what the duck"),
        ("Why Not Café", "why not"),
    ],
)
def test_restaurant_is_recognized(name, typed):
    reviews = [BEST_RESTAURANT, build_review(name, liked=("Soup",), disliked=("Tart",))]

    response = ask_advisor(f"what should I order at {typed}?", reviews)

    assert response.answer.startswith(f"At {name}, order the Soup")


@pytest.mark.parametrize("name", ["Eat", "Tonight", "Where", "Good Place", "I"])
def test_question_words_are_not_read_as_restaurant(name):
    reviews = [BEST_RESTAURANT, build_review(name, 2)]

    response = ask_advisor("Where is a good place I can eat tonight?", reviews)

    assert response.cited_restaurant_ids == ["Casa Oaxaca"]


@pytest.mark.parametrize("typed", ["Golden Dragon", "pizza hut", "Corner House"])
def test_similar_name_is_reported_as_unknown(typed):
    reviews = [build_review("Golden Wok", liked=("Pizza",))]

    response = ask_advisor(f"what should I order at {typed}?", reviews)

    assert response.answer.startswith(f"Your reviews don’t mention “{typed}”.")


def test_short_name_is_not_corrected_to_another_person():
    response = ask_advisor("what does Mara like", [build_review(liked=("Bao",), forWhom="Maya")])

    assert response.answer.startswith("Your reviews don’t mention “Mara”.")


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [("what should I order at pho", "Pho"), ("where is the best pho", "Saigon")],
)
def test_preceding_word_separates_restaurant_from_dish(question, expected_id):
    reviews = [build_review("Pho", liked=("Rolls",)), build_review("Saigon", liked=("Pho",))]

    assert ask_advisor(question, reviews).cited_restaurant_ids == [expected_id]
