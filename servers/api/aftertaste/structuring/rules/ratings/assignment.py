"""Separates the rating of the visit from the ratings of dishes and of other topics."""

from dataclasses import dataclass, replace

from aftertaste.structuring.rules.dishes.collection import Dish
from aftertaste.structuring.rules.ratings.mentions import RatingMention
from aftertaste.structuring.rules.ratings.owners import find_owner
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import (
    find_listed_before,
)
from aftertaste.structuring.rules.text.tags import PERSON_TAGS, Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Transcript

MAX_OVERALL_CUE_DISTANCE = 8
MAX_CORRECTION_DISTANCE = 12
MAX_DISH_DISTANCE = 10


@dataclass(frozen=True, slots=True)
class _Candidate:
    """A rating that may be the visit's. If another one is, it goes to `nearby_dish`."""

    phrase: Phrase
    mention: RatingMention
    nearby_dish: Phrase


def assign_ratings(
    transcript: Transcript,
    phrases: list[Phrase],
    mentions: list[RatingMention],
    dishes: dict[Phrase, Dish],
) -> int | None:
    """Set `Dish.rating` where a dish has its own stars, and return the rating of the visit."""
    mentions_by_start = {mention.span.start: mention for mention in mentions}
    candidates: list[_Candidate] = []
    last_dish = last_rating = last_owner = NO_PHRASE
    for phrase in phrases:
        if phrase in dishes:
            last_dish = phrase
        elif phrase.has_tag(Tag.ASPECT, Tag.WHOLE_MEAL, Tag.RESTAURANT):
            last_dish = NO_PHRASE
        if not phrase.has_tag(Tag.RATING) or _is_disclaimed(transcript, phrase):
            continue
        mention = mentions_by_start[phrase.start]
        owner = find_owner(phrase, has_other_ratings=len(mentions) > 1)
        is_owned = owner.has_tag(Tag.DISH_MENTION, Tag.ASPECT)
        if not is_owned and _is_revision(transcript, last_rating, phrase, last_dish):
            if transcript.has_phrase_between(last_rating.end, phrase.start, Tag.CORRECTION):
                owner = last_owner
            if candidates and candidates[-1].phrase is last_rating:
                candidates.pop()
                mention = replace(mention, has_unit=True)
        if owner in dishes and not _is_marked_overall(transcript, phrase, owner):
            _rate_dishes(owner, mention.value, dishes)
        elif not owner.has_tag(Tag.ASPECT):
            nearby_dish = _get_nearby_dish(transcript, last_dish, phrase, dishes)
            candidates.append(_Candidate(phrase, mention, nearby_dish))
        last_rating, last_owner = phrase, owner

    best = max(candidates, key=lambda candidate: _rank(transcript, candidate), default=None)
    for candidate in candidates:
        if candidate is not best:
            _rate_dishes(candidate.nearby_dish, candidate.mention.value, dishes)
    return best.mention.value if best else None


def _rank(transcript: Transcript, candidate: _Candidate) -> tuple[bool, bool, bool, bool, int]:
    """Order candidates by how deliberately each rates the visit. The later one wins a tie."""
    phrase = candidate.phrase
    previous = phrase.find_previous(Tag.ADVERB)
    is_in_passing = phrase.find_next().has_tag(Tag.TOPIC_MENTION) or (
        previous.has_tag(Tag.PREPOSITION, Tag.COPULA, Tag.VERB, Tag.DETERMINER)
        and not transcript.is_preceded_by(phrase.start, Tag.RATING_BEFORE)
    )
    is_announced = transcript.find_start(phrase.start, Tag.RATING_BEFORE) is not None
    return (
        _is_marked_overall(transcript, phrase, candidate.nearby_dish),
        candidate.nearby_dish is NO_PHRASE,
        candidate.mention.has_unit or is_announced,
        not is_in_passing,
        phrase.start,
    )


def _is_disclaimed(transcript: Transcript, rating: Phrase) -> bool:
    """Tell whether the rating is denied or belongs to another visit, person or scale."""
    previous = rating.find_previous()
    start = previous.start if previous.has_tag(Tag.RESTAURANT) else rating.start
    verb = rating.find_previous(Tag.REFERENCE_PRONOUN, Tag.DETERMINER)
    if verb.has_tag(Tag.VERB) and verb.find_previous(Tag.AUXILIARY).has_tag(*PERSON_TAGS):
        return True  # "Sam would give it five stars"
    return transcript.is_preceded_by(start, Tag.NOT_RATING_BEFORE) or transcript.is_followed_by(
        rating.end, Tag.NOT_RATING_AFTER
    )


def _is_revision(
    transcript: Transcript, previous: Phrase, rating: Phrase, last_dish: Phrase
) -> bool:
    return (
        previous is not NO_PHRASE
        and last_dish.start < previous.start
        and rating.start - previous.end <= MAX_CORRECTION_DISTANCE
        and transcript.has_phrase_between(
            previous.end, rating.start, Tag.CORRECTION, Tag.RATING_REVISION
        )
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
