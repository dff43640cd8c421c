"""Chooses the restaurant under review among the candidate names."""

from dataclasses import dataclass

from aftertaste.structuring.rules.restaurant.candidates import (
    KNOWN_NAME_SCORE,
    NameCandidate,
    propose_candidates,
)
from aftertaste.structuring.rules.restaurant.evidence import score_context
from aftertaste.structuring.rules.restaurant.known_names import KnownNames
from aftertaste.structuring.rules.restaurant.uncased_names import find_uncased_name
from aftertaste.structuring.rules.text.capitals import capitalize_restaurant
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.transcript import Span, Transcript

MIN_SCORE = 3.0
MIN_CERTAIN_MATCH_SCORE = 4.0
MAX_CORRECTION_DISTANCE = 3


@dataclass(frozen=True, slots=True)
class Restaurant:
    """`name_spans` holds this name's span, then that of every known restaurant that is named."""

    name: str
    is_known: bool
    name_spans: list[Span]


def find_restaurant(
    transcript: Transcript, rating_spans: list[Span], known_restaurants: list[str]
) -> Restaurant | None:
    known_names = KnownNames(known_restaurants)
    candidates = list(propose_candidates(transcript, rating_spans, known_names))
    best = _choose_candidate(transcript, candidates, {span.start for span in rating_spans})
    if best is None or _may_be_incomplete(best):
        best = _choose_uncased_name(transcript, rating_spans, best)
    if best is None:
        return None
    spoken_name = transcript.get_text(best.span.start, best.span.end)
    keys = transcript.get_keys(best.span.start, best.span.end)
    known_name = best.known_name or known_names.complete_name(keys)
    known_spans = [
        candidate.span for candidate in candidates if candidate.score >= KNOWN_NAME_SCORE
    ]
    return Restaurant(
        name=known_name or capitalize_restaurant(spoken_name),
        is_known=known_name is not None,
        name_spans=[best.span, *known_spans],
    )


def _choose_candidate(
    transcript: Transcript, candidates: list[NameCandidate], rating_starts: set[int]
) -> NameCandidate | None:
    scores = {
        candidate: score
        for candidate in candidates
        if (score := candidate.score + score_context(transcript, candidate.span, rating_starts))
        >= MIN_SCORE
        and not _is_other_name(transcript, candidate)
    }
    last_start = max((candidate.span.start for candidate in scores), default=0)

    def get_rank(candidate: NameCandidate) -> tuple[bool, float, int]:
        span = candidate.span
        is_replaced = last_start >= span.end and _is_corrected(transcript, span)
        return not is_replaced, scores[candidate], len(span.indexes)

    return max(scores, key=get_rank, default=None)


def _may_be_incomplete(candidate: NameCandidate) -> bool:
    """Recognize one capitalized word, and a known name that matches only approximately."""
    if candidate.known_name:
        return candidate.score < MIN_CERTAIN_MATCH_SCORE
    return len(candidate.span.indexes) == 1


def _choose_uncased_name(
    transcript: Transcript, rating_spans: list[Span], partial: NameCandidate | None
) -> NameCandidate | None:
    """Find a name without capitals, or one that extends `partial`: "Cedar [and sumac]"."""
    span = find_uncased_name(transcript, rating_spans)
    if span is None or (partial and not set(partial.span.indexes) < set(span.indexes)):
        return partial
    candidate = NameCandidate(span, MIN_SCORE)
    return partial if _is_other_name(transcript, candidate) else candidate


def _is_other_name(transcript: Transcript, candidate: NameCandidate) -> bool:
    """Recognize a restaurant that is not under review, and a location that is no restaurant."""
    start = transcript.include_article(candidate.span.start)
    if transcript.is_followed_by(candidate.span.end, Tag.OTHER_NAME_AFTER):
        return True
    cue_tags = [Tag.OTHER_NAME_BEFORE]
    if not candidate.known_name:
        cue_tags.append(Tag.LOCATION_BEFORE)
    if not transcript.is_preceded_by(start, *cue_tags):
        return False
    # The longer cue decides: "stopped by" names this restaurant, and "by" a neighbor.
    longest_start = transcript.find_start(start, Tag.NAME_BEFORE, *cue_tags)
    return longest_start == transcript.find_start(start, *cue_tags)


def _is_corrected(transcript: Transcript, span: Span) -> bool:
    cue_end = span.end + MAX_CORRECTION_DISTANCE
    return transcript.find_end(span.end, Tag.CORRECTION) is not None or (
        transcript.has_phrase_between(span.end, cue_end, Tag.STRONG_CORRECTION)
    )
