"""Finds the speech in a recording and cuts it, at pauses, into segments that decode in parallel."""

import numpy as np

from aftertaste.transcription.features import FRAME_RATE, FrameMask, Frames, compute_moving_average

# The mel bands from about 200 to 2,700 Hz, where speech is strongest.
SPEECH_BANDS = slice(1, 16)
MIN_RISE_DECIBELS = 4
MAX_SPEECH_RANGE_DECIBELS = 35
MIN_RISE_RATIO = 0.3
MIN_LOUD_FRAME_COUNT = 15
SPEECH_MARGIN_FRAMES = 10
# Longer pauses are shortened to twice this margin, which still reads as the end of a sentence.
PAUSE_MARGIN_FRAMES = 30
PAUSE_WIDTH_FRAMES = 21
MIN_SEGMENT_FRAMES = 3 * FRAME_RATE
MAX_SEGMENT_FRAMES = 8 * FRAME_RATE


def compute_levels(energies: Frames) -> Frames:
    """Return the smoothed level of each frame in decibels."""
    levels: Frames = 10 * np.log10(compute_moving_average(energies[:, SPEECH_BANDS].sum(axis=1), 7))
    return levels


def widen_mask(mask: FrameMask, margin_frames: int) -> FrameMask:
    return compute_moving_average(mask, 2 * margin_frames + 1) > 0


def detect_speech(levels: Frames) -> FrameMask:
    """Mark the frames around those that rise above the background. Steady sound has none."""
    background_level, peak_level = np.percentile(levels, [10, 95])
    rise = max(MIN_RISE_DECIBELS, MIN_RISE_RATIO * (peak_level - background_level))
    is_loud = levels > max(background_level + rise, peak_level - MAX_SPEECH_RANGE_DECIBELS)
    if is_loud.sum() < MIN_LOUD_FRAME_COUNT:
        return np.zeros(len(levels), np.bool_)
    return widen_mask(is_loud, SPEECH_MARGIN_FRAMES)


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
