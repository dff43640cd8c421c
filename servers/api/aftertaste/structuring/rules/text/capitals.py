"""Adds the capitals that a recognizer leaves out."""

import re

from aftertaste.capitalization import capitalize_first_letter
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.word_lists import read_entries, read_sections

LINK_WORDS = frozenset(
    [*read_sections("grammar.txt")[Tag.NAME_LINK], "the", "a", "in", "by", "for", "to", "de", "del"]
)
SPELLINGS = {word.lower(): word for word in read_entries("spellings/proper_words.txt")}
GIVEN_NAMES = frozenset(read_sections("visit_cues.txt")[Tag.GIVEN_NAME])
# Without "my" or "the" before them, these are used as names.
FAMILY_TITLES = frozenset(read_entries("spellings/family_titles.txt"))
WORD_PATTERN = re.compile(r"[^\W\d_]+")


def respell_proper_words(text: str) -> str:
    """Turn "thai bbq ribs" into "Thai BBQ ribs"."""
    return WORD_PATTERN.sub(lambda word: SPELLINGS.get(word[0], word[0]), text)


def capitalize_restaurant(name: str) -> str:
    """Keep the writer's capitals, or add them if the first or the last word has none."""
    words = name.split()
    if not words[0].islower() and not words[-1].islower():
        return name
    return " ".join(
        capitalize_first_letter(respell_proper_words(word))
        if word.islower() and (index == 0 or word not in LINK_WORDS)
        else word
        for index, word in enumerate(words)
    )


def capitalize_people(text: str) -> str:
    """Turn "mum and my friend priya" into "Mum and my friend Priya"."""
    words = text.split()
    return " ".join(
        word.capitalize()
        if word in GIVEN_NAMES or (word in FAMILY_TITLES and previous in ("", "and"))
        else word
        for previous, word in zip(["", *words], words, strict=False)
    )
