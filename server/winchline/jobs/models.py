from datetime import datetime
from decimal import Decimal
from inspect import get_annotations
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    Text,
    UniqueConstraint,
    and_,
    cast,
    column,
    func,
)
from sqlalchemy.orm import Mapped, mapped_column

from winchline.core.database import Base, UuidPrimaryKey
from winchline.core.foreign_keys import build_company_foreign_key
from winchline.jobs.oversize import get_dimensions, is_oversize
from winchline.jobs.rules import JobStatus, PermitStatus, RouteState, TimelineAction

_IS_UNFINISHED = column("closed_at").is_(None)


def _build_search_text() -> ColumnElement[str]:
    search_text: ColumnElement[str] = cast(column("ticket_number"), Text)
    for name in ("customer", "pickup", "dropoff", "load_desc", "po_number"):
        search_text = search_text + " " + func.coalesce(column(name, Text), "")
    return search_text


class TicketCounter(Base):
    __tablename__ = "ticket_counters"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    next_ticket_number: Mapped[int]


class AcceptanceColumns:
    """What a driver confirms in the accept wizard."""

    accepted_at: Mapped[datetime | None]
    truck_id: Mapped[UUID | None]
    trailer_id: Mapped[UUID | None]
    measured_length_ft: Mapped[float | None]
    measured_width_ft: Mapped[float | None]
    measured_height_ft: Mapped[float | None]
    measured_weight_lb: Mapped[float | None]
    measured_axles: Mapped[int | None]


class Job(AcceptanceColumns, Base):
    __tablename__ = "jobs"
    __table_args__ = (
        build_company_foreign_key("driver_id", "users"),
        build_company_foreign_key("truck_id", "assets"),
        build_company_foreign_key("trailer_id", "assets"),
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("company_id", "client_id"),
        UniqueConstraint("company_id", "ticket_number"),
        Index(None, "company_id", "scheduled_at", "ticket_number"),
        Index(None, "company_id", "status", "scheduled_at", "ticket_number"),
        Index(None, "driver_id", "scheduled_at", "ticket_number"),
        Index(
            "ix_jobs_unfinished",
            "company_id",
            "scheduled_at",
            "ticket_number",
            postgresql_where=_IS_UNFINISHED,
        ),
        Index("ix_jobs_unfinished_by_driver", "driver_id", postgresql_where=_IS_UNFINISHED),
        Index(
            "ix_jobs_unseen",
            "assigned_at",
            postgresql_where=and_(
                column("status") == JobStatus.ASSIGNED.value,
                column("first_viewed_at").is_(None),
                column("unseen_email_queued_at").is_(None),
            ),
        ),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    # In a rig move, only the first job has these two.
    client_id: Mapped[UUID | None]
    created_job_count: Mapped[int | None]
    ticket_number: Mapped[int]
    version: Mapped[int] = mapped_column(default=1)

    customer: Mapped[str]
    po_number: Mapped[str | None]
    pickup: Mapped[str]
    pickup_lat: Mapped[float | None]
    pickup_lng: Mapped[float | None]
    dropoff: Mapped[str]
    route_states: Mapped[list[str]] = mapped_column(ARRAY(Text))
    scheduled_at: Mapped[datetime]
    notes: Mapped[str | None]
    rate: Mapped[Decimal] = mapped_column(Numeric(12, 2))

    load_desc: Mapped[str]
    load_length_ft: Mapped[float]
    load_width_ft: Mapped[float]
    load_height_ft: Mapped[float]
    load_weight_lb: Mapped[float]
    is_flagged_oversize: Mapped[bool] = mapped_column(default=False)
    # True when is_flagged_oversize is, or when a load or measured value passes a legal limit.
    oversize: Mapped[bool] = mapped_column(default=False)

    status: Mapped[JobStatus]
    driver_id: Mapped[UUID | None]
    assigned_at: Mapped[datetime | None]
    first_viewed_at: Mapped[datetime | None]
    unseen_email_queued_at: Mapped[datetime | None]
    has_asset_conflict: Mapped[bool] = mapped_column(default=False)
    reject_reason: Mapped[str | None]
    # How many times the office returned the waybill for correction.
    return_count: Mapped[int] = mapped_column(default=0)

    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # Set when the job is finished: approved, cancelled, or rejected and closed.
    closed_at: Mapped[datetime | None]

    search_text: Mapped[str] = mapped_column(
        Computed(_build_search_text(), persisted=True), deferred=True
    )

    def recompute_oversize(self) -> None:
        self.oversize = is_oversize(
            is_flagged=self.is_flagged_oversize,
            load=get_dimensions(self, "load"),
            measured=get_dimensions(self, "measured"),
        )

    def set_acceptance(self, acceptance: AcceptanceColumns | None) -> None:
        """Copy the units and measurements of an acceptance, or clear them."""
        for name in get_annotations(AcceptanceColumns):
            setattr(self, name, None if acceptance is None else getattr(acceptance, name))
        self.recompute_oversize()


class JobAcceptance(AcceptanceColumns, Base):
    """One accept request. It outlives a reassignment, which clears the job's own copy."""

    __tablename__ = "job_acceptances"
    __table_args__ = (
        build_company_foreign_key("job_id", "jobs"),
        build_company_foreign_key("driver_id", "users"),
        build_company_foreign_key("truck_id", "assets"),
        build_company_foreign_key("trailer_id", "assets"),
    )

    job_id: Mapped[UUID] = mapped_column(primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(primary_key=True)
    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]


class TimelineEntry(Base):
    __tablename__ = "timeline_entries"
    __table_args__ = (
        build_company_foreign_key("job_id", "jobs"),
        build_company_foreign_key("author_id", "users"),
        build_company_foreign_key("driver_id", "users"),
        Index(None, "job_id", "sequence_number"),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    company_id: Mapped[UUID]
    job_id: Mapped[UUID]
    action: Mapped[TimelineAction]
    author_id: Mapped[UUID]
    created_at: Mapped[datetime]

    # The details that the action has. driver_id is the driver who was assigned or unassigned.
    driver_id: Mapped[UUID | None]
    reason: Mapped[str | None]
    unit_number: Mapped[str | None]
    permit_state: Mapped[RouteState | None]
    permit_status: Mapped[PermitStatus | None]


class AssetAssignment(Base):
    __tablename__ = "asset_assignments"
    __table_args__ = (
        build_company_foreign_key("asset_id", "assets"),
        build_company_foreign_key("job_id", "jobs"),
        build_company_foreign_key("driver_id", "users"),
        Index(None, "asset_id", "start_at", "sequence_number"),
        Index(
            "uq_asset_assignments_open",
            "asset_id",
            unique=True,
            postgresql_where=column("end_at").is_(None),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Orders assignments that share start_at.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    company_id: Mapped[UUID]
    asset_id: Mapped[UUID]
    job_id: Mapped[UUID]
    driver_id: Mapped[UUID]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
