"""Fixed-window rate limits. The counters are in PostgreSQL, so all workers share them."""

import math
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from winchline.core.database import Base
from winchline.core.errors import ApiError, RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


RateLimitSubjects = Mapping[RateLimit, str]
"""The email, address or user id that each limit counts for."""


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A hash, so that the table holds no email or IP address.
    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


def _hash_subject(limit: RateLimit, subject: str) -> str:
    return sha256(f"{limit.name}:{subject}".encode()).hexdigest()


def _build_limit_error(limit: RateLimit, remaining_time: timedelta) -> RateLimitedError:
    return RateLimitedError(
        f"limit={limit.name} allows {limit.max_count} attempts per {limit.window}",
        retry_after_seconds=math.ceil(remaining_time.total_seconds()),
    )


async def count_attempt(
    session: AsyncSession, subjects: RateLimitSubjects, *, now: datetime
) -> None:
    """Count one attempt against each limit, and raise RateLimitedError if it exceeds any."""
    is_window_open = RateLimitCounter.expires_at > now
    for limit, subject in subjects.items():
        window_end = now + limit.window
        result = await session.execute(
            insert(RateLimitCounter)
            .values(
                subject_hash=_hash_subject(limit, subject), attempt_count=1, expires_at=window_end
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.subject_hash],
                set_={
                    "attempt_count": case(
                        (is_window_open, RateLimitCounter.attempt_count + 1), else_=1
                    ),
                    "expires_at": case(
                        (is_window_open, RateLimitCounter.expires_at), else_=window_end
                    ),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > limit.max_count:
            raise _build_limit_error(limit, expires_at - now)


async def _check_limits(
    session: AsyncSession, subjects: RateLimitSubjects, *, now: datetime
) -> None:
    limits = {_hash_subject(limit, subject): limit for limit, subject in subjects.items()}
    counters = await session.execute(
        select(
            RateLimitCounter.subject_hash,
            RateLimitCounter.attempt_count,
            RateLimitCounter.expires_at,
        ).where(RateLimitCounter.subject_hash.in_(limits), RateLimitCounter.expires_at > now)
    )
    for subject_hash, attempt_count, expires_at in counters:
        if attempt_count >= limits[subject_hash].max_count:
            raise _build_limit_error(limits[subject_hash], expires_at - now)


@asynccontextmanager
async def limit_failures(
    session: AsyncSession,
    subjects: RateLimitSubjects,
    *,
    failure_type: type[ApiError],
    now: datetime,
) -> AsyncIterator[None]:
    """Refuse the block once it has raised failure_type too often.

    A failure commits the session, with whatever the block wrote, so that the count survives.
    """
    await _check_limits(session, subjects, now=now)
    try:
        yield
    except failure_type:
        await count_attempt(session, subjects, now=now)
        await session.commit()
        raise
    # Parallel guesses all pass the first check; this one hides a success that follows the limit.
    await _check_limits(session, subjects, now=now)
