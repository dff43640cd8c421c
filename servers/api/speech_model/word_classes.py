"""The members of each word class that the grammar refers to."""

from collections.abc import Sequence
from pathlib import Path

from aftertaste.structuring.word_lists import read_dish_names, read_entries
from aftertaste.transcription.model_files import CLASS_PREFIX, KNOWN_NAME_CLASS

CLASS_DIRECTORY = Path(__file__).parent / "word_classes"
# Any ordinary word can be part of a name. These are ranks by frequency in the general model.
FREQUENT_NAME_WORD_RANKS = slice(500, 4000)
RARE_NAME_WORD_RANKS = slice(4000, 12_000)
MIN_NAME_WORD_LENGTH = 4
INFLECTED_ENDINGS = ("ed", "ing", "ly", "s")


def read_word_file(path: Path) -> list[str]:
    """Read whitespace-separated members, in which `_` joins words. `#` starts a comment."""
    lines = path.read_text(encoding="utf-8").splitlines()
    return [member.replace("_", " ") for line in lines for member in line.partition("#")[0].split()]


def inflect_number(name: str) -> str:
    """Return the singular of a regular plural `name`, otherwise its plural."""
    if name.endswith(("ss", "us")):
        return name
    if name.endswith(("sh", "ch", "x")):
        return f"{name}es"
    return name.removesuffix("s") if name.endswith("s") else f"{name}s"


def select_name_words(words: Sequence[str]) -> list[str]:
    return [
        word
        for word in words
        if word.isalpha()
        and len(word) >= MIN_NAME_WORD_LENGTH
        and not word.endswith(INFLECTED_ENDINGS)
    ]


def read_word_classes(general_words: Sequence[str]) -> dict[str, list[str]]:
    """Map each class token to its members. `general_words` is in order of falling frequency."""
    classes = {CLASS_PREFIX + path.stem: read_word_file(path) for path in CLASS_DIRECTORY.iterdir()}
    dishes = {*read_dish_names(), *read_entries("foods.txt")}
    return classes | {
        KNOWN_NAME_CLASS: [],
        "$name_possessive": [f"{name}'s" for name in classes["$name_person"]],
        "$name_frequent_word": select_name_words(general_words[FREQUENT_NAME_WORD_RANKS]),
        "$name_rare_word": select_name_words(general_words[RARE_NAME_WORD_RANKS]),
        "$dish": sorted(read_dish_names()),
        "$food": sorted(read_entries("foods.txt")),
        "$inflected_dish": sorted({inflect_number(name) for name in dishes} - dishes),
        "$modifier": sorted(read_entries("food_modifiers.txt")),
    }
