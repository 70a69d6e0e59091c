from enum import StrEnum
from itertools import pairwise

from winchline.core.rules import MEGABYTE
from winchline.jobs.rules import PermitStatus, RouteState

MAX_PDF_BYTES = 25 * MEGABYTE

PERMIT_STATUS_ORDER = (
    PermitStatus.PENDING,
    PermitStatus.SUBMITTED,
    PermitStatus.APPROVED,
    PermitStatus.ISSUED,
    PermitStatus.DELIVERED,
)
_NEXT_STATUSES = dict(pairwise((PermitStatus.BLOCKED, *PERMIT_STATUS_ORDER)))


class PermitScope(StrEnum):
    """current: permits of unfinished jobs. todo: those of them that are not delivered."""

    CURRENT = "current"
    TODO = "todo"
    FINISHED = "finished"


class PermitAction(StrEnum):
    ADVANCE = "advance"
    BLOCK = "block"
    UNBLOCK = "unblock"
    USE_BLANKET = "use_blanket"
    ORDER_SINGLE_TRIP = "order_single_trip"
    EDIT_DIMENSIONS = "edit_dimensions"
    UPLOAD_PDF = "upload_pdf"
    DELETE = "delete"


def get_initial_status(*, is_blanket: bool) -> PermitStatus:
    return PermitStatus.ISSUED if is_blanket else PermitStatus.PENDING


def get_next_status(status: PermitStatus) -> PermitStatus | None:
    return _NEXT_STATUSES.get(status)


def get_office_actions(
    status: PermitStatus,
    *,
    is_blanket: bool,
    is_within_blanket: bool,
    is_required: bool,
    is_job_closed: bool,
) -> list[PermitAction]:
    # A PDF can still be filed with a finished job.
    if is_job_closed:
        return [PermitAction.UPLOAD_PDF]
    is_blocked = status is PermitStatus.BLOCKED
    is_allowed = {
        PermitAction.ADVANCE: not is_blocked and get_next_status(status) is not None,
        PermitAction.BLOCK: not is_blocked,
        PermitAction.UNBLOCK: is_blocked,
        PermitAction.USE_BLANKET: is_within_blanket and not is_blanket and not is_blocked,
        PermitAction.ORDER_SINGLE_TRIP: is_blanket,
        PermitAction.EDIT_DIMENSIONS: not is_blanket,
        PermitAction.UPLOAD_PDF: True,
        PermitAction.DELETE: not is_required,
    }
    return [action for action in PermitAction if is_allowed[action]]


def describe_state(state: RouteState) -> str:
    return "out-of-state" if state is RouteState.OTHER else state.value


CLIENT_RULES: dict[str, object] = {
    "MAX_PDF_BYTES": MAX_PDF_BYTES,
    "PERMIT_STATUS_ORDER": PERMIT_STATUS_ORDER,
}
