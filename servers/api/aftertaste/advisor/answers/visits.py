"""Answers about past visits: the latest, the number, and how the ratings have moved."""

from statistics import fmean

from aftertaste.advisor.answers.rankings import DEFAULT_LIST_LENGTH, collect_ids
from aftertaste.advisor.answers.restaurant import write_trend
from aftertaste.advisor.answers.scope import Scope
from aftertaste.advisor.engine import Reply
from aftertaste.advisor.question.lexicon import Cue
from aftertaste.history.dish_advice import MAX_LISTED_DISHES
from aftertaste.history.grammar import (
    add_article,
    format_average,
    format_count,
    format_date,
    format_stars,
    join_phrases,
    join_sentences,
)
from aftertaste.history.ratings import describe_average, find_trend, get_visit_noun
from aftertaste.history.records import Visit
from aftertaste.schemas import Verdict

VERDICT_TEMPLATES: dict[Verdict, str] = {
    "liked": "liked {}",
    "neutral": "found {} so-so",
    "disliked": "disliked {}",
}


def describe_last_visit(scope: Scope) -> Reply:
    latest, *earlier = sorted(scope.restaurants, key=lambda r: r.latest_visit.date, reverse=True)
    visit = latest.latest_visit
    has_later_closed = any(r.latest_visit.date > visit.date for r in scope.closed_restaurants)
    subject = "Your last meal at a place still open" if has_later_closed else "Your last meal"
    date = format_date(visit.date, scope.question.current_date)
    preposition = "from" if visit.mode == "takeaway" else "at"
    period = scope.question.period
    if scope.question.get_mentions("restaurant"):
        occasion = f"Your last meal {preposition} {latest.name} was {date}"
    elif period and period.first_date == period.last_date:
        verb = "ordered" if visit.mode == "takeaway" else "ate"
        occasion = f"You {verb} {preposition} {latest.name} ({date.removeprefix('on ')})"
    else:
        occasion = f"{subject} was {preposition} {latest.name} {date}"
    asks_for_several = period or scope.question.has_cue(Cue.RECENT)
    others = earlier[: DEFAULT_LIST_LENGTH - 1] if asks_for_several else []
    text = join_sentences(
        scope.prefix_restrictions(f"{occasion}, and you gave it {format_stars(visit.rating)}."),
        describe_visit_dishes(visit),
        f"Before that came {join_phrases(other.name for other in others)}." if others else None,
    )
    return Reply(text, collect_ids(latest, *others))


def describe_visit_dishes(visit: Visit) -> str | None:
    clauses = []
    for verdict, template in VERDICT_TEMPLATES.items():
        names = [add_article(entry.name) for entry in visit.dishes if entry.verdict == verdict]
        if names:
            clauses.append(template.format(join_phrases(names[:MAX_LISTED_DISHES])))
    return " ".join(f"You {clause}." for clause in clauses) or None


def count_visits(scope: Scope) -> Reply:
    restaurants = [*scope.restaurants, *scope.closed_restaurants]
    if not scope.question.get_mentions("restaurant"):
        meal_count = format_count(sum(len(r.visits) for r in restaurants), "meal")
        restaurant_count = format_count(len(restaurants), "place")
        average = format_average(fmean(visit.rating for r in restaurants for visit in r.visits))
        text = (
            f"The reviews I can see cover {meal_count} at {restaurant_count}, "
            f"averaging {average} stars."
        )
        return Reply(scope.prefix_restrictions(text))
    restaurant = scope.restaurants[0]
    count = format_count(len(restaurant.visits), get_visit_noun(restaurant))
    date = format_date(restaurant.latest_visit.date, scope.question.current_date)
    occasion = date if len(restaurant.visits) == 1 else f"most recently {date}"
    text = f"At {restaurant.name} you’ve reviewed {count}, {occasion}."
    return Reply(scope.prefix_restrictions(text), [restaurant.id])


def list_most_visited(scope: Scope) -> Reply:
    top_count = max(len(restaurant.visits) for restaurant in scope.restaurants)
    if top_count == 1:
        return Reply(scope.prefix_restrictions("You haven’t reviewed any place twice yet."))
    most_visited = [r for r in scope.restaurants if len(r.visits) == top_count][
        :DEFAULT_LIST_LENGTH
    ]
    if len(most_visited) == 1:
        text = f"You go back to {most_visited[0].name} most: {describe_average(most_visited[0])}."
    else:
        names = join_phrases(restaurant.name for restaurant in most_visited)
        text = f"You go back to {names} most, with {format_count(top_count, 'meal')} each."
    return Reply(scope.prefix_restrictions(text), collect_ids(*most_visited))


def list_trends(scope: Scope) -> Reply:
    question = scope.question
    changes = [(trend.change, r) for r in scope.restaurants if (trend := find_trend(r))]
    direction = "moved much"
    if question.has_cue(Cue.IMPROVED) != question.has_cue(Cue.DECLINED):
        is_upward = question.has_cue(Cue.IMPROVED)
        changes = [pair for pair in changes if (pair[0] > 0) == is_upward]
        direction = "clearly climbed" if is_upward else "clearly slipped"
    if not changes:
        return Reply(scope.prefix_restrictions(f"Your ratings haven’t {direction} anywhere."))
    changes.sort(key=lambda pair: abs(pair[0]), reverse=True)
    restaurants = [restaurant for _, restaurant in changes[:2]]
    text = scope.prefix_restrictions(join_sentences(*map(write_trend, restaurants)))
    return Reply(text, collect_ids(*restaurants))
