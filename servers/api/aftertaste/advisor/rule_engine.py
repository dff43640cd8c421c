"""The built-in Advisor engine: selects the reviews that a question is about, then an answer."""

from collections.abc import Callable, Sequence

from fastapi.concurrency import run_in_threadpool

from aftertaste.advisor.answers import dishes, people, rankings, restaurant, unanswered, visits
from aftertaste.advisor.answers.intents import Intent, asks_about_event, classify_question
from aftertaste.advisor.answers.scope import Scope, build_scope
from aftertaste.advisor.engine import AdvisorQuery, Reply, join_replies
from aftertaste.advisor.question.lexicon import Cue
from aftertaste.advisor.question.subjects import UnknownTerm
from aftertaste.history.grammar import format_date, format_stars, join_sentences
from aftertaste.history.ratings import describe_average
from aftertaste.history.records import RestaurantRecord
from aftertaste.name_key import build_name_key


def list_closed_restaurants(scope: Scope) -> Reply:
    if not scope.closed_restaurants:
        return Reply(scope.prefix_restrictions("You haven’t marked any place as closed."))
    return Reply("", closed_restaurants=scope.closed_restaurants)


def combine_answers(*answers: Callable[[Scope], Reply]) -> Callable[[Scope], Reply]:
    return lambda scope: join_replies([answer(scope) for answer in answers])


ANSWERS: dict[Intent, Callable[[Scope], Reply]] = {
    Intent.VERDICT: restaurant.describe_verdict,
    Intent.ORDER_AT: restaurant.answer_for_each(restaurant.write_order_advice),
    Intent.SKIP_AT: restaurant.answer_for_each(restaurant.write_skip_advice),
    Intent.ORDER_AND_SKIP_AT: restaurant.answer_for_each(restaurant.write_order_and_skip_advice),
    Intent.TREND_AT: restaurant.answer_for_each(restaurant.write_trend),
    Intent.COMPARISON: rankings.compare_restaurants,
    Intent.DISH: dishes.answer_about_dishes,
    Intent.PERSON_LIKES: people.list_person_likes,
    Intent.PERSON_DISLIKES: people.list_person_dislikes,
    Intent.RECOMMENDATION: rankings.recommend_restaurant,
    Intent.BEST_RESTAURANTS: rankings.list_best_restaurants,
    Intent.WORST_RESTAURANTS: rankings.list_worst_restaurants,
    Intent.BEST_AND_WORST_RESTAURANTS: combine_answers(
        rankings.list_best_restaurants, rankings.list_worst_restaurants
    ),
    Intent.BEST_AND_WORST_DISHES: combine_answers(
        dishes.list_best_dishes, dishes.list_worst_dishes
    ),
    Intent.BEST_DISHES: dishes.list_best_dishes,
    Intent.WORST_DISHES: dishes.list_worst_dishes,
    Intent.LAPSED: rankings.list_lapsed_restaurants,
    Intent.NEW: rankings.suggest_lapsed_restaurants,
    Intent.MOST_VISITED: visits.list_most_visited,
    Intent.MOST_ORDERED: dishes.list_most_ordered,
    Intent.TRENDS: visits.list_trends,
    Intent.LAST_VISIT: visits.describe_last_visit,
    Intent.VISIT_COUNT: visits.count_visits,
    Intent.COMPANIONS: people.list_companions,
    Intent.CLOSED: list_closed_restaurants,
}


class RuleAdvisorEngine:
    async def answer_query(self, query: AdvisorQuery) -> Reply:
        return await run_in_threadpool(build_reply, query)


def build_reply(query: AdvisorQuery) -> Reply:
    question = query.question
    restaurants = [*query.open_restaurants, *query.closed_restaurants]
    if not restaurants:
        return Reply("Add a few reviews first, and I’ll answer from them.")
    named_ids = question.get_identifiers("restaurant")
    named_open = [record for record in query.open_restaurants if record.id in named_ids]
    if named_ids and not named_open:
        return answer_about_closed(query)

    scope = build_scope(question, restaurants)
    intent = classify_question(question, len(scope.restaurants) if named_ids else 0)
    subject = next((term for term in question.unknown_terms if term.role == "subject"), None)
    # With a known restaurant, only an unknown dish leaves nothing to answer.
    if intent == Intent.UNSUPPORTED or (subject and (subject.is_food or not named_open)):
        return answer_from_notes(scope, subject)
    if not scope.restaurants:
        return unanswered.report_empty_scope(scope, named_open)

    reply = ANSWERS[intent](scope)
    ignored = next((term for term in question.unknown_terms if term.role != "other"), None)
    if ignored is None:
        return reply
    if intent == Intent.RECOMMENDATION and asks_about_event(question):
        return unanswered.report_unknown_subject(ignored)
    caveat = unanswered.search_skip_notes(scope, [ignored]) or Reply(
        unanswered.write_caveat(ignored)
    )
    return join_replies([caveat, reply])


def answer_from_notes(scope: Scope, subject: UnknownTerm | None) -> Reply:
    if note_reply := unanswered.search_skip_notes(scope, scope.question.unknown_terms):
        return note_reply
    if subject is None or scope.question.has_cue(Cue.UNSUPPORTED):
        return unanswered.decline_question(scope)
    return unanswered.report_unknown_subject(subject)


def answer_about_closed(query: AdvisorQuery) -> Reply:
    """Follow the guards' notice with the diner's record there, and an open alternative."""
    question = query.question
    named_ids = question.get_identifiers("restaurant")
    named = [record for record in query.closed_restaurants if record.id in named_ids]
    history = None
    if len(named) == 1:
        date = format_date(named[0].latest_visit.date, question.current_date)
        if len(named[0].visits) == 1:
            history = f"You gave it {format_stars(named[0].latest_visit.rating)} {date}."
        else:
            history = f"You gave it {describe_average(named[0])}, the last {date}."
    area_keys = question.get_identifiers("area")
    nearby = [r for r in query.open_restaurants if build_name_key(r.area or "") in area_keys]
    alternative = find_alternative(
        nearby or query.open_restaurants, question.get_identifiers("dish")
    )
    if alternative is None:
        return Reply(history or "")
    return Reply(join_sentences(history, alternative.text), alternative.restaurant_ids)


def find_alternative(
    restaurants: Sequence[RestaurantRecord], dish_keys: frozenset[str]
) -> Reply | None:
    if liked := dishes.rank_served_dishes(dishes.collect_dishes(restaurants, dish_keys), "liked"):
        return dishes.build_reply(f"Try {liked[0].format_name()} instead.", liked[:1])
    best = next(filter(rankings.is_good, rankings.rank_restaurants(restaurants)), None)
    if best is None:
        return None
    return Reply(f"Try {best.name} instead: {rankings.describe_reason(best)}.", [best.id])
