"""The interface that the built-in and the self-hosted structuring engines implement."""

from collections.abc import Mapping
from typing import Protocol

from aftertaste.structuring.schemas import StructureRequest


class StructuringEngine(Protocol):
    async def structure_review(self, request: StructureRequest) -> Mapping[str, object]:
        """Return unvalidated values under the camelCase keys of `StructureResponse`."""
        ...
