from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, Json, WithJsonSchema, field_validator, model_validator

from winchline.core.paging import Page
from winchline.core.photos import PhotoResponse, check_unique_photo_ids
from winchline.core.schemas import MAX_YEAR, MIN_YEAR, Latitude, Longitude, Schema, Timestamp
from winchline.jobs.schemas import TicketNumber
from winchline.safety.catalog import CURRENT_CATALOG_VERSION
from winchline.safety.questions import Answers, SafetyCategory, SafetyQuestion
from winchline.safety.rules import MAX_SAFETY_PHOTO_COUNT, PostAccidentDeadlines

_JSON_TEXT = WithJsonSchema({"type": "string"})


class SafetyPhotoMetadata(Schema):
    id: UUID
    lat: Latitude | None = None
    lng: Longitude | None = None
    taken_at: AwareDatetime | None = None

    @field_validator("taken_at")
    @classmethod
    def drop_impossible_time(cls, taken_at: datetime | None) -> datetime | None:
        """A library photo from a camera with an unset clock must not cost the whole report."""
        return taken_at if taken_at and MIN_YEAR < taken_at.year <= MAX_YEAR else None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be given or both be null")
        return self


class SafetyReportFields(Schema):
    """The text parts of a safety report upload."""

    client_id: UUID
    category: SafetyCategory
    catalog_version: int = Field(default=CURRENT_CATALOG_VERSION, ge=1, le=CURRENT_CATALOG_VERSION)
    job_id: UUID | None = Field(
        default=None, description="Defaults to the job in progress, if accepted before submittedAt"
    )
    submitted_at: Timestamp
    answers: Annotated[dict[str, object], Json, _JSON_TEXT] = Field(
        description="JSON: the answer to each question, by question id"
    )
    photo_metadata: Annotated[
        list[SafetyPhotoMetadata], Field(max_length=MAX_SAFETY_PHOTO_COUNT), Json, _JSON_TEXT
    ] = Field(default_factory=list, description="JSON: [{id, lat, lng, takenAt}]")

    @field_validator("photo_metadata")
    @classmethod
    def check_photo_ids(cls, photos: list[SafetyPhotoMetadata]) -> list[SafetyPhotoMetadata]:
        check_unique_photo_ids([photo.id for photo in photos])
        return photos

    @property
    def photo_ids(self) -> list[UUID]:
        return [photo.id for photo in self.photo_metadata]


class SafetyPhotoResponse(PhotoResponse):
    lat: float | None
    lng: float | None
    taken_at: datetime | None
    note: str | None


class SafetyReportSummary(Schema):
    id: UUID
    company_id: UUID
    client_id: UUID
    category: SafetyCategory
    driver_id: UUID
    driver_name: str
    driver_phone: str | None
    job_id: UUID | None
    ticket_number: TicketNumber | None
    asset_id: UUID | None
    unit_number: str | None
    is_out_of_service: bool = Field(description="Whether the reported unit is out of service now")
    catalog_version: int
    answers: Answers
    photos: list[SafetyPhotoResponse]
    missing_photo_ids: list[UUID]
    post_accident_deadlines: PostAccidentDeadlines | None
    submitted_at: datetime
    reviewed_at: datetime | None
    reviewer_name: str | None


class SafetyReportResponse(SafetyReportSummary):
    questions: list[SafetyQuestion] = Field(description="As asked in catalogVersion")


class SafetyReportPage(Page[SafetyReportSummary]):
    unreviewed_count: int
