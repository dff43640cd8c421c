"""What the built-in Advisor answers."""

import pytest

from aftertaste.advisor.answers.unanswered import OFFER
from tests.support.reviews import ask_advisor, build_rated_reviews, build_review

REVIEWS = [
    build_review("Casa Oaxaca", 5, age_days=7, liked=("Mole negro",), area="Riverside"),
    build_review("Casa Oaxaca", 5, age_days=50, liked=("Mole negro",), area="Riverside"),
    build_review(
        liked=("Dumplings",), disliked=("Noodles",), skip="greasy", forWhom="Maya", area="Old Town"
    ),
    build_review("Siam Corner", 4, age_days=200, mode="takeaway", liked=("Pad Thai",)),
    build_review("Burger Barn", 1, age_days=20, disliked=("Cheeseburger",), skip="rude staff"),
]


@pytest.mark.parametrize(
    ("question", "expected_start"),
    [
        (
            "Where should I eat tonight?",
            "Go to Casa Oaxaca: 5.0 stars over two visits, and you liked the Mole negro both",
        ),
        ("where should i order from", "For takeaway, order from Siam Corner: 4 stars from one"),
        ("anywhere good except casa oaxaca", "Go to Blue Lantern"),
        ("dinner in old town?", "In Old Town, go to Blue Lantern"),
        ("What should I reorder?", "Your surest bet is the Mole negro at Casa Oaxaca: a hit both"),
        (
            "what not to get at blue lantern",
            "At Blue Lantern, skip the Noodles; you noted “greasy”.",
        ),
        (
            "where was the pad thai good",
            "Go for the Pad Thai at Siam Corner: a hit last time.",
        ),
        ("I fancy mexican", "Go for the Mole negro at Casa Oaxaca"),
        ("What does Maya like?", "The Dumplings at Blue Lantern went down well with Maya"),
        ("what didn't maya like", "The Noodles at Blue Lantern didn’t go down well with Maya"),
        ("my best restaurant", "Your top place is Casa Oaxaca"),
        ("my worst restaurant", "The one to avoid is Burger Barn: 1 star from one visit"),
        ("where haven't I been lately", "You’re due a return to Siam Corner"),
        ("should I go back to burger barn", "I’d give Burger Barn a miss"),
        ("what's casa oaxaca like", "Casa Oaxaca is worth going back to"),
        ("blue lantern or casa oaxaca", "Casa Oaxaca comes out ahead"),
        ("when did I last go to casa oaxaca", "Your last meal at Casa Oaxaca was on 3 January,"),
        ("where did I eat in december", "In December, your last meal was at Burger Barn"),
        (
            "where was the staff rude",
            "At Burger Barn, your note on what to skip says “rude staff”.",
        ),
        ("Awful day. Where should I eat?", "Go to Casa Oaxaca"),
    ],
)
def test_question_is_answered_with_reason(question, expected_start):
    assert ask_advisor(question, REVIEWS).answer.startswith(expected_start)


@pytest.mark.parametrize(
    "question", ["where can I get sushi", "is casa oaxaca expensive", "what is 2 + 2", "?"]
)
def test_unanswerable_question_gets_offer_and_no_citation(question):
    response = ask_advisor(question, REVIEWS)

    assert response.answer.endswith(OFFER)
    assert response.cited_restaurant_ids == []


def test_unknown_qualifier_is_acknowledged_before_answer():
    response = ask_advisor("where should I go for a graduation", REVIEWS)

    assert response.answer.startswith("Your reviews don’t mention “graduation”. Go to Casa Oaxaca")


def test_recent_ratings_outweigh_higher_average():
    reviews = build_rated_reviews("Fading", 3, 3, 5, 5, 5) + build_rated_reviews("Rising", 5, 4, 2)

    assert ask_advisor("where should I eat", reviews).cited_restaurant_ids[0] == "Rising"


def test_poor_restaurant_is_not_recommended_for_lack_of_others():
    response = ask_advisor("where should I eat", [build_review(rating=1)])

    assert response.answer.startswith("Nothing has won you over lately.")


def test_order_of_context_does_not_change_answer():
    assert ask_advisor("what to avoid", REVIEWS[::-1]) == ask_advisor("what to avoid", REVIEWS)


def test_empty_context_asks_for_reviews():
    assert ask_advisor("where should I eat", []).answer.startswith("Add a few reviews first")


@pytest.mark.parametrize("question", ["where did I eat last sunday", "what did we have on Sunday?"])
def test_past_weekday_selects_that_day(question):
    assert "you ate at Casa Oaxaca (3 January)" in ask_advisor(question, REVIEWS).answer


def test_coming_weekday_selects_no_reviews():
    answer = ask_advisor("best place on Friday?", REVIEWS).answer

    assert answer.startswith("Your top place is Casa Oaxaca")


def test_everyday_word_is_not_a_typo_of_a_dish():
    reviews = [build_review(liked=("Fried rice",), area="Soho")]

    assert ask_advisor("seeing a friend in soho", reviews).answer.startswith("In Soho, go to")


def test_top_places_are_listed_in_order_of_their_averages():
    reviews = [
        *build_rated_reviews("Rising Bar", 5, 5, 5, 2, 2),
        *build_rated_reviews("Steady Inn", 4, 4, 4, 5),
    ]

    assert ask_advisor("my top 2 places", reviews).answer.startswith("Your top place is Steady Inn")


def test_unknown_past_occasion_gets_no_recommendation():
    response = ask_advisor("Where did we go for Easter?", REVIEWS)

    assert response.answer == f"Your reviews don’t mention “Easter”. {OFFER}"


def test_alternative_to_closed_restaurant_is_in_the_named_area():
    reviews = [*REVIEWS, build_review("Little Wren", 5, closed=True, area="Old Town")]

    answer = ask_advisor("what's left in old town now little wren has gone", reviews).answer

    assert "Try Blue Lantern instead" in answer
