"""Reads whether the meal was eaten in or taken away."""

from aftertaste.schemas import Kind, Mode
from aftertaste.structuring.rules.text.tags import Tag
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


def find_mode(transcript: Transcript, name_span: Span | None) -> Mode | None:
    """Let the cues vote. The word before the restaurant's `name_span` is a weak cue."""
    votes: dict[Mode, float] = {}
    if name_span:
        preposition = transcript.get_token(transcript.include_article(name_span.start) - 1).key
        if preposition in MODE_BY_PREPOSITION:
            votes[MODE_BY_PREPOSITION[preposition]] = PREPOSITION_WEIGHT

    cues = [
        (span, mode, weight)
        for tag, (mode, weight) in MODE_CUES.items()
        for span in transcript.get_spans(tag)
        if _describes_visit(transcript, span, tag)
    ]
    previous_end = 0
    for span, mode, weight in sorted(cues, key=lambda cue: cue[0].start):
        gap_start = max(previous_end, span.start - MAX_CORRECTION_DISTANCE)
        if transcript.has_phrase_between(gap_start, span.start, Tag.STRONG_CORRECTION):
            votes.clear()
        votes[mode] = votes.get(mode, 0.0) + weight
        previous_end = span.end
    return max(votes, key=lambda mode: votes[mode], default=None)


def find_kind(transcript: Transcript, mode: Mode | None) -> Kind | None:
    return "both" if transcript.get_spans(Tag.BOTH_MODES) else mode


def _describes_visit(transcript: Transcript, span: Span, tag: Tag) -> bool:
    is_only_offered = transcript.find_start(span.end, Tag.BOTH_MODES) is not None
    if is_only_offered or transcript.is_preceded_by(span.start, Tag.OTHER_MODE_BEFORE):
        return False
    if tag is not Tag.TO_GO:
        return True
    # "Want to go" and "a good place to go" are not orders.
    governor_tags = (Tag.VERB, Tag.AUXILIARY, Tag.ADJECTIVE, Tag.TOPIC, Tag.ADVERB)
    has_destination = transcript.get_token(span.end).key in ("to", "back", "again", "there")
    return not has_destination and not transcript.has_word_tag(span.start - 1, *governor_tags)
