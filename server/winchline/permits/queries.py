"""Reads of permits. Coverage is computed on every read, so it cannot go stale."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, and_, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from winchline.accounts.dependencies import Member
from winchline.accounts.models import BlanketPermit, Company
from winchline.core.errors import NotFoundError
from winchline.core.paging import PageParams, fetch_page
from winchline.core.sorting import build_enum_index
from winchline.jobs.models import Job
from winchline.jobs.oversize import LEGAL_LIMITS, Dimensions, find_exceeded_limits
from winchline.jobs.queries import Driver, build_job_search_conditions, is_job_visible
from winchline.jobs.rules import PermitStatus, RouteState
from winchline.jobs.viewers import UnboundMember, Viewer, bind_member
from winchline.permits.coverage import (
    BlanketTerms,
    Coverage,
    PermitTerms,
    Trip,
    compute_blanket_coverage,
    compute_coverage,
)
from winchline.permits.models import Permit
from winchline.permits.rules import PermitScope, get_next_status, get_office_actions
from winchline.permits.schemas import (
    PermitCounts,
    PermitJob,
    PermitPage,
    PermitResponse,
    PermitSummary,
)


class PermitNotFoundError(NotFoundError):
    def __init__(self, permit_id: UUID) -> None:
        super().__init__(f"permit_id={permit_id} was not found")


def _bundle_dimensions(name: str, model: type, prefix: str) -> Bundle[Any]:
    """Bundle the model's four columns from `<prefix>_length_ft` to `<prefix>_weight_lb`."""
    return Bundle(name, *(getattr(model, f"{prefix}_{field}") for field in Dimensions._fields))


_SUMMARY_COLUMNS = (
    Permit.id,
    Permit.job_id,
    Permit.state,
    Permit.status,
    Permit.blanket,
    and_(Job.oversize, Permit.state == any_(Job.route_states)).label("is_required"),
    Job.status.label("job_status"),
    Job.scheduled_at,
    Company.time_zone,
    BlanketPermit.is_enabled.label("is_blanket_enabled"),
    BlanketPermit.expires_on.label("blanket_expires_on"),
    _bundle_dimensions("load", Job, "load"),
    _bundle_dimensions("measured", Job, "measured"),
    _bundle_dimensions("printed_limits", Permit, "max"),
    _bundle_dimensions("blanket_limits", BlanketPermit, "max"),
)
_STATE_INDEX = build_enum_index(Permit.state, RouteState).label("state_index")
_DETAIL_COLUMNS: tuple[Any, ...] = (
    Permit.blocked_reason,
    Permit.pdf_key,
    Permit.updated_at,
    BlanketPermit.pdf_key.label("blanket_pdf_key"),
    Job.ticket_number,
    _STATE_INDEX,
    Bundle(
        "job",
        *(column for column in Job.__table__.columns if column.key in PermitJob.model_fields),
        Driver.name.label("driver_name"),
    ),
)

_IS_CURRENT = Job.closed_at.is_(None)
_IS_UNDELIVERED = Permit.status != PermitStatus.DELIVERED
_SCOPE_CONDITIONS = {
    PermitScope.CURRENT: _IS_CURRENT,
    PermitScope.TODO: and_(_IS_CURRENT, _IS_UNDELIVERED),
    PermitScope.FINISHED: ~_IS_CURRENT,
}


def select_visible_permits(user: Viewer) -> Select[Permit]:
    return (
        select(Permit).join_from(Permit, Job, Job.id == Permit.job_id).where(is_job_visible(user))
    )


def _select_summary_rows(user: Viewer) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_permits(user)
        .with_only_columns(*_SUMMARY_COLUMNS)
        .join(Company, Company.id == Job.company_id)
        .outerjoin(
            BlanketPermit,
            and_(BlanketPermit.company_id == Job.company_id, BlanketPermit.state == Permit.state),
        )
    )


def _select_detail_rows(user: Member) -> Select[*tuple[Any, ...]]:
    return (
        _select_summary_rows(user)
        .add_columns(*_DETAIL_COLUMNS)
        .outerjoin(Driver, Driver.id == Job.driver_id)
    )


def _read_terms(row: Mapping[Any, Any]) -> tuple[Trip, PermitTerms, BlanketTerms]:
    scheduled_date = row["scheduled_at"].astimezone(ZoneInfo(row["time_zone"])).date()
    return (
        Trip(Dimensions(*row["load"]), Dimensions(*row["measured"]), scheduled_date),
        PermitTerms(row["status"], row["blanket"], Dimensions(*row["printed_limits"])),
        BlanketTerms(
            bool(row["is_blanket_enabled"]),
            Dimensions(*row["blanket_limits"]),
            row["blanket_expires_on"],
        ),
    )


def _build_response(row: Mapping[Any, Any], user: Member) -> PermitResponse:
    trip, permit, blanket = _read_terms(row)
    blanket_coverage = compute_blanket_coverage(trip, blanket).coverage
    office_actions = get_office_actions(
        permit.status,
        is_blanket=permit.is_blanket,
        is_within_blanket=blanket_coverage is Coverage.COVERED,
        is_required=row["is_required"],
        is_job_closed=row["job"].closed_at is not None,
    )
    return PermitResponse.model_validate(
        {
            **row,
            **row["printed_limits"]._asdict(),
            **compute_coverage(trip, permit, blanket)._asdict(),
            "pdf_key": row["pdf_key"] or (row["blanket_pdf_key"] if permit.is_blanket else None),
            "exceeded_legal_limits": find_exceeded_limits(
                load=trip.load, measured=trip.measured, limits=LEGAL_LIMITS
            ),
            "blanket_coverage": blanket_coverage,
            "next_status": get_next_status(permit.status),
            "allowed_actions": [] if user.is_driver else office_actions,
        }
    )


@cache
def _select_summaries(user: UnboundMember, *, has_job_ids: bool) -> Select[*tuple[Any, ...]]:
    job_condition = Job.id == any_(bindparam("job_ids")) if has_job_ids else _IS_CURRENT
    return _select_summary_rows(user).where(job_condition).order_by(_STATE_INDEX)


async def load_permit_summaries(
    session: AsyncSession, user: Member, job_ids: list[UUID] | None = None
) -> defaultdict[UUID, list[PermitSummary]]:
    """Return the permits of the given jobs, or else of every unfinished job, by job id."""
    result = await session.execute(
        _select_summaries(UnboundMember(user.is_driver), has_job_ids=job_ids is not None),
        bind_member(user) | {"job_ids": job_ids},
    )
    permits_by_job_id = defaultdict(list)
    for row in result.mappings():
        coverage = compute_coverage(*_read_terms(row)).coverage
        summary = PermitSummary.model_validate({**row, "coverage": coverage})
        permits_by_job_id[row["job_id"]].append(summary)
    return permits_by_job_id


async def list_job_permits(
    session: AsyncSession, user: Member, job_id: UUID
) -> list[PermitResponse]:
    result = await session.execute(
        _select_detail_rows(user).where(Job.id == job_id).order_by(_STATE_INDEX)
    )
    return [_build_response(row, user) for row in result.mappings()]


async def load_permit(session: AsyncSession, user: Member, permit_id: UUID) -> PermitResponse:
    result = await session.execute(_select_detail_rows(user).where(Permit.id == permit_id))
    row = result.mappings().one_or_none()
    if row is None:
        raise PermitNotFoundError(permit_id)
    return _build_response(row, user)


async def _count_current_permits(
    session: AsyncSession, user: Member, conditions: Sequence[ColumnElement[bool]]
) -> PermitCounts:
    result = await session.execute(
        select_visible_permits(user)
        .with_only_columns(
            func.count().filter(_IS_UNDELIVERED).label("todo"),
            *(
                func.count().filter(Permit.status == status).label(status)
                for status in PermitStatus
            ),
        )
        .where(_IS_CURRENT, *conditions)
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
) -> PermitPage:
    search_conditions = build_job_search_conditions(user, search_words)
    statement = _select_detail_rows(user).where(_SCOPE_CONDITIONS[scope], *search_conditions)
    if status is not None:
        statement = statement.where(Permit.status == status)
    rows = await fetch_page(
        session,
        statement,
        sort_columns=[Job.scheduled_at, Job.ticket_number, _STATE_INDEX],
        page=page,
        descending=scope is PermitScope.FINISHED,
    )
    return PermitPage(
        items=[_build_response(row, user) for row in rows.items],
        next_cursor=rows.next_cursor,
        counts=await _count_current_permits(session, user, search_conditions),
    )
