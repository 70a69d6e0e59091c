from datetime import date
from uuid import UUID

from pydantic import Field

from winchline.core.schemas import MoneyTotal, Schema
from winchline.jobs.rules import JobStatus


class DriverJobCount(Schema):
    driver_id: UUID
    driver_name: str
    count: int


class WeekJobCount(Schema):
    week_start: date = Field(description="A Monday")
    count: int
    is_partial: bool = Field(description="The range leaves out some of the week's days")


class Analytics(Schema):
    first_date: date
    last_date: date
    job_count: int
    total_revenue: MoneyTotal
    revenue_per_ticket: MoneyTotal | None
    approval_rate: float | None = Field(description="approved / (approved + rejected)")
    never_returned_rate: float | None = Field(
        description="The share of approved tickets that were never returned for correction"
    )
    jobs_by_status: dict[JobStatus, int]
    jobs_per_driver: list[DriverJobCount]
    jobs_per_week: list[WeekJobCount]
