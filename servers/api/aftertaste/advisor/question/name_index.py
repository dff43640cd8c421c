"""Lookup of the diner's restaurants, dishes, people and areas by whole name or by word."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import cache, cached_property
from itertools import chain, takewhile
from typing import Literal, NamedTuple

from aftertaste.advisor.question.lexicon import CATEGORY_PHRASES, QUESTION_WORDS
from aftertaste.advisor.question.spelling import MAX_TYPO_COUNT, find_closest, stem_word
from aftertaste.history.people import RELATION_KEYS
from aftertaste.history.records import RestaurantRecord
from aftertaste.name_key import build_name_key

NameKind = Literal["restaurant", "dish", "person", "area"]
# Words that people add to a name, or leave out of it, without meaning another name.
OPTIONAL_WORDS = frozenset({"the", "and", "n"})
NAME_ABBREVIATIONS = {"street": "st", "saint": "st", "road": "rd", "avenue": "ave", "mister": "mr"}
MIN_UNSPACED_PART_LENGTH = 2


class IndexedName(NamedTuple):
    kind: NameKind
    # A restaurant's id, or the name key of a dish, person or area.
    identifier: str
    key: str


def build_compact_form(words: Sequence[str]) -> str:
    """Join `words` so that spacing, optional words and a final plural make no difference."""
    required_words = [word for word in words if word not in OPTIONAL_WORDS] or words
    return stem_word("".join(NAME_ABBREVIATIONS.get(word, word) for word in required_words))


def collect_names(restaurants: Sequence[RestaurantRecord]) -> set[IndexedName]:
    names = set()
    for restaurant in restaurants:
        key = build_name_key(restaurant.name)
        names.add(IndexedName("restaurant", restaurant.id, key))
        # Single question words are never matched as parts, so "Why Not Café" needs "why not".
        leading_words = list(takewhile(QUESTION_WORDS.__contains__, key.split()))[: key.count(" ")]
        if len(set(leading_words) - OPTIONAL_WORDS) > 1:
            names.add(IndexedName("restaurant", restaurant.id, " ".join(leading_words)))
        if area_key := build_name_key(restaurant.area or ""):
            names.add(IndexedName("area", area_key, area_key))
        names.update(IndexedName("dish", dish.key, dish.key) for dish in restaurant.dishes)
        for person in restaurant.people:
            synonyms = [word for word, key in RELATION_KEYS.items() if key == person.key]
            names.update(IndexedName("person", person.key, key) for key in synonyms or [person.key])
    return names


class NameIndex:
    def __init__(self, restaurants: Sequence[RestaurantRecord]) -> None:
        self._names = collect_names(restaurants)
        self._names_by_form: dict[str, set[IndexedName]] = defaultdict(set)
        for name in self._names:
            self._names_by_form[build_compact_form(name.key.split())].add(name)
        self._forms_by_length: dict[int, list[str]] = defaultdict(list)
        for form in sorted(self._names_by_form):
            self._forms_by_length[len(form)].append(form)
        self.max_form_length = max(self._forms_by_length, default=0)

    # Built on first use: a question made of question words alone never looks up a word.
    @cached_property
    def _names_by_stem(self) -> dict[str, set[IndexedName]]:
        names_by_stem: dict[str, set[IndexedName]] = defaultdict(set)
        get_stem = cache(stem_word)
        for name in self._names:
            for word in name.key.split():
                names_by_stem[get_stem(word)].add(name)
        return names_by_stem

    @cached_property
    def _stems(self) -> list[str]:
        return sorted(self._names_by_stem)

    def find_whole_name(self, form: str, allow_typos: bool) -> tuple[set[IndexedName], int]:
        """Return the names with the compact form `form`, and the number of typos in it."""
        if form in self._names_by_form:
            return self._names_by_form[form], 0
        if not allow_typos:
            return set(), 0
        lengths = range(len(form) - MAX_TYPO_COUNT, len(form) + MAX_TYPO_COUNT + 1)
        candidates = [*chain.from_iterable(self._forms_by_length.get(n, ()) for n in lengths)]
        closest = find_closest(form, candidates)
        return (self._names_by_form[closest[0]], closest[1]) if closest else (set(), 0)

    def find_by_word(self, word: str, allow_typos: bool = False) -> set[IndexedName]:
        """Return the names that contain `word`."""
        stem = stem_word(word)
        if stem in self._names_by_stem:
            return self._names_by_stem[stem]
        if not word.isascii():
            # Chinese, Japanese and Thai put no spaces between words.
            containing = [other for other in self._stems if is_unspaced_match(word, other)]
            if containing:
                return set().union(*(self._names_by_stem[other] for other in containing))
        closest = find_closest(stem, self._stems) if allow_typos else None
        return self._names_by_stem[closest[0]] if closest else set()

    def find_by_words(self, words: Iterable[str], allow_typos: bool = False) -> set[IndexedName]:
        """Return the names that contain all of `words`, of which there is at least one."""
        return set.intersection(*(self.find_by_word(word, allow_typos) for word in words))

    def find_by_category(self, word: str) -> set[IndexedName]:
        """Return the dishes of the kind of food that `word` names, such as "pasta"."""
        return {
            name
            for phrase in CATEGORY_PHRASES.get(stem_word(word), [])
            for name in self.find_by_words(phrase.split())
            if name.kind == "dish"
        }


def is_unspaced_match(word: str, name_word: str) -> bool:
    shorter, longer = sorted([word, name_word], key=len)
    return len(shorter) >= MIN_UNSPACED_PART_LENGTH and not shorter.isascii() and shorter in longer
