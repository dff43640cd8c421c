"""Converts an engine's candidate into a response, dropping each value that is invalid."""

from collections.abc import Mapping
from typing import TypeVar

from pydantic import ValidationError

from aftertaste.name_key import build_name_key
from aftertaste.schemas import ApiModel
from aftertaste.structuring.schemas import (
    MAX_DISH_COUNT,
    StructuredDish,
    StructureRequest,
    StructureResponse,
)

ModelT = TypeVar("ModelT", bound=ApiModel)


def validate_candidate(
    candidate: Mapping[str, object], request: StructureRequest
) -> StructureResponse:
    """Blank the invalid fields of `candidate` and spell known names as `request` has them."""
    dishes = _validate_dishes(candidate.get("dishes"), request.known_dishes)
    response = _validate_fields(StructureResponse, {**candidate, "dishes": dishes})
    if response.restaurant_name:
        known_names = _index_names(request.known_restaurants)
        name_key = build_name_key(response.restaurant_name)
        response.restaurant_name = known_names.get(name_key, response.restaurant_name)
    if response.visit_date and not (
        request.recording_date and response.visit_date <= request.recording_date
    ):
        response.visit_date = None
    return response


def _validate_dishes(candidates: object, known_dishes: list[str]) -> list[StructuredDish]:
    """Keep the dishes that have a name and a verdict. A repeat updates the first row."""
    if not isinstance(candidates, list):
        return []
    known_names = _index_names(known_dishes)
    dishes_by_key: dict[str, StructuredDish] = {}
    for candidate in candidates:
        if not isinstance(candidate, Mapping):
            continue
        try:
            dish = _validate_fields(StructuredDish, candidate)
        except ValidationError:
            continue
        name_key = build_name_key(dish.name)
        first_row = dishes_by_key.setdefault(name_key, dish)
        first_row.name = known_names.get(name_key, first_row.name)
        first_row.verdict = dish.verdict
        first_row.rating = dish.rating or first_row.rating
    return list(dishes_by_key.values())[:MAX_DISH_COUNT]


def _validate_fields(model: type[ModelT], candidate: Mapping[str, object]) -> ModelT:
    """Build `model` with None for each invalid field. Raise if such a field is not nullable."""
    aliases = [field.alias or name for name, field in model.model_fields.items()]
    values = {alias: _clean_value(candidate.get(alias)) for alias in aliases}
    try:
        return model.model_validate(values)
    except ValidationError as error:
        invalid_aliases = [str(detail["loc"][0]) for detail in error.errors()]
        return model.model_validate(values | dict.fromkeys(invalid_aliases))


def _clean_value(value: object) -> object:
    # Pydantic's lax mode would accept True as the rating 1.
    if isinstance(value, bool):
        return None
    return value.strip() if isinstance(value, str) else value


def _index_names(names: list[str]) -> dict[str, str]:
    return {build_name_key(name): name for name in names}
