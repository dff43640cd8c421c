"""A trigram backoff model held in sorted arrays, so that millions of n-grams are looked up at once.

An n-gram is a row of word IDs, oldest word first.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

ORDER = 3
WORD_ID_BITS = 20
MIN_PROBABILITY = 1e-12

Ngrams = NDArray[np.int64]
Values = NDArray[np.float64]


def pack_ngrams(ngrams: Ngrams) -> NDArray[np.int64]:
    """Return one integer per row, in the same order as the rows."""
    keys = np.zeros(len(ngrams), np.int64)
    for column in ngrams.T:
        keys = keys << WORD_ID_BITS | column
    return keys


def merge_ngrams(*ngram_arrays: Ngrams) -> Ngrams:
    """Return the sorted union of the rows of `ngram_arrays`."""
    ngrams = np.concatenate(ngram_arrays)
    return ngrams[np.unique(pack_ngrams(ngrams), return_index=True)[1]]


class NgramTable:
    """The n-grams of one order, with linear probabilities and backoff weights."""

    def __init__(self, ngrams: Ngrams, probabilities: Values, backoffs: Values | None = None):
        row_order = np.argsort(pack_ngrams(ngrams))
        self.ngrams = ngrams[row_order]
        self.keys = pack_ngrams(self.ngrams)
        self.probabilities = probabilities[row_order]
        self.backoffs = np.ones(len(ngrams)) if backoffs is None else backoffs[row_order]

    def find_rows(self, ngrams: Ngrams) -> tuple[NDArray[np.intp], NDArray[np.bool_]]:
        """Return each n-gram's row index, and whether the table holds the n-gram at all."""
        keys = pack_ngrams(ngrams)
        rows = np.searchsorted(self.keys, keys).clip(max=len(self.keys) - 1)
        return rows, self.keys[rows] == keys


@dataclass
class BackoffModel:
    tables: list[NgramTable]

    def get_conditional_probabilities(self, ngrams: Ngrams) -> Values:
        """Return the probability of each row's last word given its other words."""
        table = self.tables[ngrams.shape[1] - 1]
        rows, is_listed = table.find_rows(ngrams)
        if ngrams.shape[1] == 1:
            return np.where(is_listed, table.probabilities[rows], MIN_PROBABILITY)
        return np.where(is_listed, table.probabilities[rows], self.get_backoff_estimates(ngrams))

    def get_backoff_estimates(self, ngrams: Ngrams) -> Values:
        """Return the probabilities that `ngrams` would have if they were not listed."""
        history_table = self.tables[ngrams.shape[1] - 2]
        rows, is_listed = history_table.find_rows(ngrams[:, :-1])
        backoffs = np.where(is_listed, history_table.backoffs[rows], 1.0)
        return backoffs * self.get_conditional_probabilities(ngrams[:, 1:])

    def get_joint_probabilities(self, ngrams: Ngrams) -> Values:
        probabilities = np.ones(len(ngrams))
        for length in range(1, ngrams.shape[1] + 1):
            probabilities *= self.get_conditional_probabilities(ngrams[:, :length])
        return probabilities

    def set_table(self, ngrams: Ngrams, probabilities: Values) -> None:
        """Make `ngrams` the highest order, and renormalize the backoff weights below it."""
        history_table = self.tables[ngrams.shape[1] - 2]
        rows, _ = history_table.find_rows(ngrams[:, :-1])
        lower_probabilities = self.get_conditional_probabilities(ngrams[:, 1:])
        row_count = len(history_table.keys)
        unlisted_mass = 1 - np.bincount(rows, probabilities, row_count)
        lower_unlisted_mass = 1 - np.bincount(rows, lower_probabilities, row_count)
        history_table.backoffs = unlisted_mass.clip(1e-4) / lower_unlisted_mass.clip(1e-4)
        self.tables[ngrams.shape[1] - 1 :] = [NgramTable(ngrams, probabilities)]

    def write_arpa(self, path: Path, words: Sequence[str]) -> None:
        lines = ["\\data\\"]
        lines += [f"ngram {n}={len(table.keys)}" for n, table in enumerate(self.tables, 1)]
        for order, table in enumerate(self.tables, 1):
            lines += ["", f"\\{order}-grams:"]
            columns = (table.ngrams, np.log10(table.probabilities), np.log10(table.backoffs))
            for ngram, probability, backoff in zip(*(c.tolist() for c in columns), strict=True):
                line = f"{probability:.3f} {' '.join(words[word_id] for word_id in ngram)}"
                lines.append(f"{line} {backoff:.3f}" if order < ORDER else line)
        path.write_text("\n".join([*lines, "", "\\end\\", ""]), encoding="utf-8")
