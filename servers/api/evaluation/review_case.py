"""A review text with the fields that it should yield."""

from pydantic import Field

from aftertaste.schemas import ApiModel, Mode, Verdict


class ExpectedDish(ApiModel):
    name: str
    verdict: Verdict


class ExpectedReview(ApiModel):
    """A null `mode` or `for_whom` is not scored."""

    restaurant_name: str | None = None
    rating: int | None = None
    mode: Mode | None = None
    for_whom: str | None = None
    dishes: list[ExpectedDish]


class ReviewCase(ApiModel):
    id: str
    text: str
    known_restaurants: list[str] = Field(default_factory=list)
    expected: ExpectedReview
