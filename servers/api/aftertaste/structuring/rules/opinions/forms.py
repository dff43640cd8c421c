"""Recognizes opinions: listed phrases, and constructions that make one of any word."""

from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import LEAD_TAGS, MENTION_TAGS, is_subject
from aftertaste.structuring.rules.text.tags import (
    DEGREE_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    QUALITY_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary

FAULT_PREFIXES = ("over", "under")
NOUN_SUFFIXES = ("try", "ity", "ory", "ary", "ay", "sy")
DESCRIPTIVE_TAGS = (Tag.ADJECTIVE, Tag.FOOD_MODIFIER, Tag.UNKNOWN, *QUALITY_TAGS)
PRAISE_TAGS = (Tag.LIKED, Tag.SUPERLATIVE, Tag.GOOD_QUALITY)
TAG_BY_ANSWER = {"yes": Tag.LIKED, "no": Tag.DISLIKED}


def find_opinion_tags(phrase: Phrase) -> frozenset[Tag]:
    """Return the opinion tags that `phrase` has in its context."""
    if _is_excess(phrase) or _is_bad_predicate(phrase) or _is_unlisted_fault(phrase):
        return frozenset({Tag.BAD_QUALITY})
    if answer_tag := _read_answer(phrase):
        return frozenset({answer_tag})
    if is_advice(phrase):
        return frozenset({Tag.REORDER})
    if (
        phrase.has_tag(Tag.RATING_BEFORE)
        and phrase.find_next().has_tag(Tag.RATING)
        and not _is_predicate(phrase)
    ):
        return frozenset()  # "a solid four"
    # A word such as "nope" or "whatever" is an opinion only as a predicate or a last word.
    is_inside_clause = not _is_predicate(phrase) and phrase.find_next() is not NO_PHRASE
    if phrase.has_tag(*FUNCTION_WORD_TAGS) and is_inside_clause:
        return frozenset()
    return phrase.tags.intersection(OPINION_TAGS)


def is_advice(phrase: Phrase) -> bool:
    """Recognize "get the dumplings" and "I would have the dumplings again"."""
    if not phrase.has_tag(Tag.IMPERATIVE) or phrase.has_tag(*OPINION_TAGS):
        return False
    mention = phrase.find_next(*LEAD_TAGS, Tag.PREPOSITION)
    if not mention.has_tag(Tag.DISH_MENTION):
        return False
    previous = phrase.find_previous(Tag.ADVERB)
    if mention.find_next().key == "again" or previous.key in ("would", "should", "must"):
        return True
    is_statement = previous.has_tag(Tag.SUBJECT_PRONOUN, Tag.AUXILIARY, Tag.NEGATION, *LEAD_TAGS)
    return not is_statement and previous.key != "to"


def _is_predicate(phrase: Phrase) -> bool:
    return phrase.find_previous(*DEGREE_TAGS).has_tag(Tag.COPULA)


def _is_excess(phrase: Phrase) -> bool:
    """Recognize "too sweet", "too much" and "not hot enough", and not "good too" or "too full"."""
    previous = phrase.find_previous()
    if phrase.key == "enough":
        return previous.find_previous(*DEGREE_TAGS).key == "not"
    if previous.key not in ("too", "overly", "excessively"):
        return False
    subject = previous.find_previous(*DEGREE_TAGS, Tag.COPULA)
    is_about_diner = subject.key in ("i", "we", "he", "she") or phrase.key in ("full", "stuffed")
    means_also = previous.find_previous().has_tag(*OPINION_TAGS)
    return phrase.key in ("much", "many", "little") or (
        phrase.has_tag(*DESCRIPTIVE_TAGS) and not is_about_diner and not means_also
    )


def _is_bad_predicate(phrase: Phrase) -> bool:
    """Recognize "the fish was off", "it was all bread" and "it tasted like soap"."""
    if not _is_predicate(phrase):
        return False
    if phrase.key == "all":
        filler = phrase.find_next()
        return filler.has_tag(*MENTION_TAGS) and not is_subject(filler)
    if phrase.key in ("like", "of"):
        complement = phrase.find_next(Tag.DETERMINER, *DEGREE_TAGS)
        non_complaint_tags = (Tag.PERSON, Tag.NUMBER, Tag.RATING, *OPINION_TAGS)
        return complement is not NO_PHRASE and not complement.has_tag(*non_complaint_tags)
    return phrase.has_tag(Tag.BAD_PREDICATE) and not phrase.find_next(Tag.AND).has_tag(*PRAISE_TAGS)


def _is_unlisted_fault(phrase: Phrase) -> bool:
    """Recognize a complaint by its form: "a bit sweet", "was yeasty", "was underproved"."""
    if phrase.has_tag(*OPINION_TAGS, *FUNCTION_WORD_TAGS, *MENTION_TAGS, Tag.REMARK):
        return False
    if phrase.find_previous().has_tag(Tag.HEDGE):
        return phrase.has_tag(*DESCRIPTIVE_TAGS)
    has_fault_affix = (
        phrase.key.startswith(FAULT_PREFIXES)
        or phrase.key.endswith("less")
        or (
            phrase.has_tag(Tag.UNKNOWN)
            and phrase.key.endswith("y")
            and not phrase.key.endswith(NOUN_SUFFIXES)
        )
    )
    return has_fault_affix and _is_predicate(phrase)


def _read_answer(phrase: Phrase) -> Tag | None:
    """Recognize the verdicts in "Dumplings, yes", "Noodles, no", "but I did" and "it was not"."""
    next_phrase = phrase.find_next(across=Boundary.COMMA)
    precedes_rating = next_phrase.has_tag(Tag.RATING) and phrase.find_previous().key == "did"
    if next_phrase is not NO_PHRASE and not precedes_rating:
        return None
    if phrase.key == "not" and phrase.find_previous().has_tag(Tag.COPULA, Tag.AUXILIARY):
        return Tag.DISLIKED
    if phrase.key in ("did", "was", "were") and phrase.find_previous().find_previous().key == "but":
        return Tag.LIKED
    follows_dish = phrase.find_previous(across=Boundary.COMMA).has_tag(Tag.DISH_MENTION)
    return TAG_BY_ANSWER.get(phrase.key) if follows_dish else None
