from enum import StrEnum

from pydantic.alias_generators import to_camel

from winchline.jobs.oversize import DIMENSION_TOLERANCE, LEGAL_LIMITS

FIRST_TICKET_NUMBER = 1001
MAX_RIG_MOVE_JOB_COUNT = 100
# The longest range of scheduled dates that Analytics or an export can select.
MAX_RANGE_DAY_COUNT = 3_660


class JobStatus(StrEnum):
    OPEN = "open"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    AWAITING_APPROVAL = "awaiting_approval"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class RouteState(StrEnum):
    TX = "TX"
    NM = "NM"
    OTHER = "other"


class PermitStatus(StrEnum):
    PENDING = "pending"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    ISSUED = "issued"
    DELIVERED = "delivered"
    BLOCKED = "blocked"


class TimelineAction(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    ASSIGNED = "assigned"
    UNASSIGNED = "unassigned"
    DECLINED = "declined"
    ACCEPTED = "accepted"
    OVERSIZE_ACKNOWLEDGED = "oversize_acknowledged"
    ASSET_CONFLICT = "asset_conflict"
    ASSET_RELEASED = "asset_released"
    SIGNED = "signed"
    APPROVED = "approved"
    RETURNED = "returned"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    PERMIT_ADDED = "permit_added"
    PERMIT_STATUS_CHANGED = "permit_status_changed"
    PERMIT_EDITED = "permit_edited"
    PERMIT_DELETED = "permit_deleted"


CLIENT_RULES: dict[str, object] = {
    "LEGAL_LIMITS": {to_camel(name): limit for name, limit in LEGAL_LIMITS._asdict().items()},
    "DIMENSION_TOLERANCE": DIMENSION_TOLERANCE,
    "MAX_RIG_MOVE_JOB_COUNT": MAX_RIG_MOVE_JOB_COUNT,
    "MAX_RANGE_DAY_COUNT": MAX_RANGE_DAY_COUNT,
}
