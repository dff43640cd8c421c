import numpy as np
import pytest

from aftertaste.transcription.letter_to_sound import guess_english_phones
from aftertaste.transcription.model_files import CLASS_PREFIX, DICTIONARY_PATH, read_dictionary
from speech_model.corpus import generate_utterances
from speech_model.language_model import estimate_model, mix_models
from speech_model.letter_rules import train_letter_rules
from speech_model.word_classes import read_word_classes

START_ID = 0


def test_corpus_is_reproducible():
    assert list(generate_utterances(20)) == list(generate_utterances(20))


def test_committed_dictionary_covers_the_grammar():
    tokens = {token for utterance in generate_utterances(2000) for token in utterance}

    assert tokens <= read_dictionary(DICTIONARY_PATH).keys()


def test_every_class_of_the_grammar_is_defined():
    utterances = generate_utterances(2000)
    tokens = {token for words in utterances for token in words if token.startswith(CLASS_PREFIX)}

    assert tokens == read_word_classes([]).keys()


@pytest.mark.parametrize("history", [(0, 2), (2, 3), (4, 4)])
def test_mixed_probabilities_sum_to_one(history):
    review_model = estimate_model([[0, 2, 3, 1], [0, 2, 4, 1]], START_ID)
    general_model = estimate_model([[0, 5, 2, 1], [0, 3, 3, 5, 1]], START_ID)
    trigrams = np.array([[*history, word_id] for word_id in range(6)])

    model = mix_models(review_model, general_model, range(6))

    probabilities = model.get_conditional_probabilities(trigrams)
    assert probabilities.sum() == pytest.approx(1)


def test_letter_rules_learn_a_context():
    soft_words = {f"ci{letter}": [f"S IH {letter.upper()}"] for letter in "bdnpt"}
    hard_words = {f"ca{letter}": [f"K AE {letter.upper()}"] for letter in "bdmnpt"}

    rules = train_letter_rules(soft_words | hard_words | {"mam": ["M AE M"]})

    assert guess_english_phones("cim", rules) == "S IH M"
