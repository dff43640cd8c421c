"""The built-in summary engine: one sentence each on ordering, skipping, people and ratings."""

from collections import defaultdict

from fastapi.concurrency import run_in_threadpool

from aftertaste.history.dish_advice import (
    MAX_LISTED_DISHES,
    list_dishes,
    write_neutral_sentence,
    write_order_sentence,
    write_skip_sentence,
)
from aftertaste.history.grammar import (
    add_article,
    capitalize_first,
    format_date,
    join_phrases,
    join_sentences,
)
from aftertaste.history.notes import quote_note, quote_worked_note
from aftertaste.history.ratings import describe_average, get_visit_noun, write_trend_sentence
from aftertaste.history.records import RestaurantRecord, filter_visits_by_people

MAX_PEOPLE = 2
MAX_SENTENCES = 4


class RuleSummaryEngine:
    async def summarize_restaurant(self, restaurant: RestaurantRecord) -> str:
        return await run_in_threadpool(write_summary, restaurant)


def write_summary(restaurant: RestaurantRecord) -> str:
    # In order of priority; the rating sentence always follows.
    candidates = [
        write_order_sentence(restaurant),
        write_skip_sentence(restaurant),
        write_people_sentence(restaurant),
        write_worked_sentence(restaurant),
        write_neutral_sentence(restaurant),
    ]
    sentences = [sentence for sentence in candidates if sentence][: MAX_SENTENCES - 1]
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


def write_people_sentence(restaurant: RestaurantRecord) -> str | None:
    """Name each recent companion's best dish among those that are still liked."""
    ranks = {dish.key: rank for rank, dish in enumerate(restaurant.rank_dishes("liked"))}
    names_by_dish: dict[str, list[str]] = defaultdict(list)
    person_count = 0
    for person in restaurant.people:
        [shared_meals] = filter_visits_by_people([restaurant], frozenset({person.key}))
        liked = [dish for dish in shared_meals.rank_dishes("liked") if dish.key in ranks]
        if liked:
            # The first sentence already features the top dish.
            dish = next((dish for dish in liked if ranks[dish.key] > 0), liked[0])
            names_by_dish[add_article(dish.name)].append(person.name)
            person_count += 1
        if person_count == MAX_PEOPLE:
            break
    if not names_by_dish:
        return None
    (first_dish, first_names), *others = names_by_dish.items()
    rest = "".join(f", and {dish} with {join_phrases(names)}" for dish, names in others)
    return f"{capitalize_first(first_dish)} went down well with {join_phrases(first_names)}{rest}."


def write_worked_sentence(restaurant: RestaurantRecord) -> str | None:
    quote = quote_worked_note(restaurant)
    return f"What worked last time: {quote}." if quote else None


def write_latest_sentence(restaurant: RestaurantRecord) -> str:
    """Describe the latest visit, for reviews that hold no dishes and no remarks on them."""
    visit = restaurant.latest_visit
    subject = "That" if len(restaurant.visits) == 1 else f"Your last {get_visit_noun(restaurant)}"
    company = f", with {join_phrases(p.name for p in visit.people)}" if visit.people else ""
    quote = quote_note(visit.notes)
    note = f", and you noted {quote}" if quote else ""
    return f"{subject} was {format_date(visit.date)}{company}{note}."
