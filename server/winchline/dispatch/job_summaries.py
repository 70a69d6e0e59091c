"""The query and computed fields that job lists, the Board and Job detail share."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Select, and_, null, select

from winchline.accounts.dependencies import Member
from winchline.assets.service import Trailer, Truck
from winchline.dispatch.attention import (
    ATTENTION_CONDITIONS,
    bind_attention_time,
    find_permit_problems,
)
from winchline.jobs.models import Job
from winchline.jobs.queries import Driver, select_visible_jobs
from winchline.jobs.transitions import get_allowed_actions
from winchline.jobs.viewers import UnboundMember, bind_member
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
    *(condition.label(reason.value) for reason, condition in ATTENTION_CONDITIONS.items()),
)


def select_job_cards(user: UnboundMember) -> Select[*tuple[Any, ...]]:
    rate = null().label("rate") if user.is_driver else Job.rate
    return (
        select_visible_jobs(user)
        .with_only_columns(*_CARD_COLUMNS, rate)
        .outerjoin(Driver, Driver.id == Job.driver_id)
        .outerjoin(Truck, Truck.id == Job.truck_id)
        .outerjoin(Trailer, Trailer.id == Job.trailer_id)
    )


def bind_card_parameters(user: Member, now: datetime) -> dict[str, object]:
    return bind_member(user) | bind_attention_time(now)


def add_computed_fields(
    row: dict[str, Any], user: Member, permits: Sequence[PermitSummary]
) -> None:
    """Complete a row of select_job_cards with the fields that the database does not hold."""
    is_closed = row["closed_at"] is not None
    row_reasons = [] if is_closed else [reason for reason in ATTENTION_CONDITIONS if row[reason]]
    permit_problems = {} if is_closed else find_permit_problems(permits)
    row["permits"] = permits
    row["allowed_actions"] = get_allowed_actions(row["status"], user.role, is_closed=is_closed)
    row["attention_states"] = permit_problems
    row["attention_reasons"] = [*row_reasons, *permit_problems]
