"""Estimates the review model, mixes it with the general one and prunes the mixture."""

from collections.abc import Iterable, Sequence

import numpy as np

from speech_model.backoff_model import (
    ORDER,
    BackoffModel,
    Ngrams,
    NgramTable,
    Values,
    merge_ngrams,
    pack_ngrams,
)

# A sampled corpus repeats itself, so its counts overstate how much of real speech they cover.
MAX_OBSERVED_WEIGHT = 0.85
UNIGRAM_REVIEW_WEIGHT = 0.3
REVIEW_WEIGHT_RANGE = (0.1, 0.8)
MAX_NGRAM_COUNT_PER_ORDER = 250_000


def estimate_model(utterances: Iterable[Sequence[int]], start_id: int) -> BackoffModel:
    """Estimate a Witten-Bell model from word IDs that include the sentence markers."""
    word_ids = np.array([word_id for utterance in utterances for word_id in utterance])
    unigrams, counts = np.unique(word_ids, return_counts=True)
    model = BackoffModel([NgramTable(unigrams[:, None], counts / counts.sum())])
    for order in range(2, ORDER + 1):
        windows = np.lib.stride_tricks.sliding_window_view(word_ids, order)
        windows = windows[(windows[:, 1:] != start_id).all(axis=1)]
        _, rows, counts = np.unique(pack_ngrams(windows), return_index=True, return_counts=True)
        ngrams = windows[rows]
        _, histories = np.unique(pack_ngrams(ngrams[:, :-1]), return_inverse=True)
        token_counts = np.bincount(histories, counts)[histories]
        type_counts = np.bincount(histories)[histories]
        weights = MAX_OBSERVED_WEIGHT * token_counts / (token_counts + type_counts)
        lower_probabilities = model.get_conditional_probabilities(ngrams[:, 1:])
        model.set_table(
            ngrams, weights * counts / token_counts + (1 - weights) * lower_probabilities
        )
    return model


def mix_probabilities(review: BackoffModel, general: BackoffModel, ngrams: Ngrams) -> Values:
    """Interpolate the models, weighting each by how well it predicts the n-gram's history."""
    weights = np.full(len(ngrams), UNIGRAM_REVIEW_WEIGHT)
    if ngrams.shape[1] > 1:
        review_evidence = review.get_joint_probabilities(ngrams[:, :-1])
        general_evidence = general.get_joint_probabilities(ngrams[:, :-1])
        weights = (review_evidence / (review_evidence + general_evidence)).clip(
            *REVIEW_WEIGHT_RANGE
        )
    review_probabilities = review.get_conditional_probabilities(ngrams)
    general_probabilities = general.get_conditional_probabilities(ngrams)
    return weights * review_probabilities + (1 - weights) * general_probabilities


def select_ngrams(model: BackoffModel, ngrams: Ngrams, probabilities: Values) -> Ngrams:
    """Return the n-grams whose removal from `model` would add the most relative entropy."""
    estimates = model.get_backoff_estimates(ngrams)
    divergences = probabilities * np.log(probabilities / estimates) - probabilities + estimates
    losses = model.get_joint_probabilities(ngrams[:, :-1]) * divergences
    return ngrams[np.argsort(-losses, kind="stable")[:MAX_NGRAM_COUNT_PER_ORDER]]


def mix_models(
    review: BackoffModel, general: BackoffModel, general_ids: Sequence[int]
) -> BackoffModel:
    """Return the pruned mixture over the review model's words and `general_ids`."""
    unigrams = merge_ngrams(np.array(general_ids)[:, None], review.tables[0].ngrams)

    def build_mixture(higher_orders: list[Ngrams]) -> BackoffModel:
        model = BackoffModel([NgramTable(unigrams, mix_probabilities(review, general, unigrams))])
        for ngrams in higher_orders:
            model.set_table(ngrams, mix_probabilities(review, general, ngrams))
        return model

    candidates = []
    for review_table, general_table in zip(review.tables[1:], general.tables[1:], strict=True):
        ngrams = merge_ngrams(review_table.ngrams, general_table.ngrams)
        candidates.append(ngrams[np.isin(ngrams, unigrams).all(axis=1)])
    # The trie format needs both bigrams of every trigram.
    candidates[0] = merge_ngrams(candidates[0], candidates[1][:, :2], candidates[1][:, 1:])
    full_model = build_mixture(candidates)
    bigrams, trigrams = (
        select_ngrams(full_model, table.ngrams, table.probabilities)
        for table in full_model.tables[1:]
    )
    return build_mixture([merge_ngrams(bigrams, trigrams[:, :2], trigrams[:, 1:]), trigrams])
