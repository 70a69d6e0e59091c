from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from winchline.assets.schemas import HeightFt, LengthFt, WeightLb, WidthFt
from winchline.core.paging import Page
from winchline.core.schemas import FreeText, Schema
from winchline.jobs.oversize import Dimension
from winchline.jobs.rules import JobStatus, PermitStatus, RouteState
from winchline.jobs.schemas import EMPTY_AS_NULL, JobMeasurements, TicketNumber
from winchline.permits.coverage import Coverage
from winchline.permits.rules import PermitAction


class PermitCreate(Schema):
    job_id: UUID
    state: RouteState


class PrintedDimensions(Schema):
    """The dimensions printed on a single-trip permit. null is no limit."""

    max_length_ft: LengthFt | None = None
    max_width_ft: WidthFt | None = None
    max_height_ft: HeightFt | None = None
    max_weight_lb: WeightLb | None = None


class PermitUpdate(PrintedDimensions):
    status: PermitStatus | None = None
    blanket: bool | None = Field(
        default=None, description="true uses the blanket permit; false orders a single-trip permit"
    )
    blocked_reason: Annotated[FreeText | None, EMPTY_AS_NULL] = None


class ExceededLimitResponse(Schema):
    """The numbers are in feet, or in pounds for weight."""

    dimension: Dimension
    value: float
    limit: float
    excess: float


class PermitSummary(Schema):
    id: UUID
    state: RouteState
    status: PermitStatus
    blanket: bool
    coverage: Coverage
    is_required: bool = Field(description="The job is oversize and its route includes the state")


class PermitJob(JobMeasurements):
    ticket_number: TicketNumber
    customer: str
    load_desc: str
    pickup: str
    dropoff: str
    scheduled_at: datetime
    closed_at: datetime | None
    driver_name: str | None


class PermitResponse(PermitSummary, PrintedDimensions):
    company_id: UUID
    job_id: UUID
    job_status: JobStatus
    job: PermitJob
    blocked_reason: str | None
    pdf_key: str | None = Field(description="The permit's own PDF, or else that of its blanket")
    exceeded_limits: list[ExceededLimitResponse] = Field(
        description="The permit's limits that the load passes, when coverage is limit_exceeded"
    )
    exceeded_legal_limits: list[ExceededLimitResponse]
    blanket_coverage: Coverage = Field(description="What the company's blanket permit would give")
    blanket_expires_on: date | None
    next_status: PermitStatus | None
    allowed_actions: list[PermitAction]
    updated_at: datetime


class PermitCounts(Schema):
    """The permits of unfinished jobs that match the search, whatever the other filters."""

    todo: int
    pending: int
    submitted: int
    approved: int
    issued: int
    delivered: int
    blocked: int


class PermitPage(Page[PermitResponse]):
    counts: PermitCounts
