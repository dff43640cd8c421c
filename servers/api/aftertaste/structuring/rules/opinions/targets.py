"""Decides whether an opinion is about the mention after it, and which mentions take the focus."""

from aftertaste.structuring.rules.opinions.forms import is_advice
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import (
    LEAD_TAGS,
    MENTION_TAGS,
    find_copula,
    find_governor,
    find_subject,
    is_subject,
)
from aftertaste.structuring.rules.text.tags import (
    DEGREE_TAGS,
    OPINION_ADJECTIVE_TAGS,
    OPINION_TAGS,
    OPINION_VERB_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary

# The words between "the best" and its copula: "thing we had", "part of the meal by far".
SUPERLATIVE_TAIL_TAGS = (
    Tag.TOPIC_MENTION,
    Tag.COMPONENT_MENTION,
    Tag.RESTAURANT,
    Tag.PREPOSITION,
    Tag.DETERMINER,
    Tag.ADVERB,
    Tag.OTHER_PRONOUN,
    Tag.NUMBER,
    Tag.SUBJECT_PRONOUN,
    Tag.AUXILIARY,
)


def find_forward_target(opinion: Phrase, is_focus_waiting: bool) -> Phrase:
    """Return the later mention that `opinion` is about, or NO_PHRASE if it refers back.

    `is_focus_waiting` is true when the dish before `opinion` has no opinion yet.
    """
    is_verb = opinion.has_tag(*OPINION_VERB_TAGS) or is_advice(opinion)
    targets = [_find_object(opinion)] if is_verb else []
    if not is_verb or opinion.has_tag(*OPINION_ADJECTIVE_TAGS):
        targets += [
            NO_PHRASE if is_focus_waiting else _find_complement(opinion),
            _find_inverted_subject(opinion),
            _find_modified_noun(opinion, is_focus_waiting),
        ]
    return next((target for target in targets if target is not NO_PHRASE), NO_PHRASE)


def takes_focus(mention: Phrase) -> bool:
    """Tell whether the opinions that follow a mention other than a dish are about it."""
    governor = find_governor(mention)
    if governor.has_tag(Tag.PREPOSITION):
        # "The pizza at this place was great" is about the pizza.
        noun = governor.find_previous(Tag.VERB, Tag.SUBJECT_PRONOUN, Tag.AUXILIARY)
        is_attached = noun.has_tag(*MENTION_TAGS, Tag.OTHER_PRONOUN)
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


def _find_complement(opinion: Phrase) -> Phrase:
    """Find the dish in "no complaints about the soup" and "I was happy with the soup"."""
    preposition = opinion.find_next()
    subject = find_subject(opinion)
    has_own_subject = subject.has_tag(*MENTION_TAGS, Tag.REFERENCE_PRONOUN)
    if has_own_subject or preposition.key not in ("about", "with", "for", "to"):
        return NO_PHRASE
    target = _find_object(preposition)
    return target if target.has_tag(Tag.DISH_MENTION) else NO_PHRASE


def _find_inverted_subject(adjective: Phrase) -> Phrase:
    """Find the dish in "the best part of the meal was the duck"."""
    if find_subject(adjective) is not NO_PHRASE:
        return NO_PHRASE
    copula = adjective.find_next(*SUPERLATIVE_TAIL_TAGS, across=Boundary.COMMA)
    target = copula.find_next(*LEAD_TAGS, Tag.ADVERB)
    if copula.has_tag(Tag.COPULA) and target.has_tag(Tag.DISH_MENTION) and not is_subject(target):
        return target
    return NO_PHRASE


def _find_modified_noun(adjective: Phrase, is_focus_waiting: bool) -> Phrase:
    """Find the noun in "great dumplings", and none in "dumplings great noodles bad"."""
    target = adjective.find_next(*OPINION_ADJECTIVE_TAGS, Tag.ADJECTIVE, Tag.REMARK)
    subject = find_subject(adjective)
    if not target.has_tag(*MENTION_TAGS) or subject.has_tag(Tag.DISH_MENTION):
        return NO_PHRASE
    is_idiom = adjective.end - adjective.start > 2
    if (is_idiom and is_focus_waiting) or target.key == "side":  # "on the dry side"
        return NO_PHRASE
    previous = adjective.find_previous(*DEGREE_TAGS, *OPINION_ADJECTIVE_TAGS, Tag.NEGATION)
    if previous.has_tag(Tag.DETERMINER):
        return target
    if subject is not NO_PHRASE or find_copula(target) is not NO_PHRASE:
        return NO_PHRASE
    return NO_PHRASE if is_focus_waiting and previous.has_tag(Tag.DISH_MENTION) else target
