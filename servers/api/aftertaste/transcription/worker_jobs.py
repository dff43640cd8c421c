"""The functions that run in worker processes. Each process loads its models once."""

import re
from collections.abc import Sequence
from functools import cache

from aftertaste.transcription.adaptation import SpeakerAdapter
from aftertaste.transcription.audio import decode_audio, encode_wav
from aftertaste.transcription.features import Frames, compute_cepstra, compute_mel_energies
from aftertaste.transcription.pronunciation import Pronouncer
from aftertaste.transcription.recognizer import (
    DecodingProfile,
    RecognizedWord,
    Recognizer,
    VocabularyEntry,
)
from aftertaste.transcription.segmentation import compute_levels, detect_speech, split_segments

# The language model supplies the article, which people often leave out.
LEADING_ARTICLE_PATTERN = re.compile(r"^the\s+", re.IGNORECASE)
# A shorter name would be heard in place of ordinary syllables.
MIN_NAME_PHONE_COUNT = 3

get_adapter = cache(SpeakerAdapter)
get_pronouncer = cache(Pronouncer)
get_recognizer = cache(Recognizer)


def load_models() -> None:
    get_adapter()
    get_pronouncer()
    get_recognizer()


def extract_segments(audio: bytes) -> list[Frames]:
    """Return the cepstra of each segment of speech in the MP4 file `audio`."""
    samples = decode_audio(audio)
    energies = compute_mel_energies(samples)
    levels = compute_levels(energies)
    is_speech = detect_speech(samples, levels)
    if not is_speech.any():
        return []
    cepstra = compute_cepstra(energies, is_speech)
    return split_segments(get_adapter().adapt_cepstra(cepstra, is_speech), levels, is_speech)


def pronounce_vocabulary(names: Sequence[str]) -> tuple[VocabularyEntry, ...]:
    """Return an entry for each distinct name that can be pronounced."""
    texts = dict.fromkeys(LEADING_ARTICLE_PATTERN.sub("", " ".join(name.split())) for name in names)
    entries = []
    for text in texts:
        variants = get_pronouncer().pronounce_name(text)
        if usable_variants := tuple(v for v in variants if len(v.split()) >= MIN_NAME_PHONE_COUNT):
            entries.append(VocabularyEntry(text, usable_variants))
    return tuple(entries)


def recognize_segment(
    cepstra: Frames, frame_offset: int, profile: DecodingProfile
) -> list[RecognizedWord]:
    recognizer = get_recognizer()
    recognizer.set_profile(profile)
    return recognizer.recognize_words(cepstra, frame_offset)


def clear_vocabulary() -> None:
    get_recognizer().set_profile(DecodingProfile())


def convert_speech_to_wav(audio: bytes) -> bytes | None:
    """Return the MP4 file `audio` as 16 kHz WAV, or None when it holds no speech."""
    samples = decode_audio(audio)
    has_speech = detect_speech(samples, compute_levels(compute_mel_energies(samples))).any()
    return encode_wav(samples) if has_speech else None
