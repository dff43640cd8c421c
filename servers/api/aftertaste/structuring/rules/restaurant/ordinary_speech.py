"""Recognizes spans that describe something and name no restaurant."""

from aftertaste.structuring.rules.restaurant.evidence import has_name_cue
from aftertaste.structuring.rules.text.tags import (
    FOOD_HEAD_TAGS,
    FOOD_WORD_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    TIME_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Span, Transcript

# Words after an opening such as "we had dinner at the" are a name even if they are common ones.
MAX_INTRODUCTION_LENGTH = 6
COMMON_NOUN_TAGS = (Tag.TOPIC, Tag.WHOLE_MEAL, Tag.GENERIC_VENUE, Tag.PERSON, *TIME_TAGS)
GENERIC_WORD_TAGS = (Tag.GENERIC_VENUE, Tag.TOPIC, Tag.DISH, Tag.FOOD_MODIFIER, Tag.ADJECTIVE)
NON_NAME_TAGS = (
    Tag.DISH,
    Tag.FOOD_MODIFIER,
    Tag.NOT_RESTAURANT,
    Tag.PERSON,
    Tag.ADVERB,
    Tag.BAD_QUALITY,
    *TIME_TAGS,
)
COMMENT_TAGS = (Tag.REMARK, Tag.WHOLE_MEAL, Tag.ASPECT, *OPINION_TAGS)


def is_listed_phrase(transcript: Transcript, span: Span) -> bool:
    """Tell whether `span` is known as something else: "Pad Thai", "Deliveroo", "Mum"."""
    start = span.start + (transcript.tokens[span.start].key == "the")
    tags = transcript.get_tags(start, span.end)
    starts_longer_dish = (transcript.find_end(start, Tag.DISH) or 0) > span.end
    if _follows_at(transcript, start):
        tags -= {Tag.DISH}  # "at Shiro"
    return starts_longer_dish or not tags.isdisjoint(NON_NAME_TAGS)


def has_only_food(transcript: Transcript, span: Span) -> bool:
    last = span.indexes[-1]
    if transcript.has_word_tag(last, Tag.VENUE) and not transcript.has_word_tag(last, Tag.DISH):
        return False
    index: int | None = span.start
    while index is not None and index < span.end:
        index = transcript.find_end(index, *FOOD_WORD_TAGS)
    return index is not None


def is_ordinary_speech(transcript: Transcript, span: Span) -> bool:
    """Tell whether the words of `span` describe something: "the wrong door", "lovely staff"."""
    first, last = span.indexes[0], span.indexes[-1]
    has_article = transcript.include_article(first) < first
    has_cue = has_name_cue(transcript, transcript.include_article(first))
    may_be_food_name = _follows_at(transcript, first) and last - first <= 1
    if has_only_food(transcript, span) and not may_be_food_name:
        return True
    if first == last:
        return not _is_one_word_name(transcript, first)
    is_introduced = first <= MAX_INTRODUCTION_LENGTH or transcript.tokens[first].is_possessive
    if has_cue and is_introduced and not _is_generic_venue(transcript, span):
        return False
    if _is_comment(transcript, span):
        return True
    is_possessive = transcript.tokens[first].is_possessive
    # "Work trip", "Sam's birthday".
    is_occasion = not has_cue and (is_possessive or transcript.has_word_tag(first, Tag.TOPIC))
    if transcript.has_word_tag(last, Tag.VENUE):
        is_generic = all(
            transcript.has_word_tag(index, *GENERIC_WORD_TAGS) for index in span.indexes
        )
        return is_generic and (has_article or is_occasion or _is_generic_venue(transcript, span))
    if transcript.has_word_tag(last, *COMMON_NOUN_TAGS):
        return has_article or is_occasion or (has_cue and _is_generic_venue(transcript, span))
    return transcript.has_word_tag(last, *FUNCTION_WORD_TAGS, Tag.ADJECTIVE)


def _follows_at(transcript: Transcript, index: int) -> bool:
    """A noun without an article is a name here, even a food: "at Juniper", "called Fennel"."""
    return transcript.get_token(index - 1).key in ("at", "called")


def _is_one_word_name(transcript: Transcript, index: int) -> bool:
    token = transcript.tokens[index]
    if token.is_possessive or transcript.has_word_tag(index, Tag.UNKNOWN, Tag.GIVEN_NAME):
        return True
    is_capitalized = token.text.istitle() and token.boundary < Boundary.SENTENCE
    has_article = transcript.include_article(index) < index  # "the anchor"
    return (
        (is_capitalized or has_article or _follows_at(transcript, index))
        and transcript.has_word_tag(index, Tag.NOUN, Tag.VENUE, Tag.FLAVORING, *FOOD_HEAD_TAGS)
        and not transcript.has_word_tag(index, *COMMON_NOUN_TAGS, *OPINION_TAGS)
    )


def _is_generic_venue(transcript: Transcript, span: Span) -> bool:
    """Recognize "the new place", "the corner table" and "(at) eight party (of five)"."""
    first, last = span.indexes[0], span.indexes[-1]
    is_count = transcript.has_word_tag(first, Tag.NUMBER) and transcript.has_word_tag(
        last, Tag.TOPIC
    )
    is_seating = Tag.DINE_IN in transcript.get_tags(span.start, span.end)
    return is_count or is_seating or transcript.has_word_tag(last, Tag.UNNAMED_VENUE)


def _is_comment(transcript: Transcript, span: Span) -> bool:
    """Recognize "lovely room", "phenomenal soup" and "food and service"."""
    first, last = span.indexes[0], span.indexes[-1]
    if not transcript.has_word_tag(first, *COMMENT_TAGS):
        return False
    is_capitalized = transcript.tokens[last].text.istitle()
    return transcript.has_word_tag(first + 1, Tag.AND) or (
        transcript.has_word_tag(last, *COMMON_NOUN_TAGS)
        or (not is_capitalized and transcript.has_word_tag(last, Tag.NUMBER, *FOOD_HEAD_TAGS))
    )
