"""Builds the index of all words and phrases in the data files."""

from collections.abc import Iterable, Iterator, Sequence

from aftertaste.structuring.rules.text.tags import WORD_CLASS_TAGS, Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary, Token, split_keys
from aftertaste.structuring.word_lists import DATA_DIRECTORY, read_dish_names, read_sections

Keys = tuple[str, ...]

COUNTABLE_TAGS = (
    Tag.DISH,
    Tag.DISH_FORM,
    Tag.FOOD,
    Tag.FLAVORING,
    Tag.COMPONENT,
    Tag.TOPIC,
    Tag.NOUN,
    Tag.PERSON,
    Tag.GIVEN_NAME,
    Tag.TIME,
)


class PhraseIndex:
    """Maps sequences of token keys to their tags."""

    def __init__(self) -> None:
        self._tags_by_keys: dict[Keys, frozenset[Tag]] = {}
        self._prefixes: set[Keys] = set()

    def add_phrase(self, keys: Keys, tag: Tag) -> None:
        self._tags_by_keys[keys] = self.get_tags(keys) | {tag}
        self._prefixes.update(keys[:length] for length in range(1, len(keys)))

    def get_tags(self, keys: Keys) -> frozenset[Tag]:
        return self._tags_by_keys.get(keys, frozenset())

    def match_phrases(
        self, tokens: Sequence[Token], start: int
    ) -> Iterator[tuple[int, frozenset[Tag]]]:
        """Yield the end and the tags of each phrase at `start`.

        Only a correction ("no, wait") continues across a comma.
        """
        keys: Keys = ()
        has_comma = False
        for index in range(start, len(tokens)):
            boundary = tokens[index].boundary if index > start else Boundary.NONE
            if boundary == Boundary.SENTENCE:
                return
            has_comma |= boundary == Boundary.COMMA
            keys += (tokens[index].key,)
            tags = self.get_tags(keys)
            if tags := (tags & {Tag.STRONG_CORRECTION} if has_comma else tags):
                yield index + 1, tags
            if keys not in self._prefixes:
                return


def load_lexicon() -> PhraseIndex:
    entries_by_tag = {
        Tag(section_name): entries
        for path in sorted(DATA_DIRECTORY.glob("*.txt"))
        if path.name != "rewrites.txt"
        for section_name, entries in read_sections(path.name).items()
    }
    entries_by_tag[Tag.DISH] = read_dish_names()
    entries_by_tag[Tag.DISH_FORM] = read_sections("dishes/general.txt")[Tag.DISH_FORM]
    listed_phrases = [
        (tuple(split_keys(entry)), tag)
        for tag, entries in entries_by_tag.items()
        for entry in entries
    ]

    lexicon = PhraseIndex()
    for keys, tag in listed_phrases:
        lexicon.add_phrase(keys, tag)
    # A derived form never overrides a listed word: "tender" is not the singular of "tenders".
    derived_phrases = [
        (derived_keys, tag)
        for keys, tag in listed_phrases
        for derived_keys in _derive_forms(keys, tag)
        if WORD_CLASS_TAGS.isdisjoint(lexicon.get_tags(derived_keys))
    ]
    for keys, tag in derived_phrases:
        lexicon.add_phrase(keys, tag)
    return lexicon


def index_known_dishes(names: Iterable[str], lexicon: PhraseIndex) -> PhraseIndex:
    """Index the user's dishes, except one that is an ordinary word, such as "Special"."""
    index = PhraseIndex()
    for name in names:
        keys = tuple(split_keys(name))
        if keys and WORD_CLASS_TAGS.isdisjoint(lexicon.get_tags(keys)):
            index.add_phrase(keys, Tag.DISH)
    return index


def is_plural(word: str) -> bool:
    return word.endswith("s") and not word.endswith(("ss", "us"))


def _derive_forms(keys: Keys, tag: Tag) -> list[Keys]:
    word = keys[-1]
    if tag is Tag.VERB:
        stem = word.removesuffix("e")
        stems = (stem, stem + stem[-1])
        forms = [word + "s", word + "es", word[:-1] + "ied", word[:-1] + "ies"]
        forms += [stem + suffix for stem in stems for suffix in ("ed", "ing")]
    elif tag not in COUNTABLE_TAGS:
        forms = []
    elif is_plural(word):
        forms = [word[:-1], word[:-2]] if word.endswith(("oes", "hes")) else [word[:-1]]
    else:
        forms = [word[:-1] + "ies", word + "s"] if word.endswith("y") else [word + "s", word + "es"]
    return [(*keys[:-1], form) for form in forms]
