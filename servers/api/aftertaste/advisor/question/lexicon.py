"""The word lists in `data/`, indexed for lookup."""

from enum import StrEnum, auto
from pathlib import Path

from aftertaste.advisor.question.spelling import find_closest, generate_base_forms, stem_word
from aftertaste.name_key import build_name_key
from aftertaste.structuring.word_lists import read_dish_names, read_sections

DATA_DIRECTORY = Path(__file__).parent / "data"


class Cue(StrEnum):
    """One element of a question's meaning. `data/cues.txt` lists the phrases of each."""

    PLACE = auto()
    WHERE = auto()
    ALTERNATIVE = auto()
    WHAT = auto()
    DISH = auto()
    ORDER = auto()
    EAT = auto()
    ADVICE = auto()
    SUGGESTION = auto()
    POSITIVE = auto()
    BEST = auto()
    NEGATIVE = auto()
    RETURN = auto()
    OPINION = auto()
    LAPSED = auto()
    VISITED = auto()
    PAST = auto()
    LAST = auto()
    RECENT = auto()
    WHEN = auto()
    COUNT = auto()
    MOST = auto()
    FREQUENT = auto()
    RATING = auto()
    TAKEAWAY = auto()
    DINE_IN = auto()
    IMPROVED = auto()
    DECLINED = auto()
    TREND = auto()
    CLOSED = auto()
    NEW = auto()
    WHO = auto()
    UNSUPPORTED = auto()
    NEGATION = auto()
    EXCLUSION = auto()
    CONJUNCTION = auto()
    # Consumes an idiom, so that its words give no other cue.
    FILLER = auto()


CUES_BY_PHRASE = {
    phrase: frozenset(Cue(name) for name in header.split())
    for header, phrases in read_sections(DATA_DIRECTORY / "cues.txt").items()
    for phrase in phrases
}
MAX_PHRASE_WORDS = max(len(phrase.split()) for phrase in CUES_BY_PHRASE)

GRAMMAR = read_sections(DATA_DIRECTORY / "grammar.txt")
ABBREVIATIONS = {entry.split()[0]: entry.split()[1] for entry in GRAMMAR["abbreviation"]}
MONTH_NAMES = GRAMMAR["month"]

# The words from which questions are built. A name made of these alone needs further evidence.
QUESTION_WORDS = frozenset(
    [*GRAMMAR["function"], *GRAMMAR["number"], *MONTH_NAMES]
    + [phrase for phrase in CUES_BY_PHRASE if " " not in phrase]
)
KNOWN_WORDS = QUESTION_WORDS.union(
    (word for phrase in CUES_BY_PHRASE for word in phrase.split()),
    *read_sections(DATA_DIRECTORY / "common_words.txt").values(),
)
# Question words come first, so that they win a tie between corrections.
_CORRECTIONS = sorted(KNOWN_WORDS, key=lambda word: (word not in QUESTION_WORDS, word))

# Maps the stem of a word such as "pasta" to the phrases that occur in the names of its dishes.
CATEGORY_PHRASES = {
    stem_word(name): phrases
    for header, phrases in read_sections(DATA_DIRECTORY / "categories.txt").items()
    for name in header.split()
}
_FOOD_NAMES = [
    [stem_word(word) for word in build_name_key(name).split()]
    for name in [*read_dish_names(), *read_sections("foods.txt")["food"]]
]
FOOD_STEMS = frozenset([*CATEGORY_PHRASES, *(stems[-1] for stems in _FOOD_NAMES)]) - {
    stem_word(word) for word in QUESTION_WORDS
}
# Two-word dishes, whose words may be everyday words on their own: "hot pot", "dim sum".
FOOD_STEM_PAIRS = frozenset(tuple(stems) for stems in _FOOD_NAMES if len(stems) == 2)


def is_food_word(word: str) -> bool:
    return word not in KNOWN_WORDS and stem_word(word) in FOOD_STEMS


def find_known_form(word: str) -> str | None:
    """Return the known word that `word` is, inflects or abbreviates."""
    if word in ABBREVIATIONS:
        return ABBREVIATIONS[word]
    if word[:1].isdecimal():
        return word
    if is_food_word(word):
        return None
    return next((form for form in generate_base_forms(word) if form in KNOWN_WORDS), None)


def correct_typo(word: str) -> str | None:
    """Return the known word of which `word`, or its base form, is a typo."""
    matches = (find_closest(form, _CORRECTIONS) for form in generate_base_forms(word))
    return next((match[0] for match in matches if match), None)
