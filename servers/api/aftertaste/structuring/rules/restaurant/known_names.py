"""Matches spans of a transcript with the user's restaurant names, exactly or by sound."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from rapidfuzz import fuzz, process

from aftertaste.structuring.rules.restaurant.capitalized_names import MAX_NAME_WORD_COUNT
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.tokenizer import split_keys
from aftertaste.structuring.rules.text.transcript import Span, Transcript
from aftertaste.structuring.word_lists import read_sections

EXACT_SIMILARITY = 100.0
MIN_SIMILARITY = 79.0
MIN_SIMILARITY_WITHOUT_VENUE = 65.0
MIN_FUZZY_NAME_LENGTH = 5
MAX_FUZZY_START_COUNT = 200
VENUE_WORDS = frozenset(read_sections("restaurant_cues.txt")[Tag.VENUE])
# Applied in order, these spell words that sound alike in the same way.
SOUND_REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"ph", "f"),
        (r"(?<=[^cs])h|gh|(?<=\w[^aeiou])e\b", ""),
        (r"c(?=[eiy])|z", "s"),
        (r"c|q", "k"),
        (r"[aeiouy]+w?", "a"),
        (r" ", ""),
        (r"(.)\1+", r"\1"),
    )
]


@dataclass(frozen=True, slots=True)
class NameMatch:
    """`similarity` is from 0 to 100."""

    span: Span
    name: str
    similarity: float


class KnownNames:
    def __init__(self, names: list[str]) -> None:
        keys_by_name = {name: _remove_article(split_keys(name)) for name in names}
        self._keys_by_name = {name: keys for name, keys in keys_by_name.items() if keys}
        # Spaces are left out, since a recognizer may write "iron wood" for "Ironwood".
        self._names_by_letters = {"".join(keys): name for name, keys in self._keys_by_name.items()}
        self._max_word_count = max(map(len, keys_by_name.values()), default=0) + 1

    def find_matches(self, transcript: Transcript, fuzzy_starts: list[int]) -> list[NameMatch]:
        """Return the exact matches anywhere, and the similar ones at `fuzzy_starts`."""
        matches = list(self._find_exact_matches(transcript))
        matched_indexes = {index for match in matches for index in match.span.indexes}
        return matches + [
            match
            for match in self._find_similar_matches(transcript, fuzzy_starts)
            if matched_indexes.isdisjoint(match.span.indexes)
        ]

    def _find_exact_matches(self, transcript: Transcript) -> Iterator[NameMatch]:
        keys = transcript.get_keys(0, len(transcript.tokens))
        for start in range(len(keys)):
            for end in range(start + 1, min(start + self._max_word_count, len(keys)) + 1):
                if name := self._names_by_letters.get("".join(keys[start:end])):
                    yield NameMatch(Span(start, end), name, EXACT_SIMILARITY)

    def _find_similar_matches(self, transcript: Transcript, starts: list[int]) -> list[NameMatch]:
        """Match the spans at `starts` by the mean similarity of their spelling and their sound."""
        spans = [
            span
            for start in starts[:MAX_FUZZY_START_COUNT]
            for span in _list_spans(transcript, start)
        ]
        span_keys = [transcript.get_keys(span.start, span.end) for span in spans]
        names = list(self._keys_by_name)
        name_keys = list(self._keys_by_name.values())
        if not spans or not names:
            return []
        spelling, sound = (
            process.cdist(
                list(map(encode, span_keys)), list(map(encode, name_keys)), scorer=fuzz.ratio
            )
            for encode in (_encode_spelling, _encode_sound)
        )
        similarities = (spelling + sound) / 2
        return [
            NameMatch(span, names[name_index], float(row[name_index]))
            for span, keys, row, name_index in zip(
                spans, span_keys, similarities, similarities.argmax(axis=1), strict=True
            )
            if row[name_index] >= MIN_SIMILARITY
            and not _shares_only_venue(keys, name_keys[name_index])
            and len(_encode_spelling(name_keys[name_index])) >= MIN_FUZZY_NAME_LENGTH
        ]

    def complete_name(self, keys: list[str]) -> str | None:
        """Return the only name that is `keys` plus a venue word: "Marisol's" [Cantina]."""
        short_keys = _remove_article(keys)
        names = [
            name
            for name, name_keys in self._keys_by_name.items()
            if name_keys[:-1] == short_keys and name_keys[-1] in VENUE_WORDS
        ]
        return names[0] if len(names) == 1 else None


def _shares_only_venue(keys: list[str], name_keys: list[str]) -> bool:
    """Recognize that "thai kitchen" and "kitchen" are not a mishearing of "Soup Kitchen"."""
    if keys[-1] != name_keys[-1] or keys[-1] not in VENUE_WORDS:
        return False
    similarity = fuzz.ratio(_encode_sound(keys[:-1]), _encode_sound(name_keys[:-1]))
    return similarity < MIN_SIMILARITY_WITHOUT_VENUE


def _list_spans(transcript: Transcript, start: int) -> Iterator[Span]:
    if transcript.has_word_tag(start, Tag.NAME_BEFORE, Tag.DETERMINER):
        return
    for end in range(start + 1, start + MAX_NAME_WORD_COUNT):
        if not transcript.has_word_tag(end - 1, Tag.DETERMINER):
            yield Span(start, end)
        if transcript.get_token(end).boundary:
            return


def _remove_article(keys: list[str]) -> list[str]:
    return keys[1:] if keys[:1] == ["the"] and len(keys) > 1 else keys


def _encode_spelling(keys: list[str]) -> str:
    return "".join(keys)


def _encode_sound(keys: list[str]) -> str:
    text = " ".join(keys)
    for pattern, replacement in SOUND_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text
