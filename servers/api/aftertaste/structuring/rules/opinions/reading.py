"""Reads the verdict and the weight of each opinion phrase, with negation and hedges applied."""

from dataclasses import dataclass

from aftertaste.schemas import Verdict
from aftertaste.structuring.rules.opinions.forms import find_opinion_tags
from aftertaste.structuring.rules.opinions.negation import find_negation, is_hypothetical
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.tags import (
    QUALITY_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Transcript


@dataclass(frozen=True, slots=True)
class Meaning:
    verdict: Verdict
    negated_verdict: Verdict
    weight: float


# A phrase with several tags takes the first of these.
MEANING_BY_TAG = {
    Tag.AVOID: Meaning("disliked", "liked", 4.0),
    Tag.REORDER: Meaning("liked", "disliked", 3.5),
    Tag.DISLIKED_VERB: Meaning("disliked", "neutral", 2.5),
    Tag.LIKED_VERB: Meaning("liked", "disliked", 2.5),
    Tag.SUPERLATIVE: Meaning("liked", "neutral", 2.5),
    Tag.NEUTRAL: Meaning("neutral", "disliked", 2.2),
    Tag.DISLIKED: Meaning("disliked", "neutral", 2.2),
    Tag.LIKED: Meaning("liked", "disliked", 2.2),
    Tag.BAD_QUALITY: Meaning("disliked", "liked", 1.6),
    Tag.GOOD_QUALITY: Meaning("liked", "disliked", 1.2),
}
OPPOSITE_VERDICTS: dict[Verdict, Verdict] = {
    "liked": "disliked",
    "disliked": "liked",
    "neutral": "liked",
}
HEDGED_FACTOR = 0.5
NEGATED_FACTOR = 0.8
INDIFFERENCE_WEIGHT = 3.0


@dataclass(frozen=True, slots=True)
class Opinion:
    """`start` is the token index of the opinion with its "too" or "a bit"."""

    phrase: Phrase
    start: int
    verdict: Verdict
    weight: float
    is_quality: bool = False
    is_hypothetical: bool = False


def read_opinion(transcript: Transcript, phrase: Phrase) -> Opinion | None:
    tags = find_opinion_tags(phrase)
    tag = next((tag for tag in MEANING_BY_TAG if tag in tags), None)
    if tag is None:
        return None
    meaning = MEANING_BY_TAG[tag]
    verdict, weight = meaning.verdict, meaning.weight
    negation = find_negation(transcript, phrase)
    if negation is not NO_PHRASE:
        if _is_indifference(tag, negation):
            verdict, weight = "neutral", INDIFFERENCE_WEIGHT
        else:
            verdict, weight = meaning.negated_verdict, weight * NEGATED_FACTOR
    if phrase.find_previous(Tag.ADVERB).has_tag(Tag.HEDGE):
        weight *= HEDGED_FACTOR

    previous = phrase.find_previous()
    has_degree = previous.has_tag(Tag.HEDGE) or previous.key in ("too", "overly")
    return Opinion(
        phrase=phrase,
        start=previous.start if has_degree else phrase.start,
        verdict=verdict,
        weight=weight,
        is_quality=tag in QUALITY_TAGS and negation is NO_PHRASE,
        is_hypothetical=is_hypothetical(transcript, phrase),
    )


def _is_indifference(negated_tag: Tag, negation: Phrase) -> bool:
    """Recognize "did not hate it" and the second half of "good, but not great"."""
    previous = negation.find_previous(Tag.CONTRAST, Tag.ADVERB, across=Boundary.COMMA)
    is_limited_praise = previous.has_tag(Tag.LIKED, Tag.NEUTRAL)
    return negated_tag is Tag.DISLIKED_VERB or (
        negated_tag in (Tag.LIKED, Tag.SUPERLATIVE) and is_limited_praise
    )
