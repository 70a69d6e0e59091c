from enum import StrEnum

from winchline.core.rules import MEGABYTE

# Bounds on input. They refuse typing mistakes, not unusual loads.
MAX_LENGTH_FT = 300
MAX_WIDTH_FT = 50
MAX_HEIGHT_FT = 50
MAX_WEIGHT_LB = 2_000_000
MAX_ASSET_AXLES = 20
MAX_COMBINED_AXLES = 2 * MAX_ASSET_AXLES

MAX_IMPORT_BYTES = 5 * MEGABYTE
MAX_IMPORT_ROW_COUNT = 5_000


class AssetType(StrEnum):
    TRUCK = "truck"
    TRAILER = "trailer"
    FLOAT = "float"


class AssetStatus(StrEnum):
    AVAILABLE = "available"
    IN_USE = "in_use"
    RETIRED = "retired"


CLIENT_RULES: dict[str, object] = {
    "MAX_LENGTH_FT": MAX_LENGTH_FT,
    "MAX_WIDTH_FT": MAX_WIDTH_FT,
    "MAX_HEIGHT_FT": MAX_HEIGHT_FT,
    "MAX_WEIGHT_LB": MAX_WEIGHT_LB,
    "MAX_ASSET_AXLES": MAX_ASSET_AXLES,
    "MAX_COMBINED_AXLES": MAX_COMBINED_AXLES,
    "MAX_IMPORT_BYTES": MAX_IMPORT_BYTES,
    "MAX_IMPORT_ROW_COUNT": MAX_IMPORT_ROW_COUNT,
}
