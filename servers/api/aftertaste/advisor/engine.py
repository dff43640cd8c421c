"""The interface that the built-in and the Ollama Advisor engines implement."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from aftertaste.advisor.question.parser import Question
from aftertaste.history.grammar import join_sentences
from aftertaste.history.records import RestaurantRecord


@dataclass(frozen=True)
class AdvisorQuery:
    question: Question
    open_restaurants: Sequence[RestaurantRecord]
    closed_restaurants: Sequence[RestaurantRecord]


@dataclass(frozen=True)
class Reply:
    """An engine's answer before the guards. `text` must not name a closed restaurant."""

    text: str
    restaurant_ids: Sequence[str] = ()
    # The guards announce these as closed, in a sentence before `text`.
    closed_restaurants: Sequence[RestaurantRecord] = ()


def join_replies(replies: Sequence[Reply]) -> Reply:
    return Reply(
        join_sentences(*(reply.text for reply in replies)),
        [restaurant_id for reply in replies for restaurant_id in reply.restaurant_ids],
        [restaurant for reply in replies for restaurant in reply.closed_restaurants],
    )


class AdvisorEngine(Protocol):
    async def answer_query(self, query: AdvisorQuery) -> Reply: ...
