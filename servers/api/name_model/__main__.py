"""Rewrites `name_weights.tsv`: a softmax over the spans of each note, fitted with AdaGrad."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import count

import numpy as np
from numpy.typing import NDArray

from aftertaste.structuring.rules.ratings.mentions import find_rating_mentions
from aftertaste.structuring.rules.restaurant.span_features import list_span_features
from aftertaste.structuring.rules.restaurant.uncased_names import WEIGHTS_PATH
from aftertaste.structuring.rules.text.lexicon import PhraseIndex, load_lexicon
from aftertaste.structuring.rules.text.tokenizer import split_keys
from aftertaste.structuring.rules.text.transcript import Span, Transcript
from evaluation.review_case import ReviewCase
from evaluation.text.cases import load_spoken_cases
from name_model.corpus import NoteGenerator, TrainingNote

SEED = 1
NOTE_COUNT = 16_000
EPOCH_COUNT = 3
LEARNING_RATE = 0.12
INITIAL_SQUARED_GRADIENT = 0.3
MIN_SAVED_WEIGHT = 0.12


@dataclass(frozen=True)
class Example:
    """`feature_ids` holds the features of all spans in order, `feature_counts[i]` for span i."""

    feature_ids: NDArray[np.int32]
    feature_counts: NDArray[np.int32]
    name_index: int | None


def build_example(note: TrainingNote, lexicon: PhraseIndex, ids: dict[str, int]) -> Example | None:
    """Return None if the note has no spans, or if its name is not among them."""
    transcript = Transcript(f"{note.prefix} {note.name} {note.suffix}", lexicon)
    rating_spans = [mention.span for mention in find_rating_mentions(transcript)]
    features_by_span = dict(list_span_features(transcript, rating_spans))
    start = len(split_keys(note.prefix))
    name_span = Span(start, start + len(split_keys(note.name)))
    if not features_by_span or (note.name and name_span not in features_by_span):
        return None
    feature_lists = features_by_span.values()
    return Example(
        np.array([ids[feature] for features in feature_lists for feature in features], np.int32),
        np.array([len(features) for features in feature_lists], np.int32),
        list(features_by_span).index(name_span) if note.name else None,
    )


def compute_gradient(example: Example, weights: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return the gradient of the log loss. The outcome "no name" has the fixed score 0."""
    offsets = np.cumsum(example.feature_counts) - example.feature_counts
    odds = np.exp(np.add.reduceat(weights[example.feature_ids], offsets))
    errors = odds / (1 + odds.sum())
    if example.name_index is not None:
        errors[example.name_index] -= 1
    feature_errors = np.repeat(errors, example.feature_counts)
    return np.asarray(np.bincount(example.feature_ids, feature_errors, len(weights)), np.float64)


def train_weights(cases: Sequence[ReviewCase]) -> dict[str, float]:
    lexicon = load_lexicon()
    ids: dict[str, int] = defaultdict(count().__next__)
    notes = NoteGenerator(cases, SEED).generate_notes(NOTE_COUNT)
    examples = [example for note in notes if (example := build_example(note, lexicon, ids))]
    weights = np.zeros(len(ids))
    squared_gradients = np.full(len(ids), INITIAL_SQUARED_GRADIENT)
    for example in examples * EPOCH_COUNT:
        gradient = compute_gradient(example, weights)
        squared_gradients += gradient**2
        weights -= LEARNING_RATE * gradient / np.sqrt(squared_gradients)
    return {feature: float(weights[index]) for feature, index in ids.items()}


def write_weights(weights: dict[str, float]) -> None:
    lines = [
        f"{feature}\t{weight:.2f}\n"
        for feature, weight in sorted(weights.items())
        if abs(weight) >= MIN_SAVED_WEIGHT
    ]
    WEIGHTS_PATH.write_text("".join(lines), encoding="utf-8")


if __name__ == "__main__":
    write_weights(train_weights(load_spoken_cases("tuning")))
