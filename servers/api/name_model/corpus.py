"""Generates notes in which the position of the restaurant's name is known."""

import random
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from aftertaste.structuring.word_lists import read_dish_names, read_entries, read_sections
from evaluation.review_case import ReviewCase
from evaluation.text.suite import strip_punctuation

DATA_DIRECTORY = Path(__file__).parent / "data"
NAME_SLOT = "NAME"
RATINGS = ("one star", "two stars", "three stars", "four stars", "five stars", "four out of five")
MIXED_NAME_SHARE = 0.6
VENUE_SUFFIX_SHARE = 0.16
COMPOSED_SHARE = 0.7
UNNAMED_SHARE = 0.35
REPLACED_WORD_SHARE = 0.08
REMARK_REPEAT_COUNT = 3
LEADING_INTRODUCTION_SHARE = 0.8
UNPUNCTUATED_SHARE = 0.65
RETAINED_MARK_SHARE = 0.7
MAX_BODY_SENTENCE_COUNT = 3


@dataclass(frozen=True)
class TrainingNote:
    """The text is the three parts in order. `name` is empty when no restaurant is named."""

    prefix: str
    name: str
    suffix: str


class NoteGenerator:
    """Puts random names into the labelled `cases`, and into notes composed of their sentences."""

    def __init__(self, cases: Sequence[ReviewCase], seed: int) -> None:
        self._random = random.Random(seed)
        self._templates = [template for case in cases if (template := _build_template(case))]
        self._sentences = [
            sentence
            for template in self._templates
            for sentence in re.split(r"(?<=[.!?]) ", template)
            if NAME_SLOT not in sentence
        ]
        self._sentences += _read_lines("remarks.txt") * REMARK_REPEAT_COUNT
        self._introductions = _read_lines("introductions.txt")
        self._unnamed_openings = [*_read_lines("unnamed.txt"), *_read_lines("remarks.txt")]
        self._names = [
            *read_entries(str(DATA_DIRECTORY / "names.txt")),
            *sorted({name for case in cases if (name := case.expected.restaurant_name)}),
        ]
        self._name_suffixes = read_entries(str(DATA_DIRECTORY / "name_suffixes.txt"))
        self._dishes = [
            *read_dish_names(),
            *read_sections("foods.txt")["food"],
            *(dish.name for case in cases for dish in case.expected.dishes),
        ]
        self._noise_words = [
            *(word for name in self._names for word in name.split()),
            *read_entries("common_words.txt"),
        ]

    def generate_notes(self, count: int) -> Iterator[TrainingNote]:
        for _ in range(count):
            is_composed = self._random.random() < COMPOSED_SHARE
            template = self._compose() if is_composed else self._random.choice(self._templates)
            prefix, slot, suffix = self._fill_slots(template).partition(NAME_SLOT)
            prefix, suffix = self._imitate_errors(prefix), self._imitate_errors(suffix)
            name = self._generate_name() if slot else ""
            if name.startswith("the "):
                prefix, name = f"{prefix}the ", name.removeprefix("the ")
            if self._random.random() < UNPUNCTUATED_SHARE:
                yield TrainingNote(strip_punctuation(prefix), name, strip_punctuation(suffix))
            else:
                yield TrainingNote(self._imitate_pauses(prefix), name, self._imitate_pauses(suffix))

    def _generate_name(self) -> str:
        """Vary a listed name, so that the weights fit kinds of names and not these names."""
        words, other_words = (name.lower().split() for name in self._random.sample(self._names, 2))
        if len(words) == len(other_words) and self._random.random() < MIXED_NAME_SHARE:
            words[-1] = other_words[-1]
        if len(words) <= 2 and self._random.random() < VENUE_SUFFIX_SHARE:
            words.append(self._random.choice(self._name_suffixes))
        return " ".join(words)

    def _compose(self) -> str:
        is_unnamed = self._random.random() < UNNAMED_SHARE
        opening = self._random.choice(self._unnamed_openings if is_unnamed else self._introductions)
        sentence_count = self._random.randint(1, MAX_BODY_SENTENCE_COUNT)
        sentences = self._random.sample(self._sentences, sentence_count)
        is_leading = self._random.random() < LEADING_INTRODUCTION_SHARE
        sentences.insert(0 if is_leading else self._random.randint(1, sentence_count), opening)
        return " ".join(sentences)

    def _fill_slots(self, template: str) -> str:
        values = {"DISH": self._dishes, "RATING": RATINGS, "OTHER": self._names}
        return re.sub("|".join(values), lambda slot: self._random.choice(values[slot[0]]), template)

    def _imitate_errors(self, text: str) -> str:
        """Replace some words at random, so that an odd word alone is no evidence of a name."""

        def replace_word(word: re.Match[str]) -> str:
            is_replaced = self._random.random() < REPLACED_WORD_SHARE
            return self._random.choice(self._noise_words) if is_replaced else word[0]

        return re.sub(r"[\w']{5,}", replace_word, text)

    def _imitate_pauses(self, text: str) -> str:
        """Drop some punctuation and weaken some, as a recognizer that works from pauses does."""

        def replace_mark(mark: re.Match[str]) -> str:
            is_retained = self._random.random() < RETAINED_MARK_SHARE
            return self._random.choice([mark[0], ","]) if is_retained else ""

        return re.sub(r"[.,!?]", replace_mark, text.lower())


def _build_template(case: ReviewCase) -> str | None:
    """Replace the name with its slot. Return None unless the text has it once, as labelled."""
    name = case.expected.restaurant_name
    if name is None:
        return case.text
    pattern = rf"\b(the )?{re.escape(name.removeprefix('The '))}(?![\w'])"
    template, count = re.subn(pattern, NAME_SLOT, case.text, flags=re.IGNORECASE)
    return template if count == 1 else None


def _read_lines(file_name: str) -> list[str]:
    lines = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return [line for line in lines if not line.startswith("#")]
