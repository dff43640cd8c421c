"""The rules that hold for every Advisor engine.

Citations are ids of open restaurants in the context. A closed restaurant is named only in the
sentence, written here, that says that it is closed.
"""

import datetime
from collections.abc import Sequence
from dataclasses import replace

from fastapi.concurrency import run_in_threadpool

from aftertaste.advisor.closed_names import ClosedNames
from aftertaste.advisor.engine import AdvisorEngine, AdvisorQuery, Reply
from aftertaste.advisor.question.parser import parse_question
from aftertaste.advisor.rule_engine import RuleAdvisorEngine
from aftertaste.advisor.schemas import AdvisorRequest, AdvisorResponse
from aftertaste.history.grammar import format_number, join_phrases, join_sentences
from aftertaste.history.records import RestaurantRecord, build_restaurant_records
from aftertaste.name_key import build_name_key

MAX_LISTED_CLOSED = 5


async def answer_with_guards(engine: AdvisorEngine, request: AdvisorRequest) -> AdvisorResponse:
    query = await run_in_threadpool(build_query, request)
    # A model could answer "yes, go back" without a name, which no check of its text would detect.
    if find_closed_in_question(query) or not query.open_restaurants:
        engine = RuleAdvisorEngine()
    reply = await engine.answer_query(query)
    if await run_in_threadpool(refers_to_closed, reply, query):
        # The built-in engine composes its text from open restaurants only.
        reply = await RuleAdvisorEngine().answer_query(query)
    return build_response(reply, query)


def build_query(request: AdvisorRequest) -> AdvisorQuery:
    restaurants = build_restaurant_records(request.context)
    closed = [restaurant for restaurant in restaurants if restaurant.closed]
    closed_names = ClosedNames(restaurants)
    open_restaurants = [
        remove_notes(restaurant, closed_names)
        for restaurant in restaurants
        if not restaurant.closed
    ]
    current_date = request.current_date or datetime.date.today()
    # A name that an open and a closed restaurant share refers to the open one.
    open_keys = {build_name_key(restaurant.name) for restaurant in open_restaurants}
    distinct_closed = [r for r in closed if build_name_key(r.name) not in open_keys]
    question = parse_question(request.question, [*open_restaurants, *distinct_closed], current_date)
    return AdvisorQuery(question, open_restaurants, closed)


def remove_notes(restaurant: RestaurantRecord, closed_names: ClosedNames) -> RestaurantRecord:
    """Drop the notes that name a closed restaurant, and those that /advisor does not use."""
    visits = tuple(
        replace(
            visit,
            skip=None if closed_names.matches_text(visit.skip) else visit.skip,
            worked=None,
            notes=None,
            dishes=tuple(dish._replace(note=None) if dish.note else dish for dish in visit.dishes),
        )
        for visit in restaurant.visits
    )
    return replace(restaurant, visits=visits)


def find_closed_in_question(query: AdvisorQuery) -> list[RestaurantRecord]:
    question = query.question
    named_ids = question.get_identifiers("restaurant") | question.get_excluded_identifiers(
        "restaurant"
    )
    return [restaurant for restaurant in query.closed_restaurants if restaurant.id in named_ids]


def refers_to_closed(reply: Reply, query: AdvisorQuery) -> bool:
    if any(restaurant.id in reply.restaurant_ids for restaurant in query.closed_restaurants):
        return True
    return ClosedNames([*query.open_restaurants, *query.closed_restaurants]).matches_text(
        reply.text
    )


def build_response(reply: Reply, query: AdvisorQuery) -> AdvisorResponse:
    open_ids = {restaurant.id for restaurant in query.open_restaurants}
    closed = [*find_closed_in_question(query), *reply.closed_restaurants]
    return AdvisorResponse(
        answer=join_sentences(write_closed_notice(closed), reply.text),
        cited_restaurant_ids=[
            restaurant_id
            for restaurant_id in dict.fromkeys(reply.restaurant_ids)
            if restaurant_id in open_ids
        ],
    )


def write_closed_notice(restaurants: Sequence[RestaurantRecord]) -> str | None:
    names = list(dict.fromkeys(restaurant.name for restaurant in restaurants))
    if not names:
        return None
    if len(names) > MAX_LISTED_CLOSED:
        other_count = len(names) - MAX_LISTED_CLOSED + 1
        names = [*names[: MAX_LISTED_CLOSED - 1], f"{format_number(other_count)} others"]
    return f"{join_phrases(names)} {'is' if len(names) == 1 else 'are'} closed."
