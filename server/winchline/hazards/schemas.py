from datetime import datetime
from uuid import UUID

from pydantic import Field

from winchline.core.paging import Page
from winchline.core.schemas import FreeText, Latitude, Longitude, Schema
from winchline.hazards.rules import MAX_HAZARD_AGE_MS, HazardKind


class HazardRequest(Schema):
    client_id: UUID | None = None
    kind: HazardKind
    lat: Latitude
    lng: Longitude
    note: FreeText | None = None
    age_ms: int = Field(
        default=0, ge=0, le=MAX_HAZARD_AGE_MS, description="The time since the driver's tap"
    )


class HazardNoteRequest(Schema):
    note: FreeText | None


class HazardResponse(Schema):
    id: UUID
    company_id: UUID
    client_id: UUID
    driver_id: UUID
    driver_name: str
    kind: HazardKind
    lat: float
    lng: float
    note: str | None
    created_at: datetime
    expires_at: datetime
    remaining_ms: int = Field(
        description="The time left at this response, which a wrong clock on the phone cannot skew"
    )


class HazardPage(Page[HazardResponse]):
    pass
