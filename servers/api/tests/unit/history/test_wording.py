import pytest

from aftertaste.history.grammar import add_article, format_average
from aftertaste.history.notes import quote_note
from aftertaste.history.people import split_people
from aftertaste.history.ratings import write_trend_sentence
from tests.support.reviews import build_rated_reviews, build_record


@pytest.mark.parametrize(
    ("for_whom", "expected_names"),
    [
        ("Maya", ["Maya"]),
        ("Me and Maya", ["Maya"]),
        ("Mum & Dad, the kids", ["Mum", "Dad", "the kids"]),
        ("my wife", ["your wife"]),
        ("Sandy", ["Sandy"]),
        ("just me", []),
        ("太郎、花子", ["太郎", "花子"]),
    ],
)
def test_split_people(for_whom, expected_names):
    assert [person.name for person in split_people(for_whom)] == expected_names


def test_average_rounds_half_up():
    assert format_average(4.25) == "4.3"


def test_article_is_not_doubled():
    assert add_article("The Works") == "The Works"


def test_quote_holds_first_sentence_only():
    assert quote_note("Too greasy! And slow.") == "“Too greasy”"


def test_long_quote_ends_at_word_boundary():
    assert quote_note("greasy " * 100).endswith(" greasy…”")


@pytest.mark.parametrize(
    ("ratings", "expected"),
    [
        ([1], "You gave it 1 star on your only visit."),
        ([4, 4], "You gave it 4 stars on both visits."),
        ([5, 2], "Your rating climbed from 2 stars to 5 last time."),
        ([4, 5, 4], "Your ratings are steady at 4.3 stars."),
        ([2, 2, 5, 4], "Your ratings have slipped from 4.5 stars to 2.0 lately."),
        ([5, 1, 4, 4], "Your ratings range from 1 to 5 stars, with 5 last time."),
    ],
)
def test_trend_sentence(ratings, expected):
    assert write_trend_sentence(build_record(build_rated_reviews("Casa", *ratings))) == expected
