"""Reads how the meal was eaten and whom it was for."""

from aftertaste.schemas import Kind, Mode
from aftertaste.structuring.rules.text.tags import FUNCTION_WORD_TAGS, PERSON_TAGS, TIME_TAGS, Tag
from aftertaste.structuring.rules.text.transcript import Span, Transcript

MODE_CUES: dict[Tag, tuple[Mode, float]] = {
    Tag.TAKEAWAY: ("takeaway", 3.0),
    Tag.TO_GO: ("takeaway", 3.0),
    Tag.WEAK_TAKEAWAY: ("takeaway", 1.2),
    Tag.DINE_IN: ("dineIn", 2.0),
    Tag.WEAK_DINE_IN: ("dineIn", 1.0),
}
MODE_BY_PREPOSITION: dict[str, Mode] = {"at": "dineIn", "from": "takeaway"}
PREPOSITION_WEIGHT = 0.8
MAX_CORRECTION_DISTANCE = 12
MAX_PERSON_COUNT = 4
PERSON_LEAD_WORDS = frozenset(
    {"my", "our", "the", "a", "some", "whole", "little", "two", "three", "old", "work", "few"}
)


def find_mode(transcript: Transcript, name_spans: list[Span]) -> Mode | None:
    cues = [
        (span, mode, weight)
        for tag, (mode, weight) in MODE_CUES.items()
        for span in transcript.get_spans(tag)
        if _describes_visit(transcript, span, tag)
    ]
    votes: dict[Mode, float] = {}
    for span in name_spans[:1]:
        preposition = transcript.get_token(transcript.include_article(span.start) - 1).key
        if preposition in MODE_BY_PREPOSITION:
            votes[MODE_BY_PREPOSITION[preposition]] = PREPOSITION_WEIGHT
    previous_end = 0
    for span, mode, weight in sorted(cues, key=lambda cue: cue[0].start):
        if span.start - previous_end <= MAX_CORRECTION_DISTANCE and transcript.has_phrase_between(
            previous_end, span.start, Tag.STRONG_CORRECTION
        ):
            votes.clear()
        votes[mode] = votes.get(mode, 0.0) + weight
        previous_end = span.end
    return max(votes, key=lambda mode: votes[mode], default=None)


def find_kind(transcript: Transcript, mode: Mode | None) -> Kind | None:
    return "both" if transcript.get_spans(Tag.BOTH_MODES) else mode


def find_for_whom(transcript: Transcript, name_spans: list[Span]) -> str | None:
    """Return whom the meal was for, or else whom it was eaten with."""
    name_starts = {span.start for span in name_spans}
    for tag in (Tag.BENEFICIARY_BEFORE, Tag.COMPANION_BEFORE):
        for cue in transcript.get_spans(tag):
            if cue.end not in name_starts and (people := _read_people(transcript, cue.end)):
                return people
    return None


def _describes_visit(transcript: Transcript, span: Span, tag: Tag) -> bool:
    if transcript.is_preceded_by(span.start, Tag.OTHER_MODE_BEFORE):
        return False
    if transcript.find_start(span.end, Tag.BOTH_MODES) is not None:
        return False
    if tag is Tag.TO_GO:
        previous = span.start - 1
        has_verb_before = transcript.has_word_tag(
            previous, Tag.VERB, Tag.AUXILIARY, Tag.ADJECTIVE, Tag.TOPIC
        )
        return not has_verb_before and transcript.get_token(span.end).key not in ("to", "back")
    return True


def _read_people(transcript: Transcript, start: int) -> str | None:
    end = _find_person_end(transcript, start)
    if end is None:
        return None
    for _ in range(MAX_PERSON_COUNT - 1):
        if transcript.get_token(end).key != "and":
            break
        next_end = _find_person_end(transcript, end + 1)
        if next_end is None or transcript.is_followed_by(
            next_end, Tag.COPULA, Tag.VERB, Tag.AUXILIARY, Tag.LIKED_VERB
        ):
            break
        end = next_end
    # "Too spicy for me" and "four stars for me" are opinions.
    if (
        Tag.SELF in transcript.get_tags(start, end)
        and transcript.get_token(start - 2).key != "just"
    ):
        return None
    return transcript.get_name(start, end)


def _find_person_end(transcript: Transcript, start: int) -> int | None:
    index = start
    while transcript.get_token(index).key in PERSON_LEAD_WORDS and index - start < 3:
        index += 1
    token = transcript.get_token(index)
    if token.boundary:
        return None
    if end := transcript.find_end(index, *PERSON_TAGS, Tag.SELF):
        has_name = transcript.is_followed_by(end, Tag.GIVEN_NAME, Tag.UNKNOWN)
        return end + (
            has_name
            and (
                transcript.has_word_tag(end, Tag.GIVEN_NAME)
                or transcript.tokens[end].text.istitle()
            )
        )
    is_name = (
        index == start
        and token.text.istitle()
        and transcript.has_word_tag(index, Tag.UNKNOWN)
        and not transcript.has_word_tag(index, *TIME_TAGS, *FUNCTION_WORD_TAGS)
    )
    return index + 1 if is_name else None
