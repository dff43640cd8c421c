"""Extraction of individual people from the free text of `forWhom`."""

import re
import tomllib
from dataclasses import dataclass
from importlib.resources import files

from aftertaste.name_key import build_name_key

_WORD_LISTS = tomllib.loads(files(__package__).joinpath("data/people.toml").read_text("utf-8"))
SELF_REFERENCES = frozenset(_WORD_LISTS["self_references"])
RELATION_KEYS: dict[str, str] = {word: row[0] for row in _WORD_LISTS["relations"] for word in row}

SEPARATOR_PATTERN = re.compile(r"[,;&+/、，]|\b(?:and|with|plus)\b", re.IGNORECASE)
LEADING_DETERMINER_PATTERN = re.compile(r"^(?:my|our|the) ")
FIRST_PERSON_PATTERN = re.compile(r"^(?:my|our) ", re.IGNORECASE)


@dataclass(frozen=True)
class Person:
    key: str
    # The name as the diner is addressed: "my wife" becomes "your wife".
    name: str


def split_people(for_whom: str) -> tuple[Person, ...]:
    """Return the people in `for_whom`, without the diner."""
    people: dict[str, Person] = {}
    for part in SEPARATOR_PATTERN.split(for_whom):
        name = " ".join(part.split())
        key = LEADING_DETERMINER_PATTERN.sub("", build_name_key(name))
        if key and key not in SELF_REFERENCES:
            key = RELATION_KEYS.get(key, key)
            people.setdefault(key, Person(key, FIRST_PERSON_PATTERN.sub("your ", name)))
    return tuple(people.values())
