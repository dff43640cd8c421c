"""Division of a question into words and clauses."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from aftertaste.advisor.question.lexicon import (
    FOOD_STEM_PAIRS,
    GRAMMAR,
    find_known_form,
    is_food_word,
)
from aftertaste.advisor.question.spelling import stem_word
from aftertaste.name_key import build_name_key

CLAUSE_SEPARATOR_PATTERN = re.compile(r"[,;:.!?…()\n，。？！、]+| [-–—] ")
WORD_PATTERN = re.compile(r"[^\s/\"“”\-–—&+@]+|[&+@]")
SYMBOL_WORDS = {"&": "and", "+": "and", "@": "at"}


@dataclass(frozen=True)
class Token:
    text: str
    key: str
    # The lexicon's form of the word, or None for a word outside the lexicon.
    known_form: str | None
    clause_index: int
    # True for a capital letter that neither the start of a clause nor the typing style explains.
    is_capitalized: bool
    is_food: bool

    @property
    def word(self) -> str:
        return self.known_form or self.key


def tokenize_question(question: str) -> list[Token]:
    has_lowercase_words = any(word.islower() for word in question.split())
    tokens = []
    for clause_index, clause in enumerate(CLAUSE_SEPARATOR_PATTERN.split(question)):
        for word_index, text in enumerate(WORD_PATTERN.findall(clause)):
            key = SYMBOL_WORDS.get(text) or build_name_key(text)
            is_capitalized = has_lowercase_words and word_index > 0 and text[0].isupper()
            tokens.append(
                Token(
                    text, key, find_known_form(key), clause_index, is_capitalized, is_food_word(key)
                )
            )
    return mark_food_pairs(tokens)


def mark_food_pairs(tokens: Sequence[Token]) -> list[Token]:
    stems = [stem_word(token.key) for token in tokens]
    starts = {index for index, pair in enumerate(pairwise(stems)) if pair in FOOD_STEM_PAIRS}
    return [
        replace(token, known_form=None, is_food=True) if starts & {index - 1, index} else token
        for index, token in enumerate(tokens)
    ]


def follows_marker(tokens: Sequence[Token], index: int, markers: Collection[str]) -> bool:
    """Return whether one of `markers` precedes `tokens[index]`, with only determiners between."""
    preceding = [
        token.word for token in tokens[:index] if token.clause_index == tokens[index].clause_index
    ]
    while preceding and preceding[-1] in GRAMMAR["determiner"]:
        preceding.pop()
    return any(" ".join(preceding[-length:]) in markers for length in (1, 2))


def find_runs(tokens: Sequence[Token], indexes: Collection[int]) -> list[range]:
    """Group `indexes` into ranges of adjacent tokens within one clause."""
    runs: list[range] = []
    for index in sorted(indexes):
        is_adjacent = bool(runs) and runs[-1].stop == index
        if is_adjacent and tokens[index - 1].clause_index == tokens[index].clause_index:
            runs[-1] = range(runs[-1].start, index + 1)
        else:
            runs.append(range(index, index + 1))
    return runs
