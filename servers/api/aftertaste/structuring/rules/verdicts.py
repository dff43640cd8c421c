"""Combines the opinions of each dish into one verdict, and drops dishes without any evidence."""

from collections import defaultdict
from dataclasses import dataclass

from aftertaste.schemas import Verdict
from aftertaste.structuring.rules.dishes import Dish
from aftertaste.structuring.rules.opinions import Opinion
from aftertaste.structuring.rules.phrases import NO_PHRASE
from aftertaste.structuring.rules.syntax import find_copula, find_governor
from aftertaste.structuring.rules.tags import Tag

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
    meal_verdict = _count_votes(meal_opinions)
    rating_verdict = _convert_rating(visit_rating)
    has_stated_verdict = any(stated_verdicts.values())

    judged_dishes = []
    for dish, verdict in stated_verdicts.items():
        if verdict is None and _is_described(dish) and (visit_rating or has_stated_verdict):
            # The dish was described in words that the lexicon lacks.
            verdict = rating_verdict or meal_verdict or "neutral"
        elif verdict is None and _is_ordered(dish):
            verdict = meal_verdict or (None if has_stated_verdict else rating_verdict) or "neutral"
        if verdict:
            judged_dishes.append(JudgedDish(dish, verdict))
    return judged_dishes


def _count_votes(opinions: list[Opinion]) -> Verdict | None:
    votes: dict[Verdict, float] = defaultdict(float)
    for opinion in opinions:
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
    mention = dish.mentions[0]
    if dish.opinions or mention.has_tag(Tag.UNLISTED) or find_governor(mention).has_tag(Tag.PREPOSITION):
        return False
    return find_copula(mention) is not NO_PHRASE or (
        mention.find_previous().key == "the" and not dish.is_eaten
    )


def _is_ordered(dish: Dish) -> bool:
    """Accept "had the ramen", and not "got pizza from Luca's", which names a kind of food."""
    mention = dish.mentions[0]
    has_determiner = mention.find_previous().has_tag(Tag.DETERMINER)
    if mention.has_tag(Tag.UNLISTED):
        return dish.is_eaten and mention.find_previous().key == "the"
    return dish.is_eaten and (has_determiner or mention.find_next().key not in ("from", "at"))
