"""Decides whether a number without "stars" or "out of" is a rating: "call it a four"."""

from aftertaste.structuring.rules.text.tags import (
    FUNCTION_WORD_TAGS,
    OPINION_ADJECTIVE_TAGS,
    OPINION_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Span, Transcript

MAX_FOLLOW_UP_DISTANCE = 10
MAX_LEAD_WORD_COUNT = 3
MODIFIER_TAGS = (Tag.ADVERB, Tag.ADJECTIVE, Tag.RATING_BEFORE, *OPINION_ADJECTIVE_TAGS)


def is_bare_rating(transcript: Transcript, span: Span, previous_rating: Span | None) -> bool:
    if _is_count(transcript, span):
        return False
    if has_article(transcript, span.start):
        return True
    is_follow_up = (
        previous_rating is not None and span.start - previous_rating.end <= MAX_FOLLOW_UP_DISTANCE
    )
    # "One" is more often a pronoun, so it needs a verb of rating or a sentence to itself.
    is_one = transcript.tokens[span.start].key == "one"
    is_same_sentence = transcript.tokens[span.start].boundary < Boundary.SENTENCE
    if is_same_sentence and transcript.find_start(span.start, Tag.RATING_BEFORE) is not None:
        return True
    if is_follow_up and _continues_rating(transcript, span):
        return not is_one or bool(transcript.get_token(span.end).boundary)
    if is_one:
        return not is_same_sentence and transcript.get_token(span.end).boundary == Boundary.SENTENCE
    return _stands_alone(transcript, span)


def has_article(transcript: Transcript, start: int) -> bool:
    """Recognize "a [four]" and "a very solid [four]"."""
    for index in range(start - 1, start - 1 - MAX_LEAD_WORD_COUNT, -1):
        if transcript.get_token(index + 1).boundary:
            break
        if transcript.get_token(index).key in ("a", "an"):
            return True
        if not transcript.has_word_tag(index, *MODIFIER_TAGS):
            break
    return False


def _is_count(transcript: Transcript, span: Span) -> bool:
    """Recognize "four dumplings", "four of us" and "one, two, three"."""
    is_in_sequence = any(
        transcript.has_word_tag(index, Tag.NUMBER)
        and transcript.get_token(max(index, span.start)).boundary < Boundary.SENTENCE
        for index in (span.start - 1, span.end)
    )
    if is_in_sequence or transcript.is_followed_by(span.end, Tag.NOT_RATING_AFTER):
        return True
    return not transcript.get_token(span.end).boundary and (
        transcript.has_word_tag(span.end, Tag.OTHER_PRONOUN, Tag.PLURAL_COPULA)
        or transcript.get_token(span.end).key == "of"
        or not transcript.is_followed_by(span.end, *FUNCTION_WORD_TAGS, Tag.CORRECTION, Tag.AVOID)
    )


def _continues_rating(transcript: Transcript, span: Span) -> bool:
    """Recognize "no, [three]", "so [four]", "[two] for the pie" and "this time it is [three]"."""
    return (
        transcript.get_keys(span.end, span.end + 2) == ["for", "the"]
        or transcript.find_start(span.start, Tag.CORRECTION, Tag.RATING_REVISION) is not None
        or transcript.get_keys(span.start - 2, span.start) == ["it", "is"]
    )


def _stands_alone(transcript: Transcript, span: Span) -> bool:
    """Recognize a clause of the number and adverbs only: "Maybe three?", "Four, I reckon"."""
    start = span.start
    while not transcript.get_token(start).boundary and span.start - start < MAX_LEAD_WORD_COUNT:
        if (adverb_start := transcript.find_start(start, Tag.ADVERB)) is None:
            break
        start = adverb_start
    starts_clause = bool(transcript.get_token(start).boundary) or (
        transcript.is_preceded_by(start, *OPINION_TAGS)
        and not transcript.has_word_tag(start - 1, Tag.VERB, Tag.PREPOSITION)
    )
    ends_clause = bool(transcript.get_token(span.end).boundary) or (
        transcript.is_followed_by(span.end, Tag.ADVERB, Tag.RATING_AFTER)
    )
    return starts_clause and ends_clause
