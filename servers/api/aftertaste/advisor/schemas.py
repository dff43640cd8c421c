"""Request and response bodies of POST /advisor."""

import datetime
from typing import Annotated

from pydantic import Field, Json, StringConstraints

from aftertaste.review_context import ContextReviews
from aftertaste.schemas import ApiModel

MAX_QUESTION_LENGTH = 500


class AdvisorRequest(ApiModel):
    question: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]
    context: Json[ContextReviews] = Field(
        description="A JSON array of the most recent reviews, newest first."
    )
    current_date: datetime.date | None = Field(default=None, description="The user's local date.")


class AdvisorResponse(ApiModel):
    answer: str
    cited_restaurant_ids: list[str]
