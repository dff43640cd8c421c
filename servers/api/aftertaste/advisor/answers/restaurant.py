"""Answers about restaurants that the question names."""

from collections.abc import Callable

from aftertaste.advisor.answers.rankings import collect_ids, is_good, is_poor
from aftertaste.advisor.answers.scope import Scope
from aftertaste.advisor.engine import Reply
from aftertaste.advisor.question.lexicon import Cue
from aftertaste.history.dish_advice import (
    write_neutral_sentence,
    write_order_sentence,
    write_skip_sentence,
)
from aftertaste.history.grammar import join_sentences
from aftertaste.history.ratings import describe_rating, write_trend_sentence
from aftertaste.history.records import RestaurantRecord

MAX_NAMED_RESTAURANTS = 3


def answer_for_each(write_text: Callable[[RestaurantRecord], str]) -> Callable[[Scope], Reply]:
    """Build an answer that applies `write_text` to each restaurant in scope."""

    def build_reply(scope: Scope) -> Reply:
        restaurants = scope.restaurants[:MAX_NAMED_RESTAURANTS]
        return Reply(join_sentences(*map(write_text, restaurants)), collect_ids(*restaurants))

    return build_reply


def write_order_advice(restaurant: RestaurantRecord) -> str:
    if order := write_order_sentence(restaurant, f"At {restaurant.name}, order"):
        return order
    if not restaurant.dishes:
        return write_no_dishes(restaurant)
    return join_sentences(
        f"No dish at {restaurant.name} has earned a reorder.",
        write_neutral_sentence(restaurant),
        write_skip_sentence(restaurant),
    )


def write_skip_advice(restaurant: RestaurantRecord) -> str:
    skip = write_skip_sentence(restaurant, f"At {restaurant.name}, skip")
    if skip and restaurant.rank_dishes("disliked"):
        return skip
    if not restaurant.dishes and not skip:
        return write_no_dishes(restaurant)
    return join_sentences(
        f"No dish at {restaurant.name} is on your dislike list.",
        skip,
        write_neutral_sentence(restaurant),
    )


def write_order_and_skip_advice(restaurant: RestaurantRecord) -> str:
    if not restaurant.rank_dishes("liked"):
        return write_order_advice(restaurant)
    skip = write_skip_sentence(restaurant) or "There’s nothing on your dislike list there."
    return join_sentences(write_order_advice(restaurant), skip)


def write_no_dishes(restaurant: RestaurantRecord) -> str:
    return (
        f"Your reviews of {restaurant.name} don’t list any dishes yet. "
        f"You gave it {describe_rating(restaurant)}."
    )


def write_trend(restaurant: RestaurantRecord) -> str:
    trend = write_trend_sentence(restaurant)
    return f"At {restaurant.name}, {trend[0].lower()}{trend[1:]}"


def describe_verdict(scope: Scope) -> Reply:
    """Say whether to go back. The wording also answers "should I avoid it?" unambiguously."""
    restaurant = scope.restaurants[0]
    name, rating = restaurant.name, describe_rating(restaurant, " ".join(scope.labels))
    if restaurant.area and scope.question.has_cue(Cue.WHERE):
        name = f"{name} ({restaurant.area})"
    if is_good(restaurant):
        verdict = f"{name} is worth going back to: {rating}."
    elif is_poor(restaurant):
        verdict = f"I’d give {name} a miss: {rating}."
    else:
        verdict = f"{name} is a maybe: {rating}."
    text = join_sentences(
        "You haven’t marked it as closed." if scope.question.has_cue(Cue.CLOSED) else None,
        verdict,
        write_order_sentence(restaurant, "Order" if is_good(restaurant) else "If you go, order"),
        write_skip_sentence(restaurant),
    )
    return Reply(text, [restaurant.id])
