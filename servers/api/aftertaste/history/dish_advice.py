"""Sentences on what to order and what to skip at one restaurant.

Dishes are never the subject of a verb that agrees in number, nor replaced by a pronoun, because
a name does not show whether it is singular or plural.
"""

from collections.abc import Iterable

from aftertaste.history.grammar import (
    add_article,
    format_all,
    format_number,
    format_times,
    join_phrases,
)
from aftertaste.history.notes import quote_current_skip_note, quote_dish_note
from aftertaste.history.records import DishRecord, RestaurantRecord
from aftertaste.schemas import Verdict

MAX_LISTED_DISHES = 3
VERDICT_VERBS: dict[Verdict, str] = {
    "liked": "liked",
    "neutral": "found so-so",
    "disliked": "disliked",
}
VERDICT_OUTCOMES: dict[Verdict, str] = {"liked": "a hit", "neutral": "so-so", "disliked": "a miss"}


def list_dishes(dishes: Iterable[DishRecord]) -> str:
    return join_phrases(add_article(dish.name) for dish in dishes)


def describe_frequency(dish: DishRecord) -> str:
    """Return an adverbial that says how often `dish` had its current verdict."""
    entry_count = len(dish.entries)
    verdict_count = dish.count_verdict(dish.verdict)
    if entry_count == 1:
        return "last time"
    if verdict_count == entry_count:
        return format_all(entry_count, "time")
    if verdict_count == 1:
        return "last time, though not before"
    times = format_times(verdict_count)
    share = f"{times} out of {format_number(entry_count)}"
    return share if verdict_count * 2 > entry_count else f"last time, but only {share}"


def describe_outcome(dish: DishRecord) -> str:
    """Return a phrase such as "a hit all three times"."""
    return f"{VERDICT_OUTCOMES[dish.verdict]} {describe_frequency(dish)}"


def describe_verdicts(dish: DishRecord) -> str:
    """Return a relative clause such as "which you liked all three times"."""
    return f"which you {VERDICT_VERBS[dish.verdict]} {describe_frequency(dish)}"


def describe_dishes(dishes: list[DishRecord], connective: str) -> str:
    """Name the first of `dishes` with its evidence, then the others after `connective`."""
    first, *others = dishes[:MAX_LISTED_DISHES]
    quote = quote_dish_note(first)
    note = f" ({quote})" if quote else ""
    if is_single_try(first):
        return list_dishes([first, *others])
    evidence = f", {describe_verdicts(first)}" if len(first.entries) > 1 else ""
    rest = f", {connective} {list_dishes(others)}" if others else ""
    return f"{add_article(first.name)}{evidence}{note}{rest}"


def write_order_sentence(restaurant: RestaurantRecord, opening: str = "Order") -> str | None:
    liked = restaurant.rank_dishes("liked")
    if not liked:
        return None
    reason = ", which you’ve enjoyed before" if is_single_try(liked[0]) else ""
    return f"{opening} {describe_dishes(liked, 'along with')}{reason}."


def write_skip_sentence(restaurant: RestaurantRecord, opening: str = "Skip") -> str | None:
    """Name the disliked dishes and quote the current skip note; None without either."""
    disliked = restaurant.rank_dishes("disliked")
    skip_quote = quote_current_skip_note(restaurant)
    if not disliked:
        return f"Your note on what to skip says {skip_quote}." if skip_quote else None
    dishes = describe_dishes(disliked, "as well as")
    if skip_quote and not quote_dish_note(disliked[0]):
        return f"{opening} {dishes}; you noted {skip_quote}."
    reason = ", which you didn’t enjoy" if is_single_try(disliked[0]) else ""
    return f"{opening} {dishes}{reason}."


def is_single_try(dish: DishRecord) -> bool:
    """Return whether `dish` has neither repeated verdicts nor a note to give as evidence."""
    return len(dish.entries) == 1 and not quote_dish_note(dish)


def write_neutral_sentence(restaurant: RestaurantRecord) -> str | None:
    neutral = restaurant.rank_dishes("neutral")[:MAX_LISTED_DISHES]
    return f"You found {list_dishes(neutral)} so-so." if neutral else None
