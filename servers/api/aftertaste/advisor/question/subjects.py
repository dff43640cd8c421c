"""Recognition of names that a question uses and the reviews do not contain."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Literal

from aftertaste.advisor.question.lexicon import GRAMMAR, QUESTION_WORDS
from aftertaste.advisor.question.mentions import Mention
from aftertaste.advisor.question.tokens import Token, find_runs, follows_marker

MAX_TERM_WORDS = 4
LOCATION_MARKERS = ("at", "from", "to", "in", "near")
# A lower-case word with one of these endings is a verb, an adjective or an adverb.
NON_NAME_SUFFIXES = ("ing", "ed", "ly", "ful", "ous", "able")

# A subject is what the question is about; a qualifier only narrows it, as in "for a birthday".
Role = Literal["subject", "qualifier", "other"]


@dataclass(frozen=True)
class UnknownTerm:
    text: str
    keys: tuple[str, ...]
    role: Role
    is_food: bool
    span: range


def find_unknown_terms(
    tokens: Sequence[Token], mentions: Sequence[Mention], request_clauses: Collection[int] | None
) -> list[UnknownTerm]:
    name_indexes = {index for mention in mentions for index in mention.span}
    unknown_indexes = [
        index
        for index, token in enumerate(tokens)
        if index not in name_indexes and token.key[:1].isalnum() and is_unknown(tokens, index)
    ]
    terms = []
    for run in find_runs(tokens, unknown_indexes):
        span = join_adjacent_dish(tokens, run, mentions)
        if span is None:
            continue
        words = tokens[span.start : span.stop][:MAX_TERM_WORDS]
        is_food = span == run and any(token.is_food for token in words)
        is_background = request_clauses is not None and words[0].clause_index not in request_clauses
        role = "subject" if is_food else classify_term(tokens, span, is_background)
        text = " ".join(token.text for token in words)
        terms.append(UnknownTerm(text, tuple(token.key for token in words), role, is_food, span))
    return terms


def is_unknown(tokens: Sequence[Token], index: int) -> bool:
    """Count everyday words as unknown where they are written as a name: "at the Corner House"."""
    token = tokens[index]
    if token.known_form is None:
        return True
    if not token.is_capitalized or token.word in QUESTION_WORDS:
        return False
    return follows_marker(tokens, index, LOCATION_MARKERS) or (
        tokens[index - 1].is_capitalized and is_unknown(tokens, index - 1)
    )


def join_adjacent_dish(
    tokens: Sequence[Token], run: range, mentions: Sequence[Mention]
) -> range | None:
    """Extend `run` over a dish with which it forms a name ("at Pizza Hut").

    Return None when `run` only describes that dish ("scrumptious pizza").
    """
    for mention in mentions:
        dish = mention.span
        if mention.kind == "dish" and (dish.stop == run.start or run.stop == dish.start):
            joined = range(min(run.start, dish.start), max(run.stop, dish.stop))
            is_capitalized = all(tokens[index].is_capitalized for index in joined)
            is_name = is_capitalized or follows_marker(tokens, joined.start, ("at", "from", "to"))
            return joined if is_name else None
    return run


def classify_term(tokens: Sequence[Token], span: range, is_background: bool) -> Role:
    first = tokens[span.start]
    if not first.is_capitalized and len(span) == 1 and first.key.endswith(NON_NAME_SUFFIXES):
        return "other"
    is_common_noun = span.start > 0 and tokens[span.start - 1].key in ("a", "an")
    if is_background:
        is_location = follows_marker(tokens, span.start, LOCATION_MARKERS) and not is_common_noun
        return "qualifier" if is_location else "other"
    if follows_marker(tokens, span.start, GRAMMAR["qualifier_marker"]):
        return "qualifier"
    if is_predicate(tokens, span):
        return "other"
    is_marked = follows_marker(tokens, span.start, GRAMMAR["subject_marker"]) or (
        span.stop < len(tokens) and tokens[span.stop].key in GRAMMAR["subject_follower"]
    )
    if is_marked and is_common_noun:
        return "qualifier"
    return "subject" if is_marked or first.is_capitalized else "other"


def is_predicate(tokens: Sequence[Token], span: range) -> bool:
    """Distinguish "the fridge is empty" from "is Wagamama good" and "how is Wagamama"."""
    clause_index = tokens[span.start].clause_index
    words = [token.word for token in tokens[: span.start] if token.clause_index == clause_index]
    return (
        len(words) > 1
        and words[-1] in GRAMMAR["auxiliary"]
        and not tokens[span.start].is_capitalized
        and not any(word.startswith(("wh", "how")) for word in words)
    )
