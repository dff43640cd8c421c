"""Two guesses at the phones of an unknown word: read as English, and read as a loanword."""

import re
from collections.abc import Iterator, Mapping
from itertools import groupby
from pathlib import Path

# The (left, right) letter counts of each context window, from narrow to wide.
CONTEXT_WINDOWS = ((0, 0), (0, 1), (1, 1), (1, 2), (2, 2), (2, 3), (3, 3), (3, 4), (4, 4))
WORD_BOUNDARY = "#"
PADDING_LENGTH = 4

# The letter values that Italian, Spanish and most romanizations share.
LOANWORD_PHONES = {
    "a": "AA", "e": "EH", "i": "IY", "o": "OW", "u": "UW", "aa": "AA", "ee": "IY", "oo": "UW",
    "ai": "AY", "ay": "AY", "ao": "AW", "au": "AW", "ei": "EY", "ey": "EY", "oi": "OY",
    "oy": "OY", "ou": "UW", "ah": "AA", "eh": "EH", "or": "AO R", "ce": "S EH", "ci": "CH IY",
    "b": "B", "c": "K", "d": "D", "f": "F", "g": "G", "h": "HH", "j": "JH", "k": "K", "l": "L",
    "m": "M", "n": "N", "p": "P", "q": "K", "r": "R", "s": "S", "t": "T", "v": "V", "w": "W",
    "x": "K S", "y": "Y", "z": "Z", "bh": "B", "ch": "CH", "cch": "K", "ck": "K", "dh": "D",
    "gh": "G", "gn": "N Y", "kh": "K", "ng": "NG G", "ph": "F", "qu": "K", "sh": "SH", "th": "T",
    "zh": "JH", "zz": "T S",
}  # fmt: skip
LOANWORD_FINAL_PHONES = {"a": "AH", "e": "EY", "eh": "EY", "y": "IY", "ng": "NG"}
LOANWORD_GRAPHEME_PATTERN = re.compile("|".join(sorted(LOANWORD_PHONES, key=len, reverse=True)))
DOUBLE_CONSONANT_PATTERN = re.compile(r"([bdfgjklmnprst])\1")


def iterate_contexts(word: str, letter_index: int) -> Iterator[str]:
    """Yield the letters in each of CONTEXT_WINDOWS. A context's length identifies its window."""
    padding = WORD_BOUNDARY * PADDING_LENGTH
    padded_word = padding + word + padding
    center = letter_index + PADDING_LENGTH
    for left_count, right_count in CONTEXT_WINDOWS:
        yield padded_word[center - left_count : center + right_count + 1]


def read_letter_rules(path: Path) -> dict[str, str]:
    """Map each context to the phones of its center letter, "" for a silent letter."""
    lines = path.read_text(encoding="utf-8").splitlines()
    return dict(line.split("\t") for line in lines)


def guess_english_phones(word: str, letter_rules: Mapping[str, str]) -> str:
    """Pronounce each letter of `word` by the widest context that has a rule."""
    phones: list[str] = []
    for index in range(len(word)):
        contexts = [context for context in iterate_contexts(word, index) if context in letter_rules]
        phones += letter_rules[contexts[-1]].split() if contexts else []
    # Each letter of a double consonant can yield the phone.
    return " ".join(phone for phone, _ in groupby(phones))


def guess_loanword_phones(word: str) -> str:
    graphemes = LOANWORD_GRAPHEME_PATTERN.findall(DOUBLE_CONSONANT_PATTERN.sub(r"\1", word))
    phones = [LOANWORD_PHONES[grapheme] for grapheme in graphemes]
    if graphemes:
        phones[-1] = LOANWORD_FINAL_PHONES.get(graphemes[-1], phones[-1])
    return " ".join(phones)
