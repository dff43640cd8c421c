"""Bounds the requests in progress, so that overload is refused at once instead of timing out."""

from collections.abc import Iterator
from contextlib import contextmanager

from aftertaste.errors import ApiError, ErrorCode

REQUESTS_PER_WORKER = 4


class AdmissionLimit:
    def __init__(self, capacity: int) -> None:
        self._free_slot_count = capacity

    @contextmanager
    def reserve_slot(self) -> Iterator[None]:
        if self._free_slot_count == 0:
            raise ApiError(ErrorCode.OVERLOADED, "Too many recordings are being transcribed.")
        self._free_slot_count -= 1
        try:
            yield
        finally:
            self._free_slot_count += 1
