"""Decides what each phrase can be within a noun phrase, given its neighbors."""

from enum import Enum, auto

from aftertaste.structuring.rules.text.phrases import Phrase
from aftertaste.structuring.rules.text.tags import (
    DEGREE_TAGS,
    FOOD_HEAD_TAGS,
    FOOD_WORD_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    TIME_TAGS,
    Tag,
)

TOPIC_TAGS = (Tag.TOPIC, Tag.WHOLE_MEAL, Tag.GENERIC_VENUE, Tag.NOT_RESTAURANT, *TIME_TAGS)


class Role(Enum):
    HEAD = auto()  # names a dish: "soup", "lamb"
    PART = auto()  # a flavoring or a component: "lemon", "crust"
    MODIFIER = auto()  # "grilled"
    UNKNOWN = auto()  # in no list, so possibly food
    NOUN = auto()  # an ordinary noun that may begin a dish name: "the [sunset] roll"
    TOPIC = auto()  # a noun that is not food: "service"
    NONE = auto()


def get_role(phrase: Phrase) -> Role:
    if phrase.has_tag(*FUNCTION_WORD_TAGS, *OPINION_TAGS, Tag.PERSON):
        return _get_ambiguous_role(phrase)
    if phrase.has_tag(*FOOD_WORD_TAGS, Tag.NAME_CONNECTOR):
        food_role = _get_food_role(phrase)
        if food_role is not Role.NONE:
            return food_role
    return _get_other_role(phrase)


def _get_ambiguous_role(phrase: Phrase) -> Role:
    """Tell "the [crispy] duck" and "the [mint] was" from "it was [crispy]" and "it was [mint]"."""
    previous = phrase.find_previous()
    is_subject = previous.has_tag(Tag.DETERMINER) and phrase.find_next().has_tag(Tag.COPULA)
    if phrase.has_tag(*FOOD_WORD_TAGS) and (_is_attributive(phrase) or is_subject):
        return _get_food_role(phrase)
    is_menu_adjective = phrase.has_tag(Tag.GOOD_QUALITY) and phrase.is_one_word
    if is_menu_adjective and previous.key == "the" and _is_attributive(phrase):
        return Role.MODIFIER
    return Role.NONE


def _get_food_role(phrase: Phrase) -> Role:
    previous = phrase.find_previous()
    if phrase.has_tag(*FOOD_HEAD_TAGS):
        is_verb = phrase.has_tag(Tag.VERB) and previous.has_tag(Tag.SUBJECT_PRONOUN)
        return Role.NONE if is_verb else Role.HEAD
    if phrase.has_tag(Tag.FOOD_MODIFIER, Tag.NAME_CONNECTOR) and _is_attributive(phrase):
        return Role.MODIFIER
    if phrase.has_tag(Tag.FLAVORING, Tag.COMPONENT):
        return Role.PART
    # The modifier stands for the dish: "the Hawaiian was", "the veggie supreme was".
    is_subject = phrase.find_next().has_tag(Tag.COPULA)
    stands_for_dish = is_subject and previous.has_tag(Tag.DETERMINER, *FOOD_WORD_TAGS)
    return Role.UNKNOWN if stands_for_dish and not phrase.has_tag(*TOPIC_TAGS) else Role.NONE


def _get_other_role(phrase: Phrase) -> Role:
    previous = phrase.find_previous()
    follows_determiner = previous.has_tag(Tag.DETERMINER)
    may_be_noun = follows_determiner or phrase.find_next().has_tag(Tag.COPULA)
    if phrase.has_tag(Tag.VERB) and not may_be_noun:
        return Role.NONE
    if phrase.has_tag(*TOPIC_TAGS):
        return Role.TOPIC
    if phrase.has_tag(Tag.UNKNOWN):
        is_verb = previous.has_tag(Tag.SUBJECT_PRONOUN, Tag.NEGATION) or previous.key == "to"
        return Role.NONE if is_verb or _is_predicative(phrase) else Role.UNKNOWN
    if phrase.has_tag(Tag.VERB, Tag.GIVEN_NAME) and follows_determiner and _is_attributive(phrase):
        return Role.MODIFIER
    if phrase.has_tag(Tag.NOUN, Tag.VENUE):
        return Role.NOUN if follows_determiner else Role.TOPIC
    return Role.NONE


def _is_predicative(phrase: Phrase) -> bool:
    follows_copula = phrase.find_previous(*DEGREE_TAGS, Tag.NEGATION).has_tag(Tag.COPULA)
    return follows_copula or phrase.find_previous().key == "too"


def _is_attributive(phrase: Phrase) -> bool:
    return phrase.find_next().has_tag(*FOOD_WORD_TAGS, Tag.UNKNOWN) and not _is_predicative(phrase)
