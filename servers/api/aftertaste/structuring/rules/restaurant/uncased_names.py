"""Finds a new restaurant's name without the help of capital letters, by trained weights."""

import math
from functools import cache

from aftertaste.structuring.rules.restaurant.span_features import list_span_features
from aftertaste.structuring.rules.text.transcript import Span, Transcript
from aftertaste.structuring.word_lists import DATA_DIRECTORY

WEIGHTS_PATH = DATA_DIRECTORY / "name_weights.tsv"
MIN_PROBABILITY = 0.65


@cache
def load_weights() -> dict[str, float]:
    rows = (line.split("\t") for line in WEIGHTS_PATH.read_text(encoding="utf-8").splitlines())
    return {feature: float(weight) for feature, weight in rows}


def find_uncased_name(transcript: Transcript, rating_spans: list[Span]) -> Span | None:
    """Return the most probable span, if the name probably overlaps it."""
    weights = load_weights()
    odds_by_span = {
        span: math.exp(sum(weights.get(feature, 0.0) for feature in features))
        for span, features in list_span_features(transcript, rating_spans)
    }
    if not odds_by_span:
        return None
    best = max(odds_by_span, key=lambda span: odds_by_span[span])
    overlapping_odds = sum(odds for span, odds in odds_by_span.items() if span.overlaps(best))
    # The outcome "no name" has the odds 1.
    probability = overlapping_odds / (1 + sum(odds_by_span.values()))
    return best if probability >= MIN_PROBABILITY else None
