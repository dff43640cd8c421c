"""The items of the `context` field, in which the app sends reviews to /summary and /advisor."""

import datetime
from typing import Annotated

from pydantic import Field

from aftertaste.schemas import MAX_NAME_LENGTH, ApiModel, Mode, Name, Rating, Verdict

MAX_CONTEXT_REVIEWS = 200
MAX_DISHES_PER_REVIEW = 50


class ContextDish(ApiModel):
    name: Name
    verdict: Verdict
    note: Annotated[str | None, Field(max_length=300, description="Sent to /summary only.")] = None


class ContextReview(ApiModel):
    restaurant_id: Annotated[
        str,
        Field(min_length=1, max_length=64, description="An alias that is numbered per request."),
    ]
    restaurant: Name
    closed: bool
    date: datetime.date
    mode: Mode
    rating: Rating
    dishes: Annotated[list[ContextDish], Field(max_length=MAX_DISHES_PER_REVIEW)]
    skip: Annotated[str | None, Field(max_length=1000)] = None
    area: Annotated[str | None, Field(max_length=MAX_NAME_LENGTH)] = None
    for_whom: Annotated[str | None, Field(max_length=MAX_NAME_LENGTH)] = None
    worked: Annotated[str | None, Field(max_length=1000, description="Sent to /summary only.")] = (
        None
    )
    notes: Annotated[str | None, Field(max_length=4000, description="Sent to /summary only.")] = (
        None
    )


ContextReviews = Annotated[list[ContextReview], Field(max_length=MAX_CONTEXT_REVIEWS)]
