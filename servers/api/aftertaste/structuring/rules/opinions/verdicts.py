"""Combines the opinions of each dish into one verdict, and drops dishes without any evidence."""

from collections import defaultdict
from dataclasses import dataclass

from aftertaste.schemas import Verdict
from aftertaste.structuring.rules.dishes.collection import Dish
from aftertaste.structuring.rules.opinions.reading import OPPOSITE_VERDICTS, Opinion
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import (
    LEAD_TAGS,
    find_copula,
    find_governor,
    find_restaurant_after,
)
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary

NEUTRAL_RATING = 3


@dataclass(frozen=True, slots=True)
class JudgedDish:
    dish: Dish
    verdict: Verdict


def judge_dishes(
    dishes: list[Dish], meal_opinions: list[Opinion], visit_rating: int | None
) -> list[JudgedDish]:
    stated_verdicts = {
        dish: _convert_rating(dish.rating) or _count_votes(dish.opinions) for dish in dishes
    }
    stated_words = {word for dish in dishes if stated_verdicts[dish] for word in dish.words}
    meal_verdict = _count_votes(meal_opinions)
    rating_verdict = _explain_rating(visit_rating, set(stated_verdicts.values()))

    judged_dishes: list[JudgedDish] = []
    for dish, verdict in stated_verdicts.items():
        if verdict is None and dish.words <= stated_words:
            continue
        if verdict is None and _is_described(dish) and (visit_rating or stated_words):
            previous_verdict = judged_dishes[-1].verdict if judged_dishes else None
            verdict = _guess_verdict(dish, previous_verdict, rating_verdict or meal_verdict)
        elif verdict is None and _is_ordered(dish):
            verdict = meal_verdict or (None if stated_words else rating_verdict) or "neutral"
        elif verdict is None and len(dishes) == 1 and _is_served_at_restaurant(dish):
            verdict = meal_verdict or rating_verdict
        if verdict:
            judged_dishes.append(JudgedDish(dish, verdict))
    return judged_dishes


def _guess_verdict(
    dish: Dish, previous_verdict: Verdict | None, visit_verdict: Verdict | None
) -> Verdict:
    """Judge a dish that is described in words that the lexicon lacks."""
    mention = dish.mentions[-1]
    governor = find_governor(mention)
    if len(dish.mentions) > 1 and mention.find_previous(Tag.ADVERB).has_tag(Tag.COPULA):
        return "neutral"  # "The rice was just rice."
    if _has_negation_nearby(mention):
        return "disliked"
    if previous_verdict and governor.has_tag(Tag.CONTRAST):
        return OPPOSITE_VERDICTS[previous_verdict]
    if previous_verdict and governor.has_tag(Tag.AND):
        return previous_verdict
    return visit_verdict or "neutral"


def _has_negation_nearby(mention: Phrase) -> bool:
    """Recognize "the soup did not [travel]" and "I would not [queue] for the soup"."""
    verb_tags = (Tag.COPULA, Tag.AUXILIARY, Tag.SUBJECT_PRONOUN, Tag.ADVERB)
    after = mention.find_next(*verb_tags, across=Boundary.COMMA)
    before = mention.find_previous(*LEAD_TAGS, Tag.PREPOSITION, Tag.VERB, Tag.ADVERB, Tag.UNKNOWN)
    return after.has_tag(Tag.NEGATION) or before.has_tag(Tag.NEGATION)


def _explain_rating(rating: int | None, stated_verdicts: set[Verdict | None]) -> Verdict | None:
    """Return the verdict that, beside the stated ones, best accounts for the visit's rating."""
    if rating == NEUTRAL_RATING and "liked" in stated_verdicts:
        return "neutral" if "disliked" in stated_verdicts else "disliked"
    if rating == NEUTRAL_RATING and "disliked" in stated_verdicts:
        return "liked"
    if rating == NEUTRAL_RATING + 1 and stated_verdicts - {None} == {"liked"}:
        return "neutral"
    return _convert_rating(rating)


def _count_votes(opinions: list[Opinion]) -> Verdict | None:
    votes: dict[Verdict, float] = defaultdict(float)
    # In reverse order, so that the later opinion wins a tie.
    for opinion in reversed(opinions):
        if not opinion.is_hypothetical:
            votes[opinion.verdict] += opinion.weight
    return max(votes, key=lambda verdict: votes[verdict], default=None)


def _convert_rating(rating: int | None) -> Verdict | None:
    if rating is None:
        return None
    if rating == NEUTRAL_RATING:
        return "neutral"
    return "liked" if rating > NEUTRAL_RATING else "disliked"


def _is_described(dish: Dish) -> bool:
    """Tell whether the dish is the topic of a remark in which no opinion was recognized."""
    mention = dish.mentions[-1]
    governor = find_governor(mention)
    if dish.opinions or mention.has_tag(Tag.UNLISTED):
        return False
    if governor.has_tag(Tag.PREPOSITION):
        return mention.find_previous().key == "the" and governor.key in ("for", "about", "near")
    if find_copula(mention) is not NO_PHRASE or len(dish.mentions) > 1:
        return True
    is_introduced = governor is NO_PHRASE or mention.find_previous().key == "the"
    return is_introduced and not dish.is_eaten and not _names_cuisine(mention)


def _is_ordered(dish: Dish) -> bool:
    mention = dish.mentions[0]
    if mention.has_tag(Tag.UNLISTED):
        return dish.is_eaten and mention.find_previous().key == "the"
    return dish.is_eaten and not _names_cuisine(mention)


def _is_served_at_restaurant(dish: Dish) -> bool:
    """Recognize "Ramen at Luca's, five stars", where no other dish is named."""
    mention = dish.mentions[0]
    return not mention.has_tag(Tag.UNLISTED) and find_restaurant_after(mention) is not NO_PHRASE


def _names_cuisine(mention: Phrase) -> bool:
    """Recognize "pizza from Luca's", which names a kind of food and not one dish."""
    has_determiner = mention.find_previous().has_tag(Tag.DETERMINER)
    return not has_determiner and mention.find_next().has_tag(Tag.PREPOSITION, Tag.TOPIC_MENTION)
