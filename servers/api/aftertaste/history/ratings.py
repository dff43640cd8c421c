"""Descriptions of a restaurant's ratings and of how they have moved."""

from dataclasses import dataclass
from statistics import fmean

from aftertaste.history.grammar import format_all, format_average, format_count, format_stars
from aftertaste.history.records import RestaurantRecord

MAX_TREND_WINDOW = 3
MIN_TREND_CHANGE = 0.75
# The latest rating is named beside the average when they differ by at least this much.
MIN_NOTABLE_DIFFERENCE = 1.0


@dataclass(frozen=True)
class Trend:
    """The mean of the last `recent_count` ratings against the mean of those before them."""

    earlier_rating: float
    recent_rating: float
    recent_count: int

    @property
    def change(self) -> float:
        return self.recent_rating - self.earlier_rating


def find_trend(restaurant: RestaurantRecord) -> Trend | None:
    """Return the movement of the ratings, or None when there is no clear movement."""
    ratings = [visit.rating for visit in restaurant.visits]
    recent_count = min(MAX_TREND_WINDOW, len(ratings) // 2)
    if recent_count == 0:
        return None
    trend = Trend(fmean(ratings[recent_count:]), fmean(ratings[:recent_count]), recent_count)
    latest_agrees = (ratings[0] - trend.earlier_rating) * trend.change > 0
    return trend if abs(trend.change) >= MIN_TREND_CHANGE and latest_agrees else None


def get_visit_noun(restaurant: RestaurantRecord) -> str:
    modes = {visit.mode for visit in restaurant.visits}
    if len(modes) > 1:
        return "meal"
    return "order" if "takeaway" in modes else "visit"


def describe_average(restaurant: RestaurantRecord) -> str:
    """Return a noun phrase such as "4.8 stars over four visits"."""
    noun = get_visit_noun(restaurant)
    if len(restaurant.visits) == 1:
        return f"{format_stars(restaurant.latest_visit.rating)} from one {noun}"
    visit_count = format_count(len(restaurant.visits), noun)
    return f"{format_average(restaurant.average_rating)} stars over {visit_count}"


def describe_rating(restaurant: RestaurantRecord, qualifier: str = "") -> str:
    """Return `describe_average` and `qualifier`, and the latest rating if it is notably off."""
    phrase = f"{describe_average(restaurant)} {qualifier}".rstrip()
    latest_rating = restaurant.latest_visit.rating
    difference = latest_rating - restaurant.average_rating
    if abs(difference) < MIN_NOTABLE_DIFFERENCE:
        return phrase
    return f"{phrase}, {'up' if difference > 0 else 'down'} to {latest_rating} last time"


def write_trend_sentence(restaurant: RestaurantRecord) -> str:
    ratings = [visit.rating for visit in restaurant.visits]
    noun = get_visit_noun(restaurant)
    if len(ratings) == 1:
        return f"You gave it {format_stars(ratings[0])} on your only {noun}."
    if len(set(ratings)) == 1:
        return f"You gave it {format_stars(ratings[0])} on {format_all(len(ratings), noun)}."
    trend = find_trend(restaurant)
    if trend is None:
        if max(ratings) - min(ratings) == 1:
            return f"Your ratings are steady at {format_average(restaurant.average_rating)} stars."
        spread = f"{min(ratings)} to {max(ratings)} stars"
        return f"Your ratings range from {spread}, with {ratings[0]} last time."
    verb = "climbed" if trend.change > 0 else "slipped"
    if len(ratings) == 2:
        return f"Your rating {verb} from {format_stars(ratings[1])} to {ratings[0]} last time."
    is_single = trend.recent_count == 1
    recent = (
        f"{ratings[0]} last time" if is_single else f"{format_average(trend.recent_rating)} lately"
    )
    earlier = format_average(trend.earlier_rating)
    return f"Your ratings have {verb} from {earlier} stars to {recent}."
