"""Turns samples into the mel cepstra that PocketSphinx's acoustic model was trained on.

The decoder can do this itself, but it normalizes each segment alone, pauses included, and its
cepstra cannot be adapted to the speaker. The constants are those of the model.
"""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from aftertaste.transcription.audio import SAMPLE_RATE, Samples

FRAME_RATE = 100
WINDOW_SAMPLE_COUNT = 410
FFT_SIZE = 512
PRE_EMPHASIS = 0.97
FILTER_COUNT = 25
FILTER_RANGE_HERTZ = (130, 6800)
CEPSTRUM_LENGTH = 13
LIFTER_LENGTH = 22
FRAMES_PER_BLOCK = 2000

# Digital silence lies far outside the training data, so each band gets a floor below its mean.
FLOOR_RATIO = 1e-6
MIN_ENERGY = 1e-4

# One row per 10 ms frame.
Frames = NDArray[np.float32]
FrameMask = NDArray[np.bool_]


def build_mel_filters() -> Frames:
    """Return triangular filters of unit area, one per column."""
    bin_width = SAMPLE_RATE / FFT_SIZE
    lowest, highest = np.log1p(np.array(FILTER_RANGE_HERTZ) / 700)
    edges = 700 * np.expm1(np.linspace(lowest, highest, FILTER_COUNT + 2))
    frequencies = np.arange(FFT_SIZE // 2 + 1) * bin_width
    filters = [
        np.interp(frequencies, corners, [0, 2 / (corners[2] - corners[0]), 0])
        for corners in sliding_window_view(np.round(edges / bin_width) * bin_width, 3)
    ]
    return np.column_stack(filters).astype(np.float32)


def split_frames(samples: Samples, window_length: int) -> Samples:
    """Return a view with the `window_length` samples from the start of each frame."""
    windows = sliding_window_view(np.pad(samples, (0, window_length)), window_length)
    return windows[:: SAMPLE_RATE // FRAME_RATE]


def compute_mel_energies(samples: Samples) -> Frames:
    """Return the energy in each mel band. Works in blocks to bound the memory in use."""
    frames = split_frames(samples, WINDOW_SAMPLE_COUNT + 1)
    window = np.hamming(WINDOW_SAMPLE_COUNT)
    filters = build_mel_filters()
    energies = []
    for start in range(0, len(frames), FRAMES_PER_BLOCK):
        block = frames[start : start + FRAMES_PER_BLOCK]
        spectra = np.fft.rfft((block[:, 1:] - PRE_EMPHASIS * block[:, :-1]) * window, FFT_SIZE)
        energies.append(np.abs(spectra) ** 2 @ filters)
    return np.concatenate(energies, dtype=np.float32) + np.float32(MIN_ENERGY)


def compute_cepstra(energies: Frames, is_speech: FrameMask) -> Frames:
    """Return liftered cepstra whose mean over the speech frames is zero."""
    indices = np.arange(CEPSTRUM_LENGTH)
    basis = np.cos(np.pi * np.outer(np.arange(FILTER_COUNT) + 0.5, indices) / FILTER_COUNT)
    basis /= np.linalg.norm(basis, axis=0)
    lifter = 1 + LIFTER_LENGTH / 2 * np.sin(np.pi * indices / LIFTER_LENGTH)
    floor = FLOOR_RATIO * energies[is_speech].mean(axis=0)
    cepstra: Frames = (np.log(energies + floor) @ basis * lifter).astype(np.float32)
    cepstra -= cepstra[is_speech].mean(axis=0)
    return cepstra
