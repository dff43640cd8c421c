import numpy as np
import pytest

from aftertaste.transcription.audio import SAMPLE_RATE, decode_audio
from aftertaste.transcription.features import FRAME_RATE, compute_mel_energies
from aftertaste.transcription.segmentation import (
    MAX_SEGMENT_FRAMES,
    PAUSE_MARGIN_FRAMES,
    compute_levels,
    detect_speech,
    split_segments,
)
from evaluation.speech.recordings import add_noise
from tests.support.recordings import (
    REVIEW_AUDIO,
    generate_hum,
    generate_noise,
    generate_noise_bursts,
    generate_silence,
)

SPEECH = decode_audio(REVIEW_AUDIO)


def get_speech_seconds(samples):
    return detect_speech(samples, compute_levels(compute_mel_energies(samples))).sum() / FRAME_RATE


def get_segment_lengths(levels):
    cepstra = np.zeros((len(levels), 13), np.float32)
    return [len(segment) for segment in split_segments(cepstra, levels, levels > 0)]


@pytest.mark.parametrize(
    "generate_sound", [generate_silence, generate_noise, generate_noise_bursts, generate_hum]
)
def test_sound_without_a_voice_is_not_speech(generate_sound):
    assert get_speech_seconds(generate_sound(3)) == 0


def test_empty_audio_is_not_speech():
    assert get_speech_seconds(generate_silence(0)) == 0


@pytest.mark.parametrize(
    "samples",
    [
        SPEECH // 100,
        add_noise(SPEECH, generate_noise(1), snr_decibels=10),
        np.concatenate([SPEECH, generate_noise(200) // 100]),
    ],
    ids=["quiet", "noisy", "followed by a long pause"],
)
def test_speech_is_found(samples):
    assert get_speech_seconds(samples) == pytest.approx(len(SPEECH) / SAMPLE_RATE, rel=0.25)


def test_cut_falls_in_the_pause():
    levels = np.full(MAX_SEGMENT_FRAMES + 300, 60.0)
    levels[590:610] = 20

    assert get_segment_lengths(levels)[0] == pytest.approx(600, abs=10)


def test_speech_without_pauses_is_cut_within_the_limit_and_kept_whole():
    lengths = get_segment_lengths(np.full(5000, 60.0))

    assert max(lengths) <= MAX_SEGMENT_FRAMES
    assert sum(lengths) == 5000


def test_long_pause_is_shortened():
    levels = np.concatenate([np.full(100, 60.0), np.zeros(3000), np.full(100, 60.0)])

    assert get_segment_lengths(levels) == [200 + 2 * PAUSE_MARGIN_FRAMES]
