"""Which verdict each dish gets."""

import pytest


@pytest.mark.parametrize(
    "predicate",
    [
        "was lovely",
        "slaps",
        "was not bad at all",
        "was not greasy",
        "did not disappoint",
        "was good but a bit salty",
        "was awful, no, scratch that, it was great",
        "I would order again",
    ],
)
def test_recognizes_praise(get_verdicts, predicate):
    assert get_verdicts(f"The soup {predicate}.") == {"soup": "liked"}


@pytest.mark.parametrize(
    "predicate",
    ["was okay", "was nothing special", "wasn't bad", "wasn't amazing", "was good, not great"],
)
def test_recognizes_indifference(get_verdicts, predicate):
    assert get_verdicts(f"The soup {predicate}.") == {"soup": "neutral"}


@pytest.mark.parametrize(
    "predicate",
    [
        "was awful",
        "wasn't very good",
        "was too sweet",
        "was not hot enough",
        "was yeasty",
        "tasted like wet socks",
        "looked great but was bland",
        "used to be great and now it's watery",
        "I didn't care for",
        "was tasty, but I wouldn't order it again",
    ],
)
def test_recognizes_a_complaint(get_verdicts, predicate):
    assert get_verdicts(f"The soup {predicate}.") == {"soup": "disliked"}


@pytest.mark.parametrize(
    "transcript",
    [
        "Soup great, salad terrible.",
        "Great soup, terrible salad.",
        "I loved the soup and the salad was limp.",
        "I liked the soup but not the salad.",
        "Get the soup, skip the salad.",
        "The highlight was the soup. The only letdown was the salad.",
        "I can't recommend the soup enough. I didn't think the salad was good.",
        "We had the soup and the salad. The first was great, the second was awful.",
        "I had the soup. It was lovely. Then the salad. That was limp.",
    ],
)
def test_keeps_opposite_verdicts_apart(get_verdicts, transcript):
    assert get_verdicts(transcript) == {"soup": "liked", "salad": "disliked"}


@pytest.mark.parametrize(
    "transcript",
    [
        "The soup, the pie and the salad were all great.",
        "We loved the soup, the pie and the salad.",
        "The soup was great, so was the pie, and the salad too.",
        "We had the soup, the pie and the salad. Everything was great.",
    ],
)
def test_shares_a_verdict_among_dishes(get_verdicts, transcript):
    assert get_verdicts(transcript) == {"soup": "liked", "pie": "liked", "salad": "liked"}


def test_an_opinion_of_a_component_counts_for_the_dish(get_verdicts):
    assert get_verdicts("I had the ramen. The broth was watery.") == {"ramen": "disliked"}


def test_an_opinion_of_the_service_does_not_count_for_the_dish(get_verdicts):
    verdicts = get_verdicts("The soup was good but the waiter was awful, just terrible.")
    assert verdicts == {"soup": "liked"}


def test_a_dish_without_an_opinion_is_neutral(get_verdicts):
    verdicts = get_verdicts("We had the soup and the pie. The pie was great.")
    assert verdicts == {"soup": "neutral", "pie": "liked"}


def test_an_unrecognized_opinion_follows_the_rating(get_verdicts):
    assert get_verdicts("The soup was pure poetry. Five stars.") == {"soup": "liked"}
