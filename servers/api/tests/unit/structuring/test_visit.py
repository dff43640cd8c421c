"""The mode, the kind, the people and the day of a visit."""

from datetime import date

import pytest

SUNDAY = date(2027, 1, 10)


@pytest.mark.parametrize(
    ("opening", "expected_mode"),
    [
        ("Dinner at Okapi.", "dineIn"),
        ("We ate in.", "dineIn"),
        ("Takeout from Okapi.", "takeaway"),
        ("Picked it up at Okapi.", "takeaway"),
        ("I got it to go.", "takeaway"),
        ("We wanted delivery, well, no, we ate there.", "dineIn"),
        ("I want to go again.", None),
    ],
)
def test_reads_the_mode(parse_text, opening, expected_mode):
    assert parse_text(f"{opening} The soup was good.").mode == expected_mode


def test_the_kind_is_both_when_the_other_mode_is_offered(parse_text):
    review = parse_text("Dinner at Okapi, four stars. They also do takeaway.")
    assert (review.mode, review.kind) == ("dineIn", "both")


@pytest.mark.parametrize(
    ("opening", "expected_people"),
    [
        ("Takeaway for the kids.", "the kids"),
        ("Dinner for my mother's birthday.", "my mother"),
        ("Lunch with my sister and her husband.", "my sister and her husband"),
        ("Table for two.", None),
        ("It was too loud for me.", None),
    ],
)
def test_reads_whom_the_meal_was_for(parse_text, opening, expected_people):
    assert parse_text(f"{opening} Two stars.").for_whom == expected_people


@pytest.mark.parametrize(
    ("spoken_day", "expected_date"),
    [
        ("tonight", SUNDAY),
        ("last night", date(2027, 1, 9)),
        ("the day before yesterday", date(2027, 1, 8)),
        ("three days ago", date(2027, 1, 7)),
        ("on Friday", date(2027, 1, 8)),
        ("last Sunday", date(2027, 1, 3)),
        ("on the twenty eighth of December", date(2026, 12, 28)),
        ("on January 2nd", date(2027, 1, 2)),
    ],
)
def test_counts_a_spoken_day_back_from_the_recording(parse_text, spoken_day, expected_date):
    review = parse_text(f"Dinner at Okapi {spoken_day}, two stars.", recording_date=SUNDAY)
    assert review.visit_date == expected_date


@pytest.mark.parametrize(
    "remark",
    ["", "Going back on Friday.", "They are closed on Monday.", "The Sunday roast was dry."],
)
def test_leaves_the_date_blank_when_no_day_of_the_visit_is_spoken(parse_text, remark):
    assert parse_text(f"Two stars. {remark}", recording_date=SUNDAY).visit_date is None


def test_leaves_the_date_blank_without_a_recording_date(parse_text):
    assert parse_text("Dinner at Okapi last night, two stars.").visit_date is None


def test_a_day_in_the_restaurants_name_is_not_the_date(parse_text):
    review = parse_text(
        "Lunch at Blue Monday, two stars.", recording_date=SUNDAY, known_restaurants=["Blue Monday"]
    )
    assert review.visit_date is None


def test_capitalizes_the_names_of_people(parse_text):
    review = parse_text("Takeaway for Mum and my friend Priya, the soup was good.")
    assert review.for_whom == "Mum and my friend Priya"
