"""Restriction of the reviews to the area, people, mode and period that a question names."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from aftertaste.advisor.question.lexicon import Cue
from aftertaste.advisor.question.parser import Question
from aftertaste.capitalization import capitalize_first_letter
from aftertaste.history.grammar import join_phrases
from aftertaste.history.records import RestaurantRecord, filter_visits, filter_visits_by_people
from aftertaste.name_key import build_name_key
from aftertaste.schemas import Mode

MODE_LABELS: dict[Mode, str] = {"takeaway": "for takeaway", "dineIn": "for eating out"}


@dataclass(frozen=True)
class Scope:
    """The restaurants that a question is about, each reduced to the visits that it is about."""

    question: Question
    restaurants: Sequence[RestaurantRecord]
    closed_restaurants: Sequence[RestaurantRecord]
    # Every open restaurant, without the restrictions.
    all_restaurants: Sequence[RestaurantRecord]
    # Adverbials for the restrictions in force, such as "in Soho" and "with Maya".
    labels: Sequence[str]

    def prefix_restrictions(self, sentence: str) -> str:
        """Prefix `sentence`, which must not start with a name, with the restrictions."""
        if not self.labels:
            return sentence
        introduction = capitalize_first_letter(" ".join(self.labels))
        return f"{introduction}, {sentence[0].lower()}{sentence[1:]}"


def build_scope(question: Question, restaurants: Sequence[RestaurantRecord]) -> Scope:
    selected = remove_excluded(question, restaurants)
    labels = []
    if restaurant_ids := question.get_identifiers("restaurant"):
        selected = [restaurant for restaurant in selected if restaurant.id in restaurant_ids]
    elif area_keys := question.get_identifiers("area"):
        areas = {r.area for r in restaurants if r.area and build_name_key(r.area) in area_keys}
        selected = [restaurant for restaurant in selected if restaurant.area in areas]
        names = {build_name_key(area): area for area in sorted(areas, reverse=True)}
        labels.append(f"in {join_phrases(sorted(names.values())[:3], 'or')}")
    if person_keys := question.get_identifiers("person"):
        selected = filter_visits_by_people(selected, person_keys)
        labels.append(f"with {join_phrases(get_person_names(restaurants, person_keys), 'or')}")
    period = question.period
    if period and is_about_past(question):
        selected = filter_visits(
            selected, lambda v: period.first_date <= v.date <= period.last_date
        )
        labels.append(period.label)
    mode = find_mode(question)
    if mode:
        selected = filter_visits(selected, lambda visit: visit.mode == mode)
        labels.insert(0, MODE_LABELS[mode])
    return Scope(
        question,
        restaurants=[restaurant for restaurant in selected if not restaurant.closed],
        closed_restaurants=[restaurant for restaurant in selected if restaurant.closed],
        all_restaurants=[restaurant for restaurant in restaurants if not restaurant.closed],
        labels=labels,
    )


def get_person_names(restaurants: Sequence[RestaurantRecord], keys: frozenset[str]) -> list[str]:
    names: dict[str, str] = {}
    for restaurant in restaurants:
        for person in restaurant.people:
            if person.key in keys:
                names.setdefault(person.key, person.name)
    return list(names.values())[:3]


def is_about_past(question: Question) -> bool:
    """Return False for "where should I eat this week?", whose period selects no reviews."""
    if question.has_cue(Cue.ADVICE, Cue.LAPSED):
        return False
    if question.period and question.period.label.startswith("on "):
        return question.has_cue(Cue.PAST)  # "Best place on Friday?" is about the coming one.
    return question.has_cue(Cue.PAST, Cue.VISITED, Cue.BEST, Cue.NEGATIVE, Cue.COUNT, Cue.MOST)


def find_mode(question: Question) -> Mode | None:
    """Return the requested mode. A named restaurant or dish is judged on all of its reviews."""
    if question.get_mentions("restaurant") or question.get_mentions("dish"):
        return None
    # The last one is the request: "can't face going out, what should I order in?"
    mode_cues = [cue for cue in question.cues if cue in (Cue.TAKEAWAY, Cue.DINE_IN)]
    if not mode_cues:
        return None
    return "takeaway" if mode_cues[-1] == Cue.TAKEAWAY else "dineIn"


def remove_excluded(
    question: Question, restaurants: Sequence[RestaurantRecord]
) -> list[RestaurantRecord]:
    restaurant_ids = question.get_excluded_identifiers("restaurant")
    area_keys = question.get_excluded_identifiers("area")
    dish_keys = question.get_excluded_identifiers("dish")
    remaining = [
        restaurant
        for restaurant in restaurants
        if restaurant.id not in restaurant_ids
        and build_name_key(restaurant.area or "") not in area_keys
    ]
    if not dish_keys:
        return remaining
    if question.get_mentions("restaurant") or question.has_cue(Cue.DISH):
        return [remove_dishes(restaurant, dish_keys) for restaurant in remaining]
    return [r for r in remaining if dish_keys.isdisjoint(dish.key for dish in r.dishes)]


def remove_dishes(restaurant: RestaurantRecord, dish_keys: frozenset[str]) -> RestaurantRecord:
    visits = tuple(
        replace(visit, dishes=tuple(entry for entry in visit.dishes if entry.key not in dish_keys))
        for visit in restaurant.visits
    )
    return replace(restaurant, visits=visits)
