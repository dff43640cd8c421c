"""Speech recognition inside a worker process."""

from functools import cache

from pocketsphinx import Decoder

from aftertaste.transcription.audio import decode_audio


@cache
def get_decoder() -> Decoder:
    return Decoder(loglevel="FATAL")


def recognize_audio(audio: bytes) -> str:
    samples = decode_audio(audio)
    if not samples.any():
        return ""
    decoder = get_decoder()
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(samples.tobytes(), full_utt=True)
    decoder.end_utt()
    hypothesis = decoder.hyp()
    return str(hypothesis.hypstr) if hypothesis else ""
