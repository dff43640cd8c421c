"""Answers about dishes across restaurants."""

from collections.abc import Sequence
from typing import NamedTuple

from aftertaste.advisor.answers.rankings import (
    DEFAULT_LIST_LENGTH,
    collect_ids,
    is_poor,
    list_worst_restaurants,
)
from aftertaste.advisor.answers.scope import Scope
from aftertaste.advisor.engine import Reply, join_replies
from aftertaste.advisor.question.lexicon import Cue
from aftertaste.history.dish_advice import VERDICT_OUTCOMES, VERDICT_VERBS, describe_outcome
from aftertaste.history.grammar import (
    add_article,
    format_date,
    format_times,
    join_phrases,
    join_sentences,
)
from aftertaste.history.notes import quote_dish_note, quote_skip_note
from aftertaste.history.records import DishRecord, RestaurantRecord
from aftertaste.schemas import Verdict

MAX_SUBJECTS = 3


class ServedDish(NamedTuple):
    dish: DishRecord
    restaurant: RestaurantRecord

    def format_name(self) -> str:
        return f"{add_article(self.dish.name)} at {self.restaurant.name}"

    def format_name_with_evidence(self) -> str:
        return f"{self.format_name()}: {describe_outcome(self.dish)}"


def collect_dishes(
    restaurants: Sequence[RestaurantRecord], keys: frozenset[str] | None = None
) -> list[ServedDish]:
    return [
        ServedDish(dish, restaurant)
        for restaurant in restaurants
        for dish in restaurant.dishes
        if keys is None or dish.key in keys
    ]


def rank_served_dishes(dishes: Sequence[ServedDish], verdict: Verdict) -> list[ServedDish]:
    """Return the dishes whose latest verdict is `verdict`, strongest evidence first."""
    return sorted(
        (served for served in dishes if served.dish.verdict == verdict),
        key=lambda served: (
            served.dish.score * served.restaurant.score
            if verdict == "liked"
            else -served.dish.score
        ),
        reverse=True,
    )


def list_served_dishes(dishes: Sequence[ServedDish]) -> str:
    """Name each restaurant once: "the Bao and the Tofu at Lantern and the Mole at Casa"."""
    names_by_restaurant: dict[str, list[str]] = {}
    for dish, restaurant in dishes:
        names_by_restaurant.setdefault(restaurant.name, []).append(add_article(dish.name))
    groups = [f"{join_phrases(names)} at {name}" for name, names in names_by_restaurant.items()]
    return ", and ".join(groups) if len(groups) == 2 < len(dishes) else join_phrases(groups)


def build_reply(text: str, dishes: Sequence[ServedDish]) -> Reply:
    return Reply(text, [served.restaurant.id for served in dishes])


def list_top_dishes(
    scope: Scope, verdict: Verdict, opening: str, continuation: str
) -> Reply | None:
    ranked = rank_served_dishes(collect_dishes(scope.restaurants), verdict)
    if not ranked:
        return None
    first, *others = ranked[: scope.question.list_length or DEFAULT_LIST_LENGTH]
    text = join_sentences(
        scope.prefix_restrictions(f"{opening} {first.format_name_with_evidence()}."),
        f"{continuation} {list_served_dishes(others)}." if others else None,
    )
    return build_reply(text, [first, *others])


def list_best_dishes(scope: Scope) -> Reply:
    reply = list_top_dishes(scope, "liked", "Your surest bet is", "Also worth reordering:")
    return reply or Reply(scope.prefix_restrictions("No dish is on your liked list yet."))


def list_worst_dishes(scope: Scope) -> Reply:
    if reply := list_top_dishes(scope, "disliked", "Skip", "Also best avoided:"):
        return reply
    no_dishes = Reply(scope.prefix_restrictions("No dish is on your dislike list."))
    if any(map(is_poor, scope.restaurants)):
        return join_replies([no_dishes, list_worst_restaurants(scope)])
    return no_dishes


def list_most_ordered(scope: Scope) -> Reply:
    dishes = collect_dishes(scope.restaurants)
    if not dishes:
        return Reply(scope.prefix_restrictions("Your reviews don’t list any dishes yet."))
    top = max(dishes, key=lambda served: len(served.dish.entries))
    if len(top.dish.entries) == 1:
        return Reply(scope.prefix_restrictions("You haven’t had any dish twice yet."))
    text = f"You’ve had {top.format_name()} most often: {format_times(len(top.dish.entries))}."
    return build_reply(scope.prefix_restrictions(text), [top])


def answer_about_dishes(scope: Scope) -> Reply:
    mentions = scope.question.get_mentions("dish")[:MAX_SUBJECTS]
    return join_replies([answer_about_dish(scope, keys) for keys in mentions])


def answer_about_dish(scope: Scope, keys: frozenset[str]) -> Reply:
    dishes = collect_dishes(scope.restaurants, keys)
    if not dishes:
        return report_missing_dish(scope, keys)
    question = scope.question
    if question.has_cue(Cue.WHEN, Cue.LAST, Cue.COUNT) and not question.has_cue(Cue.ADVICE):
        return describe_dish_history(scope, dishes)
    liked, neutral, disliked = (
        rank_served_dishes(dishes, verdict) for verdict in ("liked", "neutral", "disliked")
    )
    if disliked and question.has_cue(Cue.NEGATIVE):
        first, others = disliked[0], disliked[1:2] + liked[:1]
    else:
        first, *others = liked[:2] + neutral[:1] + disliked[:1]
    others = others[: MAX_SUBJECTS - 1]
    text = join_sentences(
        scope.prefix_restrictions(write_dish_advice(first)),
        *(write_secondary_verdict(other, first) for other in others),
    )
    return build_reply(text, [first, *others])


def write_dish_advice(served: ServedDish) -> str:
    evidence = served.format_name_with_evidence()
    if served.dish.verdict == "liked":
        return f"Go for {evidence}."
    if served.dish.verdict == "neutral":
        return f"You can take or leave {evidence}."
    visit = served.dish.latest_visit
    is_only_dislike = sum(entry.verdict == "disliked" for entry in visit.dishes) == 1
    quote = quote_dish_note(served.dish) or (quote_skip_note(visit) if is_only_dislike else None)
    return f"Skip {evidence}. You noted {quote}." if quote else f"Skip {evidence}."


def write_secondary_verdict(served: ServedDish, first: ServedDish) -> str:
    also = "also " if served.dish.verdict == first.dish.verdict else ""
    is_same_restaurant = served.restaurant is first.restaurant
    dish = f"{add_article(served.dish.name)} there" if is_same_restaurant else served.format_name()
    if served.dish.verdict == "neutral":
        return f"You {also}found {dish} so-so."
    return f"You {also}{VERDICT_VERBS[served.dish.verdict]} {dish}."


def describe_dish_history(scope: Scope, dishes: Sequence[ServedDish]) -> Reply:
    latest = max(dishes, key=lambda served: served.dish.latest_visit.date)
    date = format_date(latest.dish.latest_visit.date, scope.question.current_date)
    outcome = VERDICT_OUTCOMES[latest.dish.verdict]
    count = format_times(sum(len(served.dish.entries) for served in dishes))
    text = join_sentences(
        f"You last had {latest.format_name()} {date}: {outcome}.",
        f"You’ve ordered that {count} in all." if scope.question.has_cue(Cue.COUNT) else None,
    )
    return build_reply(scope.prefix_restrictions(text), [latest])


def report_missing_dish(scope: Scope, keys: frozenset[str]) -> Reply:
    """Answer about a dish that the reviews hold only outside the open restaurants in scope."""
    if closed := collect_dishes(scope.closed_restaurants, keys):
        text = f"You’ve only reviewed {add_article(closed[0].dish.name)} there."
        return Reply(scope.prefix_restrictions(text), [], [served.restaurant for served in closed])
    named = scope.restaurants[:MAX_SUBJECTS] if scope.question.get_mentions("restaurant") else []
    location = f" at {join_phrases((r.name for r in named), 'or')}" if named else ""
    elsewhere = rank_served_dishes(collect_dishes(scope.all_restaurants, keys), "liked")[:1]
    alternative = "".join(f", but you liked {served.format_name()}" for served in elsewhere)
    text = scope.prefix_restrictions(f"You haven’t reviewed that dish{location}{alternative}.")
    return Reply(text, [*collect_ids(*named), *(served.restaurant.id for served in elsewhere)])
