"""Approved tickets as a CSV file for Excel."""

import asyncio
import csv
import re
from collections.abc import Iterable, Sequence
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import User
from winchline.assets.service import Trailer, Truck
from winchline.jobs.date_range import DateRange, is_scheduled_in
from winchline.jobs.models import Job
from winchline.jobs.queries import is_job_visible
from winchline.jobs.rules import JobStatus

_COLUMNS_BY_HEADER = {
    "Ticket": Job.ticket_number,
    "Scheduled": Job.scheduled_at,
    "Customer": Job.customer,
    "AFE / PO": Job.po_number,
    "Load": Job.load_desc,
    "Load weight (lb)": Job.load_weight_lb,
    "Pickup": Job.pickup,
    "Drop-off": Job.dropoff,
    "Driver": User.name,
    "Truck": Truck.unit_number,
    "Trailer": Trailer.unit_number,
    "Oversize": Job.oversize,
    "Approved": Job.closed_at,
    "Rate": Job.rate,
}

_FORMULA_PREFIXES = tuple("=+-@\t\r\n＝＋－＠")

_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*"
_ALTERED_BY_EXCEL = re.compile(
    rf"""
      0\d+ | \d*\.\d*0                          # loses zeros
    | \d{{12,}} | \d+e[+-]?\d+                  # becomes scientific notation
    | \d{{1,4}}[-/:]\d\d?(?:[-/:]\d{{1,4}})?    # becomes a date or a time, as do the rest
    | (?:0?[1-9]|1[0-2])[-/][1-9]\d{{3}}
    | {_MONTH}[-/ ]?\d{{1,4}} | \d\d?[-/ ]?{_MONTH}
    """,
    re.VERBOSE | re.IGNORECASE,
)


def escape_text(text: str) -> str:
    """Keep a spreadsheet from running or converting the text, which it does even in quotes."""
    if text.startswith(_FORMULA_PREFIXES):
        return f"'{text}"
    if _ALTERED_BY_EXCEL.fullmatch(text):
        return f"{text}\t"
    return text


def _format_cell(value: object, time_zone: ZoneInfo) -> object:
    match value:
        case str():
            return escape_text(value)
        case datetime():
            return value.astimezone(time_zone).date()
        case float() if value.is_integer():
            return int(value)
        case bool():
            return "Yes" if value else "No"
        case _:
            return value


def _render_csv(rows: Iterable[Sequence[object]], time_zone: ZoneInfo) -> bytes:
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(_COLUMNS_BY_HEADER)
    writer.writerows([_format_cell(value, time_zone) for value in row] for row in rows)
    # Without the byte order mark, Excel reads the file as Windows-1252.
    return output.getvalue().encode("utf-8-sig")


async def build_tickets_csv(session: AsyncSession, user: Member, date_range: DateRange) -> bytes:
    rows = await session.execute(
        select(*_COLUMNS_BY_HEADER.values())
        .select_from(Job)
        .outerjoin(User, User.id == Job.driver_id)
        .outerjoin(Truck, Truck.id == Job.truck_id)
        .outerjoin(Trailer, Trailer.id == Job.trailer_id)
        .where(is_job_visible(user), is_scheduled_in(date_range), Job.status == JobStatus.APPROVED)
        .order_by(Job.scheduled_at, Job.ticket_number)
    )
    return await asyncio.to_thread(_render_csv, rows.all(), date_range.time_zone)
