from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.queries import list_active_user_ids
from winchline.assets.models import Asset
from winchline.assets.service import lock_assets, put_out_of_service
from winchline.core.errors import InvalidInputError
from winchline.core.events import Audience, EventType, publish_event
from winchline.core.photos import PhotoFile, store_photo_files
from winchline.core.roles import OFFICE_ROLES
from winchline.core.storage import MediaStorage
from winchline.jobs.models import Job
from winchline.jobs.queries import lock_job_ever_assigned, select_visible_jobs
from winchline.jobs.rules import JobStatus
from winchline.notifications.models import NotificationType
from winchline.notifications.service import create_notifications
from winchline.safety.answers import validate_answers
from winchline.safety.catalog import CATALOGS
from winchline.safety.models import SafetyPhoto, SafetyReport
from winchline.safety.queries import SafetyReportNotFoundError, select_visible_reports
from winchline.safety.questions import Answers
from winchline.safety.schemas import SafetyReportFields
from winchline.safety.wording import (
    format_notification_body,
    format_notification_title,
    format_out_of_service_reason,
)


async def _publish_report(session: AsyncSession, report: SafetyReport) -> None:
    audience = Audience(report.company_id, OFFICE_ROLES, [report.driver_id])
    await publish_event(session, EventType.SAFETY_REPORT, report.id, audience)


async def _find_linked_job(
    session: AsyncSession, driver: Member, fields: SafetyReportFields
) -> Job | None:
    # A job that was cancelled or reassigned meanwhile is still linked: the report must arrive.
    if fields.job_id is not None:
        return await lock_job_ever_assigned(session, driver, fields.job_id)
    jobs = await session.scalars(
        select_visible_jobs(driver)
        .where(Job.status == JobStatus.IN_PROGRESS, Job.accepted_at <= fields.submitted_at)
        .order_by(Job.accepted_at.desc())
    )
    return jobs.first()


async def _lock_reported_asset(
    session: AsyncSession, driver: Member, answers: Answers
) -> Asset | None:
    if "asset_id" not in answers:
        return None
    asset_id = UUID(str(answers["asset_id"]))
    assets = await lock_assets(session, driver, [asset_id])
    if asset_id not in assets:
        raise InvalidInputError(
            f"asset_id={asset_id} is not an asset of the company",
            fields={"answers.asset_id": "Choose a unit"},
        )
    return assets[asset_id]


async def _notify_office(
    session: AsyncSession, driver: Member, report: SafetyReport, asset: Asset | None, now: datetime
) -> None:
    await create_notifications(
        session,
        user_ids=await list_active_user_ids(session, driver.company_id, OFFICE_ROLES),
        notification_type=NotificationType.SAFETY,
        title=format_notification_title(report, asset),
        body=format_notification_body(report, driver.name),
        deep_link=f"/safety-reports/{report.id}",
        now=now,
    )


async def _insert_report(
    session: AsyncSession, driver: Member, fields: SafetyReportFields, now: datetime
) -> None:
    """Insert the report and act on it, unless a parallel request with its client_id has."""
    answers = validate_answers(CATALOGS[fields.catalog_version][fields.category], fields.answers)
    job = await _find_linked_job(session, driver, fields)
    asset = await _lock_reported_asset(session, driver, answers)
    report = await session.scalar(
        insert(SafetyReport)
        .values(
            company_id=driver.company_id,
            driver_id=driver.id,
            client_id=fields.client_id,
            job_id=job.id if job else None,
            asset_id=asset.id if asset else None,
            category=fields.category,
            catalog_version=fields.catalog_version,
            answers=answers,
            submitted_at=fields.submitted_at,
        )
        .on_conflict_do_nothing()
        .returning(SafetyReport)
    )
    if report is None:
        return
    report.photos = [
        SafetyPhoto(**photo.model_dump(), sort_index=index)
        for index, photo in enumerate(fields.photo_metadata)
    ]
    if asset and not answers["is_safe_to_operate"]:
        await put_out_of_service(session, asset, format_out_of_service_reason(report), now)
    await _notify_office(session, driver, report, asset, now)


async def upload_report(
    session: AsyncSession,
    storage: MediaStorage,
    driver: Member,
    fields: SafetyReportFields,
    files: Mapping[UUID, PhotoFile],
    *,
    now: datetime,
) -> SafetyReport:
    statement = (
        select_visible_reports(driver)
        .where(SafetyReport.client_id == fields.client_id)
        .with_for_update(key_share=True)
    )
    report = await session.scalar(statement)
    if report is None:
        await _insert_report(session, driver, fields, now)
        report = (await session.scalars(statement)).one()
    await store_photo_files(storage, report.photos, declared_ids=fields.photo_ids, files=files)
    await _publish_report(session, report)
    return report


async def review_report(
    session: AsyncSession, user: Member, report_id: UUID, *, now: datetime
) -> None:
    report = await session.scalar(
        select_visible_reports(user)
        .where(SafetyReport.id == report_id)
        .with_for_update(key_share=True)
    )
    if report is None:
        raise SafetyReportNotFoundError(report_id)
    if report.reviewed_at is None:
        report.reviewed_at = now
        report.reviewer_id = user.id
        await _publish_report(session, report)
