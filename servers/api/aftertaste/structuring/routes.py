"""The `POST /structure` route."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool

from aftertaste.structuring.engine import StructuringEngine
from aftertaste.structuring.schemas import StructureRequest, StructureResponse
from aftertaste.structuring.validation import validate_candidate

router = APIRouter()


async def get_structuring_engine(request: Request) -> StructuringEngine:
    engine: StructuringEngine = request.state.structuring_engine
    return engine


StructuringEngineDependency = Annotated[StructuringEngine, Depends(get_structuring_engine)]


@router.post("/structure")
async def structure_review(
    body: StructureRequest, engine: StructuringEngineDependency
) -> StructureResponse:
    """Extract the restaurant, rating, dishes and remarks from the text of a review."""
    candidate = await engine.structure_review(body)
    return await run_in_threadpool(validate_candidate, candidate, body)
