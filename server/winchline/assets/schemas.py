from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from winchline.assets.rules import (
    MAX_ASSET_AXLES,
    MAX_HEIGHT_FT,
    MAX_LENGTH_FT,
    MAX_WEIGHT_LB,
    MAX_WIDTH_FT,
    AssetStatus,
    AssetType,
)
from winchline.core.paging import Page
from winchline.core.schemas import Name, Schema

LengthFt = Annotated[float, Field(gt=0, le=MAX_LENGTH_FT)]
WidthFt = Annotated[float, Field(gt=0, le=MAX_WIDTH_FT)]
HeightFt = Annotated[float, Field(gt=0, le=MAX_HEIGHT_FT)]
WeightLb = Annotated[int, Field(gt=0, le=MAX_WEIGHT_LB)]
AssetAxles = Annotated[int, Field(ge=1, le=MAX_ASSET_AXLES)]


class AssetCreate(Schema):
    client_id: UUID | None = None
    type: AssetType
    unit_number: Name
    length_ft: LengthFt
    width_ft: WidthFt
    height_ft: HeightFt = Field(description="The deck height of a trailer or float")
    axles: AssetAxles
    empty_weight_lb: WeightLb


class AssetUpdate(Schema):
    """A field that is omitted or null keeps its value."""

    type: AssetType | None = None
    unit_number: Name | None = None
    length_ft: LengthFt | None = None
    width_ft: WidthFt | None = None
    height_ft: HeightFt | None = None
    axles: AssetAxles | None = None
    empty_weight_lb: WeightLb | None = None
    status: Literal[AssetStatus.AVAILABLE, AssetStatus.RETIRED] | None = Field(
        default=None, description="Retires or restores the asset"
    )


class PresetCreate(Schema):
    client_id: UUID | None = None
    name: Name
    truck_id: UUID
    trailer_id: UUID | None = None


class PresetResponse(Schema):
    id: UUID
    driver_id: UUID
    name: str
    truck_id: UUID
    truck_unit_number: str
    trailer_id: UUID | None
    trailer_unit_number: str | None


class PresetPage(Page[PresetResponse]):
    pass
