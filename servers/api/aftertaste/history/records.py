"""Reviews grouped by restaurant and by dish, with scores that favour recent verdicts."""

import datetime
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cache, cached_property
from statistics import fmean
from typing import NamedTuple

from aftertaste.history.people import Person, split_people
from aftertaste.name_key import build_name_key
from aftertaste.review_context import ContextReview
from aftertaste.schemas import Mode, Verdict

HALF_LIFE_DAYS = 365
# The weight of a visit relative to the next visit to the same restaurant.
PREVIOUS_VISIT_WEIGHT = 0.6
# Scores are drawn towards this rating, so that one good meal ranks below a run of good meals.
PRIOR_RATING = 3.0
PRIOR_WEIGHT = 0.5
VERDICT_VALUES: dict[Verdict, int] = {"liked": 1, "neutral": 0, "disliked": -1}


class DishEntry(NamedTuple):
    key: str
    name: str
    verdict: Verdict
    note: str | None


@dataclass(frozen=True)
class Visit:
    """One review. `recency` is 1 for the newest review of the context and decays with age."""

    date: datetime.date
    mode: Mode
    rating: int
    dishes: tuple[DishEntry, ...]
    people: tuple[Person, ...]
    skip: str | None
    worked: str | None
    notes: str | None
    recency: float


@dataclass(frozen=True)
class DishRecord:
    """Every entry of one dish at one restaurant, newest first."""

    entries: Sequence[tuple[Visit, DishEntry]]

    @property
    def key(self) -> str:
        return self.entries[0][1].key

    @property
    def name(self) -> str:
        return self.entries[0][1].name

    @property
    def verdict(self) -> Verdict:
        """The latest verdict, by which the app's dish table groups too."""
        return self.entries[0][1].verdict

    @property
    def latest_visit(self) -> Visit:
        return self.entries[0][0]

    @property
    def score(self) -> float:
        return sum(VERDICT_VALUES[entry.verdict] * visit.recency for visit, entry in self.entries)

    def count_verdict(self, verdict: Verdict) -> int:
        return sum(entry.verdict == verdict for _, entry in self.entries)


@dataclass(frozen=True)
class RestaurantRecord:
    """A restaurant with at least one visit. `visits` is ordered newest first."""

    id: str
    name: str
    closed: bool
    area: str | None
    visits: tuple[Visit, ...]

    @property
    def latest_visit(self) -> Visit:
        return self.visits[0]

    @cached_property
    def average_rating(self) -> float:
        return fmean(visit.rating for visit in self.visits)

    @cached_property
    def recent_rating(self) -> float:
        """The mean rating, with each visit weighted above the visit before it."""
        weights = [PREVIOUS_VISIT_WEIGHT**index for index in range(len(self.visits))]
        return fmean([visit.rating for visit in self.visits], weights)

    @cached_property
    def score(self) -> float:
        """`recent_rating`, discounted when the visits are few or old."""
        evidence = sum(visit.recency for visit in self.visits)
        return fmean([self.recent_rating, PRIOR_RATING], [evidence, PRIOR_WEIGHT])

    @cached_property
    def dishes(self) -> list[DishRecord]:
        entries_by_key: dict[str, list[tuple[Visit, DishEntry]]] = defaultdict(list)
        for visit in self.visits:
            for entry in visit.dishes:
                entries_by_key[entry.key].append((visit, entry))
        return [DishRecord(entries) for entries in entries_by_key.values()]

    @cached_property
    def people(self) -> list[Person]:
        """Everyone whom a meal here was for, most recent first."""
        people: dict[str, Person] = {}
        for visit in self.visits:
            for person in visit.people:
                people.setdefault(person.key, person)
        return list(people.values())

    def rank_dishes(self, verdict: Verdict) -> list[DishRecord]:
        """Return the dishes whose latest verdict is `verdict`, strongest evidence first."""
        matching = [dish for dish in self.dishes if dish.verdict == verdict]
        return sorted(matching, key=lambda dish: dish.score, reverse=verdict != "disliked")


def filter_visits(
    restaurants: Iterable[RestaurantRecord], predicate: Callable[[Visit], bool]
) -> list[RestaurantRecord]:
    """Keep the visits that satisfy `predicate`, and the restaurants that still have one."""
    return [
        replace(restaurant, visits=visits)
        for restaurant in restaurants
        if (visits := tuple(filter(predicate, restaurant.visits)))
    ]


def filter_visits_by_people(
    restaurants: Iterable[RestaurantRecord], person_keys: frozenset[str]
) -> list[RestaurantRecord]:
    return filter_visits(
        restaurants, lambda visit: any(person.key in person_keys for person in visit.people)
    )


def build_restaurant_records(reviews: Sequence[ContextReview]) -> list[RestaurantRecord]:
    """Group `reviews` by restaurantId, most recently visited restaurant first."""
    newest_first = sorted(reviews, key=lambda review: review.date, reverse=True)
    reviews_by_id: dict[str, list[ContextReview]] = defaultdict(list)
    for review in newest_first:
        reviews_by_id[review.restaurant_id].append(review)

    # The cache is local to the call, because the server keeps no text between requests.
    build_dish_key = cache(build_name_key)

    def build_visit(review: ContextReview) -> Visit:
        age_days = (newest_first[0].date - review.date).days
        return Visit(
            date=review.date,
            mode=review.mode,
            rating=review.rating,
            dishes=tuple(
                DishEntry(build_dish_key(dish.name), dish.name, dish.verdict, dish.note)
                for dish in review.dishes
            ),
            people=split_people(review.for_whom or ""),
            skip=review.skip,
            worked=review.worked,
            notes=review.notes,
            recency=0.5 ** (age_days / HALF_LIFE_DAYS),
        )

    return [
        RestaurantRecord(
            id=restaurant_id,
            name=group[0].restaurant,
            closed=any(review.closed for review in group),
            area=next((review.area for review in group if review.area), None),
            visits=tuple(build_visit(review) for review in group),
        )
        for restaurant_id, group in reviews_by_id.items()
    ]
