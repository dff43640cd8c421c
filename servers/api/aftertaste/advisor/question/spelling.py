"""Comparison of words that differ by inflection or by a small typo."""

from collections.abc import Iterator, Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

MAX_SHORT_WORD_LENGTH = 4
MIN_TYPO_LENGTH = 4
MIN_TWO_TYPO_LENGTH = 9
MAX_TYPO_COUNT = 2
MIN_BASE_LENGTH = 3
# Each suffix, with the endings that the base form may have lost before it.
SUFFIXES = {
    "s": ("",),
    "es": ("",),
    "ies": ("y",),
    "ed": ("", "e"),
    "ied": ("y",),
    "ing": ("", "e"),
    "ly": ("", "le"),
    "ily": ("y",),
    "est": ("", "e"),
}


def stem_word(word: str) -> str:
    """Return a form that a noun shares with its plural and its possessive."""
    if len(word) <= MIN_BASE_LENGTH:
        return word
    stem = word.removesuffix("s")
    if len(stem) <= MIN_BASE_LENGTH:
        return stem
    return stem[:-1] + "i" if stem.endswith("y") else stem.removesuffix("e")


def generate_base_forms(word: str) -> Iterator[str]:
    """Yield `word`, then each string of which it could be a regular inflection."""
    yield word
    for suffix, endings in SUFFIXES.items():
        root = word.removesuffix(suffix)
        if root != word and len(root) >= 2:
            yield from (root + ending for ending in endings)
            if root[-1] == root[-2]:
                yield root[:-1]


def is_plausible_typo(typed: str, candidate: str) -> bool:
    """Reject the edits that usually produce another word: "beef" and "beer", "Mike" and "like"."""
    if sorted(typed) == sorted(candidate):
        return True
    is_short_substitution = len(typed) == len(candidate) <= MAX_SHORT_WORD_LENGTH
    is_long = len(typed) >= MIN_TWO_TYPO_LENGTH
    return not is_short_substitution and (is_long or typed[0] == candidate[0])


def find_closest(typed: str, candidates: Sequence[str]) -> tuple[str, int] | None:
    """Return the candidate of which `typed` is a typo, with the edit distance."""
    if len(typed) < MIN_TYPO_LENGTH:
        return None
    max_distance = MAX_TYPO_COUNT if len(typed) >= MIN_TWO_TYPO_LENGTH else 1
    matches = process.extract(typed, candidates, scorer=OSA.distance, score_cutoff=max_distance)
    for candidate, distance, _ in matches:
        if is_plausible_typo(typed, candidate):
            return candidate, int(distance)
    return None
