"""The files of the speech model, and the spelling of the word classes in them.

A word class is one token of the language model. Its members are alternative pronunciations of
that token, such as `$dish(pad_thai:0)`, so they share its n-gram probabilities.
"""

from pathlib import Path

from pocketsphinx import get_model_path

MODEL_DIRECTORY = Path(__file__).parent / "model"
# A source file, not generated.
FOOD_WORDS_PATH = MODEL_DIRECTORY / "food_words.dict"
# Written by `python -m speech_model`.
LANGUAGE_MODEL_PATH = MODEL_DIRECTORY / "reviews.lm.bin"
DICTIONARY_PATH = MODEL_DIRECTORY / "reviews.dict"
LETTER_RULES_PATH = MODEL_DIRECTORY / "letter_rules.tsv"
STOCK_DICTIONARY_PATH = Path(get_model_path("en-us/cmudict-en-us.dict"))

CLASS_PREFIX = "$"
# The class that is empty in the files and holds one request's vocabulary in a decoder.
KNOWN_NAME_CLASS = "$known_name"
# The classes whose members are proper names begin with this.
PROPER_NAME_PREFIX = "$name_"


def format_class_member(class_token: str, text: str, variant_index: int) -> str:
    return f"{class_token}({text.replace(' ', '_')}:{variant_index})"


def parse_dictionary_word(dictionary_word: str) -> tuple[str, str]:
    """Return the class token ("" for a plain word) and the text of `dictionary_word`."""
    token, _, variant = dictionary_word.partition("(")
    if token.startswith(CLASS_PREFIX):
        return token, variant.partition(":")[0].replace("_", " ")
    return "", token


def read_dictionary(path: Path) -> dict[str, tuple[str, ...]]:
    """Map each word of a pronunciation dictionary to its space-separated phone strings."""
    pronunciations: dict[str, tuple[str, ...]] = {}
    with path.open(encoding="utf-8") as lines:
        for line in lines:
            dictionary_word, phones = line.strip().split(maxsplit=1)
            word = dictionary_word.partition("(")[0]
            pronunciations[word] = (*pronunciations.get(word, ()), phones)
    return pronunciations
