"""Weighs the evidence that a span is a restaurant's name: its own words and its context."""

from aftertaste.structuring.rules.text.tags import (
    FOOD_HEAD_TAGS,
    PERSON_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Span, Transcript

OPENING_WORD_COUNT = 12
# What follows the name in "Rosetta was lovely" and "Rosetta in Camden".
SUBJECT_TAIL_TAGS = (Tag.COPULA, Tag.AUXILIARY, Tag.PREPOSITION)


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
    position_score = _score_position(transcript, span, rating_starts)
    if not has_name_cue(transcript, start):
        return position_score + _score_neighbors(transcript, span)
    return position_score + _sum_evidence(
        (2.0, True),
        # "At Anchor" can only be a name, while "at the anchor" may not be one.
        (1.0, start == span.start),
        (1.0, transcript.is_preceded_by(start, Tag.WEAK_DINE_IN)),  # "dinner at"
    )


def _score_position(transcript: Transcript, span: Span, rating_starts: set[int]) -> float:
    """Names tend to come early, to stand alone, and to precede the rating or the day."""
    start = transcript.include_article(span.start)
    isolation = min(transcript.get_token(start).boundary, transcript.get_token(span.end).boundary)
    is_compound = len(span.indexes) > 1
    is_one_unknown_word = span.end - start == 1 and transcript.has_word_tag(start, Tag.UNKNOWN)
    is_prominent = start < OPENING_WORD_COUNT or isolation > Boundary.NONE or is_compound
    precedes_rating = span.end in rating_starts and is_prominent
    precedes_clause = transcript.get_token(span.end).key in ("the", "i", "we", "my")
    is_opening_subject = start == 0 and transcript.is_followed_by(span.end, *SUBJECT_TAIL_TAGS)
    return _sum_evidence(
        (1.0, start < OPENING_WORD_COUNT),
        (0.5, start == 0 or isolation > Boundary.NONE),
        (1.0, isolation == Boundary.SENTENCE and (start == 0 or is_one_unknown_word)),
        (1.0, is_one_unknown_word and is_opening_subject),
        (1.0, is_compound and precedes_clause and not transcript.get_token(span.end).boundary),
        (1.5, precedes_rating or transcript.find_end(span.end, Tag.NAME_AFTER) is not None),
    )


def _score_neighbors(transcript: Transcript, span: Span) -> float:
    """Without a cue such as "at", the words around `span` may show a person, a town or a dish."""
    start, last = transcript.include_article(span.start), span.indexes[-1]
    has_article = start < span.start
    is_business_like = last > span.start and not transcript.has_word_tag(start, *PERSON_TAGS)
    is_possessive = transcript.tokens[last].is_possessive
    may_be_dish = not transcript.has_word_tag(last, Tag.VENUE)
    has_food = transcript.has_phrase_between(span.start, span.end, *FOOD_HEAD_TAGS)
    has_verb = transcript.is_followed_by(span.end, Tag.COPULA, Tag.AUXILIARY)
    return _sum_evidence(
        (1.0, transcript.is_preceded_by(start, Tag.WEAK_NAME_BEFORE)),
        (-1.0 if is_business_like else -3.0, transcript.is_preceded_by(start, Tag.PERSON_BEFORE)),
        (-3.0, start > 0 and transcript.has_word_tag(last, Tag.STREET)),
        (-2.0, is_possessive and transcript.is_followed_by(span.end, Tag.TOPIC, Tag.PERSON)),
        (-2.0, not has_article and transcript.is_preceded_by(start, Tag.DETERMINER)),
        (-4.0, has_article and transcript.is_preceded_by(start, Tag.EATEN)),
        (-2.0, may_be_dish and transcript.is_followed_by(span.end, *FOOD_HEAD_TAGS)),
        (-2.0, may_be_dish and has_food and has_verb),
    )


def has_name_cue(transcript: Transcript, start: int) -> bool:
    if transcript.get_token(start).boundary == Boundary.SENTENCE:
        return False
    follows_person = transcript.has_word_tag(start - 2, *PERSON_TAGS)
    is_destination = follows_person and transcript.get_token(start - 1).key == "to"  # "took Mum to"
    return is_destination or transcript.find_start(start, Tag.NAME_BEFORE) is not None


def _sum_evidence(*evidence: tuple[float, bool]) -> float:
    return sum(score for score, is_present in evidence if is_present)
