"""Finds the numbers that are spoken as ratings: "four stars", "8 out of 10", "give it a three"."""

import math
import re
from dataclasses import dataclass

from aftertaste.structuring.rules.text.tags import (
    FUNCTION_WORD_TAGS,
    OPINION_ADJECTIVE_TAGS,
    OPINION_VERB_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Span, Transcript

MAX_RATING = 5
NUMBER_WORDS = (
    "zero",
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
)
DECIMAL_PATTERN = re.compile(r"[0-9]\.[0-9]")
NUMBER_BY_MISHEARD_TAG = {
    Tag.MISHEARD_ONE: 1,
    Tag.MISHEARD_TWO: 2,
    Tag.MISHEARD_THREE: 3,
    Tag.MISHEARD_FOUR: 4,
    Tag.MISHEARD_FIVE: 5,
}
MAX_CORRECTION_DISTANCE = 8


@dataclass(frozen=True, slots=True)
class RatingMention:
    """`value` is on the five-star scale. It may be outside 1 to 5, which validation drops."""

    span: Span
    value: int


def find_rating_mentions(transcript: Transcript) -> list[RatingMention]:
    mentions: list[RatingMention] = []
    for start in range(len(transcript.tokens)):
        previous = mentions[-1] if mentions else None
        if previous and start < previous.span.end:
            continue
        if mention := _read_rating(transcript, start, previous):
            mentions.append(mention)
    return mentions


def _read_rating(
    transcript: Transcript, start: int, previous: RatingMention | None
) -> RatingMention | None:
    if end := transcript.find_end(start, Tag.TOP_RATING):
        return RatingMention(Span(start, end), MAX_RATING)
    number = _read_number(transcript, start)
    is_misheard = number is None
    if number is None and (number := _read_misheard_number(transcript, start)) is None:
        return None

    number_end = transcript.find_end(start + 1, Tag.HALF) or start + 1
    # Two misheard words in a row are more often ordinary speech: "to start".
    unit_tags = (Tag.STAR_UNIT,) if is_misheard else (Tag.STAR_UNIT, Tag.MISHEARD_STAR_UNIT)
    unit_end = transcript.find_end(number_end, *unit_tags) or number_end
    end = transcript.find_end(unit_end, Tag.HALF) or unit_end
    if number_end > start + 1 or end > unit_end:
        number += 0.5
    if scale_end := transcript.find_end(end, Tag.TEN_SCALE):
        number /= 2
    elif not (scale_end := transcript.find_end(end, Tag.FIVE_SCALE)) and end == number_end:
        span = Span(start, end)
        if is_misheard or number > MAX_RATING or not _is_bare_rating(transcript, span, previous):
            return None
    end = scale_end or end
    if transcript.is_followed_by(end, Tag.STAR_UNIT):
        end += 1
    return RatingMention(Span(start, end), math.floor(number + 0.5))


def _read_number(transcript: Transcript, index: int) -> float | None:
    key = transcript.tokens[index].key
    if key in NUMBER_WORDS:
        return NUMBER_WORDS.index(key)
    return float(key) if DECIMAL_PATTERN.fullmatch(key) else None


def _read_misheard_number(transcript: Transcript, index: int) -> float | None:
    for tag, number in NUMBER_BY_MISHEARD_TAG.items():
        if transcript.has_word_tag(index, tag):
            return number
    return None


def _is_bare_rating(transcript: Transcript, span: Span, previous: RatingMention | None) -> bool:
    """Tell whether a number without a unit is a rating, not a count of something."""
    next_token = transcript.get_token(span.end)
    is_count = not next_token.boundary and (
        next_token.key == "of"
        or not transcript.is_followed_by(
            span.end, *FUNCTION_WORD_TAGS, *OPINION_VERB_TAGS, Tag.CORRECTION, Tag.OVERALL
        )
    )
    if is_count:
        return False
    boundary = transcript.get_token(span.start).boundary
    if boundary == next_token.boundary == Boundary.SENTENCE:
        return True
    if span.end == len(transcript.tokens) and transcript.is_preceded_by(
        span.start, *OPINION_ADJECTIVE_TAGS
    ):
        return transcript.tokens[span.start].key != "one"
    if boundary < Boundary.SENTENCE and (
        transcript.find_start(span.start, Tag.RATING_BEFORE) is not None
    ):
        return True
    if previous is None or span.start - previous.span.end > MAX_CORRECTION_DISTANCE:
        return False
    # "Five stars for the soup, two for the pie" and "the soup a five and the pie a two".
    is_parallel = (
        transcript.get_keys(span.end, span.end + 2) == ["for", "the"]
        or transcript.get_token(span.start - 1).key == "a"
    )
    return is_parallel or transcript.find_start(span.start, Tag.CORRECTION) is not None
