from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, FailFast, Field

from winchline.core.photos import PhotoResponse, check_unique_photo_ids
from winchline.core.schemas import Name, Schema, Timestamp
from winchline.waybills.rules import (
    MAX_PAD_SIZE,
    MAX_SIGNATURE_POINT_COUNT,
    MAX_WAYBILL_PHOTO_COUNT,
    SignaturePoint,
    Strokes,
)

PadSize = Annotated[float, Field(ge=1, le=MAX_PAD_SIZE)]

# Without FailFast, a body of empty points builds two errors for every three bytes.
Stroke = Annotated[list[SignaturePoint], FailFast()]


def _check_point_count(strokes: Strokes) -> Strokes:
    point_count = sum(len(stroke) for stroke in strokes)
    if point_count > MAX_SIGNATURE_POINT_COUNT:
        raise ValueError(f"{point_count} points; expected at most {MAX_SIGNATURE_POINT_COUNT}")
    return strokes


class WaybillFields(Schema):
    """The text parts of a waybill upload."""

    client_id: UUID
    job_id: UUID
    captured_at: Timestamp
    photo_ids: Annotated[
        list[UUID],
        Field(min_length=1, max_length=MAX_WAYBILL_PHOTO_COUNT),
        AfterValidator(check_unique_photo_ids),
    ]


class SignatureRequest(Schema):
    client_id: UUID
    waybill_client_id: UUID
    signer_name: Name
    signed_at: Timestamp
    pad_width: PadSize
    pad_height: PadSize
    strokes: Annotated[list[Stroke], FailFast(), AfterValidator(_check_point_count)]


class WaybillResponse(Schema):
    id: UUID
    client_id: UUID
    job_id: UUID
    driver_id: UUID
    captured_at: datetime
    photos: list[PhotoResponse] = Field(validation_alias="stored_photos")
    photo_keys: list[str]
    missing_photo_ids: list[UUID]
    signer_name: str | None
    signature_key: str | None
    signed_at: datetime | None
