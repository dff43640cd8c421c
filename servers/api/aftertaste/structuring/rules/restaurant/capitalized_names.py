"""Finds the runs of capitalized words, any of which may be a restaurant's name."""

from aftertaste.structuring.rules.text.tags import (
    FUNCTION_WORD_TAGS,
    OPINION_ADJECTIVE_TAGS,
    OPINION_VERB_TAGS,
    TIME_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Span, Transcript

MAX_NAME_WORD_COUNT = 6
LINK_TAGS = (Tag.NAME_LINK, Tag.NAME_CONNECTOR)


def find_capitalized_spans(transcript: Transcript) -> list[Span]:
    """Return the runs of capitalized words, or none if the text is in title or upper case."""
    tokens = transcript.tokens
    if len(tokens) > MAX_NAME_WORD_COUNT and not any(token.text[0].islower() for token in tokens):
        return []
    spans: list[Span] = []
    for start in range(len(tokens)):
        if (not spans or start >= spans[-1].end) and _starts_name(transcript, start):
            spans.append(Span(start, _find_end(transcript, start)))
    return spans


def _is_capitalized(transcript: Transcript, index: int) -> bool:
    token = transcript.get_token(index)
    if not token.text[:1].isupper() or token.key == "i":
        return False
    is_contraction_tail = token.end_offset == transcript.get_token(index - 1).end_offset
    may_be_acronym = transcript.has_word_tag(index, Tag.UNKNOWN, Tag.FLAVORING)
    is_emphasis = token.text.isupper() and not may_be_acronym
    return not (is_contraction_tail or is_emphasis)


def _starts_name(transcript: Transcript, index: int) -> bool:
    if transcript.tokens[index].text.isdigit():  # "at 54 Mint"
        has_cue = transcript.is_preceded_by(index, Tag.NAME_BEFORE)
        return (
            has_cue
            and _find_end(transcript, index) > index + 1
            and _is_capitalized(transcript, index + 1)
        )
    if not _is_capitalized(transcript, index):
        return False
    if transcript.tokens[index].boundary < Boundary.SENTENCE:
        return not transcript.has_word_tag(index, Tag.WEEKDAY, Tag.MONTH, Tag.TAKEAWAY)
    # Every sentence starts with a capital, so it shows a name only if the next word has one too.
    if _find_end(transcript, index) == index + 1:
        return False
    opening_tags = (*FUNCTION_WORD_TAGS, *OPINION_VERB_TAGS, *TIME_TAGS, Tag.VERB, Tag.TAKEAWAY)
    is_needed = transcript.tokens[index].key == "the" or _is_bare_venue(transcript, index + 1)
    return is_needed or not transcript.has_word_tag(index, *opening_tags)


def _is_bare_venue(transcript: Transcript, index: int) -> bool:
    """Tell whether the name would be only "Shack" without the "Love" before it."""
    return transcript.has_word_tag(index, Tag.VENUE) and _find_end(transcript, index) == index + 1


def _find_end(transcript: Transcript, start: int) -> int:
    end = start + 1
    for index in range(start + 1, start + MAX_NAME_WORD_COUNT):
        token = transcript.get_token(index)
        if token.boundary or transcript.has_word_tag(index, Tag.WEEKDAY, Tag.MONTH):
            break
        if _is_capitalized(transcript, index) or _is_trailing_number(transcript, index):
            if index > end and _starts_other_noun(transcript, index):
                break
            if index > start + 1 and _starts_dish_clause(transcript, index):
                break
            end = index + 1
        elif not transcript.has_word_tag(index, *LINK_TAGS) and token.key not in ("the", "a"):
            break
    return end


def _starts_other_noun(transcript: Transcript, index: int) -> bool:
    """Recognize what follows the link word in "Luca's on Main Street" or "on Deliveroo"."""
    return (
        transcript.has_word_tag(index + 1, Tag.STREET)
        or transcript.has_word_tag(index, Tag.PERSON)
        or transcript.find_end(index, Tag.TAKEAWAY) is not None
        or (transcript.tokens[index - 1].key == "the" and transcript.has_word_tag(index, Tag.DISH))
    )


def _starts_dish_clause(transcript: Transcript, index: int) -> bool:
    """Recognize a capitalized dish after the name: "at Noodle Barn [Dumplings] were great"."""
    end = transcript.find_end(index, Tag.DISH)
    return end is not None and transcript.is_followed_by(
        end, Tag.PLURAL_COPULA, *OPINION_ADJECTIVE_TAGS
    )


def _is_trailing_number(transcript: Transcript, index: int) -> bool:
    return (
        transcript.get_token(index).text.isdigit()
        and _is_capitalized(transcript, index - 1)
        and not transcript.is_followed_by(index + 1, Tag.STAR_UNIT, Tag.FIVE_SCALE, Tag.TEN_SCALE)
    )
