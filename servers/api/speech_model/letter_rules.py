"""Learns letter-to-sound rules from a pronunciation dictionary."""

import math
from collections import Counter, defaultdict
from collections.abc import Callable, Mapping, Sequence

from aftertaste.transcription.letter_to_sound import CONTEXT_WINDOWS, iterate_contexts

ALIGNMENT_ITERATION_COUNT = 3
ALIGNMENT_SAMPLE_STEP = 10
UNSEEN_PAIR_SCORE = -12.0
UNSEEN_SILENT_LETTER_SCORE = -4.0
# A rule is kept when it corrects at least this many dictionary words.
MIN_CORRECTION_COUNT = 2

ScorePair = Callable[[str, str], float]
Entry = tuple[str, list[str]]


def align_word(word: str, phones: Sequence[str], score_pair: ScorePair) -> list[str]:
    """Return the best assignment of 0 to 2 phones to each letter, or [] if there is none."""
    best_by_phone_count: dict[int, tuple[float, list[str]]] = {0: (0.0, [])}
    for letter in word:
        extended: dict[int, tuple[float, list[str]]] = {}
        for start, (score, alignment) in best_by_phone_count.items():
            for end in range(start, min(start + 2, len(phones)) + 1):
                letter_phones = " ".join(phones[start:end])
                new_score = score + score_pair(letter, letter_phones)
                if end not in extended or new_score > extended[end][0]:
                    extended[end] = (new_score, [*alignment, letter_phones])
        best_by_phone_count = extended
    return best_by_phone_count.get(len(phones), (0.0, []))[1]


def create_pair_scorer(pair_counts: Counter[tuple[str, str]]) -> ScorePair:
    letter_counts = Counter(letter for letter, _ in pair_counts.elements())
    scores = {pair: math.log(count / letter_counts[pair[0]]) for pair, count in pair_counts.items()}

    def score_pair(letter: str, phones: str) -> float:
        default_score = UNSEEN_PAIR_SCORE if phones else UNSEEN_SILENT_LETTER_SCORE
        return scores.get((letter, phones), default_score)

    return score_pair


def align_entries(entries: Sequence[Entry]) -> list[Entry]:
    """Align by Viterbi training, starting from the words that have one phone per letter."""
    aligned_entries = [(word, phones) for word, phones in entries if len(word) == len(phones)]
    for iteration in range(ALIGNMENT_ITERATION_COUNT, -1, -1):
        pairs = (pair for entry in aligned_entries for pair in zip(*entry, strict=True))
        score_pair = create_pair_scorer(Counter(pairs))
        sample = entries[::ALIGNMENT_SAMPLE_STEP] if iteration else entries
        alignments = ((word, align_word(word, phones, score_pair)) for word, phones in sample)
        aligned_entries = [(word, alignment) for word, alignment in alignments if alignment]
    return aligned_entries


def train_letter_rules(dictionary: Mapping[str, Sequence[str]]) -> dict[str, str]:
    """Map contexts to phones, keeping a wide context only where it overrules the narrower ones."""
    entries = [(word, phones[0].split()) for word, phones in dictionary.items() if word.isalpha()]
    examples = [
        (list(iterate_contexts(word, index)), letter_phones)
        for word, alignment in align_entries(entries)
        for index, letter_phones in enumerate(alignment)
    ]
    rules: dict[str, str] = {}
    predictions = ["?"] * len(examples)
    for window_index in range(len(CONTEXT_WINDOWS)):
        counts: defaultdict[tuple[str, str], Counter[str]] = defaultdict(Counter)
        for (contexts, phones), prediction in zip(examples, predictions, strict=True):
            counts[contexts[window_index], prediction][phones] += 1
        for (context, prediction), phone_counts in counts.items():
            phones, count = phone_counts.most_common(1)[0]
            if count - phone_counts[prediction] >= MIN_CORRECTION_COUNT:
                rules[context] = phones
        predictions = [
            rules.get(contexts[window_index], prediction)
            for (contexts, _), prediction in zip(examples, predictions, strict=True)
        ]
    return rules
