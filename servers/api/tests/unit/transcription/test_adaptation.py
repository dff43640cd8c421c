import numpy as np

from aftertaste.transcription.adaptation import SpeakerAdapter
from aftertaste.transcription.audio import decode_audio
from aftertaste.transcription.features import compute_cepstra, compute_mel_energies
from tests.support.recordings import REVIEW_AUDIO


def test_adaptation_reduces_a_distortion_of_the_cepstra():
    energies = compute_mel_energies(decode_audio(REVIEW_AUDIO))
    is_speech = np.ones(len(energies), np.bool_)
    cepstra = compute_cepstra(energies, is_speech)
    distorted_cepstra = 0.7 * cepstra + 2
    adapter = SpeakerAdapter()

    adapted = [adapter.adapt_cepstra(c, is_speech) for c in (cepstra, distorted_cepstra)]

    initial_distance = np.linalg.norm(cepstra - distorted_cepstra)
    assert np.linalg.norm(adapted[0] - adapted[1]) < 0.8 * initial_distance
