"""Request and response bodies of POST /summary."""

from pydantic import Field, Json, field_validator
from pydantic_core import PydanticCustomError

from aftertaste.review_context import ContextReview, ContextReviews
from aftertaste.schemas import ApiModel


class SummaryRequest(ApiModel):
    context: Json[ContextReviews] = Field(
        description="A JSON array of one restaurant's reviews, newest first."
    )

    @field_validator("context")
    @classmethod
    def require_one_restaurant(cls, reviews: list[ContextReview]) -> list[ContextReview]:
        if len({review.restaurant_id for review in reviews}) != 1:
            # An error response reports the type of a validation error, and not its message.
            raise PydanticCustomError(
                "not_one_restaurant", "context must hold the reviews of exactly one restaurantId"
            )
        return reviews


class SummaryResponse(ApiModel):
    summary: str
