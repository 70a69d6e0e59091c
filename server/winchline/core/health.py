from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from winchline.core.database import DatabaseSession
from winchline.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    await session.execute(select(1))
    return HealthResponse()
