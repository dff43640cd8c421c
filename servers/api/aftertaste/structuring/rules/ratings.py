"""Separates the rating of the visit from the ratings of dishes and of other topics."""

from aftertaste.structuring.rules.dishes import Dish, find_listed_before
from aftertaste.structuring.rules.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.rating_mentions import RatingMention, is_disclaimed
from aftertaste.structuring.rules.syntax import LEAD_TAGS, MENTION_TAGS, find_copula, find_governor
from aftertaste.structuring.rules.tags import DEGREE_TAGS, Tag
from aftertaste.structuring.rules.tokenizer import Boundary
from aftertaste.structuring.rules.transcript import Transcript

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
        if not phrase.has_tag(Tag.RATING):
            continue
        mention = mentions_by_start[phrase.start]
        if is_disclaimed(transcript, mention):
            continue
        owner = _find_owner(phrase)
        if owner is NO_PHRASE and _corrects(transcript, last_rating, phrase, last_dish):
            owner = last_owner
            if candidates and candidates[-1][0] is last_rating:
                candidates.pop()
        if owner in dishes and not _is_marked_overall(transcript, phrase, owner):
            _rate_dishes(owner, mention.value, dishes)
        elif not owner.has_tag(Tag.ASPECT):
            candidates.append((phrase, _get_nearby_dish(transcript, last_dish, phrase)))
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


def _find_owner(rating: Phrase) -> Phrase:
    """Find the mention in "five stars for the tofu", "the tofu gets five" or "give the tofu five"."""
    preposition = rating.find_next()
    if preposition.key in ("for", "to", "on"):
        owner = preposition.find_next(*LEAD_TAGS)
        is_aside = owner.has_tag(Tag.TOPIC_MENTION) and not owner.has_tag(Tag.ASPECT)
        if owner.has_tag(*MENTION_TAGS) and not is_aside:
            return owner
    skipped_tags = (*DEGREE_TAGS, *LEAD_TAGS, Tag.LIKED, Tag.COLLECTIVE)
    link = rating.find_previous(*skipped_tags)
    if link.has_tag(Tag.DISH_MENTION) and find_governor(link).key in ("give", "gave", "rate"):
        return link
    if not link.has_tag(Tag.RATING_LINK, Tag.RATING_BEFORE):
        return NO_PHRASE
    owner = link.find_previous(*DEGREE_TAGS, Tag.AUXILIARY, Tag.COLLECTIVE, Tag.SUBJECT_PRONOUN, Tag.OTHER_PRONOUN, across=Boundary.COMMA)
    is_object = find_governor(owner).has_tag(Tag.VERB, Tag.AUXILIARY, Tag.AVOID, Tag.LIKED_VERB, Tag.DISLIKED_VERB)
    is_own_subject = owner.find_next() is link or find_copula(owner) is link
    if owner.has_tag(Tag.DISH_MENTION) and (is_own_subject or not is_object):
        return owner
    return owner if owner.has_tag(Tag.ASPECT) and is_own_subject else NO_PHRASE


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


def _get_nearby_dish(transcript: Transcript, dish: Phrase, rating: Phrase) -> Phrase:
    is_nearby = (
        dish is not NO_PHRASE
        and rating.start - dish.end <= MAX_DISH_DISTANCE
        and transcript.get_boundary_between(dish.end, rating.start) < Boundary.SENTENCE
    )
    return dish if is_nearby else NO_PHRASE


def _rate_dishes(mention: Phrase, rating: int, dishes: dict[Phrase, Dish]) -> None:
    while mention in dishes and dishes[mention].rating != rating:
        dishes[mention].rating = rating
        mention = find_listed_before(mention)
