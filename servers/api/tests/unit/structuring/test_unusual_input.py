"""Text that is not a review, or is not ordinary English."""

from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from aftertaste.structuring.word_lists import DATA_DIRECTORY, read_entries

LEXICON_PHRASES = sorted(
    {entry for path in DATA_DIRECTORY.glob("*.txt") for entry in read_entries(path.name)[::7]}
)


@pytest.mark.parametrize(
    "transcript",
    [
        "",
        "  \n ",
        "Testing, one two three. Can you hear me?",
        "Remind me to buy chicken and rice on Friday.",
        "Meeting with Priya at the bank at five.",
        "今日はいい天気ですね。",
        "😀 🍜",
    ],
)
def test_text_that_is_not_a_review_yields_blanks(parse_text, transcript):
    review = parse_text(transcript, recording_date=date(2027, 1, 10))
    assert not any(review.model_dump().values())


def test_upper_case_gives_the_same_fields(parse_exact_text):
    review = parse_exact_text("DINNER AT OKAPI GRILL, TWO STARS, THE SOUP WAS AWFUL.")
    assert (review.restaurant_name, review.rating, review.skip) == ("Okapi Grill", 2, "soup")


def test_curly_apostrophes_negate_like_straight_ones(parse_exact_text):
    assert parse_exact_text("The soup wasn’t good.").skip == "soup"


def test_a_pause_inside_a_clause_changes_nothing(parse_exact_text):
    assert parse_exact_text("The. Soup was. Not good.").skip == "soup"


def test_finds_a_known_name_in_another_script(parse_text):
    review = parse_text("Dinner at पंजाबी ढाबा, two stars.", known_restaurants=["पंजाबी ढाबा"])
    assert review.restaurant_name == "पंजाबी ढाबा"


@given(
    words=st.lists(st.sampled_from([*LEXICON_PHRASES, *".,.,"]) | st.text(max_size=5), max_size=30),
    names=st.lists(st.text(min_size=1, max_size=8), max_size=3),
    recording_date=st.dates(),
)
def test_any_text_yields_dishes_with_distinct_names(parse_exact_text, words, names, recording_date):
    review = parse_exact_text(
        " ".join(words), known_restaurants=names, known_dishes=names, recording_date=recording_date
    )
    assert len({dish.name for dish in review.dishes}) == len(review.dishes)


def test_an_emoji_ends_a_word(parse_exact_text):
    review = parse_exact_text("dinner at Luca's 😋 pizza was great👍")
    assert (review.restaurant_name, review.worked) == ("Luca's", "pizza")
