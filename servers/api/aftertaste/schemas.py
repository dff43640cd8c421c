"""The base model and the value types that several routes share."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 80
MAX_VOCABULARY_SIZE = 500

Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Rating = Annotated[int, Field(ge=1, le=5)]
Mode = Literal["dineIn", "takeaway"]
Kind = Literal["dineIn", "takeaway", "both"]
Verdict = Literal["liked", "neutral", "disliked"]


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
