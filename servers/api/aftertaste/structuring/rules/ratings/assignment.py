"""Separates the rating of the visit from the ratings of dishes and of other topics."""

from dataclasses import dataclass

from aftertaste.structuring.rules.dishes.collection import Dish
from aftertaste.structuring.rules.ratings.mentions import RatingMention
from aftertaste.structuring.rules.ratings.owners import find_owner
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import find_listed_before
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
    value: int
    is_explicit: bool
    nearby_dish: Phrase


def assign_ratings(
    transcript: Transcript,
    phrases: list[Phrase],
    mentions: list[RatingMention],
    dishes: dict[Phrase, Dish],
) -> int | None:
    """Set `Dish.rating` where a dish has its own stars, and return the rating of the visit."""
    candidates = _collect_candidates(transcript, phrases, mentions, dishes)
    best = max(
        candidates, key=lambda candidate: _rank_candidate(transcript, candidate), default=None
    )
    if best and len(candidates) > 1 and _is_one_of_dish_ratings(transcript, best, dishes):
        best = None
    for candidate in candidates:
        if candidate is not best:
            _rate_dishes(candidate.nearby_dish, candidate.value, dishes)
    return best.value if best else None


def _collect_candidates(
    transcript: Transcript,
    phrases: list[Phrase],
    mentions: list[RatingMention],
    dishes: dict[Phrase, Dish],
) -> list[_Candidate]:
    """Apply the ratings that are explicitly a dish's, and return those that may be the visit's."""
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
        is_revision = (
            not owner.has_tag(Tag.DISH_MENTION, Tag.ASPECT)
            and last_dish.start < last_rating.start
            and _has_cue_between(
                transcript, last_rating, phrase, Tag.CORRECTION, Tag.RATING_REVISION
            )
        )
        is_correction = is_revision and _has_cue_between(
            transcript, last_rating, phrase, Tag.CORRECTION
        )
        if is_correction:
            owner = last_owner
        if is_revision and candidates and candidates[-1].phrase is last_rating:
            replaced = candidates.pop()
            if not is_correction and not _has_opinion(replaced.nearby_dish, dishes):
                _rate_dishes(replaced.nearby_dish, replaced.value, dishes)

        if owner in dishes and not _is_marked_overall(transcript, phrase, owner):
            _rate_dishes(owner, mention.value, dishes)
        elif not owner.has_tag(Tag.ASPECT):
            nearby_dish = (
                NO_PHRASE
                if is_revision
                else _get_nearby_dish(transcript, last_dish, phrase, dishes)
            )
            candidates.append(
                _Candidate(phrase, mention.value, mention.has_unit or is_revision, nearby_dish)
            )
        last_rating, last_owner = phrase, owner
    return candidates


def _is_one_of_dish_ratings(
    transcript: Transcript, best: _Candidate, dishes: dict[Phrase, Dish]
) -> bool:
    """Recognize "Soup, five stars. Pie, two stars.", which does not rate the visit."""
    dish = best.nearby_dish
    return (
        dish is not NO_PHRASE
        and not _has_opinion(dish, dishes)
        and not _is_marked_overall(transcript, best.phrase, dish)
    )


def _has_opinion(mention: Phrase, dishes: dict[Phrase, Dish]) -> bool:
    return mention in dishes and bool(dishes[mention].opinions)


def _rank_candidate(
    transcript: Transcript, candidate: _Candidate
) -> tuple[bool, bool, bool, bool, int]:
    """Order candidates by how deliberately each rates the visit. The later one wins a tie."""
    phrase = candidate.phrase
    previous = phrase.find_previous(Tag.ADVERB)
    is_incidental = phrase.find_next().has_tag(Tag.TOPIC_MENTION) or (
        previous.has_tag(Tag.PREPOSITION, Tag.COPULA, Tag.VERB, Tag.DETERMINER)
        and not transcript.is_preceded_by(phrase.start, Tag.RATING_BEFORE)
    )
    is_announced = transcript.find_start(phrase.start, Tag.RATING_BEFORE) is not None
    return (
        _is_marked_overall(transcript, phrase, candidate.nearby_dish),
        candidate.nearby_dish is NO_PHRASE,
        candidate.is_explicit or is_announced,
        not is_incidental,
        phrase.start,
    )


def _is_disclaimed(transcript: Transcript, rating: Phrase) -> bool:
    """Tell whether the rating is denied or belongs to another visit, person or scale."""
    previous = rating.find_previous()
    start = previous.start if previous.has_tag(Tag.RESTAURANT) else rating.start
    if previous.key == "not" and previous.find_previous().has_tag(Tag.AUXILIARY):
        return False  # The negation ends the previous clause: "the pie did not, three stars".
    verb = rating.find_previous(Tag.REFERENCE_PRONOUN, Tag.DETERMINER)
    if verb.has_tag(Tag.VERB) and verb.find_previous(Tag.AUXILIARY).has_tag(*PERSON_TAGS):
        return True  # "Sam would give it five stars"
    return transcript.is_preceded_by(start, Tag.NOT_RATING_BEFORE) or transcript.is_followed_by(
        rating.end, Tag.NOT_RATING_AFTER
    )


def _has_cue_between(transcript: Transcript, first: Phrase, second: Phrase, *cues: Tag) -> bool:
    is_near = second.start - first.end <= MAX_CORRECTION_DISTANCE
    return is_near and transcript.has_phrase_between(first.end, second.start, *cues)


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
        and (rating.boundary == Boundary.COMMA or not _has_opinion(mention, dishes))
    )
    return mention if is_nearby else NO_PHRASE


def _rate_dishes(mention: Phrase, rating: int, dishes: dict[Phrase, Dish]) -> None:
    while mention in dishes and dishes[mention].rating != rating:
        dishes[mention].rating = rating
        mention = find_listed_before(mention)
