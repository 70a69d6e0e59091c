"""Waybill limits and the signature rule, which the app repeats so that it works offline."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from winchline.core.schemas import Schema

MAX_WAYBILL_PHOTO_COUNT = 200
WAYBILL_PHOTO_SOFT_CAP = 20

MIN_SIGNATURE_STROKE_COUNT = 2
MIN_SIGNATURE_POINT_COUNT = 30
MIN_SIGNATURE_WIDTH_RATIO = 0.25
MAX_SIGNATURE_POINT_COUNT = 10_000
MAX_PAD_SIZE = 10_000

CLIENT_RULES: dict[str, object] = {
    "MAX_WAYBILL_PHOTO_COUNT": MAX_WAYBILL_PHOTO_COUNT,
    "WAYBILL_PHOTO_SOFT_CAP": WAYBILL_PHOTO_SOFT_CAP,
    "MIN_SIGNATURE_STROKE_COUNT": MIN_SIGNATURE_STROKE_COUNT,
    "MIN_SIGNATURE_POINT_COUNT": MIN_SIGNATURE_POINT_COUNT,
    "MIN_SIGNATURE_WIDTH_RATIO": MIN_SIGNATURE_WIDTH_RATIO,
    "MAX_SIGNATURE_POINT_COUNT": MAX_SIGNATURE_POINT_COUNT,
}

# A finger can leave the pad in the middle of a stroke, so a coordinate can be negative.
PadCoordinate = Annotated[float, Field(ge=-MAX_PAD_SIZE, le=MAX_PAD_SIZE)]


class SignaturePoint(Schema):
    x: PadCoordinate
    y: PadCoordinate


Strokes = Sequence[Sequence[SignaturePoint]]


class SignatureProblem(StrEnum):
    TOO_FEW_STROKES = "too_few_strokes"
    TOO_FEW_POINTS = "too_few_points"
    TOO_NARROW = "too_narrow"
    MISSING_SIGNER_NAME = "missing_signer_name"


def find_signature_problems(
    *, signer_name: str, strokes: Strokes, pad_width: float
) -> list[SignatureProblem]:
    stroke_count = sum(1 for stroke in strokes if stroke)
    x_values = [point.x for stroke in strokes for point in stroke]
    width = max(x_values, default=0) - min(x_values, default=0)

    problems = []
    if stroke_count < MIN_SIGNATURE_STROKE_COUNT:
        problems.append(SignatureProblem.TOO_FEW_STROKES)
    if len(x_values) < MIN_SIGNATURE_POINT_COUNT:
        problems.append(SignatureProblem.TOO_FEW_POINTS)
    if width < pad_width * MIN_SIGNATURE_WIDTH_RATIO:
        problems.append(SignatureProblem.TOO_NARROW)
    if not signer_name.strip():
        problems.append(SignatureProblem.MISSING_SIGNER_NAME)
    return problems
