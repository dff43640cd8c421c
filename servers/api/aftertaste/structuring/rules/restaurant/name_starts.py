"""Finds the positions at which a misheard known name is worth searching for."""

from aftertaste.structuring.rules.restaurant.evidence import OPENING_WORD_COUNT
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.transcript import Span, Transcript


def find_name_starts(transcript: Transcript, rating_spans: list[Span]) -> list[int]:
    """Return the indexes at which the context allows a name, after any leading "the"."""
    tokens = transcript.tokens
    starts = {
        *(span.end for span in rating_spans),
        *(span.end for span in transcript.get_spans(Tag.NAME_BEFORE)),
        *(span.end for span in transcript.get_spans(Tag.WEAK_NAME_BEFORE)),
        *(span.start for span in transcript.get_spans(Tag.NAME_PREFIX)),
        *(_find_venue_start(transcript, span.start) for span in transcript.get_spans(Tag.VENUE)),
        *(index for index, token in enumerate(tokens) if token.boundary or token.is_possessive),
        *(span.end for span in transcript.get_spans(Tag.UNNAMED_VENUE)),
        *range(OPENING_WORD_COUNT),
    }
    starts = {start + (transcript.get_token(start).key == "the") for start in starts}
    return sorted(start for start in starts if 0 <= start < len(tokens))


def _find_venue_start(transcript: Transcript, venue_index: int) -> int:
    """Return the start of the name that ends in a word such as "kitchen"."""
    start = venue_index - 1
    is_longer = transcript.is_preceded_by(start, Tag.UNKNOWN, Tag.FLAVORING, Tag.FOOD_MODIFIER)
    return start - 1 if is_longer else start
