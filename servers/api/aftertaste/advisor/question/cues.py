"""Recognition of cue phrases, and the effect of negation on them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from itertools import groupby

from aftertaste.advisor.question.lexicon import CUES_BY_PHRASE, MAX_PHRASE_WORDS, MONTH_NAMES, Cue
from aftertaste.advisor.question.spelling import generate_base_forms
from aftertaste.advisor.question.tokens import Token

NAME_PLACEHOLDER = "NAME"
# A phrase spans more tokens than it has words when it contains a name of several words.
MAX_PHRASE_TOKENS = MAX_PHRASE_WORDS + 3
MAX_NEGATION_DISTANCE = 4
# In order of precedence: "haven't had a good meal" is about visits before it is about quality.
NEGATED_CUES = {
    Cue.VISITED: Cue.LAPSED,
    Cue.ORDER: Cue.NEGATIVE,
    Cue.TAKEAWAY: Cue.DINE_IN,
    Cue.DINE_IN: Cue.TAKEAWAY,
    Cue.NEGATIVE: Cue.POSITIVE,
    Cue.POSITIVE: Cue.NEGATIVE,
    Cue.BEST: Cue.NEGATIVE,
    Cue.EAT: Cue.NEGATIVE,
    Cue.RETURN: Cue.NEGATIVE,
    Cue.SUGGESTION: Cue.NEGATIVE,
    Cue.RATING: Cue.NEGATIVE,
}
INTERROGATIVE_CUES = frozenset({Cue.PLACE, Cue.WHAT})
REQUEST_OPENER_CUES = INTERROGATIVE_CUES | {Cue.SUGGESTION}
REQUEST_CUES = frozenset({Cue.ADVICE, Cue.EAT, Cue.ORDER, Cue.BEST, Cue.POSITIVE})
# Beside a complete request, these describe the situation: "awful day, where should I eat?"
BACKGROUND_CUES = frozenset(
    {Cue.NEGATIVE, Cue.LAST, Cue.WHEN, Cue.VISITED, Cue.PAST, Cue.WHO, Cue.UNSUPPORTED}
)


@dataclass(frozen=True)
class CueMatch:
    cues: frozenset[Cue]
    span: range
    clause_index: int


def match_cues(tokens: Sequence[Token], name_indexes: Collection[int]) -> list[CueMatch]:
    """Match the longest cue phrase at each position outside the names."""
    words = [
        NAME_PLACEHOLDER if i in name_indexes else token.word for i, token in enumerate(tokens)
    ]
    matches = []
    start = 0
    while start < len(words):
        match = match_phrase(tokens, words, start)
        if match:
            matches.append(match)
        start = match.span.stop if match else start + 1
    return matches


def match_phrase(tokens: Sequence[Token], words: Sequence[str], start: int) -> CueMatch | None:
    clause_index = tokens[start].clause_index
    for stop in range(min(len(words), start + MAX_PHRASE_TOKENS), start, -1):
        if tokens[stop - 1].clause_index != clause_index or is_preposition(tokens, words, stop - 1):
            continue
        phrase = " ".join(word for word, _ in groupby(words[start:stop]))
        for form in generate_base_forms(phrase):
            if form in CUES_BY_PHRASE:
                return CueMatch(CUES_BY_PHRASE[form], range(start, stop), clause_index)
    return None


def is_preposition(tokens: Sequence[Token], words: Sequence[str], index: int) -> bool:
    """Distinguish the "in" of "eat in Soho" from that of "eat in tonight"."""
    if words[index] != "in" or index + 1 == len(words):
        return False
    next_word = words[index + 1]
    return (
        next_word in (NAME_PLACEHOLDER, "the", "a", "town", *MONTH_NAMES)
        or next_word.isdecimal()
        or tokens[index + 1].known_form is None
    )


def apply_negations(matches: Sequence[CueMatch]) -> list[CueMatch]:
    """Replace the first negatable cue after each negation by its opposite."""
    results = list(matches)
    for index, negation in enumerate(matches):
        if Cue.NEGATION not in negation.cues:
            continue
        for target_index, target in enumerate(matches[index + 1 :], start=index + 1):
            if not is_in_scope(negation, target):
                break
            if negated_cue := next((cue for cue in NEGATED_CUES if cue in target.cues), None):
                cues = target.cues - {negated_cue} | {NEGATED_CUES[negated_cue]}
                results[target_index] = replace(target, cues=cues)
                # The negation's own cue applies only when it has no target: "didn't finish".
                results[index] = replace(negation, cues=frozenset({Cue.NEGATION}))
                break
    return results


def is_in_scope(negation: CueMatch, match: CueMatch) -> bool:
    return (
        match.clause_index == negation.clause_index
        and match.span.start - negation.span.stop <= MAX_NEGATION_DISTANCE
        and not match.cues & INTERROGATIVE_CUES
    )


def find_request_clauses(matches: Sequence[CueMatch]) -> set[int] | None:
    """Return the indexes of the clauses that ask, or None if none is a complete request."""
    interrogative = {match.clause_index for match in matches if match.cues & REQUEST_OPENER_CUES}
    requesting = {match.clause_index for match in matches if match.cues & REQUEST_CUES}
    return interrogative if interrogative & requesting else None


def collect_cues(matches: Sequence[CueMatch]) -> list[Cue]:
    """Return the cues that belong to the request, in question order."""
    request_clauses = find_request_clauses(matches)
    return [
        cue
        for match in apply_negations(matches)
        for cue in sorted(match.cues)
        if request_clauses is None
        or match.clause_index in request_clauses
        or cue not in BACKGROUND_CUES
    ]
