"""Who may do what to a job, by its status."""

from collections.abc import Collection
from enum import StrEnum
from functools import cache

from winchline.core.errors import ConflictError
from winchline.core.roles import UserRole
from winchline.jobs.models import Job
from winchline.jobs.rules import JobStatus


class InvalidJobTransitionError(ConflictError):
    code = "invalid_job_transition"


class StaleVersionError(ConflictError):
    code = "stale_version"


class JobAction(StrEnum):
    EDIT = "edit"
    ASSIGN = "assign"
    UNASSIGN = "unassign"
    APPROVE = "approve"
    RETURN_FOR_CORRECTION = "return_for_correction"
    REJECT_AND_CLOSE = "reject_and_close"
    CANCEL = "cancel"
    ACCEPT = "accept"
    DECLINE = "decline"
    SIGN = "sign"


SIGNED_STATUSES = (JobStatus.AWAITING_APPROVAL, JobStatus.REJECTED)
UNSIGNED_STATUSES = (JobStatus.OPEN, JobStatus.ASSIGNED, JobStatus.IN_PROGRESS)

# The statuses that each action starts from. A closed job allows no action.
_OFFICE_ACTIONS: dict[JobAction, Collection[JobStatus]] = {
    JobAction.EDIT: (*UNSIGNED_STATUSES, *SIGNED_STATUSES),
    JobAction.ASSIGN: UNSIGNED_STATUSES,
    JobAction.UNASSIGN: (JobStatus.ASSIGNED,),
    JobAction.APPROVE: (JobStatus.AWAITING_APPROVAL,),
    JobAction.RETURN_FOR_CORRECTION: (JobStatus.AWAITING_APPROVAL,),
    JobAction.REJECT_AND_CLOSE: SIGNED_STATUSES,
    JobAction.CANCEL: (*UNSIGNED_STATUSES, *SIGNED_STATUSES),
}
_DRIVER_ACTIONS: dict[JobAction, Collection[JobStatus]] = {
    JobAction.ACCEPT: (JobStatus.ASSIGNED,),
    JobAction.DECLINE: (JobStatus.ASSIGNED,),
    JobAction.SIGN: (JobStatus.IN_PROGRESS, JobStatus.REJECTED),
}
_SOURCE_STATUSES = _OFFICE_ACTIONS | _DRIVER_ACTIONS


@cache
def get_allowed_actions(
    status: JobStatus, role: UserRole, *, is_closed: bool
) -> tuple[JobAction, ...]:
    if is_closed:
        return ()
    actions = _DRIVER_ACTIONS if role is UserRole.DRIVER else _OFFICE_ACTIONS
    return tuple(action for action, statuses in actions.items() if status in statuses)


def check_job_action(job: Job, action: JobAction) -> None:
    if job.closed_at is not None or job.status not in _SOURCE_STATUSES[action]:
        raise InvalidJobTransitionError(
            f"action={action} is not allowed for job_id={job.id} "
            f"with status={job.status} and closed_at={job.closed_at}"
        )


def check_job_version(job: Job, version: int | None) -> None:
    if version not in (None, job.version):
        raise StaleVersionError(
            f"job_id={job.id} has version={job.version}; the request has version={version}"
        )
