"""Which restaurant a note is about."""

import pytest


@pytest.mark.parametrize(
    ("transcript", "expected_name"),
    [
        ("Lunch at Velvet Heron, the soup was good.", "Velvet Heron"),
        ("The soup from Okapi was good.", "Okapi"),
        ("Three stars for Benno's Grill.", "Benno's Grill"),
        ("Zanzi Bistro gets two stars.", "Zanzi Bistro"),
        ("I took Dad to Korvo for his birthday. Five stars.", "Korvo"),
        ("Dinner at Thyme and Tide. Four stars.", "Thyme and Tide"),
        ("Supper at the Quiet Garden, four stars.", "Quiet Garden"),
        ("Takeaway from Noodle Barn. The ramen was great.", "Noodle Barn"),
        ("Dinner at Thyme and tide the soup was good.", "Thyme and Tide"),
        ("The soup at Fennel was good.", "Fennel"),
        ("Okay, so, Boba Galaxy. The tea was good.", "Boba Galaxy"),
        ("At Seven Spoon Kitchen the soup was good.", "Seven Spoon Kitchen"),
    ],
)
def test_finds_a_new_name(parse_text, transcript, expected_name):
    assert parse_text(transcript).restaurant_name == expected_name


@pytest.mark.parametrize(
    "transcript",
    [
        "The Pad Thai was great. Four stars.",
        "We sat at the bar and the soup was good.",
        "I tried the new place by the station. Two stars.",
        "Got it from Deliveroo, the soup was cold.",
        "Lovely staff. The soup was good.",
        "Dinner for my mother's birthday. Two stars.",
        "Somewhere in Lisbon with Delphine. The soup was good.",
    ],
)
def test_leaves_an_unspoken_name_blank(parse_text, transcript):
    assert parse_text(transcript).restaurant_name is None


@pytest.mark.parametrize(
    ("spoken_name", "known_name"),
    [
        ("cafe ole", "Café Olé"),
        ("joes", "Joe’s"),
        ("iron wood", "Ironwood"),
        ("pier six", "Pier 6"),
        ("the anchor", "Anchor"),
        ("velvet herring", "Velvet Heron"),
        ("marta's", "Marta's Cantina"),
    ],
)
def test_returns_the_users_spelling_of_a_known_name(parse_text, spoken_name, known_name):
    review = parse_text(f"dinner at {spoken_name}, two stars", known_restaurants=[known_name])
    assert review.restaurant_name == known_name


def test_does_not_merge_a_new_name_with_a_known_one_that_shares_a_word(parse_text):
    review = parse_text("Dinner at Golden Heron, two stars.", known_restaurants=["Golden Wok"])
    assert review.restaurant_name == "Golden Heron"


def test_prefers_a_longer_capitalized_name_to_the_known_name_inside_it(parse_exact_text):
    review = parse_exact_text("The Crown and Thistle, two stars.", known_restaurants=["The Crown"])
    assert review.restaurant_name == "The Crown and Thistle"


@pytest.mark.parametrize(
    "transcript",
    [
        "Okapi is better than Korvo. Five stars.",
        "Korvo was closed, so we ate at Okapi. Five stars.",
        "This was Korvo, no, sorry, Okapi. Five stars.",
    ],
)
def test_ignores_another_restaurant(parse_text, transcript):
    assert parse_text(transcript, known_restaurants=["Korvo", "Okapi"]).restaurant_name == "Okapi"


@pytest.mark.parametrize("opening", ["Team meeting at", "Just drove home from"])
def test_accepts_a_known_name_after_a_location_cue(parse_text, opening):
    review = parse_text(f"{opening} Okapi, the soup was good.", known_restaurants=["Okapi"])
    assert review.restaurant_name == "Okapi"


@pytest.mark.parametrize("opening", ["After the match at", "On the way from"])
def test_ignores_a_new_name_after_a_location_cue(parse_text, opening):
    assert parse_text(f"{opening} Korvo Park, the soup was good.").restaurant_name is None


def test_finds_a_name_after_takeaway_split_by_the_recognizer(parse_text):
    review = parse_text("Take a way from Velvet Heron, the soup was good.")
    assert review.restaurant_name == "Velvet Heron"


def test_a_known_name_that_is_an_ordinary_word_needs_context(parse_text):
    review = parse_text("I took the soup home and it was good.", known_restaurants=["Home"])
    assert review.restaurant_name is None


def test_food_words_in_the_name_are_not_dishes(get_verdicts):
    verdicts = get_verdicts(
        "Lucky Duck was great, the soup was good.", known_restaurants=["Lucky Duck"]
    )
    assert verdicts == {"soup": "liked"}


def test_stars_in_the_name_are_not_the_rating(parse_text):
    review = parse_text(
        "The soup at Five Star Diner was bad.", known_restaurants=["Five Star Diner"]
    )
    assert review.rating is None


@pytest.mark.parametrize(
    ("transcript", "expected_name"),
    [
        ("Quick bite at Open Window, the wrap was good.", "Open Window"),
        ("Four stars for Good Luck. The soup was great.", "Good Luck"),
        ("The Lazy Lamb. The soup was cold. Two stars.", "Lazy Lamb"),
        ("Late night at Evening Star, the soup was good.", "Evening Star"),
    ],
)
def test_finds_a_name_made_of_ordinary_words(parse_text, transcript, expected_name):
    assert parse_text(transcript).restaurant_name.removeprefix("The ") == expected_name


@pytest.mark.parametrize(
    "transcript",
    ["Ordered from Okapi on Swiggy, the soup was good.", "We DoorDashed Okapi. The soup was good."],
)
def test_leaves_the_courier_out_of_the_name(parse_exact_text, transcript):
    assert parse_exact_text(transcript).restaurant_name == "Okapi"


def test_accepts_a_dish_word_as_a_name_after_at(parse_exact_text):
    assert parse_exact_text("Dinner at Shiro. The soup was good.").restaurant_name == "Shiro"


def test_does_not_match_a_known_name_by_its_venue_word(parse_text):
    review = parse_text("Lunch at Zulu Kitchen, two stars.", known_restaurants=["Soup Kitchen"])
    assert review.restaurant_name == "Zulu Kitchen"
