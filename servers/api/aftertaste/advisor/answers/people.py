"""Answers about the people whom meals were for."""

from aftertaste.advisor.answers.dishes import (
    MAX_SUBJECTS,
    build_reply,
    collect_dishes,
    list_served_dishes,
    rank_served_dishes,
)
from aftertaste.advisor.answers.rankings import DEFAULT_LIST_LENGTH
from aftertaste.advisor.answers.scope import Scope, get_person_names
from aftertaste.advisor.engine import Reply, join_replies
from aftertaste.capitalization import capitalize_first_letter
from aftertaste.history.grammar import join_phrases, join_sentences
from aftertaste.history.records import filter_visits_by_people
from aftertaste.schemas import Verdict

MAX_COMPANIONS = 5


def list_person_likes(scope: Scope) -> Reply:
    return list_person_verdicts(scope, "liked")


def list_person_dislikes(scope: Scope) -> Reply:
    return list_person_verdicts(scope, "disliked")


def list_person_verdicts(scope: Scope, verdict: Verdict) -> Reply:
    mentions = scope.question.get_mentions("person")[:MAX_SUBJECTS]
    return join_replies([describe_person(scope, keys, verdict) for keys in mentions])


def describe_person(scope: Scope, keys: frozenset[str], verdict: Verdict) -> Reply:
    restaurants = filter_visits_by_people(scope.restaurants, keys)
    if not restaurants:
        return Reply("")
    name = join_phrases(get_person_names(restaurants, keys))
    dishes = rank_served_dishes(collect_dishes(restaurants), verdict)[:DEFAULT_LIST_LENGTH]
    if not dishes:
        return Reply(f"No dish is marked as {verdict} in your meals with {name}.")
    predicate = "went down well" if verdict == "liked" else "didn’t go down well"
    first = [served for served in dishes if served.restaurant is dishes[0].restaurant]
    others = [served for served in dishes if served.restaurant is not dishes[0].restaurant]
    continuation = "So did" if verdict == "liked" else "Nor did"
    text = join_sentences(
        f"{list_served_dishes(first)} {predicate} with {name}.",
        f"{continuation} {list_served_dishes(others)}." if others else None,
    )
    return build_reply(capitalize_first_letter(text), dishes)


def list_companions(scope: Scope) -> Reply:
    restaurant = scope.restaurants[0]
    names = [person.name for person in restaurant.people[:MAX_COMPANIONS]]
    if not names:
        return Reply(f"Your reviews of {restaurant.name} don’t name anyone else.", [restaurant.id])
    text = f"Your reviews of {restaurant.name} are of meals with {join_phrases(names)}."
    return Reply(text, [restaurant.id])
