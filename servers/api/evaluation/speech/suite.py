"""The speech suite: synthesized notes through both routes, and recordings of real voices."""

from collections.abc import Sequence
from functools import partial
from itertools import product
from pathlib import Path

from pydantic import BaseModel
from rapidfuzz.distance import Levenshtein

from aftertaste.name_key import build_name_key
from evaluation.review_case import ReviewCase
from evaluation.scoring import describe_errors, score_case, summarize_scores
from evaluation.speech.recordings import VOICES, encode_m4a, synthesize_speech
from evaluation.speech.transcribers import Transcriber, transcribe_with_api, transcribe_with_stock
from evaluation.suite_options import SuiteOptions
from evaluation.text.cases import load_external_spoken_cases, load_spoken_cases

OWN_NOTE_COUNT = 20
# The stock decoder is slow, so it hears every fourth recording, which rotates the voices.
STOCK_RECORDING_STEP = 4


class RealRecording(BaseModel):
    """A line of `speech/labels.jsonl`: a read sentence has `text`, and an order has `terms`."""

    file: str
    text: str | None
    terms: list[str]


def run_suite(options: SuiteOptions) -> None:
    own_cases = load_spoken_cases(options.split)
    note_sets = {"own notes": own_cases[:: max(1, len(own_cases) // OWN_NOTE_COUNT)]}
    if options.data_directory:
        note_sets["external notes"] = load_external_spoken_cases(
            options.data_directory, options.split
        )
    transcribe = partial(transcribe_with_api, options.client)

    for title, cases in note_sets.items():
        recordings = list(product(cases, VOICES))
        print(f"{title}, Aftertaste: {score_notes(options, recordings, transcribe)}", flush=True)
        stock_result = score_notes(
            options, recordings[::STOCK_RECORDING_STEP], transcribe_with_stock
        )
        print(f"{title}, stock: {stock_result}", flush=True)
    if options.data_directory:
        directory = options.data_directory / "speech"
        for name, transcriber in (("Aftertaste", transcribe), ("stock", transcribe_with_stock)):
            print(f"real voices, {name}: {score_real_voices(options, directory, transcriber)}")


def compute_word_error_rate(pairs: Sequence[tuple[str, str]]) -> float:
    """Return the rate over all (reference, transcript) `pairs`, ignoring case and punctuation."""
    word_pairs = [(build_name_key(a).split(), build_name_key(b).split()) for a, b in pairs]
    error_count = sum(Levenshtein.distance(*word_pair) for word_pair in word_pairs)
    return error_count / sum(len(reference_words) for reference_words, _ in word_pairs)


def score_notes(
    options: SuiteOptions, recordings: Sequence[tuple[ReviewCase, str]], transcribe: Transcriber
) -> str:
    """Speak each case with its voice. Only the known restaurants are sent as vocabulary."""
    scores, text_pairs = [], []
    for case, voice in recordings:
        audio = encode_m4a(synthesize_speech(case.text, voice))
        transcript = transcribe(audio, case.known_restaurants)
        body = {"transcript": transcript or "-", "knownRestaurants": case.known_restaurants}
        response = options.client.post("/structure", json=body).raise_for_status()
        score = score_case(case, response.json())
        scores.append(score)
        text_pairs.append((case.text, transcript))
        if options.split == "tuning" and (errors := describe_errors(score)):
            print(f"{case.id} {voice}: {case.text}\n    {transcript}\n    {'; '.join(errors)}")
    totals = summarize_scores(scores)
    return (
        f"{totals.case_count} recordings, restaurant {totals.restaurant:.2f}, "
        f"rating {totals.rating:.2f}, dish F1 {totals.dish_f1:.2f}, no edit {totals.no_edit:.2f}, "
        f"WER {compute_word_error_rate(text_pairs):.2f}"
    )


def score_real_voices(options: SuiteOptions, directory: Path, transcribe: Transcriber) -> str:
    """Score the split's half of the orders, and the few read sentences in either split."""
    lines = (directory / "labels.jsonl").read_text(encoding="utf-8").splitlines()
    term_hits, text_pairs = [], []
    for index, recording in enumerate(map(RealRecording.model_validate_json, lines)):
        if recording.text or (index % 2 == 0) == (options.split == "held-out"):
            transcript = transcribe((directory / recording.file).read_bytes(), [])
            padded_key = f" {build_name_key(transcript)} "
            term_hits += [f" {build_name_key(term)} " in padded_key for term in recording.terms]
            text_pairs += [(recording.text, transcript)] if recording.text else []
    return (
        f"key-term recall {sum(term_hits) / len(term_hits):.2f} of {len(term_hits)} terms, "
        f"WER on read sentences {compute_word_error_rate(text_pairs):.2f}"
    )
