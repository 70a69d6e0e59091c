"""The query and computed fields that job lists, the Board and Job detail share."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Select, and_, null, select

from winchline.accounts.dependencies import Member
from winchline.assets.service import Trailer, Truck
from winchline.dispatch.attention import (
    AttentionReason,
    build_attention_conditions,
    find_permit_problems,
)
from winchline.jobs.models import Job
from winchline.jobs.queries import Driver, select_visible_jobs
from winchline.jobs.transitions import get_allowed_actions
from winchline.permits.schemas import PermitSummary
from winchline.waybills.models import Waybill

_IS_NEWEST_WAYBILL_UNSIGNED = (
    select(Waybill.signed_at.is_(None))
    .where(Waybill.job_id == Job.id, Waybill.driver_id == Job.driver_id)
    .order_by(Waybill.sequence_number.desc())
    .limit(1)
    .scalar_subquery()
)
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
    Driver.name.label("driver_name"),
    Driver.phone.label("driver_phone"),
    Job.truck_id,
    Truck.unit_number.label("truck_unit_number"),
    Job.trailer_id,
    Trailer.unit_number.label("trailer_unit_number"),
    Job.first_viewed_at,
    Job.closed_at,
    Job.reject_reason,
    and_(Job.closed_at.is_(None), _IS_NEWEST_WAYBILL_UNSIGNED.is_(True)).label(
        "has_unsigned_waybill"
    ),
)


def select_job_cards(user: Member, now: datetime) -> Select[*tuple[Any, ...]]:
    attention_columns = [
        condition.label(reason) for reason, condition in build_attention_conditions(now).items()
    ]
    rate = null().label("rate") if user.is_driver else Job.rate
    return (
        select_visible_jobs(user)
        .with_only_columns(*_CARD_COLUMNS, *attention_columns, rate)
        .outerjoin(Driver, Driver.id == Job.driver_id)
        .outerjoin(Truck, Truck.id == Job.truck_id)
        .outerjoin(Trailer, Trailer.id == Job.trailer_id)
    )


def add_computed_fields(
    row: dict[str, Any], user: Member, permits: Sequence[PermitSummary]
) -> None:
    """Complete a row of select_job_cards with the fields that the database does not hold."""
    is_closed = row["closed_at"] is not None
    permit_problems = {} if is_closed else find_permit_problems(permits)
    row["permits"] = permits
    row["allowed_actions"] = get_allowed_actions(row["status"], user.role, is_closed=is_closed)
    row["attention_states"] = permit_problems
    row["attention_reasons"] = [
        reason
        for reason in AttentionReason
        if not is_closed and (row.get(reason) or reason in permit_problems)
    ]
