"""Detects a single nearby voice by its pitch, which a crowd, clatter and wind do not have."""

import numpy as np

from aftertaste.transcription.audio import SAMPLE_RATE, Samples
from aftertaste.transcription.features import FRAMES_PER_BLOCK, FrameMask, split_frames

WINDOW_SAMPLE_COUNT = 640
FFT_SIZE = 1024
HARMONIC_RANGE_HERTZ = (90, 2000)
# Pitch periods in samples, from 400 Hz down to 67 Hz.
PITCH_LAGS = slice(40, 240)
MIN_PERIODICITY = 0.5


def detect_voicing(samples: Samples, is_candidate: FrameMask) -> FrameMask:
    """Mark the candidate frames whose autocorrelation has a strong peak at a pitch period."""
    frames = split_frames(samples, WINDOW_SAMPLE_COUNT)
    window = np.hanning(WINDOW_SAMPLE_COUNT).astype(np.float32)
    window_correlation = np.correlate(window, window, "full")[WINDOW_SAMPLE_COUNT - 1 :]
    lag_gains = window_correlation[0] / window_correlation[PITCH_LAGS]
    frequencies = np.fft.rfftfreq(FFT_SIZE, 1 / SAMPLE_RATE)
    is_in_range = (frequencies >= HARMONIC_RANGE_HERTZ[0]) & (
        frequencies <= HARMONIC_RANGE_HERTZ[1]
    )

    is_voiced = np.zeros_like(is_candidate)
    candidate_indices = np.flatnonzero(is_candidate)
    for start in range(0, len(candidate_indices), FRAMES_PER_BLOCK):
        indices = candidate_indices[start : start + FRAMES_PER_BLOCK]
        # Magnitudes instead of powers keep one resonance from looking periodic.
        magnitudes = np.abs(np.fft.rfft(frames[indices] * window, FFT_SIZE)) * is_in_range
        correlations = np.fft.irfft(magnitudes)
        peaks = (correlations[:, PITCH_LAGS] * lag_gains).max(axis=1)
        is_voiced[indices] = peaks > MIN_PERIODICITY * correlations[:, 0]
    return is_voiced
