"""The request and response bodies of `POST /structure`."""

from datetime import date

from pydantic import Field

from aftertaste.schemas import MAX_VOCABULARY_SIZE, ApiModel, Kind, Mode, Name, Rating, Verdict

# Five minutes of very fast speech is about 8,000 characters.
MAX_TRANSCRIPT_LENGTH = 20_000
MAX_REMARK_LENGTH = 1000
MAX_NOTES_LENGTH = 4000
MAX_DISH_COUNT = 50


class StructureRequest(ApiModel):
    transcript: str = Field(max_length=MAX_TRANSCRIPT_LENGTH)
    known_restaurants: list[Name] = Field(default_factory=list, max_length=MAX_VOCABULARY_SIZE)
    known_dishes: list[Name] = Field(default_factory=list, max_length=MAX_VOCABULARY_SIZE)
    recording_date: date | None = Field(
        default=None, description="The local date from which spoken days are counted."
    )


class StructuredDish(ApiModel):
    name: Name
    verdict: Verdict
    rating: Rating | None


class StructureResponse(ApiModel):
    """A field is null when the transcript does not state it."""

    restaurant_name: Name | None
    kind: Kind | None
    mode: Mode | None
    rating: Rating | None
    for_whom: Name | None
    worked: str | None = Field(min_length=1, max_length=MAX_REMARK_LENGTH)
    skip: str | None = Field(min_length=1, max_length=MAX_REMARK_LENGTH)
    notes: str | None = Field(min_length=1, max_length=MAX_NOTES_LENGTH)
    visit_date: date | None
    dishes: list[StructuredDish] = Field(max_length=MAX_DISH_COUNT)
