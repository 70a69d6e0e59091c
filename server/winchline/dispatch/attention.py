"""Why a job needs the office's attention. A finished job never does."""

from datetime import timedelta
from enum import StrEnum

from sqlalchemy import and_, exists, or_, select

from winchline.accounts.models import User
from winchline.accounts.queries import IS_ACTIVE_DRIVER
from winchline.jobs.models import Job
from winchline.jobs.rules import JobStatus, PermitStatus
from winchline.jobs.viewers import NOW, UnboundMember
from winchline.permits.coverage import Coverage
from winchline.permits.queries import JOB_PERMITS

DUE_SOON_INTERVAL = timedelta(hours=24)


class AttentionReason(StrEnum):
    UNASSIGNED_DUE_SOON = "unassigned_due_soon"
    PERMIT_BLOCKED = "permit_blocked"
    WAYBILL_REJECTED = "waybill_rejected"
    OVERSIZE_WITHOUT_PERMIT = "oversize_without_permit"
    BLANKET_LIMIT_EXCEEDED = "blanket_limit_exceeded"
    DRIVER_INACTIVE = "driver_inactive"
    ASSET_CONFLICT = "asset_conflict"


_IDS_OF_USERS_WHO_CANNOT_DRIVE = select(User.id).where(
    User.company_id == UnboundMember.company_id, ~IS_ACTIVE_DRIVER
)

# The reasons that follow from an unfinished job's own row.
JOB_CONDITIONS = {
    AttentionReason.UNASSIGNED_DUE_SOON: and_(
        Job.status == JobStatus.OPEN, Job.scheduled_at <= NOW + DUE_SOON_INTERVAL
    ),
    AttentionReason.WAYBILL_REJECTED: Job.status == JobStatus.REJECTED,
    AttentionReason.DRIVER_INACTIVE: and_(
        Job.status != JobStatus.AWAITING_APPROVAL,
        Job.driver_id.in_(_IDS_OF_USERS_WHO_CANNOT_DRIVE),
    ),
    AttentionReason.ASSET_CONFLICT: and_(
        Job.status == JobStatus.IN_PROGRESS, Job.has_asset_conflict
    ),
}

_IS_BLOCKED = JOB_PERMITS.c.status == PermitStatus.BLOCKED
_IS_UNCOVERED = and_(JOB_PERMITS.c.is_required, JOB_PERMITS.c.coverage != Coverage.COVERED.value)

# The reasons that follow from one of its permits.
PERMIT_CONDITIONS = {
    AttentionReason.PERMIT_BLOCKED: _IS_BLOCKED,
    AttentionReason.OVERSIZE_WITHOUT_PERMIT: and_(
        Job.status == JobStatus.IN_PROGRESS, _IS_UNCOVERED
    ),
    AttentionReason.BLANKET_LIMIT_EXCEEDED: and_(
        JOB_PERMITS.c.blanket, ~_IS_BLOCKED, _IS_UNCOVERED
    ),
}

NEEDS_ATTENTION = or_(
    *JOB_CONDITIONS.values(), exists().where(or_(*PERMIT_CONDITIONS.values())).correlate(Job)
)
