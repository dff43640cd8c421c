"""Chooses the restaurant under review among the candidate names."""

from dataclasses import dataclass

from aftertaste.structuring.rules.restaurant.candidates import (
    KNOWN_NAME_SCORE,
    NameCandidate,
    propose_candidates,
)
from aftertaste.structuring.rules.restaurant.evidence import score_context
from aftertaste.structuring.rules.restaurant.known_names import KnownNames
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.transcript import Span, Transcript
from aftertaste.structuring.word_lists import read_sections

MIN_SCORE = 3.0
MAX_CORRECTION_DISTANCE = 3
LINK_WORDS = frozenset(read_sections("grammar.txt")[Tag.NAME_LINK])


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
    if best is None:
        return None
    keys = transcript.get_keys(best.span.start, best.span.end)
    known_name = best.known_name or known_names.complete_name(keys)
    known_spans = [
        candidate.span for candidate in candidates if candidate.score >= KNOWN_NAME_SCORE
    ]
    return Restaurant(
        name=known_name or _format_name(transcript, best.span),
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
        and not _is_other_restaurant(transcript, candidate.span)
    }
    last_start = max((candidate.span.start for candidate in scores), default=0)

    def get_rank(candidate: NameCandidate) -> tuple[bool, float, int]:
        span = candidate.span
        is_replaced = last_start >= span.end and _is_corrected(transcript, span)
        return not is_replaced, scores[candidate], len(span.indexes)

    return max(scores, key=get_rank, default=None)


def _is_other_restaurant(transcript: Transcript, span: Span) -> bool:
    start = transcript.include_article(span.start)
    if transcript.is_followed_by(span.end, Tag.OTHER_NAME_AFTER):
        return True
    if not transcript.is_preceded_by(start, Tag.OTHER_NAME_BEFORE):
        return False
    # The longer cue decides: "stopped by" names this restaurant, and "by" a neighbor.
    longest_start = transcript.find_start(start, Tag.NAME_BEFORE, Tag.OTHER_NAME_BEFORE)
    return longest_start == transcript.find_start(start, Tag.OTHER_NAME_BEFORE)


def _is_corrected(transcript: Transcript, span: Span) -> bool:
    cue_end = span.end + MAX_CORRECTION_DISTANCE
    return transcript.find_end(span.end, Tag.CORRECTION) is not None or (
        transcript.has_phrase_between(span.end, cue_end, Tag.STRONG_CORRECTION)
    )


def _format_name(transcript: Transcript, span: Span) -> str:
    """Keep the writer's capitals, or add them if the first or the last word has none."""
    words = transcript.get_text(span.start, span.end).split()
    if not words[0].islower() and not words[-1].islower():
        return " ".join(words)
    return " ".join(
        word.capitalize() if word.islower() and (index == 0 or word not in LINK_WORDS) else word
        for index, word in enumerate(words)
    )
