"""Weighs the evidence that a span is a restaurant's name: its own words and its context."""

from aftertaste.structuring.rules.text.tags import (
    FOOD_HEAD_TAGS,
    FOOD_WORD_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    PERSON_TAGS,
    TIME_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Span, Transcript

OPENING_WORD_COUNT = 12
# Words after an opening such as "we had dinner at the" are a name even if they are common ones.
MAX_INTRODUCTION_LENGTH = 6
COMMON_NOUN_TAGS = (Tag.TOPIC, Tag.WHOLE_MEAL, Tag.GENERIC_VENUE, Tag.PERSON, *TIME_TAGS)
GENERIC_WORD_TAGS = (Tag.GENERIC_VENUE, Tag.TOPIC, Tag.DISH, Tag.FOOD_MODIFIER, Tag.ADJECTIVE)
# What follows the name in "Rosetta was lovely" and "Rosetta in Camden".
SUBJECT_TAIL_TAGS = (Tag.COPULA, Tag.AUXILIARY, Tag.PREPOSITION)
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


def score_form(transcript: Transcript, span: Span) -> float:
    first, last = span.indexes[0], span.indexes[-1]
    is_compound = last > first
    return _sum_evidence(
        (0.5, is_compound),
        (2.0, is_compound and transcript.has_word_tag(last, Tag.VENUE)),
        (1.0, is_compound and transcript.has_word_tag(first, Tag.NAME_PREFIX)),
        (1.0, any(transcript.tokens[index].is_possessive for index in span.indexes)),
        (0.5, any(transcript.has_word_tag(index, Tag.UNKNOWN) for index in span.indexes)),
        (-0.5, transcript.has_word_tag(last, Tag.DISH)),
        (-1.5, not is_compound and transcript.has_word_tag(first, *PERSON_TAGS)),
    )


def score_context(transcript: Transcript, span: Span, rating_starts: set[int]) -> float:
    start = transcript.include_article(span.start)
    isolation = min(transcript.get_token(start).boundary, transcript.get_token(span.end).boundary)
    is_one_unknown_word = span.end - start == 1 and transcript.has_word_tag(start, Tag.UNKNOWN)
    has_cue_after = transcript.find_end(span.end, Tag.NAME_AFTER) is not None
    is_prominent = start < OPENING_WORD_COUNT or isolation > Boundary.NONE
    position_score = _sum_evidence(
        (1.0, start < OPENING_WORD_COUNT),
        (0.5, start == 0 or isolation > Boundary.NONE),
        (1.0, isolation == Boundary.SENTENCE and (start == 0 or is_one_unknown_word)),
        (
            1.5,
            has_cue_after
            or (span.end in rating_starts and (is_prominent or len(span.indexes) > 1)),
        ),
    )
    if _has_name_cue(transcript, start):
        if transcript.is_preceded_by(start, Tag.WEAK_DINE_IN):  # "dinner at"
            position_score += 1.0
        # "At Anchor" can only be a name, while "at the anchor" may not be one.
        return position_score + (3.0 if start == span.start else 2.0)

    has_food = transcript.has_phrase_between(span.start, span.end, *FOOD_HEAD_TAGS)
    is_business_like = len(span.indexes) > 1 and not transcript.has_word_tag(start, *PERSON_TAGS)
    is_owner = transcript.tokens[span.end - 1].is_possessive and (
        transcript.is_followed_by(span.end, Tag.TOPIC, Tag.PERSON)  # "Sam's birthday"
    )
    return position_score + _sum_evidence(
        (
            1.0,
            start == 0
            and is_one_unknown_word
            and transcript.is_followed_by(span.end, *SUBJECT_TAIL_TAGS),
        ),
        (-2.0, is_owner),
        (-3.0, transcript.has_word_tag(span.end - 1, Tag.STREET) and start > 0),
        (-2.0, start == span.start and transcript.is_preceded_by(start, Tag.DETERMINER)),
        (1.0, transcript.is_preceded_by(start, Tag.WEAK_NAME_BEFORE)),
        (-1.0 if is_business_like else -3.0, transcript.is_preceded_by(start, Tag.PERSON_BEFORE)),
        (-4.0, transcript.is_preceded_by(start, Tag.EATEN) and start < span.start),
        (-2.0, transcript.is_followed_by(span.end, *FOOD_HEAD_TAGS)),
        (-2.0, has_food and transcript.is_followed_by(span.end, Tag.COPULA, Tag.AUXILIARY)),
    )


def is_listed_phrase(transcript: Transcript, span: Span) -> bool:
    """Tell whether `span` is known as something else: "Pad Thai", "Deliveroo", "Mum"."""
    start = span.start + (transcript.tokens[span.start].key == "the")
    tags = transcript.get_tags(start, span.end)
    starts_longer_dish = (transcript.find_end(start, Tag.DISH) or 0) > span.end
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
    has_cue = _has_name_cue(transcript, transcript.include_article(first))
    if has_only_food(transcript, span):
        return True
    if transcript.tokens[first].is_possessive and (first == last or has_cue):
        return False
    if first == last:
        is_name = transcript.has_word_tag(first, Tag.UNKNOWN, Tag.GIVEN_NAME)
        is_emblem = (  # "the anchor"
            (has_article or transcript.tokens[first].text.istitle())
            and transcript.has_word_tag(first, Tag.NOUN, Tag.VENUE)
            and not transcript.has_word_tag(first, *COMMON_NOUN_TAGS, *OPINION_TAGS)
            and transcript.tokens[first].boundary < Boundary.SENTENCE
        )
        return not (is_name or is_emblem)
    if has_cue and first <= MAX_INTRODUCTION_LENGTH and not _is_generic_venue(transcript, span):
        return False
    if _is_comment(transcript, span):
        return True
    if transcript.has_word_tag(last, Tag.VENUE):
        is_generic = all(
            transcript.has_word_tag(index, *GENERIC_WORD_TAGS) for index in span.indexes
        )
        return is_generic and (
            has_article
            or transcript.has_word_tag(last, Tag.UNNAMED_VENUE)
            or (not has_cue and transcript.has_word_tag(first, Tag.TOPIC))
        )
    if transcript.has_word_tag(last, *COMMON_NOUN_TAGS):
        is_time = has_cue and transcript.has_word_tag(first, Tag.NUMBER)  # "at eight party of"
        is_occasion = not has_cue and transcript.has_word_tag(first, Tag.TOPIC)  # "work trip"
        return has_article or is_time or is_occasion
    return transcript.has_word_tag(last, *FUNCTION_WORD_TAGS, Tag.ADJECTIVE)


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


def _has_name_cue(transcript: Transcript, start: int) -> bool:
    if transcript.get_token(start).boundary == Boundary.SENTENCE:
        return False
    follows_person = transcript.has_word_tag(start - 2, *PERSON_TAGS)
    is_destination = follows_person and transcript.get_token(start - 1).key == "to"  # "took Mum to"
    return is_destination or transcript.find_start(start, Tag.NAME_BEFORE) is not None


def _sum_evidence(*evidence: tuple[float, bool]) -> float:
    return sum(score for score, is_present in evidence if is_present)
