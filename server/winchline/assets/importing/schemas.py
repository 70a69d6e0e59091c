from enum import StrEnum

from pydantic import Field

from winchline.assets.rules import AssetType
from winchline.core.schemas import Schema


class ImportRowStatus(StrEnum):
    READY = "ready"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


class ImportedAsset(Schema):
    type: AssetType
    unit_number: str
    length_ft: float
    width_ft: float
    height_ft: float
    axles: int
    empty_weight_lb: int


class ImportRow(Schema):
    sheet_name: str | None = Field(description="null for a CSV file")
    row_number: int = Field(description="As a spreadsheet numbers it, from 1")
    unit_number: str
    status: ImportRowStatus
    problems: list[str] = Field(description="Why the row is skipped, in the user's words")
    asset: ImportedAsset | None = Field(description="null for an invalid row")


class ImportResult(Schema):
    created_count: int = Field(description="0 for a dry run")
    rows: list[ImportRow]
