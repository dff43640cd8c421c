"""Collects the possible restaurant names: known ones and capitalized runs."""

from collections.abc import Iterator
from dataclasses import dataclass

from aftertaste.structuring.rules.restaurant.capitalized_names import find_capitalized_spans
from aftertaste.structuring.rules.restaurant.evidence import score_form
from aftertaste.structuring.rules.restaurant.known_names import (
    EXACT_SIMILARITY,
    KnownNames,
    NameMatch,
)
from aftertaste.structuring.rules.restaurant.name_starts import find_name_starts
from aftertaste.structuring.rules.restaurant.ordinary_speech import (
    has_only_food,
    is_listed_phrase,
    is_ordinary_speech,
)
from aftertaste.structuring.rules.text.tags import FOOD_WORD_TAGS, OPINION_TAGS, Tag
from aftertaste.structuring.rules.text.transcript import Span, Transcript

KNOWN_NAME_SCORE = 6.0
CAPITALIZED_SCORE = 2.0
CAPITALIZED_RUN_SCORE = 2.5
SCORE_LOSS_PER_SIMILARITY_POINT = 0.15
# Capitals show that the writer knew the words, so only a slight misspelling is corrected.
MIN_CAPITALIZED_SIMILARITY = 90.0
NEIGHBOR_TAGS = (Tag.DETERMINER, Tag.GENERIC_VENUE, *FOOD_WORD_TAGS, *OPINION_TAGS)


@dataclass(frozen=True, slots=True)
class NameCandidate:
    """`score` reflects the words alone, not their context."""

    span: Span
    score: float
    known_name: str | None = None


def propose_candidates(
    transcript: Transcript, rating_spans: list[Span], known_names: KnownNames
) -> Iterator[NameCandidate]:
    capitalized_spans = [
        span
        for span in find_capitalized_spans(transcript)
        if not is_listed_phrase(transcript, span)
    ]
    capitalized_by_index = {index: span for span in capitalized_spans for index in span.indexes}
    starts = find_name_starts(transcript, rating_spans)

    fuzzy_starts = sorted({*starts, *capitalized_by_index})
    for match in known_names.find_matches(transcript, fuzzy_starts):
        capitalized_span = capitalized_by_index.get(match.span.start)
        if capitalized_span is None or _agrees_with_capitals(transcript, match, capitalized_span):
            yield NameCandidate(match.span, _score_match(transcript, match), match.name)
    for span in capitalized_spans:
        capital_score = CAPITALIZED_SCORE if len(span.indexes) == 1 else CAPITALIZED_RUN_SCORE
        if is_ordinary_speech(transcript, span):
            capital_score = 0.0
        yield NameCandidate(span, capital_score + score_form(transcript, span))


def _agrees_with_capitals(transcript: Transcript, match: NameMatch, capitalized_span: Span) -> bool:
    """Reject a match with part of a longer name: "The Crown" in "The Crown and Anchor"."""
    extra_indexes = set(capitalized_span.indexes) - set(match.span.indexes)
    return match.similarity >= MIN_CAPITALIZED_SIMILARITY and all(
        transcript.has_word_tag(index, *NEIGHBOR_TAGS) for index in extra_indexes
    )


def _score_match(transcript: Transcript, match: NameMatch) -> float:
    """A known name that is also ordinary speech, such as "Home", needs context like a new one."""
    span = match.span
    is_common_word = len(span.indexes) == 1 and is_ordinary_speech(transcript, span)
    is_similar_food = match.similarity < EXACT_SIMILARITY and has_only_food(transcript, span)
    if is_common_word or is_similar_food or is_listed_phrase(transcript, span):
        return CAPITALIZED_SCORE / 2
    loss = (EXACT_SIMILARITY - match.similarity) * SCORE_LOSS_PER_SIMILARITY_POINT
    return KNOWN_NAME_SCORE - loss
