import re

import pytest

from aftertaste.summary.rule_engine import write_summary
from tests.support.reviews import build_record, build_review


def summarize_reviews(*reviews: dict) -> str:
    return write_summary(build_record(list(reviews)))


def test_summary_covers_dishes_people_and_ratings():
    summary = summarize_reviews(
        build_review(
            liked=("Dumplings", "Mapo tofu"), disliked=("Noodles",), forWhom="Maya", skip="greasy"
        ),
        build_review(rating=5, age_days=30, liked=("Dumplings",), disliked=("Noodles",)),
        build_review(age_days=60, liked=("dumplings",)),
    )

    assert summary == (
        "Order the Dumplings (a hit all three times). "
        "The Mapo tofu went down well with Maya. "
        "Skip the Noodles; you noted “greasy”. "
        "Your ratings are steady at 4.3 stars."
    )


def test_review_without_dishes_is_summarized_by_rating_and_date():
    assert (
        summarize_reviews(build_review())
        == "You gave it 4 stars on your only visit. That was on 9 January 2027."
    )


def test_latest_verdict_decides_advice():
    summary = summarize_reviews(
        build_review(disliked=("Brisket",)),
        build_review(age_days=100, liked=("Brisket",)),
        build_review(age_days=200, liked=("Brisket",)),
    )

    assert summary.startswith("Skip the Brisket (a miss last time, though not before).")


def test_skip_note_that_repeats_dish_is_not_quoted():
    assert "“" not in summarize_reviews(build_review(disliked=("Noodles",), skip="the noodles"))


def test_skip_note_about_dish_liked_since_is_not_quoted():
    summary = summarize_reviews(
        build_review(liked=("Noodles",)), build_review(age_days=30, skip="noodles were cold")
    )

    assert "cold" not in summary


def test_dish_note_is_quoted():
    dishes = [{"name": "Bao", "verdict": "liked", "note": "So fluffy."}]

    assert summarize_reviews(build_review(dishes=dishes)).startswith("Order the Bao (“So fluffy”).")


@pytest.mark.parametrize("review_count", [1, 2, 200])
def test_summary_has_two_to_four_short_sentences(review_count):
    summary = summarize_reviews(
        *(
            build_review(
                rating=1 + index % 5,
                age_days=index,
                liked=tuple(f"Dish {index}-{number}" for number in range(30)),
                disliked=tuple(f"Side {number}" for number in range(20)),
                forWhom=f"Guest {index}",
                skip="Cold. Slow. Loud. " * 50,
                worked="The terrace. " * 70,
            )
            for index in range(review_count)
        )
    )

    assert 2 <= len(re.split(r"\. ", summary)) <= 4
    assert len(summary) < 220


def test_prefilled_reason_is_quoted_beside_its_dish():
    summary = summarize_reviews(
        build_review(disliked=("Pie", "Soup"), skip="pie (cold, dry), soup")
    )

    assert summary.startswith("Skip the Pie (“cold, dry”) and the Soup.")


def test_only_liked_dish_is_named_once():
    summary = summarize_reviews(build_review(liked=("Pho",), forWhom="Sue"))

    assert summary.startswith("Order the Pho, which went down well with Sue. You gave")


def test_one_note_is_quoted_at_most():
    summary = summarize_reviews(
        build_review(liked=("Pho",), disliked=("Pie",), worked="pho (rich)", skip="pie (cold)")
    )

    assert summary.count("“") == 1


def test_latest_verdict_in_minority_is_qualified():
    summary = summarize_reviews(
        *(build_review(age_days=days, disliked=("Pho",)) for days in (1, 2)),
        *(build_review(age_days=days, liked=("Pho",)) for days in (3, 4, 5)),
    )

    assert "a miss last time, but only twice out of five" in summary
