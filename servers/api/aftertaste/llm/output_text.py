"""The constraint on prose that a model returns."""

from typing import Annotated

from pydantic import StringConstraints

MAX_OUTPUT_TEXT_LENGTH = 2000

OutputText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_OUTPUT_TEXT_LENGTH)
]
