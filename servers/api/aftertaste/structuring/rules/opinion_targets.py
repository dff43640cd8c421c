"""Decides whether an opinion is about the mention after it, and which mentions take the focus."""

from aftertaste.structuring.rules.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.syntax import (
    LEAD_TAGS,
    MENTION_TAGS,
    find_copula,
    find_governor,
    find_subject,
    is_subject,
)
from aftertaste.structuring.rules.tags import (
    DEGREE_TAGS,
    OPINION_ADJECTIVE_TAGS,
    OPINION_TAGS,
    OPINION_VERB_TAGS,
    Tag,
)
from aftertaste.structuring.rules.tokenizer import Boundary


def find_forward_target(opinion: Phrase, is_focus_waiting: bool) -> Phrase:
    """Return the later mention that `opinion` is about, or NO_PHRASE if it refers back.

    `is_focus_waiting` is true when the dish before `opinion` has no opinion yet.
    """
    if opinion.has_tag(*OPINION_VERB_TAGS) or (
        opinion.has_tag(Tag.VERB, Tag.AUXILIARY, Tag.IMPERATIVE)
        and not opinion.has_tag(*OPINION_TAGS)
    ):
        target = _find_object(opinion)
        if target is not NO_PHRASE or not opinion.has_tag(*OPINION_ADJECTIVE_TAGS):
            return target
    if opinion.find_next().key in ("about", "with", "for", "to") and not is_focus_waiting:
        target = _find_object(opinion.find_next())
        if target.has_tag(Tag.DISH_MENTION) and find_subject(opinion).key in (
            "",
            "there",
            "i",
            "we",
        ):
            return target
    target = _find_inverted_subject(opinion)
    return target if target is not NO_PHRASE else _find_modified_noun(opinion, is_focus_waiting)


def takes_focus(mention: Phrase) -> bool:
    """Tell whether the opinions that follow a mention other than a dish are about it."""
    governor = find_governor(mention)
    if governor.has_tag(Tag.PREPOSITION):
        # "The pizza at this place was great" is about the pizza.
        is_attached = governor.find_previous(Tag.VERB, Tag.SUBJECT_PRONOUN, Tag.AUXILIARY).has_tag(
            *MENTION_TAGS, Tag.OTHER_PRONOUN
        )
        return not is_attached and find_copula(mention) is not NO_PHRASE
    if is_subject(mention):
        return True
    next_phrase = mention.find_next(*DEGREE_TAGS, across=Boundary.COMMA)
    is_object = governor.has_tag(Tag.VERB, Tag.COPULA, Tag.AUXILIARY, *OPINION_TAGS)
    return (
        not is_object
        and mention.has_tag(Tag.TOPIC, Tag.RESTAURANT, Tag.WHOLE_MEAL)
        and next_phrase.has_tag(Tag.VERB, Tag.AUXILIARY, Tag.AND, *OPINION_TAGS)
    )


def _find_object(verb: Phrase) -> Phrase:
    """Find the object in "loved the dumplings"."""
    skipped_tags = (*LEAD_TAGS, Tag.COLLECTIVE, Tag.GOOD_QUALITY)
    target = verb.find_next(*skipped_tags)
    if target.key in ("for", "with"):
        target = target.find_next(*skipped_tags)
    if not target.has_tag(*MENTION_TAGS) or find_copula(target) is not NO_PHRASE:
        return NO_PHRASE
    return target


def _find_inverted_subject(adjective: Phrase) -> Phrase:
    """Find the dish in "the best part of the meal was the duck"."""
    if find_subject(adjective) is not NO_PHRASE:
        return NO_PHRASE
    copula = adjective.find_next(
        Tag.TOPIC_MENTION,
        Tag.COMPONENT_MENTION,
        Tag.PREPOSITION,
        Tag.DETERMINER,
        Tag.ADVERB,
        Tag.OTHER_PRONOUN,
        Tag.NUMBER,
        Tag.SUBJECT_PRONOUN,
        Tag.AUXILIARY,
        across=Boundary.COMMA,
    )
    target = copula.find_next(*LEAD_TAGS, Tag.ADVERB)
    if copula.has_tag(Tag.COPULA) and target.has_tag(Tag.DISH_MENTION) and not is_subject(target):
        return target
    return NO_PHRASE


def _find_modified_noun(adjective: Phrase, is_focus_waiting: bool) -> Phrase:
    """Find the noun in "great dumplings", and none in "dumplings great noodles bad"."""
    target = adjective.find_next(*OPINION_ADJECTIVE_TAGS, Tag.ADJECTIVE, Tag.REMARK)
    if not target.has_tag(*MENTION_TAGS):
        return NO_PHRASE
    is_idiom = adjective.end - adjective.start > 2
    if is_idiom and is_focus_waiting:
        return NO_PHRASE
    subject = find_subject(adjective)
    previous = adjective.find_previous(*DEGREE_TAGS, *OPINION_ADJECTIVE_TAGS, Tag.NEGATION)
    if subject.has_tag(*MENTION_TAGS):
        is_about_restaurant = not subject.has_tag(Tag.DISH_MENTION) and previous.has_tag(
            Tag.DETERMINER
        )
        return target if is_about_restaurant else NO_PHRASE
    if previous.has_tag(Tag.DETERMINER):
        return target
    if subject is not NO_PHRASE or find_copula(target) is not NO_PHRASE:
        return NO_PHRASE
    return NO_PHRASE if is_focus_waiting and previous.has_tag(Tag.DISH_MENTION) else target
