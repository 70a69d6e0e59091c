"""A permit's status, its kind (blanket or single-trip) and its printed dimensions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.core.errors import ConflictError
from winchline.jobs.announcements import describe_load
from winchline.jobs.models import Job
from winchline.jobs.rules import PermitStatus, TimelineAction
from winchline.jobs.transitions import JobAction, check_job_action
from winchline.permits.announcements import notify_driver
from winchline.permits.coverage import Coverage
from winchline.permits.models import Permit
from winchline.permits.queries import load_permit
from winchline.permits.rules import (
    PermitAction,
    get_initial_status,
    get_next_status,
)
from winchline.permits.schemas import PermitResponse, PermitUpdate, PrintedDimensions
from winchline.permits.service import lock_permit, record_permit_change


class InvalidPermitTransitionError(ConflictError):
    code = "invalid_permit_transition"


class BlanketUnavailableError(ConflictError):
    code = "blanket_unavailable"


def _reset_permit(permit: Permit, *, is_blanket: bool) -> None:
    """Start over as the other kind of permit, without the paperwork of the previous kind."""
    permit.status = get_initial_status(is_blanket=is_blanket)
    permit.blanket = is_blanket
    permit.blocked_reason = None
    permit.pdf_key = None
    for name in PrintedDimensions.model_fields:
        setattr(permit, name, None)


def _change_kind(permit: Permit, previous: PermitResponse, *, is_blanket: bool) -> None:
    if is_blanket and PermitAction.USE_BLANKET not in previous.allowed_actions:
        raise BlanketUnavailableError(
            f"permit_id={permit.id} has status={permit.status} "
            f"and blanket_coverage={previous.blanket_coverage}"
        )
    _reset_permit(permit, is_blanket=is_blanket)


def _change_status(permit: Permit, status: PermitStatus, blocked_reason: str | None) -> None:
    if status not in (permit.status, get_next_status(permit.status), PermitStatus.BLOCKED):
        raise InvalidPermitTransitionError(
            f"permit_id={permit.id} cannot move from status={permit.status} to status={status}"
        )
    # A blanket permit is never pending, so unblocking one makes it a single-trip permit.
    if permit.blanket and status is PermitStatus.PENDING:
        _reset_permit(permit, is_blanket=False)
    permit.status = status
    is_blocked = status is PermitStatus.BLOCKED
    permit.blocked_reason = (blocked_reason or permit.blocked_reason) if is_blocked else None


def _change_printed_dimensions(permit: Permit, request: PermitUpdate) -> None:
    for name in request.model_fields_set & PrintedDimensions.model_fields.keys():
        value = getattr(request, name)
        if permit.blanket and value is not None:
            raise InvalidPermitTransitionError(
                f"permit_id={permit.id} is a blanket permit, so {name} is the company's limit"
            )
        setattr(permit, name, value)


def _describe_permit(permit: PermitResponse, job: Job) -> str:
    if permit.blocked_reason is not None:
        return permit.blocked_reason
    if permit.coverage not in (Coverage.COVERED, Coverage.NOT_ISSUED):
        return "This permit does not cover the load."
    return describe_load(job)


async def update_permit(
    session: AsyncSession, user: Member, permit_id: UUID, request: PermitUpdate, *, now: datetime
) -> PermitResponse:
    permit, job = await lock_permit(session, user, permit_id)
    check_job_action(job, JobAction.EDIT)
    previous = await load_permit(session, user, permit_id, now)

    if request.blanket is not None and request.blanket != permit.blanket:
        _change_kind(permit, previous, is_blanket=request.blanket)
    _change_status(permit, request.status or permit.status, request.blocked_reason)
    _change_printed_dimensions(permit, request)
    if not session.is_modified(permit):
        return previous

    has_new_status = permit.status is not previous.status
    action = (
        TimelineAction.PERMIT_STATUS_CHANGED if has_new_status else TimelineAction.PERMIT_EDITED
    )
    await record_permit_change(session, user, permit, job, action, now)
    updated = await load_permit(session, user, permit_id, now)
    has_new_terms = (updated.blanket, updated.coverage) != (previous.blanket, previous.coverage)
    if has_new_status or has_new_terms:
        change = permit.status if has_new_status else "changed"
        body = _describe_permit(updated, job)
        await notify_driver(session, permit, job, change=change, body=body, now=now)
    return updated
