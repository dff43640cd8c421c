"""Divides a transcript into a sequence of phrases that do not overlap."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import pairwise

from aftertaste.structuring.rules.text.tags import WORD_CLASS_TAGS, Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Span, Transcript

# Bounds every search among neighbors, which keeps the parser linear on repetitive input.
MAX_SKIPPED_PHRASE_COUNT = 8
_WORD_CLASS_TAGS = tuple(WORD_CLASS_TAGS)


@dataclass(eq=False, slots=True)
class Phrase:
    """A node of a doubly linked list. `boundary` is the punctuation before the phrase."""

    start: int
    end: int
    key: str
    tags: frozenset[Tag]
    boundary: Boundary
    previous: "Phrase | None" = field(default=None, repr=False)
    next: "Phrase | None" = field(default=None, repr=False)

    @property
    def is_one_word(self) -> bool:
        return self.end - self.start == 1

    def has_tag(self, *tags: Tag) -> bool:
        return not self.tags.isdisjoint(tags)

    def find_next(self, *skipped_tags: Tag, across: Boundary = Boundary.NONE) -> "Phrase":
        """Return the next phrase without `skipped_tags`, or NO_PHRASE at stronger punctuation."""
        phrase = self.next
        for _ in range(MAX_SKIPPED_PHRASE_COUNT):
            if phrase is None or phrase.boundary > across:
                break
            if not phrase.has_tag(*skipped_tags):
                return phrase
            phrase = phrase.next
        return NO_PHRASE

    def find_previous(self, *skipped_tags: Tag, across: Boundary = Boundary.NONE) -> "Phrase":
        """Mirror `find_next`."""
        phrase = self
        for _ in range(MAX_SKIPPED_PHRASE_COUNT):
            if phrase.previous is None or phrase.boundary > across:
                break
            phrase = phrase.previous
            if not phrase.has_tag(*skipped_tags):
                return phrase
        return NO_PHRASE


NO_PHRASE = Phrase(start=-1, end=-1, key="", tags=frozenset(), boundary=Boundary.SENTENCE)


def split_phrases(transcript: Transcript, tagged_spans: Iterable[tuple[Span, Tag]]) -> list[Phrase]:
    """Take each of `tagged_spans` as one phrase, and the longest lexicon phrases between them."""
    tagged_by_start: dict[int, tuple[Span, Tag]] = {}
    tagged_indexes: set[int] = set()
    for span, tag in tagged_spans:
        if tagged_indexes.isdisjoint(span.indexes):
            tagged_by_start[span.start] = (span, tag)
            tagged_indexes.update(span.indexes)

    phrases: list[Phrase] = []
    start = 0
    while start < len(transcript.tokens):
        if start in tagged_by_start:
            span, tag = tagged_by_start[start]
            end, tags = span.end, frozenset({tag})
        else:
            end = transcript.find_end(start, *_WORD_CLASS_TAGS) or start + 1
            if not tagged_indexes.isdisjoint(range(start, end)):
                end = start + 1
            tags = transcript.get_tags(start, end)
        key = " ".join(transcript.get_keys(start, end))
        phrases.append(Phrase(start, end, key, tags, transcript.tokens[start].boundary))
        start = end
    for first, second in pairwise(phrases):
        if _is_stray_pause(first, second):
            second.boundary = Boundary.NONE
    return link_phrases(phrases)


def link_phrases(phrases: list[Phrase]) -> list[Phrase]:
    for first, second in pairwise([None, *phrases, None]):
        if first:
            first.next = second
        if second:
            second.previous = first
    return phrases


def _is_stray_pause(first: Phrase, second: Phrase) -> bool:
    """Tell whether punctuation here is a pause inside a clause: "the soup was. Cold"."""
    return first.key in ("the", "a", "was", "were", "really", "very") or (
        second.key in ("was", "were") and second.boundary == Boundary.COMMA
    )
