"""Reads the general English trigram model that PocketSphinx ships.

PocketSphinx can score an n-gram but cannot list them, and its ARPA export crashes on this model.
The binary format is a trie keyed by the newest word first (lm_trie.c in its source). What is read
here is compared with PocketSphinx's own scores.
"""

import io
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from pocketsphinx import NGramModel, get_model_path

from speech_model.backoff_model import BackoffModel, NgramTable, Values

STOCK_MODEL_PATH = Path(get_model_path("en-us/en-us.lm.bin"))
HEADER = b"Trie Language Model\x03"
LOG_BASE = 1.0001
QUANTIZATION_BITS = 16
UNIGRAM_TYPE = np.dtype([("probability", "<f4"), ("backoff", "<f4"), ("first_child", "<u4")])
VERIFICATION_STEP = 1000


def read_array(stream: io.BytesIO, data_type: np.dtype | str, count: int) -> np.ndarray:
    return np.frombuffer(stream.read(np.dtype(data_type).itemsize * count), data_type)


def read_bit_fields(stream: io.BytesIO, count: int, widths: list[int]) -> list[NDArray[np.int64]]:
    """Read `count` + 1 packed records and return one array per field of the given bit width."""
    bit_count = (count + 1) * sum(widths)
    packed_bytes = read_array(stream, "u1", (bit_count + 7) // 8 + 8)
    bits = np.unpackbits(packed_bytes, count=bit_count, bitorder="little").reshape(count + 1, -1)
    fields = np.split(bits, np.cumsum(widths)[:-1], axis=1)
    return [field @ (1 << np.arange(field.shape[1])) for field in fields]


def get_parent_rows(first_children: NDArray[np.int64]) -> NDArray[np.int64]:
    return np.repeat(np.arange(len(first_children) - 1), np.diff(first_children))


def convert_to_linear(logarithms: np.ndarray) -> Values:
    values: Values = np.power(LOG_BASE, logarithms, dtype=np.float64)
    return values


def read_stock_model() -> tuple[BackoffModel, list[str]]:
    """Return the model and its words, indexed by word ID."""
    stream = io.BytesIO(STOCK_MODEL_PATH.read_bytes().removeprefix(HEADER))
    word_count, bigram_count, trigram_count, _ = read_array(stream, "<u4", 4).tolist()
    bins = convert_to_linear(read_array(stream, "<f4", 3 << QUANTIZATION_BITS)).reshape(3, -1)
    unigrams = read_array(stream, UNIGRAM_TYPE, word_count + 1)
    word_bits = word_count.bit_length()
    bigram_widths = [word_bits, QUANTIZATION_BITS, QUANTIZATION_BITS, trigram_count.bit_length()]
    bigram_fields = read_bit_fields(stream, bigram_count, bigram_widths)
    trigram_fields = read_bit_fields(stream, trigram_count, [word_bits, QUANTIZATION_BITS])
    words = stream.read()[4:].decode().split("\0")[:word_count]

    # The header's counts exceed the number of records in use.
    parents = get_parent_rows(unigrams["first_child"].astype(np.int64))
    word_ids, backoff_bins, probability_bins = (f[: len(parents)] for f in bigram_fields[:3])
    bigrams = np.column_stack([word_ids, parents])
    bigram_table = NgramTable(bigrams, bins[0][probability_bins], bins[1][backoff_bins])

    parents = get_parent_rows(bigram_fields[3][: len(bigrams) + 1])
    word_ids, probability_bins = (field[: len(parents)] for field in trigram_fields)
    trigrams = np.column_stack([word_ids, bigrams[parents]])

    unigram_table = NgramTable(
        np.arange(word_count)[:, None],
        convert_to_linear(unigrams["probability"][:-1]),
        convert_to_linear(unigrams["backoff"][:-1]),
    )
    model = BackoffModel(
        [unigram_table, bigram_table, NgramTable(trigrams, bins[2][probability_bins])]
    )
    verify_model(model, words)
    return model, words


def verify_model(model: BackoffModel, words: list[str]) -> None:
    """Compare listed trigrams, and reversed ones that back off, with PocketSphinx's scores."""
    reference = NGramModel.readfile(str(STOCK_MODEL_PATH))
    listed_trigrams = model.tables[-1].ngrams[::VERIFICATION_STEP]
    trigrams = np.concatenate([listed_trigrams, listed_trigrams[:, ::-1]])
    scores = [reference.prob([words[word_id] for word_id in row[::-1]]) for row in trigrams]
    np.testing.assert_allclose(
        model.get_conditional_probabilities(trigrams),
        convert_to_linear(np.array(scores)),
        rtol=0.01,
        atol=1e-12,
    )
