"""The training of the weights that find a name without capitals."""

from collections import defaultdict
from itertools import count

import numpy as np

from aftertaste.structuring.rules.text.lexicon import load_lexicon
from name_model.__main__ import build_example, compute_gradient
from name_model.corpus import TrainingNote


def test_gradient_favors_the_features_of_the_name():
    ids = defaultdict(count().__next__)
    note = TrainingNote("lunch at", "velvet heron", "the soup was good")
    example = build_example(note, load_lexicon(), ids)

    gradient = compute_gradient(example, np.zeros(len(ids)))

    assert gradient[ids["last word heron"]] < 0 < gradient[ids["last word soup"]]
