"""The rating of the visit and the ratings of single dishes."""

import pytest


@pytest.mark.parametrize(
    ("transcript", "expected_rating"),
    [
        ("Two stars.", 2),
        ("One out of five.", 1),
        ("3 stars", 3),
        ("Eight out of ten.", 4),
        ("I'd give it a three.", 3),
        ("A solid four.", 4),
        ("Three and a half stars.", 4),
        ("Full marks.", 5),
        ("The soup was good. Four from me.", 4),
        ("The soup was good. Maybe three?", 3),
        ("Five big stars.", 5),
    ],
)
def test_reads_a_phrasing(parse_text, transcript, expected_rating):
    assert parse_text(transcript).rating == expected_rating


@pytest.mark.parametrize(("transcript", "expected_rating"), [("4/5", 4), ("2.5 stars", 3)])
def test_reads_written_numbers(parse_exact_text, transcript, expected_rating):
    assert parse_exact_text(transcript).rating == expected_rating


@pytest.mark.parametrize(
    ("transcript", "expected_rating"), [("for stars", 4), ("to out of five", 2), ("five starts", 5)]
)
def test_reads_a_misheard_rating(parse_text, transcript, expected_rating):
    assert parse_text(f"the soup was good {transcript}").rating == expected_rating


@pytest.mark.parametrize(
    "transcript",
    [
        "Four stars, no, three.",
        "Five stars, actually make that three stars.",
        "It would have been five stars, but it's three stars.",
        "Three stars. Google says five stars.",
        "I give it three stars, Sam would give it five stars.",
        "Four stars, minus one for the wait, so three.",
        "Three stars. No one else was there.",
        "Three stars overall. One star for the service.",
    ],
)
def test_keeps_the_rating_that_the_diner_means(parse_text, transcript):
    assert parse_text(transcript).rating == 3


@pytest.mark.parametrize(
    "transcript",
    [
        "The soup was amazing.",
        "Table for four, the soup was five dollars and very good.",
        "The soup in this five star hotel was bad.",
        "The soup was good. Seven stars.",
        "The soup gets five stars.",
        "Soup, five stars. Pie, two stars.",
        "The soup was good, four out of five of us loved it.",
    ],
)
def test_leaves_the_rating_blank(parse_text, transcript):
    assert parse_text(transcript).rating is None


def test_gives_a_dish_its_own_stars(parse_text):
    review = parse_text(
        "The soup gets five stars and two stars for the salad. Overall three stars."
    )
    assert [(dish.name, dish.rating) for dish in review.dishes] == [("Soup", 5), ("Salad", 2)]


def test_the_stars_of_a_dish_decide_its_verdict(get_verdicts):
    verdicts = get_verdicts(
        "The soup gets five stars, the pie gets three, the salad gets one star."
    )
    assert verdicts == {"soup": "liked", "pie": "neutral", "salad": "disliked"}


def test_a_rating_after_a_hedged_remark_is_the_visits(parse_exact_text):
    assert parse_exact_text("the pie was a bit oddly four stars").rating == 4
