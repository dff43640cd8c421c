"""Answers that choose among restaurants."""

from collections.abc import Sequence

from aftertaste.advisor.answers.scope import Scope, is_about_past
from aftertaste.advisor.engine import Reply
from aftertaste.advisor.question.lexicon import Cue
from aftertaste.history.dish_advice import describe_frequency, write_order_sentence
from aftertaste.history.grammar import (
    add_article,
    format_average,
    format_date,
    format_stars,
    join_phrases,
    join_sentences,
)
from aftertaste.history.notes import quote_current_skip_note
from aftertaste.history.ratings import describe_rating, get_visit_noun
from aftertaste.history.records import RestaurantRecord

DEFAULT_LIST_LENGTH = 3
MIN_GOOD_RATING = 3.5
MAX_POOR_RATING = 2.75
MAX_POOR_VISIT_RATING = 2
MIN_LAPSED_DAYS = 30
MAX_TIE_DIFFERENCE = 0.15


def is_good(restaurant: RestaurantRecord) -> bool:
    return restaurant.recent_rating >= MIN_GOOD_RATING and not is_poor(restaurant)


def is_poor(restaurant: RestaurantRecord) -> bool:
    return (
        restaurant.recent_rating <= MAX_POOR_RATING
        or restaurant.latest_visit.rating <= MAX_POOR_VISIT_RATING
    )


def rank_restaurants(restaurants: Sequence[RestaurantRecord]) -> list[RestaurantRecord]:
    """Return `restaurants` best first. A poor latest meal ranks below every good restaurant."""
    return sorted(restaurants, key=lambda r: (is_good(r), not is_poor(r), r.score), reverse=True)


def list_with_ratings(restaurants: Sequence[RestaurantRecord]) -> str:
    return join_phrases(f"{r.name} ({format_average(r.average_rating)})" for r in restaurants)


def collect_ids(*restaurants: RestaurantRecord) -> list[str]:
    return [restaurant.id for restaurant in restaurants]


def describe_reason(restaurant: RestaurantRecord) -> str:
    """Return the reason to choose `restaurant`: its rating and its best dish."""
    liked = restaurant.rank_dishes("liked")
    if not liked:
        return describe_rating(restaurant)
    frequency = f" {describe_frequency(liked[0])}" if len(liked[0].entries) > 1 else ""
    return f"{describe_rating(restaurant)}, and you liked {add_article(liked[0].name)}{frequency}"


def is_takeaway_only(restaurant: RestaurantRecord) -> bool:
    return get_visit_noun(restaurant) == "order"


def recommend_restaurant(scope: Scope) -> Reply:
    best, *others = rank_restaurants(scope.restaurants)
    if not is_good(best):
        text = f"Nothing has won you over lately. The closest is {best.name}"
        return Reply(scope.prefix_restrictions(f"{text}: {describe_rating(best)}."), [best.id])
    verb = "Order from" if is_takeaway_only(best) else "Go to"
    sentence = scope.prefix_restrictions(f"{verb} {best.name}: {describe_reason(best)}.")
    second = next(filter(is_good, others), None)
    if second is None:
        return Reply(sentence, [best.id])
    liked = second.rank_dishes("liked")
    choice = f"{add_article(liked[0].name)} from {second.name}" if liked else second.name
    is_other_mode = is_takeaway_only(second) and not is_takeaway_only(best)
    opening = "For takeaway, try" if is_other_mode else "Or try"
    alternative = f"{opening} {choice} ({describe_rating(second)})."
    return Reply(join_sentences(sentence, alternative), collect_ids(best, second))


def list_best_restaurants(scope: Scope) -> Reply:
    ranked = rank_restaurants(scope.restaurants)
    by_rating = scope.question.has_cue(Cue.RATING)
    if by_rating:
        ranked.sort(key=lambda restaurant: restaurant.average_rating, reverse=True)
    chosen = ranked[: scope.question.list_length or DEFAULT_LIST_LENGTH]
    if not scope.question.list_length:
        chosen = list(filter(is_good, chosen)) or chosen[:1]
    # The answer quotes the averages, so its order follows them.
    best, *others = sorted(chosen, key=lambda r: r.average_rating, reverse=True)
    title = "highest-rated place" if by_rating else "top place"
    has_better_closed = any(
        r.average_rating > best.average_rating for r in scope.closed_restaurants
    )
    qualifier = " still open" if has_better_closed else ""
    tense = "was" if scope.question.period and is_about_past(scope.question) else "is"
    verb = "comes" if len(others) == 1 else "come"
    text = join_sentences(
        scope.prefix_restrictions(
            f"Your {title}{qualifier} {tense} {best.name}: {describe_reason(best)}."
        ),
        f"Next {verb} {list_with_ratings(others)}." if others else None,
    )
    return Reply(text, collect_ids(best, *others))


def list_worst_restaurants(scope: Scope) -> Reply:
    by_average = scope.question.has_cue(Cue.RATING)
    ranked = sorted(
        scope.restaurants, key=lambda r: r.average_rating if by_average else r.recent_rating
    )
    worst, *others = ranked[: scope.question.list_length or DEFAULT_LIST_LENGTH]
    if not scope.question.list_length:
        others = list(filter(is_poor, others))
    others.sort(key=lambda restaurant: restaurant.average_rating)
    if not is_poor(worst):
        opening = f"Nowhere stands out as one to avoid. Your lowest is {worst.name}"
    else:
        opening = f"The one to avoid is {worst.name}"
    disliked = worst.rank_dishes("disliked")
    dish = f", and you disliked {add_article(disliked[0].name)}" if disliked else ""
    quote = quote_current_skip_note(worst)
    text = join_sentences(
        scope.prefix_restrictions(f"{opening}: {describe_rating(worst)}{dish}."),
        f"You noted {quote}." if quote else None,
        f"Also near the bottom: {list_with_ratings(others)}." if others else None,
    )
    return Reply(text, collect_ids(worst, *others))


def list_lapsed_restaurants(scope: Scope) -> Reply:
    """Name the restaurants with the oldest last visit, among those worth a return."""
    today = scope.question.current_date
    oldest_first = sorted(scope.restaurants, key=lambda restaurant: restaurant.latest_visit.date)
    lapsed = [r for r in oldest_first if (today - r.latest_visit.date).days >= MIN_LAPSED_DAYS]
    good_lapsed = list(filter(is_good, lapsed))
    first, *others = (good_lapsed or lapsed or oldest_first)[:DEFAULT_LIST_LENGTH]
    date = format_date(first.latest_visit.date, today)
    is_single = len(first.visits) == 1
    stars = format_stars(first.latest_visit.rating) if is_single else describe_rating(first)
    if not lapsed:
        text = f"You’ve been everywhere in the past month. The longest gap is {first.name}, {date}."
        return Reply(scope.prefix_restrictions(text), [first.id])
    if not good_lapsed:
        text = f"You last tried {first.name} {date}, but you only gave it {stars}."
        return Reply(scope.prefix_restrictions(text), [first.id])
    text = join_sentences(
        scope.prefix_restrictions(
            f"You’re due a return to {first.name}: your last {get_visit_noun(first)} was {date}, "
            f"and you gave it {stars}."
        ),
        f"It’s also been a while since {list_with_ratings(others)}." if others else None,
    )
    return Reply(text, collect_ids(first, *others))


def suggest_lapsed_restaurants(scope: Scope) -> Reply:
    lapsed = list_lapsed_restaurants(scope)
    text = join_sentences("I only know the places that you’ve reviewed.", lapsed.text)
    return Reply(text, lapsed.restaurant_ids)


def compare_restaurants(scope: Scope) -> Reply:
    best, *others = rank_restaurants(scope.restaurants)[: DEFAULT_LIST_LENGTH + 1]
    comparison_text = join_phrases(f"{describe_rating(other)} for {other.name}" for other in others)
    if abs(best.score - others[0].score) < MAX_TIE_DIFFERENCE:
        opening = f"It’s close, but I’d pick {best.name}"
    elif best.average_rating < others[0].average_rating:
        opening = f"{best.name} has the stronger recent record"
    else:
        opening = f"{best.name} comes out ahead"
    text = join_sentences(
        f"{opening}: {describe_rating(best)}, against {comparison_text}.",
        None if is_poor(best) else write_order_sentence(best, "There, order"),
    )
    return Reply(text, collect_ids(best, *others))
