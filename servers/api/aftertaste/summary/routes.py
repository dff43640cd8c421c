"""POST /summary."""

from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request

from aftertaste.summary.engine import SummaryEngine
from aftertaste.summary.schemas import SummaryRequest, SummaryResponse

router = APIRouter()


async def get_summary_engine(request: Request) -> SummaryEngine:
    return cast(SummaryEngine, request.state.summary_engine)


SummaryEngineDependency = Annotated[SummaryEngine, Depends(get_summary_engine)]


@router.post("/summary")
async def summarize_reviews(
    body: SummaryRequest, engine: SummaryEngineDependency
) -> SummaryResponse:
    """Summarize one restaurant's reviews in two to four sentences."""
    return SummaryResponse(summary=await engine.summarize_reviews(body))
