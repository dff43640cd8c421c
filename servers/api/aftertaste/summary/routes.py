"""POST /summary."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool

from aftertaste.history.records import build_restaurant_records
from aftertaste.summary.engine import SummaryEngine
from aftertaste.summary.rule_engine import write_closed_summary
from aftertaste.summary.schemas import SummaryRequest, SummaryResponse

router = APIRouter()


async def get_summary_engine(request: Request) -> SummaryEngine:
    engine: SummaryEngine = request.state.summary_engine
    return engine


SummaryEngineDependency = Annotated[SummaryEngine, Depends(get_summary_engine)]


@router.post("/summary")
async def summarize_reviews(
    body: SummaryRequest, engine: SummaryEngineDependency
) -> SummaryResponse:
    """Summarize one restaurant's reviews in two to four sentences."""
    [restaurant] = await run_in_threadpool(build_restaurant_records, body.context)
    # No engine sees a closed restaurant, so none can advise ordering from it.
    if restaurant.closed:
        return SummaryResponse(summary=await run_in_threadpool(write_closed_summary, restaurant))
    return SummaryResponse(summary=await engine.summarize_restaurant(restaurant))
