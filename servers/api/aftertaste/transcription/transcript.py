"""Formats recognized words as readable text: sentences, commas and the user's spellings."""

from collections.abc import Sequence
from dataclasses import replace

from aftertaste.name_key import build_name_key
from aftertaste.transcription.recognizer import RecognizedWord

COMMA_PAUSE_FRAMES = 6
SENTENCE_PAUSE_FRAMES = 45
MAX_NAME_WORD_COUNT = 6
# A pause after one of these words is a hesitation, not the end of a clause.
CONTINUATION_WORDS = frozenset({
    "a", "an", "the", "my", "our", "their", "your", "and", "but", "or", "because", "at", "from",
    "to", "of", "with", "was", "were", "is", "are", "had", "i", "we", "they", "very", "really",
    "pretty", "quite", "wasn't", "weren't", "didn't", "don't", "skip",
})  # fmt: skip
CAPITALIZED_WORDS = frozenset({
    "i", "i'd", "i'll", "i'm", "i've",
    "monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday",
})  # fmt: skip
HESITATIONS = frozenset({"um", "uh", "er", "ah", "mm"})
NUMBER_HOMOPHONES = {"won": "one", "to": "two", "too": "two", "for": "four"}


def respell_names(words: Sequence[RecognizedWord], names: Sequence[str]) -> list[RecognizedWord]:
    """Merge each run of words that equals one of `names`, by name key, into that name."""
    names_by_key = {build_name_key(name): " ".join(name.split()) for name in names}
    word_keys = [build_name_key(word.text) for word in words]
    respelled_words = []
    start = 0
    while start < len(words):
        word, next_start = words[start], start + 1
        for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1):
            if name := names_by_key.get(" ".join(word_keys[start:end])):
                word, next_start = replace(word, text=name, end_frame=words[end - 1].end_frame), end
        respelled_words.append(word)
        start = next_start
    return respelled_words


def choose_punctuation(text: str, pause_frames: int) -> str:
    if pause_frames < COMMA_PAUSE_FRAMES or text in CONTINUATION_WORDS:
        return ""
    return "," if pause_frames < SENTENCE_PAUSE_FRAMES else "."


def format_transcript(recognized_words: Sequence[RecognizedWord], names: Sequence[str]) -> str:
    spoken_words = [word for word in recognized_words if word.text not in HESITATIONS]
    words = respell_names(spoken_words, names)
    parts = []
    punctuation = "."
    for word, next_word in zip(words, [*words[1:], None], strict=False):
        text = word.text
        if next_word and next_word.text.lower() == "stars":
            text = NUMBER_HOMOPHONES.get(text, text)
        is_capitalized = punctuation == "." or text in CAPITALIZED_WORDS
        if next_word:
            punctuation = choose_punctuation(text, next_word.start_frame - word.end_frame)
        else:
            punctuation = "."
        parts.append((text[0].upper() + text[1:] if is_capitalized else text) + punctuation)
    return " ".join(parts)
