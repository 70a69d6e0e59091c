"""The query and computed fields that job lists, the Board and Job detail share."""

from datetime import datetime
from typing import Any

from sqlalchemy import Select, and_, func, null, select

from winchline.accounts.dependencies import Member
from winchline.accounts.models import User
from winchline.assets.models import Asset
from winchline.dispatch.attention import JOB_CONDITIONS, PERMIT_CONDITIONS, AttentionReason
from winchline.jobs.models import Job
from winchline.jobs.queries import select_visible_jobs
from winchline.jobs.transitions import get_allowed_actions
from winchline.jobs.viewers import UnboundMember, bind_member, bind_time
from winchline.permits.queries import JOB_PERMITS
from winchline.waybills.models import Waybill

SORT_COLUMNS = (Job.scheduled_at, Job.ticket_number)

_IS_NEWEST_WAYBILL_UNSIGNED = (
    select(Waybill.signed_at.is_(None))
    .where(Waybill.job_id == Job.id, Waybill.driver_id == Job.driver_id)
    .order_by(Waybill.sequence_number.desc())
    .limit(1)
    .scalar_subquery()
)
_FLAGGED_PERMITS = (
    select(
        JOB_PERMITS,
        *(condition.label(reason.value) for reason, condition in PERMIT_CONDITIONS.items()),
    )
    .order_by(JOB_PERMITS.c.state_index)
    .correlate(Job)
    .subquery("flagged")
)
# Subqueries run only for the rows of the page, whereas a join can hash every user or asset.
_CARD_COLUMNS = (
    Job.id,
    Job.ticket_number,
    Job.status,
    Job.customer,
    Job.pickup,
    Job.dropoff,
    Job.scheduled_at,
    Job.load_desc,
    Job.load_weight_lb,
    Job.oversize,
    Job.driver_id,
    select(User.name).where(User.id == Job.driver_id).label("driver_name"),
    select(User.phone).where(User.id == Job.driver_id).label("driver_phone"),
    Job.truck_id,
    select(Asset.unit_number).where(Asset.id == Job.truck_id).label("truck_unit_number"),
    Job.trailer_id,
    select(Asset.unit_number).where(Asset.id == Job.trailer_id).label("trailer_unit_number"),
    Job.first_viewed_at,
    Job.closed_at,
    Job.reject_reason,
    and_(Job.closed_at.is_(None), _IS_NEWEST_WAYBILL_UNSIGNED.is_(True)).label(
        "has_unsigned_waybill"
    ),
    select(func.json_agg(_FLAGGED_PERMITS.table_valued())).label("permits"),
    *(condition.label(reason.value) for reason, condition in JOB_CONDITIONS.items()),
)


def select_job_cards(user: UnboundMember) -> Select[*tuple[Any, ...]]:
    rate = null().label("rate") if user.is_driver else Job.rate
    return select_visible_jobs(user).with_only_columns(*_CARD_COLUMNS, rate)


def bind_card_parameters(user: Member, now: datetime) -> dict[str, object]:
    return bind_member(user) | bind_time(now)


def _group_states_by_reason(permits: list[dict[str, Any]]) -> dict[AttentionReason, list[str]]:
    states_by_reason: dict[AttentionReason, list[str]] = {}
    for permit in permits:
        for reason in PERMIT_CONDITIONS:
            if permit[reason]:
                states_by_reason.setdefault(reason, []).append(permit["state"])
    return states_by_reason


def add_computed_fields(row: dict[str, Any], user: Member) -> None:
    """Complete a row of select_job_cards with the fields that the database does not hold."""
    is_closed = row["closed_at"] is not None
    row["permits"] = row["permits"] or []
    row["allowed_actions"] = get_allowed_actions(row["status"], user.role, is_closed=is_closed)
    row["attention_states"] = {} if is_closed else _group_states_by_reason(row["permits"])
    job_reasons = [] if is_closed else [reason for reason in JOB_CONDITIONS if row[reason]]
    row["attention_reasons"] = [*job_reasons, *row["attention_states"]]
