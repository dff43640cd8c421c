"""Recognition of cue phrases, and the effect of negation on them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from aftertaste.advisor.question.lexicon import CUES_BY_PHRASE, MAX_PHRASE_WORDS, Cue
from aftertaste.advisor.question.spelling import generate_base_forms
from aftertaste.advisor.question.tokens import Token

MAX_NEGATION_DISTANCE = 4
# In order of precedence: "haven't had a good meal" is about visits before it is about quality.
NEGATED_CUES = {
    Cue.VISITED: Cue.LAPSED,
    Cue.TAKEAWAY: Cue.DINE_IN,
    Cue.DINE_IN: Cue.TAKEAWAY,
    Cue.NEGATIVE: Cue.POSITIVE,
    Cue.POSITIVE: Cue.NEGATIVE,
    Cue.BEST: Cue.NEGATIVE,
    Cue.ORDER: Cue.NEGATIVE,
    Cue.EAT: Cue.NEGATIVE,
    Cue.RETURN: Cue.NEGATIVE,
    Cue.SUGGESTION: Cue.NEGATIVE,
    Cue.RATING: Cue.NEGATIVE,
}
INTERROGATIVE_CUES = frozenset({Cue.PLACE, Cue.WHAT})
REQUEST_CUES = frozenset({Cue.ADVICE, Cue.EAT, Cue.ORDER, Cue.BEST, Cue.POSITIVE})
# Beside a complete request, these describe the situation: "awful day, where should I eat?"
BACKGROUND_CUES = frozenset({Cue.NEGATIVE, Cue.LAST, Cue.WHEN, Cue.VISITED, Cue.WHO})


@dataclass(frozen=True)
class CueMatch:
    cues: frozenset[Cue]
    span: range
    clause_index: int


def match_cues(tokens: Sequence[Token], name_indexes: Collection[int]) -> list[CueMatch]:
    """Match the longest cue phrase at each position outside the names."""
    words = ["" if i in name_indexes else token.word for i, token in enumerate(tokens)]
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
    for stop in range(min(len(words), start + MAX_PHRASE_WORDS), start, -1):
        if tokens[stop - 1].clause_index != clause_index or is_preposition(tokens, words, stop - 1):
            continue
        phrase = " ".join(words[start:stop])
        for form in generate_base_forms(phrase):
            if form in CUES_BY_PHRASE:
                return CueMatch(CUES_BY_PHRASE[form], range(start, stop), clause_index)
    return None


def is_preposition(tokens: Sequence[Token], words: Sequence[str], index: int) -> bool:
    """Distinguish the "in" of "eat in Soho" from that of "eat in tonight"."""
    if words[index] != "in" or index + 1 == len(words):
        return False
    return words[index + 1] in ("", "the") or tokens[index + 1].known_form is None


def apply_negations(matches: Sequence[CueMatch]) -> list[CueMatch]:
    """Replace the first negatable cue after each negation by its opposite."""
    results = []
    negation: CueMatch | None = None
    for match in matches:
        if negation and not is_in_scope(negation, match):
            negation = None
        negated_cue = next((cue for cue in NEGATED_CUES if cue in match.cues), None)
        if negation and negated_cue:
            cues = match.cues - {negated_cue} | {NEGATED_CUES[negated_cue]}
            results.append(CueMatch(cues, match.span, match.clause_index))
            negation = None
        else:
            results.append(match)
        if Cue.NEGATION in match.cues:
            negation = match
    return results


def is_in_scope(negation: CueMatch, match: CueMatch) -> bool:
    return (
        match.clause_index == negation.clause_index
        and match.span.start - negation.span.stop <= MAX_NEGATION_DISTANCE
        and not match.cues & INTERROGATIVE_CUES
    )


def collect_cues(matches: Sequence[CueMatch]) -> list[Cue]:
    """Return the cues that belong to the request, in question order."""
    cues_by_clause: dict[int, list[Cue]] = {}
    for match in apply_negations(matches):
        cues_by_clause.setdefault(match.clause_index, []).extend(sorted(match.cues))
    clauses = cues_by_clause.values()
    has_request = any(
        INTERROGATIVE_CUES.intersection(cues) and REQUEST_CUES.intersection(cues)
        for cues in clauses
    )
    return [
        cue
        for cues in clauses
        for cue in cues
        if not (has_request and cue in BACKGROUND_CUES and INTERROGATIVE_CUES.isdisjoint(cues))
    ]
