"""Finds the numbers that are spoken as ratings: "four stars", "8 out of 10", "give it a three"."""

import math
import re
from dataclasses import dataclass

from aftertaste.structuring.rules.ratings.bare_numbers import has_article, is_bare_rating
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.transcript import Span, Transcript
from aftertaste.structuring.word_lists import read_sections

MAX_RATING = 5
MAX_TEN_SCALE_RATING = 10
# The index of each word is its value.
NUMBER_WORDS = read_sections("grammar.txt")[Tag.NUMBER][: MAX_TEN_SCALE_RATING + 1]
DECIMAL_PATTERN = re.compile(r"[0-9]\.[0-9]")
NUMBER_BY_MISHEARD_TAG = {
    Tag.MISHEARD_ONE: 1,
    Tag.MISHEARD_TWO: 2,
    Tag.MISHEARD_THREE: 3,
    Tag.MISHEARD_FOUR: 4,
    Tag.MISHEARD_FIVE: 5,
}


@dataclass(frozen=True, slots=True)
class RatingMention:
    """`value` is on the five-star scale. It may be outside 1 to 5, which validation drops."""

    span: Span
    value: int
    has_unit: bool


def find_rating_mentions(transcript: Transcript) -> list[RatingMention]:
    mentions: list[RatingMention] = []
    for start in range(len(transcript.tokens)):
        previous_span = mentions[-1].span if mentions else None
        if previous_span and start < previous_span.end:
            continue
        if mention := _read_rating(transcript, start, previous_span):
            mentions.append(mention)
    return mentions


def _read_rating(
    transcript: Transcript, start: int, previous_span: Span | None
) -> RatingMention | None:
    if end := transcript.find_end(start, Tag.TOP_RATING):
        return RatingMention(Span(start, end), MAX_RATING, has_unit=True)
    if end := transcript.find_end(start, Tag.BOTTOM_RATING):
        return RatingMention(Span(start, end), 1, has_unit=True)
    if (number := _read_number(transcript, start)) is not None:
        mention = _read_with_unit(transcript, start, number, Tag.STAR_UNIT, Tag.MISHEARD_STAR_UNIT)
        return mention or _read_without_unit(transcript, start, number, previous_span)
    for tag, misheard_number in NUMBER_BY_MISHEARD_TAG.items():
        # The unit must be exact, since two misheard words are more often speech: "to start".
        if transcript.has_word_tag(start, tag):
            return _read_with_unit(transcript, start, misheard_number, Tag.STAR_UNIT)
    return None


def _read_number(transcript: Transcript, index: int) -> float | None:
    key = transcript.tokens[index].key
    if key in NUMBER_WORDS:
        return NUMBER_WORDS.index(key)
    return float(key) if DECIMAL_PATTERN.fullmatch(key) else None


def _read_with_unit(
    transcript: Transcript, start: int, number: float, *unit_tags: Tag
) -> RatingMention | None:
    """Read "four (and a half) (stars) (and a half) (out of five) (stars)", with a unit or scale."""
    number_end = transcript.find_end(start + 1, Tag.HALF) or start + 1
    unit_end = transcript.find_end(number_end, *unit_tags) or number_end
    value_end = transcript.find_end(unit_end, Tag.HALF) or unit_end
    scale_end = transcript.find_end(value_end, Tag.FIVE_SCALE, Tag.TEN_SCALE) or value_end
    if unit_end == number_end and scale_end == value_end:
        return None
    if number_end > start + 1 or value_end > unit_end:
        number += 0.5
    if transcript.find_end(value_end, Tag.TEN_SCALE):
        number /= 2
    end = scale_end + 1 if transcript.is_followed_by(scale_end, Tag.STAR_UNIT) else scale_end
    return RatingMention(Span(start, end), _round_half_up(number), has_unit=True)


def _read_without_unit(
    transcript: Transcript, start: int, number: float, previous_span: Span | None
) -> RatingMention | None:
    half_end = transcript.find_end(start + 1, Tag.HALF)
    span = Span(start, half_end or start + 1)
    if not is_bare_rating(transcript, span, previous_span) or number == 0:
        return None
    if half_end:
        number += 0.5
    if number > MAX_RATING:
        if not has_article(transcript, start):  # "a nine" is out of ten, and "nine" is a count
            return None
        number /= 2
    return RatingMention(span, _round_half_up(number), has_unit=False)


def _round_half_up(number: float) -> int:
    return math.floor(number + 0.5)
