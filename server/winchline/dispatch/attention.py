"""Why a job needs the office's attention. A finished job never does."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import and_, bindparam, or_

from winchline.accounts.models import UserStatus
from winchline.core.roles import UserRole
from winchline.jobs.models import Job
from winchline.jobs.queries import Driver
from winchline.jobs.rules import JobStatus, PermitStatus, RouteState
from winchline.permits.coverage import Coverage
from winchline.permits.schemas import PermitSummary

DUE_SOON_INTERVAL = timedelta(hours=24)


class AttentionReason(StrEnum):
    UNASSIGNED_DUE_SOON = "unassigned_due_soon"
    PERMIT_BLOCKED = "permit_blocked"
    WAYBILL_REJECTED = "waybill_rejected"
    OVERSIZE_WITHOUT_PERMIT = "oversize_without_permit"
    BLANKET_LIMIT_EXCEEDED = "blanket_limit_exceeded"
    DRIVER_INACTIVE = "driver_inactive"
    ASSET_CONFLICT = "asset_conflict"


# The reasons that follow from an unfinished job's row, joined with Driver.
ATTENTION_CONDITIONS = {
    AttentionReason.UNASSIGNED_DUE_SOON: and_(
        Job.status == JobStatus.OPEN, Job.scheduled_at <= bindparam("due_soon_until")
    ),
    AttentionReason.WAYBILL_REJECTED: Job.status == JobStatus.REJECTED,
    AttentionReason.DRIVER_INACTIVE: and_(
        Job.status != JobStatus.AWAITING_APPROVAL,
        or_(Driver.status != UserStatus.ACTIVE, Driver.role != UserRole.DRIVER),
    ),
    AttentionReason.ASSET_CONFLICT: and_(
        Job.status == JobStatus.IN_PROGRESS, Job.has_asset_conflict
    ),
}


def bind_attention_time(now: datetime) -> dict[str, object]:
    """Return the parameters of a statement that uses ATTENTION_CONDITIONS."""
    return {"due_soon_until": now + DUE_SOON_INTERVAL}


def find_permit_problems(
    permits: Iterable[PermitSummary],
) -> dict[AttentionReason, list[RouteState]]:
    """Return the reasons that follow from an unfinished job's permits, with their states."""
    problems: dict[AttentionReason, list[RouteState]] = {}
    for permit in permits:
        is_blocked = permit.status is PermitStatus.BLOCKED
        is_uncovered = permit.is_required and permit.coverage is not Coverage.COVERED
        if is_blocked:
            problems.setdefault(AttentionReason.PERMIT_BLOCKED, []).append(permit.state)
        if is_uncovered and permit.job_status is JobStatus.IN_PROGRESS:
            problems.setdefault(AttentionReason.OVERSIZE_WITHOUT_PERMIT, []).append(permit.state)
        if is_uncovered and permit.blanket and not is_blocked:
            problems.setdefault(AttentionReason.BLANKET_LIMIT_EXCEEDED, []).append(permit.state)
    return problems
