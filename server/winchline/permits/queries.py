"""Reads of permits. Coverage is computed on every read, so it cannot go stale."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from winchline.accounts.dependencies import Member
from winchline.accounts.models import BlanketPermit
from winchline.core.errors import NotFoundError
from winchline.core.paging import PagedQuery, PageParams, SortColumn
from winchline.core.sorting import build_enum_index
from winchline.jobs.models import Job
from winchline.jobs.oversize import (
    LEGAL_LIMITS,
    Dimensions,
    ExceededLimit,
    find_exceeded_limits,
    get_dimensions,
)
from winchline.jobs.queries import Driver, build_job_search_conditions, is_job_visible
from winchline.jobs.rules import PermitStatus, RouteState
from winchline.jobs.viewers import bind_time
from winchline.permits.coverage import (
    BLANKET_COVERAGE,
    COVERAGE,
    IS_BLANKET_OF_STATE,
    IS_REQUIRED,
    Coverage,
)
from winchline.permits.models import Permit
from winchline.permits.rules import PermitScope, get_next_status, get_office_actions
from winchline.permits.schemas import (
    PermitCounts,
    PermitJob,
    PermitPage,
    PermitResponse,
    PrintedDimensions,
)


class PermitNotFoundError(NotFoundError):
    def __init__(self, permit_id: UUID) -> None:
        super().__init__(f"permit_id={permit_id} was not found")


_STATE_INDEX = build_enum_index(Permit.state, RouteState).label("state_index")
_SUMMARY_COLUMNS = (
    Permit.id,
    Permit.state,
    _STATE_INDEX,
    Permit.status,
    Permit.blanket,
    COVERAGE.label("coverage"),
    IS_REQUIRED.label("is_required"),
)
_DETAIL_COLUMNS: tuple[Any, ...] = (
    *_SUMMARY_COLUMNS,
    Permit.company_id,
    Permit.job_id,
    Permit.blocked_reason,
    Permit.pdf_key,
    Permit.updated_at,
    Bundle("printed", *(getattr(Permit, name) for name in PrintedDimensions.model_fields)),
    BlanketPermit,
    BLANKET_COVERAGE.label("blanket_coverage"),
    Job.status.label("job_status"),
    Job.scheduled_at,
    Job.ticket_number,
    Bundle(
        "job",
        *(column for column in Job.__table__.columns if column.key in PermitJob.model_fields),
        Driver.name.label("driver_name"),
    ),
)

JOB_PERMITS = (
    select(*_SUMMARY_COLUMNS).where(Permit.job_id == Job.id).correlate(Job).subquery("permit")
)
"""The PermitSummary rows of the job in the enclosing statement."""

_IS_CURRENT = Job.closed_at.is_(None)
_IS_UNDELIVERED = Permit.status != PermitStatus.DELIVERED
_SCOPE_CONDITIONS = {
    PermitScope.CURRENT: _IS_CURRENT,
    PermitScope.TODO: and_(_IS_CURRENT, _IS_UNDELIVERED),
    PermitScope.FINISHED: ~_IS_CURRENT,
}


def select_visible_permits(user: Member) -> Select[Permit]:
    return (
        select(Permit).join_from(Permit, Job, Job.id == Permit.job_id).where(is_job_visible(user))
    )


def _select_detail_rows(user: Member) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_permits(user)
        .with_only_columns(*_DETAIL_COLUMNS)
        .outerjoin(BlanketPermit, IS_BLANKET_OF_STATE)
        .outerjoin(Driver, Driver.id == Job.driver_id)
    )


def _compare_job_with_limits(job: object, limits: Dimensions) -> list[ExceededLimit]:
    load, measured = get_dimensions(job, "load"), get_dimensions(job, "measured")
    return find_exceeded_limits(load=load, measured=measured, limits=limits)


def _build_response(row: Mapping[Any, Any], user: Member) -> PermitResponse:
    job, blanket = row["job"], row["BlanketPermit"]
    limits = get_dimensions(blanket if row["blanket"] else row["printed"], "max")
    is_limit_exceeded = row["coverage"] == Coverage.LIMIT_EXCEEDED
    office_actions = get_office_actions(
        row["status"],
        is_blanket=row["blanket"],
        is_within_blanket=row["blanket_coverage"] == Coverage.COVERED,
        is_required=row["is_required"],
        is_job_closed=job.closed_at is not None,
    )
    return PermitResponse.model_validate(
        {
            **row,
            **row["printed"]._asdict(),
            "pdf_key": row["pdf_key"] or (blanket.pdf_key if row["blanket"] else None),
            "exceeded_limits": _compare_job_with_limits(job, limits) if is_limit_exceeded else [],
            "exceeded_legal_limits": _compare_job_with_limits(job, LEGAL_LIMITS),
            "blanket_expires_on": blanket and blanket.expires_on,
            "next_status": get_next_status(row["status"]),
            "allowed_actions": [] if user.is_driver else office_actions,
        }
    )


async def list_job_permits(
    session: AsyncSession, user: Member, job_id: UUID, now: datetime
) -> list[PermitResponse]:
    result = await session.execute(
        _select_detail_rows(user).where(Job.id == job_id).order_by(_STATE_INDEX), bind_time(now)
    )
    return [_build_response(row, user) for row in result.mappings()]


async def load_permit(
    session: AsyncSession, user: Member, permit_id: UUID, now: datetime
) -> PermitResponse:
    result = await session.execute(
        _select_detail_rows(user).where(Permit.id == permit_id), bind_time(now)
    )
    row = result.mappings().one_or_none()
    if row is None:
        raise PermitNotFoundError(permit_id)
    return _build_response(row, user)


async def _count_current_permits(
    session: AsyncSession, user: Member, conditions: Sequence[ColumnElement[bool]]
) -> PermitCounts:
    job_ids = select(Job.id).where(is_job_visible(user), _IS_CURRENT, *conditions)
    result = await session.execute(
        select(
            func.count().filter(_IS_UNDELIVERED).label("todo"),
            *(func.count().filter(Permit.status == name).label(name) for name in PermitStatus),
        )
        # With a join instead of an array, PostgreSQL scans every permit that was ever issued.
        .where(Permit.job_id == any_(func.array(job_ids.scalar_subquery())))
    )
    return PermitCounts.model_validate(result.one())


async def list_permits(
    session: AsyncSession,
    user: Member,
    *,
    scope: PermitScope,
    status: PermitStatus | None,
    search_words: Sequence[str],
    page: PageParams,
    now: datetime,
) -> PermitPage:
    search_conditions = await build_job_search_conditions(session, user, search_words)
    statement = _select_detail_rows(user).where(_SCOPE_CONDITIONS[scope], *search_conditions)
    if status is not None:
        statement = statement.where(Permit.status == status)
    sort_columns: list[SortColumn] = [Job.scheduled_at, Job.ticket_number, _STATE_INDEX]
    query = PagedQuery(statement, sort_columns, descending=scope is PermitScope.FINISHED)
    rows = await query.fetch_page(session, page, **bind_time(now))
    return PermitPage(
        items=[_build_response(row, user) for row in rows.items],
        next_cursor=rows.next_cursor,
        counts=await _count_current_permits(session, user, search_conditions),
    )
