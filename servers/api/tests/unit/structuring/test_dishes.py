"""Which words are dishes."""

import pytest


@pytest.mark.parametrize(
    "name",
    [
        "grilled lamb skewers",
        "leek and potato soup",
        "fish and chips",
        "beef in black bean sauce",
        "chicken tikka masala",
        "sunset roll",
        "kalakukko",
        "pork kromeski",
        "crème brûlée",
    ],
)
def test_keeps_a_whole_name(get_verdicts, name):
    assert get_verdicts(f"The {name} was delicious.") == {name: "liked"}


def test_separates_dishes_that_follow_each_other(get_verdicts):
    verdicts = get_verdicts("I loved the pad thai, green curry and spring rolls.")
    assert list(verdicts) == ["pad thai", "green curry", "spring rolls"]


def test_leaves_hesitations_out_of_a_name(get_verdicts):
    assert get_verdicts("The lamb, um, kofta was good.") == {"lamb kofta": "liked"}


def test_finds_a_known_dish_made_of_ordinary_words(parse_text):
    review = parse_text("the number nine was great", known_dishes=["Number Nine"])
    assert [dish.name for dish in review.dishes] == ["Number Nine"]


def test_resolves_a_shortened_name_to_the_earlier_dish(get_verdicts):
    assert get_verdicts("I had the beef pho. The pho was bland.") == {"beef pho": "disliked"}


def test_replaces_a_dish_that_the_speaker_corrects(get_verdicts):
    verdicts = get_verdicts("I had the cod, sorry, the hake, and it was lovely.")
    assert verdicts == {"hake": "liked"}


@pytest.mark.parametrize(
    "remark",
    [
        "The service was terrible.",
        "The wine list was excellent.",
        "The parking was awful.",
        "The lobster was sold out.",
        "We didn't try the cake or the pie.",
        "Next time I'll try the duck.",
        "I heard the ribs are great.",
        "The next table had the steak.",
        "The cake looked amazing.",
    ],
)
def test_does_not_take_a_dish_from_another_remark(get_verdicts, remark):
    assert get_verdicts(f"The soup was good. {remark}") == {"soup": "liked"}


def test_an_accompaniment_is_not_a_dish(get_verdicts):
    assert get_verdicts("The salmon with peas and mash was lovely.") == {"salmon": "liked"}


def test_keeps_the_only_dish_when_the_rating_is_the_only_opinion(get_verdicts):
    assert get_verdicts("Mapo tofu at Okapi, five stars.") == {"mapo tofu": "liked"}


def test_finds_an_unlisted_dish_before_the_restaurant(get_verdicts):
    assert get_verdicts("Kalakukko at Okapi Grill was great.") == {"kalakukko": "liked"}


@pytest.mark.parametrize(
    ("transcript", "expected_verdicts"),
    [
        ("I had the cheeseburger and it was the best burger ever.", {"cheeseburger": "liked"}),
        ("The nachos were a sad pile of cold cheese.", {"nachos": "disliked"}),
    ],
)
def test_a_description_is_not_a_second_dish(get_verdicts, transcript, expected_verdicts):
    assert get_verdicts(transcript) == expected_verdicts


def test_restores_the_capitals_of_proper_words(parse_text):
    review = parse_text("The spicy Thai BBQ ribs were great.")
    assert review.dishes[0].name == "Spicy Thai BBQ ribs"
