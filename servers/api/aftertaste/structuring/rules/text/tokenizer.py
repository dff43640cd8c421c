"""Splits text into normalized words that remember their position and preceding punctuation."""

import re
from dataclasses import dataclass
from enum import IntEnum

from aftertaste.name_key import build_name_key
from aftertaste.structuring.word_lists import read_sections

SENTENCE_MARKS = ".!?\n。！？"
COMMA_MARKS = ",;:()—–…、，"
EMOJI_RANGES = "\u2600-\u27bf\u2b50\ufe0f\U0001f300-\U0001faff"
COMMA_PATTERN = re.compile(f"[{re.escape(COMMA_MARKS)}{EMOJI_RANGES}]")
OTHER_SEPARATORS = '"“”‘«»[]{}<>*_~|\\/=+&#$£€%-'
WORD_PATTERN = re.compile(
    rf"\d+(?:[.:]\d+)+|&|(?<=\d)/(?=\d)"
    rf"|[^\s{re.escape(SENTENCE_MARKS + COMMA_MARKS + OTHER_SEPARATORS)}{EMOJI_RANGES}]+"
)
TITLE_ABBREVIATIONS = frozenset({"mr", "mrs", "ms", "dr", "st"})
REWRITES = {"/": ["out", "of"]} | {
    word: replacement.split()
    for replacement, words in read_sections("rewrites.txt").items()
    for word in words
}


class Boundary(IntEnum):
    NONE = 0
    COMMA = 1
    SENTENCE = 2


@dataclass(frozen=True, slots=True)
class Token:
    """One word. The words of a contraction share their `text` and offsets."""

    key: str
    text: str
    start_offset: int
    end_offset: int
    boundary: Boundary

    @property
    def is_possessive(self) -> bool:
        return self.text.lower().endswith(("'s", "’s")) and len(self.key) > len("is")


def tokenize_text(text: str) -> list[Token]:
    tokens: list[Token] = []
    boundary = Boundary.SENTENCE
    gap_offset = 0
    follows_hesitation = False
    for match in WORD_PATTERN.finditer(text):
        gap_boundary = _classify_gap(text[gap_offset : match.start()])
        if tokens and _is_abbreviation(tokens[-1]):
            gap_boundary = Boundary.NONE
        # The two commas around a hesitation ("the lamb, um, kofta") separate nothing.
        if follows_hesitation and boundary == gap_boundary == Boundary.COMMA:
            boundary = Boundary.NONE
        else:
            boundary = max(boundary, gap_boundary)
        gap_offset = match.end()
        keys = _normalize_word(match.group())
        follows_hesitation = not keys
        for key in keys:
            tokens.append(Token(key, match.group(), match.start(), match.end(), boundary))
            boundary = Boundary.NONE
    return tokens


def split_keys(text: str) -> list[str]:
    """Return the keys of the tokens of `text`."""
    return [key for word in WORD_PATTERN.findall(text) for key in _normalize_word(word)]


def _normalize_word(word: str) -> list[str]:
    lowercase_word = word.lower().replace("’", "'")
    if lowercase_word in REWRITES:
        return REWRITES[lowercase_word]
    if lowercase_word.isascii() and lowercase_word.replace(".", "").isalnum():
        return [lowercase_word]
    return build_name_key(word).split() if any(map(str.isalnum, word)) else []


def _is_abbreviation(token: Token) -> bool:
    is_initial = len(token.text) == 1 and token.text.isupper() and token.key not in ("i", "a")
    return is_initial or token.key in TITLE_ABBREVIATIONS


def _classify_gap(gap: str) -> Boundary:
    if gap == " ":
        return Boundary.NONE
    if ".." in gap or " - " in gap:
        return Boundary.COMMA
    if any(mark in gap for mark in SENTENCE_MARKS):
        return Boundary.SENTENCE
    return Boundary.COMMA if COMMA_PATTERN.search(gap) else Boundary.NONE
