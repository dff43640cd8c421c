"""The members of each word class that the grammar refers to."""

from pathlib import Path

from aftertaste.structuring.word_lists import read_dish_names, read_entries
from aftertaste.transcription.model_files import CLASS_PREFIX, KNOWN_NAME_CLASS

CLASS_DIRECTORY = Path(__file__).parent / "word_classes"


def read_class_file(path: Path) -> list[str]:
    """Read whitespace-separated members, in which `_` joins words. `#` starts a comment."""
    lines = path.read_text(encoding="utf-8").splitlines()
    return [member.replace("_", " ") for line in lines for member in line.partition("#")[0].split()]


def inflect_number(name: str) -> str:
    """Return the singular of a regular plural `name`, otherwise its plural."""
    if name.endswith(("ss", "sh", "ch", "x", "us")):
        return f"{name}es"
    return name.removesuffix("s") if name.endswith("s") else f"{name}s"


def read_word_classes() -> dict[str, list[str]]:
    classes = {
        CLASS_PREFIX + path.stem: read_class_file(path) for path in CLASS_DIRECTORY.iterdir()
    }
    dishes = {*read_dish_names(), *read_entries("foods.txt")}
    return classes | {
        KNOWN_NAME_CLASS: [],
        "$name_possessive": [f"{name}'s" for name in classes["$name_person"]],
        "$dish": sorted(read_dish_names()),
        "$food": sorted(read_entries("foods.txt")),
        "$inflected_dish": sorted({inflect_number(name) for name in dishes} - dishes),
        "$modifier": sorted(read_entries("food_modifiers.txt")),
    }
