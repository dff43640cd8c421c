"""Recognition of names that a question uses and the reviews do not contain."""

from collections.abc import Sequence
from dataclasses import dataclass

from aftertaste.advisor.question.lexicon import GRAMMAR, is_food_word
from aftertaste.advisor.question.mentions import Mention
from aftertaste.advisor.question.tokens import Token, find_runs, follows_marker

MAX_SUBJECT_WORDS = 4


@dataclass(frozen=True)
class UnknownTerm:
    text: str
    keys: tuple[str, ...]
    # A subject is what the question is about. A qualifier only narrows it: "for a birthday".
    is_subject: bool
    is_qualifier: bool
    span: range


def find_unknown_terms(tokens: Sequence[Token], mentions: Sequence[Mention]) -> list[UnknownTerm]:
    name_indexes = {index for mention in mentions for index in mention.span}
    unknown_indexes = [
        index
        for index, token in enumerate(tokens)
        if token.known_form is None and index not in name_indexes and token.key[:1].isalnum()
    ]
    return [build_term(tokens, run, mentions) for run in find_runs(tokens, unknown_indexes)]


def build_term(tokens: Sequence[Token], run: range, mentions: Sequence[Mention]) -> UnknownTerm:
    span = run
    dish = next((m for m in mentions if m.kind == "dish" and is_adjacent(m.span, run)), None)
    if dish:
        # In "at Pizza Hut", the dish and the unknown word are together a restaurant's name.
        joined = range(min(run.start, dish.span.start), max(run.stop, dish.span.stop))
        is_name = follows_marker(tokens, joined.start, ("at", "from", "to")) or all(
            tokens[index].is_capitalized for index in joined
        )
        if not is_name:
            return UnknownTerm("", (), is_subject=False, is_qualifier=False, span=run)
        span = joined
    words = tokens[span.start : span.stop][:MAX_SUBJECT_WORDS]
    is_qualifier = follows_marker(tokens, span.start, GRAMMAR["qualifier_marker"])
    is_subject = (
        any(is_food_word(token.key) for token in words)
        or follows_marker(tokens, span.start, GRAMMAR["subject_marker"])
        or (span.stop < len(tokens) and tokens[span.stop].key in GRAMMAR["subject_follower"])
        or (words[0].is_capitalized and not is_qualifier)
    )
    text = " ".join(token.text for token in words)
    return UnknownTerm(text, tuple(token.key for token in words), is_subject, is_qualifier, span)


def is_adjacent(first: range, second: range) -> bool:
    return first.stop == second.start or second.stop == first.start
