"""Pronunciations for any word or name written in Latin letters."""

import re
from itertools import product

from aftertaste.name_key import build_name_key
from aftertaste.transcription.letter_to_sound import (
    guess_english_phones,
    guess_loanword_phones,
    read_letter_rules,
)
from aftertaste.transcription.model_files import (
    FOOD_WORDS_PATH,
    LETTER_RULES_PATH,
    STOCK_DICTIONARY_PATH,
    read_dictionary,
)

MAX_VARIANT_COUNT = 4
SIBILANTS = frozenset({"S", "Z", "SH", "ZH", "CH", "JH"})
VOICELESS_CONSONANTS = frozenset({"P", "T", "K", "F", "TH"})
VOWEL_LETTERS = frozenset("aeiouy")
SMALL_NUMBERS = (
    "zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven",
    "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen", "nineteen",
)  # fmt: skip
TENS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
POSSESSIVE_PATTERN = re.compile(r"[a-z]['’]s$", re.IGNORECASE)
SPOKEN_ABBREVIATIONS = {"mr": "mister", "mrs": "missus", "st": "street", "bbq": "barbecue"}


def spell_number(digits: str) -> list[str]:
    """Read `digits` as in a name: "42" is "forty two", "101" is "one oh one"."""
    if len(digits) > 2:
        if digits[1:] == "00":
            return [*spell_number(digits[0]), "hundred"]
        return spell_number(digits[:-2]) + spell_number(digits[-2:])
    tens, units = divmod(int(digits), 10)
    if tens == 0 and len(digits) == 2:
        return ["oh", SMALL_NUMBERS[units]]
    if tens < 2:
        return [SMALL_NUMBERS[int(digits)]]
    return [TENS[tens - 2], SMALL_NUMBERS[units]] if units else [TENS[tens - 2]]


def split_spoken_words(name: str) -> list[str]:
    """Return the words said for `name`, leaving out those in scripts other than Latin."""
    words: list[str] = []
    for written_word in re.sub(r"[&+]", " and ", name).split():
        parts = re.findall(r"[a-z]+|[0-9]+", build_name_key(written_word))
        # A name key drops the apostrophe, but "Mo's" is not pronounced like "mos".
        if parts and POSSESSIVE_PATTERN.search(written_word):
            parts[-1] = f"{parts[-1].removesuffix('s')}'s"
        for part in parts:
            is_number = part.isdigit()
            words += spell_number(part) if is_number else [SPOKEN_ABBREVIATIONS.get(part, part)]
    return words


def append_s_suffix(phones: str) -> str:
    """Return `phones` with the plural or possessive ending."""
    last_phone = phones.split()[-1]
    if last_phone in SIBILANTS:
        return f"{phones} IH Z"
    return f"{phones} S" if last_phone in VOICELESS_CONSONANTS else f"{phones} Z"


class Pronouncer:
    def __init__(self) -> None:
        self._stock_words = read_dictionary(STOCK_DICTIONARY_PATH)
        self._food_words = read_dictionary(FOOD_WORDS_PATH)
        self._letter_rules = read_letter_rules(LETTER_RULES_PATH)

    def pronounce_name(self, name: str) -> list[str]:
        """Return up to MAX_VARIANT_COUNT phone strings for `name`, the likeliest first."""
        variants: list[tuple[str, ...]] = [()]
        for word in split_spoken_words(name):
            combinations = product(self.pronounce_word(word), variants)
            variants = [(*head, phones) for phones, head in combinations][:MAX_VARIANT_COUNT]
        return [" ".join(variant) for variant in variants if variant]

    def pronounce_word(self, word: str) -> list[str]:
        """Return the phone strings of the lowercase `word`: at least one if it has a letter."""
        variants = self._look_up_word(word)
        if word not in self._stock_words:
            variants += self._guess_word(word, has_entry=bool(variants))
        return list(dict.fromkeys(filter(None, variants)))

    def _look_up_word(self, word: str) -> list[str]:
        return [*self._food_words.get(word, ()), *self._stock_words.get(word, ())]

    def _guess_word(self, word: str, has_entry: bool) -> list[str]:
        """Guess even when the word has an entry, since many speakers read it as English."""
        stem_variants = self._look_up_word(word.removesuffix("s").removesuffix("'"))
        if word.endswith("s") and stem_variants:
            return [append_s_suffix(phones) for phones in stem_variants]
        letters = re.sub("[^a-z]", "", word)
        if VOWEL_LETTERS.isdisjoint(letters):
            return [" ".join(self._stock_words[letter][0] for letter in letters)]
        english_phones = guess_english_phones(letters, self._letter_rules)
        if has_entry:
            return [english_phones]
        # A final "s" may be a possessive, with or without its apostrophe.
        if letters.endswith("s"):
            return [english_phones, append_s_suffix(guess_loanword_phones(letters[:-1]))]
        return [english_phones, guess_loanword_phones(letters)]
