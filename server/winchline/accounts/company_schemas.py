from datetime import date, datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from winchline.accounts.models import BlanketState
from winchline.accounts.rules import (
    DEFAULT_TIME_ZONE,
    MAX_BLANKET_DIMENSION_FT,
    MAX_BLANKET_WEIGHT_LB,
)
from winchline.accounts.schemas import TypedCode
from winchline.core.schemas import CalendarDate, Name, Schema


@cache
def _get_time_zone_names() -> set[str]:
    # These two are files of the host's zone database that no phone knows.
    return available_timezones() - {"localtime", "Factory"}


def _check_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError(f"expected an IANA time zone such as {DEFAULT_TIME_ZONE}")
    return name


TimeZoneName = Annotated[Name, AfterValidator(_check_time_zone)]
BlanketDimension = Annotated[float, Field(gt=0, le=MAX_BLANKET_DIMENSION_FT)]


class BlanketLimits(Schema):
    max_length_ft: BlanketDimension
    max_width_ft: BlanketDimension
    max_height_ft: BlanketDimension
    max_weight_lb: int = Field(gt=0, le=MAX_BLANKET_WEIGHT_LB)
    expires_on: CalendarDate | None = None


class BlanketPermitResponse(Schema):
    state: BlanketState
    is_enabled: bool
    max_length_ft: float
    max_width_ft: float
    max_height_ft: float
    max_weight_lb: int
    expires_on: date | None
    pdf_key: str | None


class CompanyResponse(Schema):
    id: UUID
    name: str
    code: str | None = Field(description="Null unless the caller is an admin")
    time_zone: str
    blanket_tx: bool = Field(alias="blanketTX")
    blanket_nm: bool = Field(alias="blanketNM")
    blanket_permits: list[BlanketPermitResponse] = Field(description="TX, then NM")
    created_at: datetime


class CompanyCreate(Schema):
    name: Name
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE


class CompanyJoinRequest(Schema):
    code: TypedCode


class CompanyUpdate(Schema):
    name: Name | None = None
    time_zone: TimeZoneName | None = None
    blanket_tx: bool | None = Field(default=None, alias="blanketTX")
    blanket_nm: bool | None = Field(default=None, alias="blanketNM")
    blanket_tx_limits: BlanketLimits | None = Field(default=None, alias="blanketTXLimits")
    blanket_nm_limits: BlanketLimits | None = Field(default=None, alias="blanketNMLimits")
