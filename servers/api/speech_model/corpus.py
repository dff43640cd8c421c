"""Samples a corpus of spoken reviews from the weighted grammar in `grammar/`.

`[rule]` starts a rule, and each line below it is one alternative, with an optional weight (`3*`).
In a line, `<rule>` refers to a rule, `(a|b|)` is a uniform choice that may be empty, `$name` is
a word class and `.` ends a sentence. `#` starts a comment.
"""

import random
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path

GRAMMAR_DIRECTORY = Path(__file__).parent / "grammar"
START_RULE = "<note>"
SENTENCE_END = "."
RANDOM_SEED = 1
# The decoder receives a note in segments that are cut at pauses, mostly between sentences.
SENTENCE_CUT_PROBABILITY = 0.3
WORD_CUT_PROBABILITY = 0.01
HESITATION_PROBABILITY = 0.01
HESITATIONS = ("um", "uh", "er", "like")

LINE_PATTERN = re.compile(r"(?:(\d+)\* )?(.*)")
ITEM_PATTERN = re.compile(r"\(([^()]*)\)|(\S+)")

# Each item of an alternative lists its options, and each option lists its symbols.
Alternative = list[list[list[str]]]


@dataclass
class Rule:
    alternatives: list[Alternative] = field(default_factory=list)
    weights: list[int] = field(default_factory=list)

    def add_line(self, line: str) -> None:
        weight, body = LINE_PATTERN.findall(line)[0]
        items = [choice or symbol for choice, symbol in ITEM_PATTERN.findall(body)]
        self.alternatives.append([[option.split() for option in i.split("|")] for i in items])
        self.weights.append(int(weight or 1))


def read_grammar() -> dict[str, Rule]:
    rules: dict[str, Rule] = {}
    for path in sorted(GRAMMAR_DIRECTORY.glob("*.txt")):
        for line in path.read_text(encoding="utf-8").splitlines():
            if line.startswith("["):
                rule = rules[f"<{line.strip('[]')}>"] = Rule()
            elif line and not line.startswith("#"):
                rule.add_line(line)
    return rules


def expand_symbol(symbol: str, rules: dict[str, Rule], generator: random.Random) -> Iterator[str]:
    if not symbol.startswith("<"):
        yield symbol
        return
    rule = rules[symbol]
    for options in generator.choices(rule.alternatives, rule.weights)[0]:
        for child_symbol in generator.choice(options):
            yield from expand_symbol(child_symbol, rules, generator)


def generate_utterances(note_count: int) -> Iterator[list[str]]:
    """Yield the segments of `note_count` notes. The output is the same on every run."""
    rules = read_grammar()
    generator = random.Random(RANDOM_SEED)
    for _ in range(note_count):
        utterance: list[str] = []
        for token in expand_symbol(START_RULE, rules, generator):
            is_sentence_end = token == SENTENCE_END
            if not is_sentence_end:
                utterance.append(token)
            if generator.random() < HESITATION_PROBABILITY:
                utterance.append(generator.choice(HESITATIONS))
            cut_probability = SENTENCE_CUT_PROBABILITY if is_sentence_end else WORD_CUT_PROBABILITY
            if utterance and generator.random() < cut_probability:
                yield utterance
                utterance = []
        if utterance:
            yield utterance
