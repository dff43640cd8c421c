"""Reads the word lists in `data/`.

A file holds entries separated by commas or line breaks, `[section]` headers and `#` comments.
Within an entry, `a/b` gives alternatives for one word and `(a/b)` makes that word optional.
"""

from collections import defaultdict
from itertools import product
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_sections(file_name: str | Path) -> dict[str, list[str]]:
    """Return the expanded entries of each section. Entries above any header have the key ""."""
    sections: dict[str, list[str]] = defaultdict(list)
    section_name = ""
    for line in (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines():
        content = line.partition("#")[0].strip()
        if content.startswith("["):
            section_name = content.strip("[]")
            continue
        for entry in filter(str.strip, content.split(",")):
            sections[section_name].extend(expand_entry(entry))
    return dict(sections)


def read_entries(file_name: str) -> list[str]:
    return [entry for entries in read_sections(file_name).values() for entry in entries]


def read_dish_names() -> list[str]:
    paths = sorted((DATA_DIRECTORY / "dishes").glob("*.txt"))
    return [name for path in paths for name in read_entries(f"dishes/{path.name}")]


def expand_entry(entry: str) -> list[str]:
    """Return every phrase that the alternatives and optional words of `entry` describe."""
    choices = [
        [*word.strip("()").split("/"), ""] if word.startswith("(") else word.split("/")
        for word in entry.split()
    ]
    return [" ".join(filter(None, words)) for words in product(*choices)]
