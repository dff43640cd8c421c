"""Finds what a rating is explicitly given to."""

from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import LEAD_TAGS, find_governor
from aftertaste.structuring.rules.text.tags import DEGREE_TAGS, OPINION_TAGS, Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary


def find_owner(rating: Phrase, has_other_ratings: bool) -> Phrase:
    """Return the dish, aspect or restaurant that `rating` is explicitly given to, or NO_PHRASE."""
    preposition = rating.find_next()
    if preposition.key in ("for", "to", "on"):  # "five stars for the tofu"
        owner = preposition.find_next(*LEAD_TAGS)
        if owner.has_tag(Tag.DISH_MENTION, Tag.ASPECT, Tag.RESTAURANT, Tag.WHOLE_MEAL):
            return owner

    # The adjective in "is a solid five" is part of the rating, unlike in "is solid five stars".
    adjective = rating.find_previous()
    has_adjective = adjective.find_previous().key in ("a", "an") and not adjective.has_tag(Tag.NOUN)
    skipped_tags = (Tag.LIKED, Tag.ADJECTIVE) if has_adjective else ()
    previous = rating.find_previous(Tag.ADVERB, Tag.DETERMINER, Tag.COLLECTIVE, *skipped_tags)
    governor = find_governor(previous)
    if previous.has_tag(Tag.DISH_MENTION):  # "give the tofu five"
        is_given = (
            governor.key in ("give", "gave", "giving", "rate") or rating.find_previous().key == "a"
        )
        return previous if is_given else NO_PHRASE
    if previous.has_tag(Tag.ASPECT):  # "service one star", but not "slow service three stars"
        is_described = governor.has_tag(*OPINION_TAGS, Tag.REMARK, Tag.PREPOSITION)
        return previous if has_other_ratings and not is_described else NO_PHRASE
    return (
        _find_rated_subject(previous)
        if previous.has_tag(Tag.RATING_LINK, Tag.RATING_BEFORE)
        else NO_PHRASE
    )


def _find_rated_subject(verb: Phrase) -> Phrase:
    """Find the mention in "the tofu gets five" and "the tofu I would give five"."""
    subject = verb.find_previous(*DEGREE_TAGS, Tag.COLLECTIVE)
    if subject.has_tag(Tag.DISH_MENTION, Tag.ASPECT):
        return subject
    fronted = verb.find_previous(
        *DEGREE_TAGS, Tag.AUXILIARY, Tag.SUBJECT_PRONOUN, across=Boundary.COMMA
    )
    is_object = find_governor(fronted).has_tag(
        Tag.VERB, Tag.AUXILIARY, Tag.PREPOSITION, *OPINION_TAGS
    )
    return fronted if fronted.has_tag(Tag.DISH_MENTION) and not is_object else NO_PHRASE
