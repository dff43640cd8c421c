"""Finds the speech in a recording and cuts it, at pauses, into segments that decode in parallel."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from aftertaste.transcription.audio import Samples
from aftertaste.transcription.features import FRAME_RATE, FrameMask, Frames
from aftertaste.transcription.voicing import detect_voicing

# The mel bands from about 200 to 2,700 Hz, where speech is strongest.
SPEECH_BANDS = slice(1, 16)
MIN_RISE_DECIBELS = 4
MAX_SPEECH_RANGE_DECIBELS = 35
MIN_RISE_RATIO = 0.3
VOICING_WINDOW_FRAMES = 4 * FRAME_RATE + 1
MIN_VOICED_RATIO = 0.02
SPEECH_MARGIN_FRAMES = 10
# Longer pauses are shortened to twice this margin, which still reads as the end of a sentence.
PAUSE_MARGIN_FRAMES = 30
PAUSE_WIDTH_FRAMES = 11
MIN_SEGMENT_FRAMES = 3 * FRAME_RATE
MAX_SEGMENT_FRAMES = 8 * FRAME_RATE


def compute_moving_average(values: Frames | FrameMask, width: int) -> Frames:
    """Average over a centered window of odd `width`, keeping the length of `values`."""
    windows = sliding_window_view(np.pad(values, width // 2, mode="edge"), width)
    averages: Frames = windows.mean(axis=1, dtype=np.float32)
    return averages


def compute_levels(energies: Frames) -> Frames:
    """Return the smoothed level of each frame in decibels."""
    levels: Frames = 10 * np.log10(compute_moving_average(energies[:, SPEECH_BANDS].sum(axis=1), 7))
    return levels


def widen_mask(mask: FrameMask, margin_frames: int) -> FrameMask:
    return compute_moving_average(mask, 2 * margin_frames + 1) > 0


def detect_speech(samples: Samples, levels: Frames) -> FrameMask:
    """Mark the frames that rise above the background near a voice, and a margin around them."""
    background_level, peak_level = np.percentile(levels, [10, 95])
    rise = max(MIN_RISE_DECIBELS, MIN_RISE_RATIO * (peak_level - background_level))
    is_loud = levels > max(background_level + rise, peak_level - MAX_SPEECH_RANGE_DECIBELS)
    voiced_ratios = compute_moving_average(detect_voicing(samples, is_loud), VOICING_WINDOW_FRAMES)
    return widen_mask(is_loud & (voiced_ratios >= MIN_VOICED_RATIO), SPEECH_MARGIN_FRAMES)


def split_segments(cepstra: Frames, levels: Frames, is_speech: FrameMask) -> list[Frames]:
    """Drop the middle of long pauses, then cut at the quietest point within each length limit."""
    is_kept = widen_mask(is_speech, PAUSE_MARGIN_FRAMES)
    pause_levels = compute_moving_average(levels[is_kept], PAUSE_WIDTH_FRAMES)
    frame_count = len(pause_levels)
    cut_indices = [0]
    while frame_count - cut_indices[-1] > MAX_SEGMENT_FRAMES:
        first_index = cut_indices[-1] + MIN_SEGMENT_FRAMES
        last_index = min(cut_indices[-1] + MAX_SEGMENT_FRAMES, frame_count - FRAME_RATE)
        cut_indices.append(first_index + int(pause_levels[first_index:last_index].argmin()))
    return np.split(cepstra[is_kept], cut_indices[1:])
