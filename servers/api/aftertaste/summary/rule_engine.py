"""The built-in summary engine: one sentence each on ordering, skipping, people and ratings.

A summary sits above the dish table on a phone, so it names no dish twice and quotes one note.
"""

from collections.abc import Sequence
from typing import NamedTuple

from fastapi.concurrency import run_in_threadpool

from aftertaste.capitalization import capitalize_first_letter
from aftertaste.history.dish_advice import (
    MAX_LISTED_DISHES,
    describe_outcome,
    list_dishes,
    write_neutral_sentence,
)
from aftertaste.history.grammar import (
    add_article,
    format_date,
    join_phrases,
    join_sentences,
)
from aftertaste.history.notes import (
    quote_current_skip_note,
    quote_dish_note,
    quote_note,
    quote_worked_note,
)
from aftertaste.history.ratings import describe_average, get_visit_noun, write_trend_sentence
from aftertaste.history.records import DishRecord, RestaurantRecord, filter_visits_by_people

MAX_DISHES_PER_SENTENCE = 2
MAX_ADVICE_SENTENCES = 3


class Favorite(NamedTuple):
    person_name: str
    dish: DishRecord


class RuleSummaryEngine:
    async def summarize_restaurant(self, restaurant: RestaurantRecord) -> str:
        return await run_in_threadpool(write_summary, restaurant)


def write_summary(restaurant: RestaurantRecord) -> str:
    liked = restaurant.rank_dishes("liked")
    skip_quote = find_skip_quote(restaurant)
    order_quote = quote_dish_note(liked[0]) if liked and not skip_quote else None
    worked_quote = quote_worked_note(restaurant)
    has_quote = bool(skip_quote or order_quote)
    # In order of priority; the rating sentence always follows.
    candidates = [
        *write_order_sentences(liked, find_favorite(restaurant, liked), order_quote),
        write_skip_sentence(restaurant.rank_dishes("disliked"), skip_quote),
        f"What worked last time: {worked_quote}." if worked_quote and not has_quote else None,
    ]
    sentences = [sentence for sentence in candidates if sentence][:MAX_ADVICE_SENTENCES]
    if len(sentences) < 2 and (neutral := write_neutral_sentence(restaurant)):
        sentences.append(neutral)
    if not sentences:
        return join_sentences(write_trend_sentence(restaurant), write_latest_sentence(restaurant))
    return join_sentences(*sentences, write_trend_sentence(restaurant))


def write_closed_summary(restaurant: RestaurantRecord) -> str:
    """Recall the meals at a closed restaurant without advice on what to order."""
    liked = restaurant.rank_dishes("liked")[:MAX_LISTED_DISHES]
    disliked = restaurant.rank_dishes("disliked")[:MAX_LISTED_DISHES]
    return join_sentences(
        f"{restaurant.name} is closed.",
        f"You gave it {describe_average(restaurant)}.",
        f"You liked {list_dishes(liked)}." if liked else None,
        f"You didn’t enjoy {list_dishes(disliked)}." if disliked else None,
    )


def find_skip_quote(restaurant: RestaurantRecord) -> str | None:
    disliked = restaurant.rank_dishes("disliked")
    dish_quote = quote_dish_note(disliked[0]) if disliked else None
    return dish_quote or quote_current_skip_note(restaurant)


def find_favorite(restaurant: RestaurantRecord, liked: Sequence[DishRecord]) -> Favorite | None:
    """Return the latest companion who had one of `liked`, if possible not the top dish."""
    for person in restaurant.people:
        [shared_meals] = filter_visits_by_people([restaurant], frozenset({person.key}))
        shared_keys = {dish.key for dish in shared_meals.rank_dishes("liked")}
        for dish in [*liked[1:], *liked[:1]]:
            if dish.key in shared_keys:
                return Favorite(person.name, dish)
    return None


def write_order_sentences(
    liked: Sequence[DishRecord], favorite: Favorite | None, quote: str | None
) -> list[str]:
    if not liked:
        return []
    if favorite is None:
        return [f"Order {list_advised_dishes(liked, quote)}."]
    praise = f"went down well with {favorite.person_name}"
    if favorite.dish is liked[0]:
        return [f"Order {list_advised_dishes(liked[:1], quote)}, which {praise}."]
    others = [dish for dish in liked if dish is not favorite.dish]
    return [
        f"Order {list_advised_dishes(others[:1], quote)}.",
        f"{capitalize_first_letter(add_article(favorite.dish.name))} {praise}.",
    ]


def write_skip_sentence(disliked: Sequence[DishRecord], quote: str | None) -> str | None:
    if not disliked:
        return f"Your note on what to skip says {quote}." if quote else None
    if quote and not quote_dish_note(disliked[0]):
        # The visit's skip note may be about any of its dishes, or about none.
        return f"Skip {list_dishes(disliked[:MAX_DISHES_PER_SENTENCE])}; you noted {quote}."
    return f"Skip {list_advised_dishes(disliked, quote)}."


def list_advised_dishes(dishes: Sequence[DishRecord], quote: str | None) -> str:
    """Name the first dishes. The very first gets `quote`, or its record if it has one."""
    first, *others = dishes[:MAX_DISHES_PER_SENTENCE]
    evidence = quote or (describe_outcome(first) if len(first.entries) > 1 else None)
    name = f"{add_article(first.name)} ({evidence})" if evidence else add_article(first.name)
    return join_phrases([name, *(add_article(dish.name) for dish in others)])


def write_latest_sentence(restaurant: RestaurantRecord) -> str:
    """Describe the latest visit, for reviews that hold no dishes and no remarks on them."""
    visit = restaurant.latest_visit
    subject = "That" if len(restaurant.visits) == 1 else f"Your last {get_visit_noun(restaurant)}"
    company = f", with {join_phrases(p.name for p in visit.people)}" if visit.people else ""
    quote = quote_note(visit.notes)
    note = f", and you noted {quote}" if quote else ""
    return f"{subject} was {format_date(visit.date)}{company}{note}."
