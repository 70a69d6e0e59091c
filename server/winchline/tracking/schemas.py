from datetime import datetime
from uuid import UUID

from pydantic import Field

from winchline.core.paging import Page
from winchline.core.schemas import Latitude, Longitude, Schema
from winchline.jobs.schemas import TicketNumber


class PositionRequest(Schema):
    lat: Latitude
    lng: Longitude


class PositionResponse(Schema):
    lat: float
    lng: float
    recorded_at: datetime


class DriverJob(Schema):
    """The job in progress that the driver accepted last."""

    id: UUID
    ticket_number: TicketNumber
    load_desc: str
    dropoff: str
    truck_unit_number: str
    trailer_unit_number: str | None


class DriverResponse(Schema):
    id: UUID
    name: str
    phone: str | None
    job: DriverJob | None
    assigned_job_count: int = Field(description="The jobs that the driver has not accepted yet")
    position: PositionResponse | None


class DriverPage(Page[DriverResponse]):
    pass
