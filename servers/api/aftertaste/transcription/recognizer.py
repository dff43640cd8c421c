"""A PocketSphinx decoder with the review language model and a replaceable vocabulary."""

from dataclasses import dataclass
from string import capwords

from pocketsphinx import Decoder, Segment

from aftertaste.transcription.features import Frames
from aftertaste.transcription.model_files import (
    DICTIONARY_PATH,
    KNOWN_NAME_CLASS,
    LANGUAGE_MODEL_PATH,
    PROPER_NAME_PREFIX,
    format_class_member,
    parse_dictionary_word,
)

# The flat second pass adds half to the time for little gain, and wider beams double it for none.
SEARCH_OPTIONS = {"fwdflat": False, "topn": 6}
# The phone models and the word ends that stay active in a frame. They bound the cost of noise.
SEARCH_LIMITS = {"maxhmmpf": 2000, "maxwpf": 15}
FAST_SEARCH_LIMITS = {"maxhmmpf": 800, "maxwpf": 8}
FILLER_PREFIXES = ("<", "[")


@dataclass(frozen=True)
class VocabularyEntry:
    text: str
    pronunciations: tuple[str, ...]


@dataclass(frozen=True)
class DecodingProfile:
    """The state of a decoder that belongs to one request."""

    vocabulary: tuple[VocabularyEntry, ...] = ()
    is_fast: bool = False


@dataclass(frozen=True)
class RecognizedWord:
    """A word or a whole name. Frames count from the start of the recording's first segment."""

    text: str
    start_frame: int
    end_frame: int


class Recognizer:
    def __init__(self) -> None:
        # Lower log levels would print the user's words.
        self._decoder = Decoder(
            lm=str(LANGUAGE_MODEL_PATH),
            dict=str(DICTIONARY_PATH),
            loglevel="FATAL",
            **SEARCH_OPTIONS,
            **SEARCH_LIMITS,
        )
        # The cepstra arrive normalized. The acoustic model overrides a constructor argument.
        self._decoder.config["cmn"] = "none"
        self._decoder.reinit_feat()
        self._profile = DecodingProfile()

    def set_profile(self, profile: DecodingProfile) -> None:
        if profile == self._profile:
            return
        if self._profile.vocabulary or profile.is_fast != self._profile.is_fast:
            for name, limit in (FAST_SEARCH_LIMITS if profile.is_fast else SEARCH_LIMITS).items():
                self._decoder.config[name] = limit
            # Reloading is the only way to remove words. It also applies the search limits.
            self._decoder.load_dict(str(DICTIONARY_PATH))
        self._profile = profile
        # The language model keeps every added spelling, so members are numbered, not named.
        members = [
            (format_class_member(KNOWN_NAME_CLASS, str(entry_index), variant_index), phones)
            for entry_index, entry in enumerate(profile.vocabulary)
            for variant_index, phones in enumerate(entry.pronunciations)
        ]
        for position, (word, phones) in enumerate(members, 1):
            self._decoder.add_word(word, phones, update=position == len(members))

    def recognize_words(self, cepstra: Frames, frame_offset: int) -> list[RecognizedWord]:
        self._decoder.start_utt()
        self._decoder.process_cep(cepstra.tobytes(), full_utt=True)
        self._decoder.end_utt()
        words = (
            self._convert_word(segment, frame_offset)
            for segment in self._decoder.seg() or ()
            if not segment.word.startswith(FILLER_PREFIXES)
        )
        return [word for word in words if word.text]

    def _convert_word(self, segment: Segment, frame_offset: int) -> RecognizedWord:
        class_token, text = parse_dictionary_word(segment.word)
        if class_token == KNOWN_NAME_CLASS and text:
            text = self._profile.vocabulary[int(text)].text
        elif class_token.startswith(PROPER_NAME_PREFIX):
            text = capwords(text)
        return RecognizedWord(
            text=text,
            start_frame=frame_offset + segment.start_frame,
            end_frame=frame_offset + segment.end_frame + 1,
        )
