"""Separates the rating of the visit from the ratings of dishes and of other topics."""

from aftertaste.structuring.rules.dishes.collection import Dish
from aftertaste.structuring.rules.ratings.mentions import RatingMention
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import (
    LEAD_TAGS,
    find_governor,
    find_listed_before,
)
from aftertaste.structuring.rules.text.tags import DEGREE_TAGS, OPINION_TAGS, Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Transcript

MAX_OVERALL_CUE_DISTANCE = 8
MAX_CORRECTION_DISTANCE = 12
MAX_DISH_DISTANCE = 10


def assign_ratings(
    transcript: Transcript,
    phrases: list[Phrase],
    mentions: list[RatingMention],
    dishes: dict[Phrase, Dish],
) -> int | None:
    """Set `Dish.rating` where a dish has its own stars, and return the rating of the visit."""
    mentions_by_start = {mention.span.start: mention for mention in mentions}
    candidates: list[tuple[Phrase, Phrase]] = []
    last_dish = last_rating = last_owner = NO_PHRASE
    for phrase in phrases:
        if phrase in dishes:
            last_dish = phrase
        elif phrase.has_tag(Tag.ASPECT, Tag.WHOLE_MEAL, Tag.RESTAURANT):
            last_dish = NO_PHRASE
        if not phrase.has_tag(Tag.RATING):
            continue
        mention = mentions_by_start[phrase.start]
        if _is_disclaimed(transcript, phrase):
            continue
        owner = _find_owner(phrase)
        if owner is NO_PHRASE and _corrects(transcript, last_rating, phrase, last_dish):
            owner = last_owner
            if candidates and candidates[-1][0] is last_rating:
                candidates.pop()
        if owner in dishes and not _is_marked_overall(transcript, phrase, owner):
            _rate_dishes(owner, mention.value, dishes)
        elif not owner.has_tag(Tag.ASPECT):
            candidates.append((phrase, _get_nearby_dish(transcript, last_dish, phrase, dishes)))
        last_rating, last_owner = phrase, owner
    if not candidates:
        return None

    visit_rating, _ = max(
        candidates,
        key=lambda candidate: (
            _is_marked_overall(transcript, *candidate),
            candidate[1] is NO_PHRASE,
            candidate[0].start,
        ),
    )
    for phrase, nearby_dish in candidates:
        if phrase is not visit_rating and nearby_dish in dishes:
            _rate_dishes(nearby_dish, mentions_by_start[phrase.start].value, dishes)
    return mentions_by_start[visit_rating.start].value


def _is_disclaimed(transcript: Transcript, rating: Phrase) -> bool:
    """Tell whether the rating is denied or belongs to another visit, person or scale."""
    previous = rating.find_previous()
    start = previous.start if previous.has_tag(Tag.RESTAURANT) else rating.start
    return transcript.is_preceded_by(start, Tag.NOT_RATING_BEFORE) or transcript.is_followed_by(
        rating.end, Tag.NOT_RATING_AFTER
    )


def _find_owner(rating: Phrase) -> Phrase:
    """Return the dish, aspect or restaurant that `rating` is explicitly given to, or NO_PHRASE."""
    preposition = rating.find_next()
    if preposition.key in ("for", "to", "on"):  # "five stars for the tofu"
        owner = preposition.find_next(*LEAD_TAGS)
        if owner.has_tag(Tag.DISH_MENTION, Tag.ASPECT, Tag.RESTAURANT, Tag.WHOLE_MEAL):
            return owner

    # The adjective in "is a solid five" is part of the rating, unlike in "is solid five stars".
    has_adjective = rating.find_previous().find_previous().key in ("a", "an")
    skipped_tags = (Tag.LIKED, Tag.ADJECTIVE) if has_adjective else ()
    previous = rating.find_previous(*DEGREE_TAGS, Tag.DETERMINER, Tag.COLLECTIVE, *skipped_tags)
    governor = find_governor(previous)
    if previous.has_tag(Tag.DISH_MENTION):  # "give the tofu five"
        is_given = (
            governor.key in ("give", "gave", "giving", "rate") or rating.find_previous().key == "a"
        )
        return previous if is_given else NO_PHRASE
    if previous.has_tag(Tag.ASPECT):  # "service one star", but not "slow service three stars"
        is_described = governor.has_tag(*OPINION_TAGS, Tag.REMARK, Tag.PREPOSITION)
        return NO_PHRASE if is_described else previous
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


def _corrects(transcript: Transcript, previous: Phrase, rating: Phrase, last_dish: Phrase) -> bool:
    return (
        previous is not NO_PHRASE
        and last_dish.start < previous.start
        and rating.start - previous.end <= MAX_CORRECTION_DISTANCE
        and transcript.has_phrase_between(previous.end, rating.start, Tag.CORRECTION)
    )


def _is_marked_overall(transcript: Transcript, rating: Phrase, dish: Phrase) -> bool:
    start = max(rating.start - MAX_OVERALL_CUE_DISTANCE, dish.end)
    return transcript.has_phrase_between(start, rating.start, Tag.OVERALL) or (
        dish is NO_PHRASE and transcript.is_followed_by(rating.end, Tag.OVERALL)
    )


def _get_nearby_dish(
    transcript: Transcript, mention: Phrase, rating: Phrase, dishes: dict[Phrase, Dish]
) -> Phrase:
    """Return `mention` if `rating` could be its own, as in "Dumplings, five stars"."""
    is_nearby = (
        mention in dishes
        and rating.start - mention.end <= MAX_DISH_DISTANCE
        and transcript.get_boundary_between(mention.end, rating.start) < Boundary.SENTENCE
        and (rating.boundary == Boundary.COMMA or not dishes[mention].opinions)
    )
    return mention if is_nearby else NO_PHRASE


def _rate_dishes(mention: Phrase, rating: int, dishes: dict[Phrase, Dish]) -> None:
    while mention in dishes and dishes[mention].rating != rating:
        dishes[mention].rating = rating
        mention = find_listed_before(mention)
