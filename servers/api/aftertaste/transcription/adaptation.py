"""Adapts a recording to the acoustic model, which offsets the voice, microphone and room.

This is feature-space maximum likelihood linear regression (Gales, 1998): one affine transform of
the cepstra. It is estimated against the model's phone codebooks, so it needs no first decoding.
"""

from pathlib import Path

import numpy as np
from pocketsphinx import get_model_path

from aftertaste.transcription.features import CEPSTRUM_LENGTH, FrameMask, Frames

# Phone, stream (cepstra, deltas, second deltas), Gaussian, coefficient.
CODEBOOK_SHAPE = (42, 3, 128, CEPSTRUM_LENGTH)
PHONE_COUNT, STREAM_COUNT = CODEBOOK_SHAPE[:2]
# A few Gaussians of the model are untrained and have no variance.
MIN_VARIANCE = 0.01
MAX_FRAME_COUNT = 600
ITERATION_COUNT = 2
ROW_PASS_COUNT = 3
# The identity transform weighs as much as this many frames, which protects short recordings.
PRIOR_FRAME_COUNT = 100
# Exponentials of smaller values are denormal numbers, which are slow.
MIN_LOG_RATIO = -30


def read_gaussian_parameters(file_name: str) -> Frames:
    """Read a Sphinx parameter file, whose values come last but for a 4-byte checksum."""
    content = Path(get_model_path(f"en-us/en-us/{file_name}")).read_bytes()
    values = np.frombuffer(content[-4 * (int(np.prod(CODEBOOK_SHAPE)) + 1) : -4], np.float32)
    by_stream = values.reshape(CODEBOOK_SHAPE).swapaxes(0, 1)
    return by_stream.reshape(STREAM_COUNT, -1, CEPSTRUM_LENGTH)


def compute_streams(cepstra: Frames, frame_indices: np.ndarray) -> Frames:
    """Return the decoder's three feature streams at `frame_indices`, each with a bias column."""

    def get_frames(offset: int) -> Frames:
        return cepstra.take(frame_indices + offset, axis=0, mode="clip")

    deltas = get_frames(2) - get_frames(-2)
    second_deltas = get_frames(3) - get_frames(-1) - get_frames(1) + get_frames(-3)
    streams = np.pad(np.stack([get_frames(0), deltas, second_deltas]), ((0, 0), (0, 0), (0, 1)))
    streams[0, :, -1] = 1
    return streams


def normalize_scores(log_scores: Frames) -> tuple[Frames, Frames]:
    """Return the softmax and the log-sum-exp over the last axis. Overwrites `log_scores`."""
    maxima = log_scores.max(axis=-1, keepdims=True)
    log_scores -= maxima
    scores = np.exp(log_scores.clip(MIN_LOG_RATIO, out=log_scores), out=log_scores)
    totals = scores.sum(axis=-1, keepdims=True)
    scores /= totals
    return scores, (maxima + np.log(totals))[..., 0]


def update_rows(
    transform: np.ndarray, quadratic_terms: np.ndarray, linear_terms: np.ndarray, count: int
) -> None:
    """Maximize the likelihood of `count` vectors over each row of `transform` in turn."""
    inverses = np.linalg.inv(quadratic_terms)
    for row in list(range(CEPSTRUM_LENGTH)) * ROW_PASS_COUNT:
        cofactors = np.append(np.linalg.inv(transform[:, :-1])[:, row], 0)
        projection = cofactors @ inverses[row]
        quadratic, linear = projection @ cofactors, projection @ linear_terms[row]
        step = (np.sqrt(linear**2 + 4 * quadratic * count) - linear) / (2 * quadratic)
        transform[row] = inverses[row] @ (step * cofactors + linear_terms[row])


class SpeakerAdapter:
    def __init__(self) -> None:
        means = read_gaussian_parameters("means")
        variances = read_gaussian_parameters("variances")
        is_trained = variances.min(axis=-1) >= MIN_VARIANCE
        variances = variances.clip(MIN_VARIANCE)
        # Each Gaussian's log density is linear in (x, -x^2 / 2), with these coefficients.
        self._coefficients = np.concatenate([means / variances, 1 / variances], axis=-1)
        constants = -0.5 * (np.log(variances) + means**2 / variances).sum(axis=-1)
        self._constants = np.where(is_trained, constants, -np.inf)[:, None, :]

    def adapt_cepstra(self, cepstra: Frames, is_speech: FrameMask) -> Frames:
        speech_indices = np.flatnonzero(is_speech)
        step = max(2, -(-len(speech_indices) // MAX_FRAME_COUNT))
        streams = compute_streams(cepstra, speech_indices[::step])
        frame_count = streams.shape[1]
        identity = np.eye(CEPSTRUM_LENGTH, CEPSTRUM_LENGTH + 1)
        transform = identity.copy()
        for _ in range(ITERATION_COUNT):
            expectations = self._compute_expectations(streams @ transform.T.astype(np.float32))
            scaled_means, precisions = np.split(expectations.astype(np.float64), 2, axis=-1)
            quadratic_terms = np.einsum("sfi,sfj,sfk->ijk", precisions, streams, streams)
            linear_terms = np.einsum("sfi,sfj->ij", scaled_means, streams)
            priors = quadratic_terms * np.eye(CEPSTRUM_LENGTH + 1) * PRIOR_FRAME_COUNT / frame_count
            linear_terms += np.einsum("ijk,ik->ij", priors, identity)
            update_rows(
                transform, quadratic_terms + priors, linear_terms, STREAM_COUNT * frame_count
            )
        adapted_cepstra: Frames = (cepstra @ transform[:, :-1].T + transform[:, -1]).astype(
            np.float32
        )
        return adapted_cepstra

    def _compute_expectations(self, streams: Frames) -> Frames:
        """Return each frame's Gaussian coefficients, averaged by posterior probability."""
        terms = np.concatenate([streams, -0.5 * streams**2], axis=-1)
        log_densities = terms @ self._coefficients.swapaxes(1, 2)
        log_densities += self._constants
        by_phone = log_densities.reshape(*streams.shape[:2], PHONE_COUNT, -1)
        posteriors, stream_scores = normalize_scores(by_phone)
        phone_posteriors, _ = normalize_scores(stream_scores.sum(axis=0))
        posteriors *= phone_posteriors[:, :, None]
        expectations: Frames = posteriors.reshape(log_densities.shape) @ self._coefficients
        return expectations
