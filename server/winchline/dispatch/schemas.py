from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from winchline.accounts.company_schemas import BlanketPermitResponse
from winchline.core.paging import Page
from winchline.core.schemas import MoneyTotal, Schema
from winchline.dispatch.attention import AttentionReason
from winchline.jobs.rules import JobStatus, RouteState
from winchline.jobs.schemas import JobMeasurements, TicketNumber, TimelineEntryResponse
from winchline.jobs.transitions import JobAction
from winchline.permits.schemas import PermitResponse, PermitSummary
from winchline.waybills.schemas import WaybillResponse


class JobGroup(StrEnum):
    NEEDS_ATTENTION = "needs_attention"
    OPEN = "open"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    AWAITING_APPROVAL = "awaiting_approval"


class JobCardFields(Schema):
    id: UUID
    ticket_number: TicketNumber
    status: JobStatus
    customer: str
    pickup: str
    dropoff: str
    scheduled_at: datetime
    load_desc: str
    load_weight_lb: float
    oversize: bool
    rate: MoneyTotal | None = Field(description="null for drivers")
    driver_id: UUID | None
    driver_name: str | None
    driver_phone: str | None
    truck_id: UUID | None
    truck_unit_number: str | None
    trailer_id: UUID | None
    trailer_unit_number: str | None
    first_viewed_at: datetime | None
    closed_at: datetime | None
    reject_reason: str | None
    has_unsigned_waybill: bool = Field(description="The driver's newest waybill is not signed yet")
    allowed_actions: list[JobAction]
    attention_reasons: list[AttentionReason]
    attention_states: dict[AttentionReason, list[RouteState]] = Field(
        description="The states concerned, for each attention reason that is about permits"
    )


class JobSummary(JobCardFields):
    permits: list[PermitSummary]


class JobDetail(JobCardFields, JobMeasurements):
    company_id: UUID
    version: int
    po_number: str | None
    notes: str | None
    pickup_lat: float | None
    pickup_lng: float | None
    route_states: list[RouteState]
    trip_date: date = Field(
        description="The day that a blanket permit must cover, in the company's time zone"
    )
    is_flagged_oversize: bool = Field(description="The job form's flag, whatever the dimensions")
    accepted_at: datetime | None
    created_at: datetime
    updated_at: datetime
    timeline: list[TimelineEntryResponse]
    waybills: list[WaybillResponse]
    permits: list[PermitResponse]
    blanket_permits: list[BlanketPermitResponse]


class CreatedJobs(JobDetail):
    job_ids: list[UUID] = Field(description="Every job that the request created, in ticket order")


class DeclinedJob(Schema):
    """What is left of a job for a driver who has given it back."""

    id: UUID
    ticket_number: TicketNumber
    status: JobStatus
    driver_id: UUID | None


class JobPage(Page[JobSummary]):
    pass


class BoardGroup(JobPage):
    group: JobGroup
    count: int


class Board(Schema):
    groups: list[BoardGroup]
