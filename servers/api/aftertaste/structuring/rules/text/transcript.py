"""The tokens of a transcript, with every lexicon phrase that occurs among them."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from aftertaste.structuring.rules.text.lexicon import PhraseIndex
from aftertaste.structuring.rules.text.tags import WORD_CLASS_TAGS, Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary, Token, tokenize_text

OUTSIDE_TOKEN = Token(key="", text="", start_offset=0, end_offset=0, boundary=Boundary.SENTENCE)
# Endings that give the class of a word that is in no list.
TAG_BY_SUFFIXES = {
    ("ly",): Tag.ADVERB,
    ("ed", "ing"): Tag.VERB,
    ("ous", "ful", "less", "able", "ible", "ive", "ier", "est"): Tag.ADJECTIVE,
    ("tion", "tions", "sion", "ment", "ments", "ness", "ity", "ance", "ence", "ship"): Tag.NOUN,
}
MIN_SUFFIXED_WORD_LENGTH = 6


@dataclass(frozen=True, slots=True)
class Span:
    """The tokens from index `start` up to, and not including, index `end`."""

    start: int
    end: int

    @property
    def indexes(self) -> range:
        return range(self.start, self.end)

    def overlaps(self, other: "Span") -> bool:
        return self.start < other.end and other.start < self.end


class Transcript:
    """Answers which phrases start or end at a token index. Any index may be passed."""

    def __init__(self, text: str, *indexes: PhraseIndex) -> None:
        self.text = text
        self.tokens = tokenize_text(text)
        self._tags_by_start: dict[int, dict[int, frozenset[Tag]]] = defaultdict(dict)
        self._tags_by_end: dict[int, dict[int, frozenset[Tag]]] = defaultdict(dict)
        self._spans_by_tag: dict[Tag, list[Span]] = defaultdict(list)
        for start, token in enumerate(self.tokens):
            for index in indexes:
                for end, tags in index.match_phrases(self.tokens, start):
                    self._add_tags(start, end, tags)
            if WORD_CLASS_TAGS.isdisjoint(self.get_tags(start, start + 1)):
                self._add_tags(start, start + 1, frozenset({_guess_word_class(token.key)}))

    def get_token(self, index: int) -> Token:
        return self.tokens[index] if 0 <= index < len(self.tokens) else OUTSIDE_TOKEN

    def get_keys(self, start: int, end: int) -> list[str]:
        return [token.key for token in self.tokens[start:end]]

    def get_text(self, start: int, end: int) -> str:
        """Return the original text of the tokens from `start` to `end`, without hesitations."""
        parts = [self.tokens[start].text]
        for previous, token in pairwise(self.tokens[start:end]):
            if token.start_offset == previous.start_offset:
                continue
            gap = self.text[previous.end_offset : token.start_offset]
            parts += [" " if any(map(str.isalnum, gap)) else gap, token.text]
        return " ".join("".join(parts).split())

    def get_name(self, start: int, end: int) -> str:
        """Return `get_text` without a final "'s"."""
        text = self.get_text(start, end)
        return text[: -len("'s")] if self.tokens[end - 1].is_possessive else text

    def get_tags(self, start: int, end: int) -> frozenset[Tag]:
        return self._tags_by_start[start].get(end, frozenset())

    def get_tags_starting_at(self, start: int) -> frozenset[Tag]:
        return frozenset().union(*self._tags_by_start[start].values())

    def get_tags_ending_at(self, end: int) -> frozenset[Tag]:
        return frozenset().union(*self._tags_by_end[end].values())

    def get_spans(self, tag: Tag) -> list[Span]:
        return self._spans_by_tag[tag]

    def has_word_tag(self, index: int, *tags: Tag) -> bool:
        return not self.get_tags(index, index + 1).isdisjoint(tags)

    def find_end(self, start: int, *tags: Tag) -> int | None:
        """Return the end of the longest phrase with one of `tags` that starts at `start`."""
        return max(_filter_indexes(self._tags_by_start[start], tags), default=None)

    def find_start(self, end: int, *tags: Tag) -> int | None:
        """Return the start of the longest phrase with one of `tags` that ends at `end`."""
        return min(_filter_indexes(self._tags_by_end[end], tags), default=None)

    def is_preceded_by(self, start: int, *tags: Tag) -> bool:
        """Tell whether a phrase with one of `tags` ends at `start`, without punctuation."""
        return not self.get_token(start).boundary and self.find_start(start, *tags) is not None

    def is_followed_by(self, end: int, *tags: Tag) -> bool:
        """Tell whether a phrase with one of `tags` starts at `end`, without punctuation."""
        return not self.get_token(end).boundary and self.find_end(end, *tags) is not None

    def has_phrase_between(self, start: int, end: int, *tags: Tag) -> bool:
        """Tell whether a phrase with one of `tags` ends after `start` and not after `end`."""
        indexes = range(start + 1, end + 1)
        return any(self.find_start(index, *tags) is not None for index in indexes)

    def include_article(self, start: int) -> int:
        """Return `start`, moved back over a preceding "the"."""
        return start - 1 if self.get_token(start - 1).key == "the" else start

    def get_boundary_between(self, start: int, end: int) -> Boundary:
        """Return the strongest punctuation before any token from `start` through `end`."""
        return max(self.get_token(index).boundary for index in range(start, max(start, end) + 1))

    def _add_tags(self, start: int, end: int, tags: frozenset[Tag]) -> None:
        all_tags = self.get_tags(start, end) | tags
        self._tags_by_start[start][end] = self._tags_by_end[end][start] = all_tags
        for tag in tags:
            self._spans_by_tag[tag].append(Span(start, end))


def _filter_indexes(
    tags_by_index: dict[int, frozenset[Tag]], tags: tuple[Tag, ...]
) -> Iterator[int]:
    return (index for index, found in tags_by_index.items() if not found.isdisjoint(tags))


def _guess_word_class(key: str) -> Tag:
    if key[0].isdigit():
        return Tag.NUMBER
    if len(key) >= MIN_SUFFIXED_WORD_LENGTH:
        for suffixes, tag in TAG_BY_SUFFIXES.items():
            if key.endswith(suffixes):
                return tag
    return Tag.UNKNOWN
