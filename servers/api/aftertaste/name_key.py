"""The normalized form by which restaurant, dish and person names are compared."""

import unicodedata

APOSTROPHE_LETTERS = "ʻʼ"
EMOJI_VARIATION_SELECTORS = "\ufe0e\ufe0f"
# Latin letters whose accent is part of the code point, so that NFKD does not separate it.
LATIN_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ħ": "h", "ı": "i", "ß": "ss", "æ": "ae", "œ": "oe"}
)


def build_name_key(name: str) -> str:
    """Lowercase `name`, remove Latin accents and punctuation, and collapse spaces.

    Marks of other scripts are kept, because they distinguish words. A name without a letter or
    a digit keeps its lowercased self.
    """
    # Most names take this path, which matters for a context with thousands of dishes.
    if name.isascii() and name.replace(" ", "").isalnum():
        return " ".join(name.lower().split())

    kept_characters: list[str] = []
    for character in unicodedata.normalize("NFKD", name).lower().translate(LATIN_REPLACEMENTS):
        category = unicodedata.category(character)
        if category == "Pd" or character.isspace():
            kept_characters.append(" ")
        elif category.startswith("M") and character not in EMOJI_VARIATION_SELECTORS:
            if kept_characters and not kept_characters[-1].isascii():
                kept_characters.append(character)
        elif category.startswith(("L", "N")) and character not in APOSTROPHE_LETTERS:
            kept_characters.append(character)
    key = unicodedata.normalize("NFC", " ".join("".join(kept_characters).split()))
    return key or " ".join(name.lower().split())
