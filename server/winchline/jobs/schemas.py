from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from winchline.assets.rules import MAX_COMBINED_AXLES, MAX_WEIGHT_LB
from winchline.assets.schemas import HeightFt, LengthFt, WidthFt
from winchline.core.schemas import (
    FreeText,
    Latitude,
    Longitude,
    Money,
    Name,
    RequiredText,
    Schema,
    ShortText,
    Timestamp,
)
from winchline.jobs.rules import MAX_RIG_MOVE_JOB_COUNT, PermitStatus, RouteState, TimelineAction


def _normalize_route_states(states: list[RouteState]) -> list[RouteState]:
    return [state for state in RouteState if state in states]


RouteStates = Annotated[
    list[RouteState], Field(min_length=1, fail_fast=True), AfterValidator(_normalize_route_states)
]
LoadWeightLb = Annotated[float, Field(gt=0, le=MAX_WEIGHT_LB)]
TicketNumber = Annotated[str, Field(coerce_numbers_to_str=True)]

EMPTY_AS_NULL = AfterValidator(lambda text: text or None)


class JobOptionalFields(Schema):
    """The fields that a job can be without, so that null clears them."""

    po_number: Annotated[ShortText | None, EMPTY_AS_NULL] = None
    notes: Annotated[FreeText | None, EMPTY_AS_NULL] = None
    pickup_lat: Latitude | None = None
    pickup_lng: Longitude | None = None
    driver_id: UUID | None = None


class JobCreate(JobOptionalFields):
    client_id: UUID | None = None
    count: int = Field(
        default=1,
        ge=1,
        le=MAX_RIG_MOVE_JOB_COUNT,
        description="How many identical jobs to create, with consecutive ticket numbers",
    )
    customer: Name
    pickup: Name
    dropoff: Name
    route_states: RouteStates = Field(default=[RouteState.TX])
    scheduled_at: Timestamp
    load_desc: RequiredText
    load_length_ft: LengthFt
    load_width_ft: WidthFt
    load_height_ft: HeightFt
    load_weight_lb: LoadWeightLb
    is_flagged_oversize: bool = Field(default=False, alias="oversize")
    rate: Money


class JobUpdate(JobOptionalFields):
    """An omitted field keeps its value, and so does null in a field that a job requires."""

    version: int | None = Field(default=None, description="The version that the edit started from")
    customer: Name | None = None
    pickup: Name | None = None
    dropoff: Name | None = None
    route_states: RouteStates | None = None
    scheduled_at: Timestamp | None = None
    load_desc: RequiredText | None = None
    load_length_ft: LengthFt | None = None
    load_width_ft: WidthFt | None = None
    load_height_ft: HeightFt | None = None
    load_weight_lb: LoadWeightLb | None = None
    is_flagged_oversize: bool | None = Field(default=None, alias="oversize")
    rate: Money | None = None


class JobAssignRequest(Schema):
    driver_id: UUID | None = Field(description="null unassigns the job")


class JobAcceptRequest(Schema):
    client_id: UUID | None = None
    truck_id: UUID
    trailer_id: UUID | None = None
    measured_length_ft: LengthFt
    measured_width_ft: WidthFt
    measured_height_ft: HeightFt
    measured_axles: int = Field(ge=1, le=MAX_COMBINED_AXLES)
    measured_weight_lb: LoadWeightLb | None = None
    oversize_acknowledged: bool = False
    queued_at: Timestamp | None = Field(
        default=None,
        description="When the driver confirmed with no connection. The load has moved since, "
        "so unavailable assets and missing permits do not refuse the request",
    )


class JobDeclineRequest(Schema):
    reason: RequiredText


class JobRejectRequest(Schema):
    reason: RequiredText
    should_close_job: bool = False


class JobMeasurements(Schema):
    load_length_ft: float
    load_width_ft: float
    load_height_ft: float
    load_weight_lb: float
    measured_length_ft: float | None
    measured_width_ft: float | None
    measured_height_ft: float | None
    measured_weight_lb: float | None
    measured_axles: int | None


class TimelineEntryResponse(Schema):
    id: UUID
    action: TimelineAction
    author_name: str
    created_at: datetime
    driver_name: str | None = Field(description="The driver who was assigned or unassigned")
    reason: str | None
    unit_number: str | None
    permit_state: RouteState | None
    permit_status: PermitStatus | None


class JobSuggestions(Schema):
    """Distinct values from the company's latest jobs, most recent first."""

    customers: list[str]
    locations: list[str]
