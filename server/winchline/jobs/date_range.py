"""The range of company-local dates by which analytics and exports select jobs."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, and_

from winchline.accounts.dependencies import OfficeUser
from winchline.accounts.queries import load_company
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.errors import InvalidInputError
from winchline.core.schemas import CalendarDate
from winchline.jobs.models import Job
from winchline.jobs.rules import MAX_RANGE_DAY_COUNT

DEFAULT_DAY_COUNT = 30


class ReversedDateRangeError(InvalidInputError):
    code = "date_range_reversed"


class DateRangeTooLongError(InvalidInputError):
    code = "date_range_too_long"


@dataclass(frozen=True)
class DateRange:
    """Both dates are included."""

    first_date: date
    last_date: date
    time_zone: ZoneInfo

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.time_zone)


def is_scheduled_in(date_range: DateRange) -> ColumnElement[bool]:
    return and_(
        Job.scheduled_at >= date_range.get_day_start(date_range.first_date),
        Job.scheduled_at < date_range.get_day_start(date_range.last_date + timedelta(days=1)),
    )


async def resolve_date_range(
    user: OfficeUser,
    session: DatabaseSession,
    now: Now,
    first_date: Annotated[CalendarDate | None, Query(alias="from")] = None,
    last_date: Annotated[
        CalendarDate | None, Query(alias="to", description="Defaults to the company's today")
    ] = None,
    day_count: Annotated[
        int,
        Query(
            alias="days",
            ge=1,
            le=MAX_RANGE_DAY_COUNT,
            description="The length if `from` is omitted",
        ),
    ] = DEFAULT_DAY_COUNT,
) -> DateRange:
    time_zone = ZoneInfo((await load_company(session, user.company_id)).time_zone)
    last_date = last_date or now.astimezone(time_zone).date()
    first_date = first_date or last_date - timedelta(days=day_count - 1)

    if first_date > last_date:
        raise ReversedDateRangeError(
            f"from={first_date} is after to={last_date}", fields={"from": "Is after the last day"}
        )
    if (last_date - first_date).days >= MAX_RANGE_DAY_COUNT:
        raise DateRangeTooLongError(
            f"from={first_date} and to={last_date} span more than {MAX_RANGE_DAY_COUNT} days",
            fields={"from": "Is more than ten years before the last day"},
        )
    return DateRange(first_date, last_date, time_zone)


DateRangeQuery = Annotated[DateRange, Depends(resolve_date_range)]
