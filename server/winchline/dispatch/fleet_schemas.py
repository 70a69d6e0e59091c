from datetime import datetime
from uuid import UUID

from pydantic import Field

from winchline.assets.rules import AssetStatus, AssetType
from winchline.core.paging import Page
from winchline.core.schemas import Schema
from winchline.jobs.rules import JobStatus
from winchline.jobs.schemas import TicketNumber


class AssetAssignmentResponse(Schema):
    id: UUID
    asset_id: UUID
    job_id: UUID
    ticket_number: TicketNumber
    job_status: JobStatus
    load_desc: str
    driver_id: UUID
    driver_name: str
    start_at: datetime
    end_at: datetime | None
    can_release: bool = Field(description="The assignment is open and its waybill is signed")


class AssetResponse(Schema):
    id: UUID
    company_id: UUID
    type: AssetType
    unit_number: str
    length_ft: float
    width_ft: float
    height_ft: float
    axles: int
    empty_weight_lb: int
    status: AssetStatus
    is_out_of_service: bool
    out_of_service_at: datetime | None
    out_of_service_reason: str | None
    last_used_at: datetime | None
    current_assignment: AssetAssignmentResponse | None = Field(
        description="A driver receives it only for their own job"
    )


class AssetCounts(Schema):
    """The whole fleet, whatever the filters. `available` leaves out what is out of service."""

    available: int
    in_use: int
    out_of_service: int
    retired: int


class AssetPage(Page[AssetResponse]):
    counts: AssetCounts


class AssetAssignmentPage(Page[AssetAssignmentResponse]):
    pass
