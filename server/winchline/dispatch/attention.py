"""Why a job needs the office's attention. A finished job never does."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, and_, or_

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


def build_attention_conditions(now: datetime) -> dict[AttentionReason, ColumnElement[bool]]:
    """Return the reasons that follow from an unfinished job's row, joined with Driver."""
    is_driver_inactive = or_(Driver.status != UserStatus.ACTIVE, Driver.role != UserRole.DRIVER)
    return {
        AttentionReason.UNASSIGNED_DUE_SOON: and_(
            Job.status == JobStatus.OPEN, Job.scheduled_at <= now + DUE_SOON_INTERVAL
        ),
        AttentionReason.WAYBILL_REJECTED: Job.status == JobStatus.REJECTED,
        AttentionReason.DRIVER_INACTIVE: and_(
            Job.status != JobStatus.AWAITING_APPROVAL, is_driver_inactive
        ),
        AttentionReason.ASSET_CONFLICT: and_(
            Job.status == JobStatus.IN_PROGRESS, Job.has_asset_conflict
        ),
    }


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
