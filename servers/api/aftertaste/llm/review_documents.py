"""The JSON form in which a model receives reviews."""

from collections.abc import Sequence

from pydantic import JsonValue

from aftertaste.history.grammar import format_average
from aftertaste.history.records import RestaurantRecord, Visit


def build_review_document(
    restaurants: Sequence[RestaurantRecord], retained_fraction: float
) -> dict[str, JsonValue]:
    """Describe the newest `retained_fraction` of the reviews, and the restaurants of those."""
    reviews = [(restaurant, visit) for restaurant in restaurants for visit in restaurant.visits]
    reviews.sort(key=lambda review: review[1].date, reverse=True)
    retained = reviews[: max(1, int(len(reviews) * retained_fraction))]
    retained_ids = {restaurant.id for restaurant, _ in retained}
    return {
        "restaurants": [serialize_restaurant(r) for r in restaurants if r.id in retained_ids],
        "reviews": [serialize_visit(restaurant.id, visit) for restaurant, visit in retained],
    }


def serialize_restaurant(restaurant: RestaurantRecord) -> JsonValue:
    return omit_empty_fields(
        {
            "id": restaurant.id,
            "name": restaurant.name,
            "area": restaurant.area,
            "reviewCount": len(restaurant.visits),
            "averageRating": format_average(restaurant.average_rating),
        }
    )


def serialize_visit(restaurant_id: str, visit: Visit) -> JsonValue:
    return omit_empty_fields(
        {
            "restaurantId": restaurant_id,
            "date": visit.date.isoformat(),
            "mode": visit.mode,
            "rating": visit.rating,
            "forWhom": [person.name for person in visit.people],
            "dishes": [
                omit_empty_fields({"name": dish.name, "verdict": dish.verdict, "note": dish.note})
                for dish in visit.dishes
            ],
            "worked": visit.worked,
            "skip": visit.skip,
            "notes": visit.notes,
        }
    )


def omit_empty_fields(fields: dict[str, JsonValue]) -> JsonValue:
    return {name: value for name, value in fields.items() if value}
