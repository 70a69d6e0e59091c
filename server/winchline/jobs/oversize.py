"""The oversize rule. The app has the same rule, and both run test/fixtures/oversize.json."""

from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple

# Inches are not exact in binary, so 13′ 7″ and 163 in can differ in their last digits.
DIMENSION_TOLERANCE = 1e-6


class Dimension(StrEnum):
    LENGTH = "length"
    WIDTH = "width"
    HEIGHT = "height"
    WEIGHT = "weight"


class Dimensions(NamedTuple):
    """Values or limits, in the order of Dimension. None is an unknown value or no limit."""

    length_ft: float | None = None
    width_ft: float | None = None
    height_ft: float | None = None
    weight_lb: float | None = None


@dataclass(frozen=True)
class ExceededLimit:
    """The numbers are in feet, or in pounds for weight."""

    dimension: Dimension
    value: float
    limit: float
    excess: float


LEGAL_LIMITS = Dimensions(length_ft=65, width_ft=8.5, height_ft=14, weight_lb=80_000)


def get_dimensions(source: object, prefix: str) -> Dimensions:
    """Gather the four attributes from `<prefix>_length_ft` to `<prefix>_weight_lb`."""
    return Dimensions(*(getattr(source, f"{prefix}_{name}") for name in Dimensions._fields))


def find_exceeded_limits(
    *, load: Dimensions, measured: Dimensions, limits: Dimensions
) -> list[ExceededLimit]:
    """Compare the greater of each load and measured value with its limit."""
    exceeded_limits = []
    for dimension, load_value, measured_value, limit in zip(
        Dimension, load, measured, limits, strict=True
    ):
        value = max(load_value or 0, measured_value or 0)
        if limit is not None and value - limit > DIMENSION_TOLERANCE:
            exceeded_limits.append(ExceededLimit(dimension, value, limit, excess=value - limit))
    return exceeded_limits


def is_oversize(*, is_flagged: bool, load: Dimensions, measured: Dimensions) -> bool:
    exceeded_limits = find_exceeded_limits(load=load, measured=measured, limits=LEGAL_LIMITS)
    return is_flagged or bool(exceeded_limits)
