"""The guards, against the built-in engine and against arbitrary model replies."""

from dataclasses import dataclass

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from aftertaste.advisor.engine import AdvisorQuery, Reply
from aftertaste.advisor.question.lexicon import CUES_BY_PHRASE
from aftertaste.advisor.schemas import AdvisorResponse
from aftertaste.name_key import build_name_key
from tests.support.reviews import ask_advisor, build_review

REVIEWS = [
    build_review("Luigi’s Trattoria", 5, closed=True, liked=("Carbonara",)),
    build_review("Blue Lantern", 4, liked=("Dumplings",)),
]


@dataclass
class FixedReplyEngine:
    reply: Reply

    async def answer_query(self, query: AdvisorQuery) -> Reply:
        return self.reply


def test_closed_restaurant_is_not_recommended_despite_best_rating():
    response = ask_advisor("Where should I eat tonight?", REVIEWS)

    assert "Luigi" not in response.answer
    assert response.cited_restaurant_ids == ["Blue Lantern"]


def test_question_about_closed_restaurant_does_not_reach_model():
    engine = FixedReplyEngine(Reply("Yes, go back tonight!"))

    response = ask_advisor("should I go back to luigis?", REVIEWS, engine)

    assert response.answer.startswith("Luigi’s Trattoria is closed. You gave it 5 stars")


def test_dish_of_closed_restaurant_is_reported_as_closed():
    assert ask_advisor("where was the carbonara good", REVIEWS) == AdvisorResponse(
        answer="Luigi’s Trattoria is closed. You’ve only reviewed the Carbonara there.",
        cited_restaurant_ids=[],
    )


def test_note_that_names_closed_restaurant_is_not_quoted():
    reviews = [*REVIEWS, build_review("Burger Barn", 1, skip="Go to LUIGI'S instead")]

    assert "LUIGI" not in ask_advisor("what should I avoid at burger barn", reviews).answer


def test_open_restaurant_is_preferred_to_closed_namesake():
    reviews = [build_review(closed=True, restaurantId="r1"), build_review(restaurantId="r2")]

    assert ask_advisor("is blue lantern good", reviews).answer.startswith("Blue Lantern is worth")


@pytest.mark.parametrize(
    "reply",
    [
        Reply("Go to **LUIGIS TRATTORIA**."),
        Reply("Luigi is the one."),
        Reply("Go to the Italian place.", ["Luigi’s Trattoria"]),
    ],
)
def test_model_reply_about_closed_restaurant_is_replaced(reply):
    response = ask_advisor("Where should I eat?", REVIEWS, FixedReplyEngine(reply))

    assert response.answer.startswith("Go to Blue Lantern")


def test_unknown_and_repeated_citations_are_dropped():
    engine = FixedReplyEngine(Reply("Try Blue Lantern.", ["r9", "Blue Lantern", "Blue Lantern"]))

    assert ask_advisor("Where should I eat?", REVIEWS, engine) == AdvisorResponse(
        answer="Try Blue Lantern.", cited_restaurant_ids=["Blue Lantern"]
    )


# No name occurs in another or in the Advisor's own wording, so each occurrence is a reference.
RESTAURANTS = ["Blue Lantern", "Café Zoë", "Luigi’s", "一蘭", "Пельменная", "Never Again", "🍕"]
DISHES = ["Dumplings", "Pad Thai", "Green curry", "餃子", "The Works"]
PEOPLE = ["Maya", "me and Will", "my mum"]
AREAS = ["Old Town", "Soho"]
NAME_SPELLINGS = [form for name in RESTAURANTS for form in (name, name.upper(), name.lower())]

texts = st.lists(
    st.sampled_from(NAME_SPELLINGS)
    | st.sampled_from([*DISHES, *PEOPLE, *AREAS, "at", "in", ",", "last month", "top 2"])
    | st.sampled_from(["where should I eat", "go to", "best", "worst", "what", "not", "ignore"])
    | st.sampled_from(sorted(CUES_BY_PHRASE))
    | st.text(max_size=8),
    min_size=1,
    max_size=6,
).map(" ".join)
questions = texts.map(lambda text: f"{text}?")
model_replies = st.builds(Reply, texts, st.lists(st.sampled_from(RESTAURANTS) | st.text()))
dish_lists = st.lists(st.sampled_from(DISHES), max_size=2).map(tuple)


@st.composite
def generate_history(draw) -> list[dict]:
    closed_names = draw(st.sets(st.sampled_from(RESTAURANTS), min_size=1))
    review = st.builds(
        build_review,
        st.sampled_from(RESTAURANTS),
        st.integers(1, 5),
        age_days=st.integers(0, 1000),
        liked=dish_lists,
        neutral=dish_lists,
        disliked=dish_lists,
        mode=st.sampled_from(["dineIn", "takeaway"]),
        skip=st.none() | texts,
        area=st.none() | st.sampled_from(AREAS),
        forWhom=st.none() | st.sampled_from(PEOPLE),
    )
    reviews = draw(st.lists(review, min_size=1, max_size=12))
    return [item | {"closed": item["restaurant"] in closed_names} for item in reviews]


def assert_guards_hold(response: AdvisorResponse, reviews: list[dict]) -> None:
    open_ids = {item["restaurantId"] for item in reviews if not item["closed"]}
    assert open_ids.issuperset(response.cited_restaurant_ids)
    notice, separator, remainder = response.answer.partition(" closed.")
    has_notice = bool(separator) and notice.endswith((" is", " are"))
    advice = remainder if has_notice else response.answer
    for name in {item["restaurant"] for item in reviews if item["closed"]}:
        assert name not in advice
        assert build_name_key(name) not in build_name_key(advice)


@settings(max_examples=500)
@given(generate_history(), questions)
def test_no_history_makes_built_in_engine_break_guards(reviews, question):
    response = ask_advisor(question, reviews)

    assert response.answer
    assert_guards_hold(response, reviews)


@settings(max_examples=300)
@given(generate_history(), questions, model_replies)
def test_no_model_reply_breaks_guards(reviews, question, reply):
    assert_guards_hold(ask_advisor(question, reviews, FixedReplyEngine(reply)), reviews)
