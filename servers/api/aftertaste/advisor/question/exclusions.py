"""Recognition of names that a question rules out."""

from collections.abc import Sequence

from aftertaste.advisor.question.cues import CueMatch
from aftertaste.advisor.question.lexicon import Cue
from aftertaste.advisor.question.mentions import Mention
from aftertaste.advisor.question.tokens import Token

# Words that can stand between an exclusion and its name: "not at the Blue Lantern".
EXCLUSION_LINKS = frozenset({"the", "at", "in", "from", "for", "more", "any"})


def find_exclusion(
    tokens: Sequence[Token], span: range, cue_matches: Sequence[CueMatch]
) -> CueMatch | None:
    """Return the phrase, such as "except" or "not", that excludes the name at `span`."""
    start = span.start
    while start > 0 and tokens[start - 1].word in EXCLUSION_LINKS:
        start -= 1
    for match in cue_matches:
        if start <= match.span.stop <= span.start:
            # In "what didn't Maya like", the negation belongs to the verb.
            is_determiner = tokens[match.span.start].word in ("not", "no")
            if Cue.EXCLUSION in match.cues or (Cue.NEGATION in match.cues and is_determiner):
                return match
    return None


def find_excluded_mentions(
    tokens: Sequence[Token], mentions: Sequence[Mention], cue_matches: Sequence[CueMatch]
) -> list[Mention]:
    excluded: list[Mention] = []
    for mention in mentions:
        gap = tokens[excluded[-1].span.stop : mention.span.start] if excluded else []
        continues_list = [token.word for token in gap] in (["and"], ["or"])
        if continues_list or find_exclusion(tokens, mention.span, cue_matches):
            excluded.append(mention)
    restaurants = [mention for mention in mentions if mention.kind == "restaurant"]
    if len(restaurants) == 1 and asks_for_alternative(tokens, restaurants[0], cue_matches):
        excluded.append(restaurants[0])
    return excluded


def asks_for_alternative(
    tokens: Sequence[Token], restaurant: Mention, cue_matches: Sequence[CueMatch]
) -> bool:
    """Recognize "we went to NAME yesterday, where should we go today?" and "anywhere similar?"."""
    clause_index = tokens[restaurant.span.stop - 1].clause_index
    return any(
        Cue.ALTERNATIVE in match.cues
        or (Cue.WHERE in match.cues and match.clause_index > clause_index)
        for match in cue_matches
    )


def drop_excluding_negations(
    cue_matches: Sequence[CueMatch], tokens: Sequence[Token], excluded: Sequence[Mention]
) -> list[CueMatch]:
    """Remove each negation that applies to a name, so that it does not also negate a cue."""
    used = [find_exclusion(tokens, mention.span, cue_matches) for mention in excluded]
    return [match for match in cue_matches if match not in used]
