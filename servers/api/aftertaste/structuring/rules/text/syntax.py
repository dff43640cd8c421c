"""Questions about the position of a mention within its clause."""

from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.tags import DEGREE_TAGS, OPINION_ADJECTIVE_TAGS, Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary

# The words that may lead a noun: "the two big [dumplings]".
LEAD_TAGS = (Tag.DETERMINER, Tag.NUMBER, Tag.ADJECTIVE)
MENTION_TAGS = (Tag.DISH_MENTION, Tag.COMPONENT_MENTION, Tag.TOPIC_MENTION, Tag.RESTAURANT)


def find_lead_start(mention: Phrase) -> int:
    """Return the token index at which `mention` starts, counting its leading words."""
    first = mention
    while mention.start - first.start < len(LEAD_TAGS) + 1 and (
        first.find_previous().has_tag(*LEAD_TAGS)
    ):
        first = first.find_previous()
    return first.start


def find_governor(mention: Phrase) -> Phrase:
    """Return the phrase before the leading words of `mention`, such as a verb or preposition."""
    return mention.find_previous(*LEAD_TAGS)


def find_copula(mention: Phrase) -> Phrase:
    """Return the "was" or "tasted" that follows `mention`, or NO_PHRASE."""
    phrase = mention.find_next(Tag.ADVERB, Tag.COLLECTIVE)
    return phrase if phrase.has_tag(Tag.COPULA) else NO_PHRASE


def is_subject(mention: Phrase) -> bool:
    """Tell whether a predicate follows `mention`, with or without a copula."""
    phrase = mention.find_next(*DEGREE_TAGS, Tag.COLLECTIVE)
    return phrase.has_tag(Tag.COPULA, Tag.REMARK, *OPINION_ADJECTIVE_TAGS)


def find_subject(predicate: Phrase) -> Phrase:
    """Return the phrase before the copula that precedes `predicate`, or NO_PHRASE."""
    copula = predicate.find_previous(
        *DEGREE_TAGS, *OPINION_ADJECTIVE_TAGS, Tag.DETERMINER, Tag.NEGATION, Tag.COLLECTIVE, Tag.AND
    )
    if not copula.has_tag(Tag.COPULA):
        return NO_PHRASE
    return copula.find_previous(Tag.AUXILIARY, Tag.COLLECTIVE, across=Boundary.COMMA)


def find_restaurant_after(mention: Phrase) -> Phrase:
    """Return the name in "the soup at Luca's", or NO_PHRASE."""
    preposition = mention.find_next()
    name = preposition.find_next(Tag.DETERMINER)
    return name if preposition.key in ("at", "from") and name.has_tag(Tag.RESTAURANT) else NO_PHRASE


def find_listed_before(mention: Phrase) -> Phrase:
    """Return the dish mention that `mention` follows in a list, or NO_PHRASE."""
    previous = mention.find_previous(*LEAD_TAGS, Tag.AND, across=Boundary.COMMA)
    return previous if previous.has_tag(Tag.DISH_MENTION) else NO_PHRASE


def find_listed_after(mention: Phrase) -> Phrase:
    """Mirror `find_listed_before`."""
    following = mention.find_next(*LEAD_TAGS, Tag.AND, across=Boundary.COMMA)
    return following if following.has_tag(Tag.DISH_MENTION) else NO_PHRASE
