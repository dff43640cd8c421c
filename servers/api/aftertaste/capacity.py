"""Load shedding: work beyond a capacity is refused at once instead of queued."""

from collections.abc import Iterator
from contextlib import contextmanager

from aftertaste.errors import ApiError, ErrorCode


class Capacity:
    """A bounded amount that is reserved without waiting."""

    def __init__(self, limit: int, unit: str) -> None:
        self._limit = limit
        self._unit = unit
        self._reserved_amount = 0

    @contextmanager
    def reserve(self, amount: int = 1) -> Iterator[None]:
        if self._reserved_amount + amount > self._limit:
            detail = f"The route is at its limit of {self._limit} {self._unit}."
            raise ApiError(ErrorCode.OVERLOADED, detail)
        self._reserved_amount += amount
        try:
            yield
        finally:
            self._reserved_amount -= amount
