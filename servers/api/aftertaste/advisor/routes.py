"""POST /advisor."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request

from aftertaste.advisor.engine import AdvisorEngine
from aftertaste.advisor.guards import answer_with_guards
from aftertaste.advisor.schemas import AdvisorRequest, AdvisorResponse

router = APIRouter()


async def get_advisor_engine(request: Request) -> AdvisorEngine:
    engine: AdvisorEngine = request.state.advisor_engine
    return engine


AdvisorEngineDependency = Annotated[AdvisorEngine, Depends(get_advisor_engine)]


@router.post("/advisor")
async def answer_question(body: AdvisorRequest, engine: AdvisorEngineDependency) -> AdvisorResponse:
    """Answer a question from the reviews in `context`."""
    return await answer_with_guards(engine, body)
