"""GET /health. The server accepts connections only after its engines have loaded."""

from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Request
from sqlmodel import select

from aftertaste.database import Database
from aftertaste.error_handlers import describe_error_responses
from aftertaste.schemas import ApiModel
from aftertaste.usage.tables import RateLimitWindow

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ok"]


async def get_database(request: Request) -> Database:
    database: Database = request.state.database
    return database


@router.get("/health", responses=describe_error_responses(HTTPStatus.SERVICE_UNAVAILABLE))
async def get_health(database: Annotated[Database, Depends(get_database)]) -> HealthResponse:
    """Report whether the engines are loaded and PostgreSQL answers."""
    # Reading a table also detects a database that has not been migrated.
    statement = select(RateLimitWindow.request_count).limit(1)
    await database.run_transaction(lambda session: session.exec(statement).first())
    return HealthResponse(status="ok")
