"""Reads the verdict and the weight of each opinion phrase, with negation and hedges applied."""

from dataclasses import dataclass

from aftertaste.schemas import Verdict
from aftertaste.structuring.rules.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.syntax import LEAD_TAGS, MENTION_TAGS, is_subject
from aftertaste.structuring.rules.tags import (
    DEGREE_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    QUALITY_TAGS,
    Tag,
)
from aftertaste.structuring.rules.tokenizer import Boundary
from aftertaste.structuring.rules.transcript import Transcript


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
FAULT_PREFIXES = ("over", "under")
HEDGED_FACTOR = 0.5
NEGATED_FACTOR = 0.8
FAINT_PRAISE_WEIGHT = 3.0
MAX_NEGATION_DISTANCE = 10
MAX_HYPOTHETICAL_DISTANCE = 4


@dataclass(frozen=True, slots=True)
class Opinion:
    """`start` is the token index of the opinion with its negation and degree words."""

    phrase: Phrase
    start: int
    verdict: Verdict
    weight: float
    is_quality: bool = False
    is_hypothetical: bool = False


def read_opinion(transcript: Transcript, phrase: Phrase) -> Opinion | None:
    tag = _find_opinion_tag(transcript, phrase)
    if tag is None:
        return None
    meaning = MEANING_BY_TAG[tag]
    negation = _find_negation(phrase)
    is_negated = negation is not NO_PHRASE or _is_negated_belief(transcript, phrase)
    if is_negated and _is_emphatic_negation(transcript, phrase):
        is_negated = False
    is_indifferent = tag is Tag.DISLIKED_VERB and negation is not NO_PHRASE  # "did not hate it"
    if is_indifferent or (meaning.verdict == "liked" and _is_faint_praise(negation)):
        return Opinion(phrase, negation.start, "neutral", FAINT_PRAISE_WEIGHT)
    previous = phrase.find_previous()
    is_hedged = phrase.find_previous(Tag.ADVERB).has_tag(Tag.HEDGE)

    weight = meaning.weight
    if is_hedged:
        weight *= HEDGED_FACTOR
    if is_negated and tag is not Tag.REORDER:
        weight *= NEGATED_FACTOR
    start = previous.start if previous.has_tag(Tag.HEDGE) or previous.key == "too" else phrase.start
    return Opinion(
        phrase=phrase,
        start=start if negation is NO_PHRASE else negation.start,
        verdict=meaning.negated_verdict if is_negated else meaning.verdict,
        weight=weight,
        is_quality=tag in QUALITY_TAGS and not is_negated,
        is_hypothetical=_is_hypothetical(transcript, phrase),
    )


def _find_opinion_tag(transcript: Transcript, phrase: Phrase) -> Tag | None:
    if _is_excess(phrase) or _is_bad_predicate(phrase) or _is_unlisted_fault(phrase):
        return Tag.BAD_QUALITY
    if answer_tag := _read_answer(phrase):
        return answer_tag
    if _is_advice(transcript, phrase):
        return Tag.REORDER
    if not phrase.has_tag(*OPINION_TAGS):
        return None
    # A word such as "nope" or "whatever" is an opinion only as a predicate or a last word.
    is_predicate = phrase.find_previous(*DEGREE_TAGS).has_tag(Tag.COPULA)
    if (
        phrase.has_tag(*FUNCTION_WORD_TAGS)
        and not is_predicate
        and phrase.find_next() is not NO_PHRASE
    ):
        return None
    return next(tag for tag in MEANING_BY_TAG if tag in phrase.tags)


def _is_excess(phrase: Phrase) -> bool:
    """Recognize "too sweet", "too much" and "not hot enough", and not "good too" or "too full"."""
    if phrase.key == "enough":
        return phrase.find_previous().find_previous(*DEGREE_TAGS).key == "not"
    too = phrase.find_previous()
    if too.key not in ("too", "overly", "excessively"):
        return False
    if phrase.key in ("much", "many", "little"):
        return True
    is_about_diner = too.find_previous(*DEGREE_TAGS, Tag.COPULA).key in ("i", "we", "he", "she")
    is_descriptive = phrase.has_tag(Tag.ADJECTIVE, Tag.FOOD_MODIFIER, Tag.UNKNOWN, *QUALITY_TAGS)
    return (
        is_descriptive
        and not is_about_diner
        and phrase.key not in ("full", "stuffed")
        and not too.find_previous().has_tag(*OPINION_TAGS)
    )


def _is_bad_predicate(phrase: Phrase) -> bool:
    """Recognize "the fish was off", "it was all bread" and "it tasted like soap"."""
    copula = phrase.find_previous(*DEGREE_TAGS)
    if phrase.key == "all":
        filler = phrase.find_next()
        return (
            copula.has_tag(Tag.COPULA) and filler.has_tag(*MENTION_TAGS) and not is_subject(filler)
        )
    if phrase.key == "like":
        complement = phrase.find_next(Tag.DETERMINER, *DEGREE_TAGS, across=Boundary.COMMA)
        is_praise = complement.has_tag(Tag.PERSON, *OPINION_TAGS)
        is_filler = (
            complement.has_tag(Tag.NUMBER, Tag.RATING) or complement.boundary > Boundary.NONE
        )
        return copula.key in ("tasted", "smelled", "was", "were") and not (is_praise or is_filler)
    return (
        phrase.has_tag(Tag.BAD_PREDICATE)
        and copula.has_tag(Tag.COPULA)
        and not phrase.find_next(Tag.AND).has_tag(Tag.LIKED, Tag.SUPERLATIVE, Tag.GOOD_QUALITY)
    )


def _is_unlisted_fault(phrase: Phrase) -> bool:
    """Recognize a complaint by its form: "a bit sweet", "was yeasty", "was underproved"."""
    if phrase.has_tag(*OPINION_TAGS, *FUNCTION_WORD_TAGS, *MENTION_TAGS, Tag.REMARK):
        return False
    if phrase.find_previous().has_tag(Tag.HEDGE):
        return phrase.has_tag(Tag.ADJECTIVE, Tag.FOOD_MODIFIER, Tag.UNKNOWN)
    has_fault_affix = (
        phrase.key.startswith(FAULT_PREFIXES)
        or phrase.key.endswith("less")
        or (phrase.has_tag(Tag.UNKNOWN) and phrase.key.endswith("y"))
    )
    return has_fault_affix and phrase.find_previous(*DEGREE_TAGS).has_tag(Tag.COPULA)


def _read_answer(phrase: Phrase) -> Tag | None:
    """Recognize the verdicts in "Dumplings, yes. Noodles, no." and in "but it was not"."""
    if phrase.find_next(across=Boundary.COMMA) is not NO_PHRASE:
        return None
    if phrase.key == "not" and phrase.find_previous().has_tag(Tag.COPULA, Tag.AUXILIARY):
        return Tag.DISLIKED
    follows_dish = phrase.find_previous(across=Boundary.COMMA).has_tag(Tag.DISH_MENTION)
    return {"yes": Tag.LIKED, "no": Tag.DISLIKED}.get(phrase.key) if follows_dish else None


def _is_faint_praise(negation: Phrase) -> bool:
    """Recognize the second half of "good, but not great"."""
    previous = negation.find_previous(Tag.CONTRAST, Tag.ADVERB, across=Boundary.COMMA)
    return previous.has_tag(Tag.LIKED, Tag.NEUTRAL)


def _is_emphatic_negation(transcript: Transcript, phrase: Phrase) -> bool:
    """Recognize "can not recommend the soup enough" and "never had tastier soup"."""
    if phrase.key == "enough":
        return True
    if phrase.key == "recommend":
        return "enough" in transcript.get_keys(phrase.end, phrase.end + MAX_NEGATION_DISTANCE)
    return phrase.find_previous(Tag.DETERMINER).key in ("had", "tasted", "eaten")


def _is_advice(transcript: Transcript, phrase: Phrase) -> bool:
    """Recognize "get the dumplings" and "I would have the dumplings again"."""
    if not transcript.find_end(phrase.start, Tag.IMPERATIVE) or phrase.has_tag(*OPINION_TAGS):
        return False
    mention = phrase.find_next(*LEAD_TAGS, Tag.PREPOSITION)
    if not mention.has_tag(Tag.DISH_MENTION):
        return False
    previous = phrase.find_previous(Tag.ADVERB)
    if mention.find_next().key == "again" or previous.key in ("would", "should", "must"):
        return True
    is_inflected = previous.has_tag(Tag.SUBJECT_PRONOUN, Tag.AUXILIARY, Tag.NEGATION, *LEAD_TAGS)
    return not is_inflected and previous.key != "to"


def _find_negation(phrase: Phrase) -> Phrase:
    previous = phrase.find_previous()
    if previous.key == "or" and previous.find_previous().has_tag(*OPINION_TAGS):
        phrase = previous.find_previous()
    elif previous.has_tag(Tag.NEGATION):
        return previous
    previous = phrase
    for _ in range(MAX_NEGATION_DISTANCE):
        previous = previous.find_previous()
        if previous.has_tag(Tag.NEGATION):
            # Further away, "no" is an interjection: "no it was bad".
            return NO_PHRASE if previous.key == "no" else previous
        if previous.has_tag(Tag.SINGULAR_COPULA, Tag.PLURAL_COPULA):
            subject = previous.find_previous()
            return subject if subject.key in ("neither", "nothing", "nobody") else NO_PHRASE
        is_transparent = previous.has_tag(
            *DEGREE_TAGS, *LEAD_TAGS, Tag.COPULA, Tag.AUXILIARY, Tag.VERB
        )
        if not is_transparent and previous.key not in ("as", "all", "to"):
            break
    return NO_PHRASE


def _is_negated_belief(transcript: Transcript, phrase: Phrase) -> bool:
    return _has_cue_in_clause(transcript, phrase, Tag.NEGATED_BELIEF, MAX_NEGATION_DISTANCE, ())


def _is_hypothetical(transcript: Transcript, phrase: Phrase) -> bool:
    return _has_cue_in_clause(
        transcript, phrase, Tag.HYPOTHETICAL, MAX_HYPOTHETICAL_DISTANCE, (*MENTION_TAGS, Tag.AND)
    )


def _has_cue_in_clause(
    transcript: Transcript, phrase: Phrase, cue: Tag, max_distance: int, stop_tags: tuple[Tag, ...]
) -> bool:
    """Search backward for `cue`, up to punctuation, another opinion or one of `stop_tags`."""
    for _ in range(max_distance):
        phrase = phrase.find_previous(across=Boundary.NONE)
        if phrase is NO_PHRASE or phrase.has_tag(*OPINION_TAGS, Tag.CONTRAST, *stop_tags):
            break
        if transcript.has_phrase_between(phrase.start, phrase.end, cue):
            return True
    return False
