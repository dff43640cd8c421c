"""Builds the letter-to-sound rules, the language model and its dictionary."""

import tempfile
from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path

import numpy as np
from pocketsphinx import NGramModel

from aftertaste.transcription.model_files import (
    DICTIONARY_PATH,
    KNOWN_NAME_CLASS,
    LANGUAGE_MODEL_PATH,
    LETTER_RULES_PATH,
    STOCK_DICTIONARY_PATH,
    format_class_member,
    read_dictionary,
)
from aftertaste.transcription.pronunciation import Pronouncer
from speech_model.backoff_model import BackoffModel
from speech_model.corpus import generate_utterances
from speech_model.language_model import estimate_model, mix_models
from speech_model.letter_rules import train_letter_rules
from speech_model.stock_model import read_stock_model
from speech_model.word_classes import read_word_classes, read_word_file

EXCLUDED_WORDS_PATH = Path(__file__).parent / "excluded_words.txt"
GENERAL_VOCABULARY_SIZE = 20_000
NOTE_COUNT = 150_000
UTTERANCE_START = "<s>"
UTTERANCE_END = "</s>"
# Each of the user's names gets this fraction of its class's probability, however many there are.
KNOWN_NAME_SHARE = 1 / 50
# The dictionary needs an entry for a class token itself. No speech matches these phones.
CLASS_TOKEN_PHONES = "ZH OY ZH OY ZH OY ZH"

WordClasses = Mapping[str, Sequence[str]]


def write_letter_rules() -> None:
    rules = train_letter_rules(read_dictionary(STOCK_DICTIONARY_PATH))
    lines = [f"{context}\t{phones}\n" for context, phones in sorted(rules.items())]
    LETTER_RULES_PATH.write_text("".join(lines), encoding="utf-8")


def select_frequent_words(model: BackoffModel, words: Sequence[str]) -> list[str]:
    """Return the general vocabulary, in order of falling frequency."""
    excluded_words = set(read_word_file(EXCLUDED_WORDS_PATH))
    ranked_ids = np.argsort(-model.tables[0].probabilities, kind="stable")
    frequent_words = (words[word_id] for word_id in ranked_ids[:GENERAL_VOCABULARY_SIZE])
    return [word for word in frequent_words if word not in excluded_words]


def build_language_model() -> tuple[BackoffModel, list[str], WordClasses]:
    """Return the model, the word of each ID and the members of each class."""
    general_model, general_words = read_stock_model()
    frequent_words = select_frequent_words(general_model, general_words)
    classes = read_word_classes(frequent_words)
    word_ids = {word: word_id for word_id, word in enumerate(general_words)}
    utterances = (
        [word_ids.setdefault(w, len(word_ids)) for w in (UTTERANCE_START, *words, UTTERANCE_END)]
        for words in generate_utterances(NOTE_COUNT)
    )
    start_id = word_ids[UTTERANCE_START]
    review_model = estimate_model(utterances, start_id)
    # The general model gives the start marker no probability, which would discount its histories.
    general_unigrams = general_model.tables[0].probabilities
    general_unigrams[start_id] = general_unigrams[word_ids[UTTERANCE_END]]
    model = mix_models(review_model, general_model, [word_ids[word] for word in frequent_words])

    # The decoder gives each member the probability of its class token, so divide that here.
    shares = np.ones(len(word_ids))
    for token, members in classes.items():
        shares[word_ids[token]] = (
            KNOWN_NAME_SHARE if token == KNOWN_NAME_CLASS else 1 / len(members)
        )
    for table in model.tables:
        table.probabilities *= shares[table.ngrams[:, -1]]
    return model, list(word_ids), classes


def write_language_model(model: BackoffModel, words: Sequence[str]) -> None:
    with tempfile.TemporaryDirectory() as directory:
        arpa_path = Path(directory, "reviews.lm")
        model.write_arpa(arpa_path, words)
        NGramModel.readfile(str(arpa_path)).write(str(LANGUAGE_MODEL_PATH))


def format_dictionary_lines(words: Sequence[str], classes: WordClasses) -> Iterator[str]:
    pronouncer = Pronouncer()
    for word in sorted(set(words) - {UTTERANCE_START, UTTERANCE_END, *classes}):
        for index, phones in enumerate(pronouncer.pronounce_word(word)):
            yield f"{word}({index + 1}) {phones}\n" if index else f"{word} {phones}\n"
    for token, members in sorted(classes.items()):
        yield f"{token} {CLASS_TOKEN_PHONES}\n"
        for member in dict.fromkeys(members):
            for index, phones in enumerate(pronouncer.pronounce_name(member)):
                yield f"{format_class_member(token, member, index)} {phones}\n"


def main() -> None:
    write_letter_rules()
    model, words, classes = build_language_model()
    write_language_model(model, words)
    model_words = [words[word_id] for word_id in model.tables[0].ngrams[:, 0]]
    lines = format_dictionary_lines(model_words, classes)
    DICTIONARY_PATH.write_text("".join(lines), encoding="utf-8")
    print(f"N-grams per order: {[len(table.keys) for table in model.tables]}")


if __name__ == "__main__":
    main()
