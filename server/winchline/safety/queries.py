from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from winchline.accounts.dependencies import Member
from winchline.accounts.models import User
from winchline.assets.models import Asset
from winchline.core.errors import NotFoundError
from winchline.core.paging import PageParams, RowPage, fetch_page
from winchline.core.photos import list_missing_photo_ids, list_stored_photos
from winchline.jobs.models import Job
from winchline.safety.catalog import CATALOGS
from winchline.safety.models import SafetyReport
from winchline.safety.rules import compute_post_accident_deadlines
from winchline.safety.schemas import SafetyReportPage, SafetyReportResponse

_Reviewer = aliased(User, name="reviewers")

_IS_UNREVIEWED = SafetyReport.reviewed_at.is_(None)


class SafetyReportNotFoundError(NotFoundError):
    def __init__(self, report_id: UUID) -> None:
        super().__init__(f"report_id={report_id} was not found")


def select_visible_reports(user: Member) -> Select[SafetyReport]:
    reports = select(SafetyReport).where(SafetyReport.company_id == user.company_id)
    return reports.where(SafetyReport.driver_id == user.id) if user.is_driver else reports


async def _fetch_summaries(
    session: AsyncSession, reports: Select[SafetyReport], page: PageParams
) -> RowPage:
    statement = (
        reports.add_columns(
            *SafetyReport.__table__.columns,
            User.name.label("driver_name"),
            User.phone.label("driver_phone"),
            _Reviewer.name.label("reviewer_name"),
            Job.ticket_number,
            Asset.unit_number,
            Asset.out_of_service_at.is_not(None).label("is_out_of_service"),
        )
        .join(User, User.id == SafetyReport.driver_id)
        .outerjoin(_Reviewer, _Reviewer.id == SafetyReport.reviewer_id)
        .outerjoin(Job, Job.id == SafetyReport.job_id)
        .outerjoin(Asset, Asset.id == SafetyReport.asset_id)
    )
    rows = await fetch_page(
        session, statement, sort_columns=[SafetyReport.sequence_number], page=page, descending=True
    )
    for row in rows.items:
        report: SafetyReport = row["SafetyReport"]
        row["photos"] = list_stored_photos(report.photos)
        row["missing_photo_ids"] = list_missing_photo_ids(report.photos)
        row["post_accident_deadlines"] = compute_post_accident_deadlines(report.answers)
    return rows


async def list_reports(
    session: AsyncSession, user: Member, *, is_reviewed: bool | None, page: PageParams
) -> SafetyReportPage:
    reports = select_visible_reports(user)
    unreviewed_count = await session.scalar(
        reports.where(_IS_UNREVIEWED).with_only_columns(func.count(SafetyReport.sequence_number))
    )
    if is_reviewed is not None:
        reports = reports.where(~_IS_UNREVIEWED if is_reviewed else _IS_UNREVIEWED)
    rows = await _fetch_summaries(session, reports, page)
    return SafetyReportPage.model_validate(
        {"items": rows.items, "next_cursor": rows.next_cursor, "unreviewed_count": unreviewed_count}
    )


async def load_report(session: AsyncSession, user: Member, report_id: UUID) -> SafetyReportResponse:
    reports = select_visible_reports(user).where(SafetyReport.id == report_id)
    rows = await _fetch_summaries(session, reports, PageParams())
    if not rows.items:
        raise SafetyReportNotFoundError(report_id)
    [row] = rows.items
    questions = CATALOGS[row["catalog_version"]][row["category"]]
    return SafetyReportResponse.model_validate(row | {"questions": questions})
