"""Moves the injected clock, so that expiry can be tried without waiting for it."""

from datetime import datetime, timedelta

from fastapi import APIRouter
from pydantic import Field

from dev.stand_ins import AdjustableClock
from winchline.core.schemas import Schema

CLOCK_PATH = "/dev/clock"


class ClockAdvance(Schema):
    seconds: float = Field(ge=0, le=timedelta(days=365).total_seconds())


class ClockResponse(Schema):
    now: datetime


def create_clock_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix=CLOCK_PATH, include_in_schema=False)

    @router.get("")
    async def get_clock() -> ClockResponse:
        return ClockResponse(now=clock.now())

    @router.post("/advance")
    async def advance_clock(body: ClockAdvance) -> ClockResponse:
        clock.advance(timedelta(seconds=body.seconds))
        return ClockResponse(now=clock.now())

    @router.post("/reset")
    async def reset_clock() -> ClockResponse:
        clock.reset()
        return ClockResponse(now=clock.now())

    return router
