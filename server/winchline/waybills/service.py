import asyncio
from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.core.errors import ConflictError, InvalidInputError, NotFoundError
from winchline.core.events import Audience, EventType, publish_event
from winchline.core.photos import PhotoFile, store_photo_files
from winchline.core.roles import OFFICE_ROLES
from winchline.core.storage import MediaStorage, generate_media_key
from winchline.jobs.models import Job
from winchline.jobs.queries import check_job_takes_waybill, is_job_visible, lock_job_ever_assigned
from winchline.waybills.models import Waybill, WaybillPhoto
from winchline.waybills.rules import find_signature_problems
from winchline.waybills.schemas import SignatureRequest, WaybillFields
from winchline.waybills.signature_image import render_signature


class WaybillIncompleteError(ConflictError):
    code = "waybill_incomplete"


class WaybillAlreadySignedError(ConflictError):
    code = "waybill_already_signed"


class InvalidSignatureError(InvalidInputError):
    code = "invalid_signature"


def select_visible_waybills(user: Member) -> Select[Waybill]:
    return select(Waybill).join(Job, Job.id == Waybill.job_id).where(is_job_visible(user))


def _select_own_waybill(driver: Member, client_id: UUID) -> Select[Waybill]:
    return select(Waybill).filter_by(driver_id=driver.id, client_id=client_id)


async def _find_job_id(session: AsyncSession, driver: Member, client_id: UUID) -> UUID | None:
    job_ids = await session.scalars(
        _select_own_waybill(driver, client_id).with_only_columns(Waybill.job_id)
    )
    return job_ids.one_or_none()


async def list_job_waybills(session: AsyncSession, job_id: UUID) -> list[Waybill]:
    """Return the waybills of a job that the caller has authorized, oldest first."""
    waybills = await session.scalars(
        select(Waybill).filter_by(job_id=job_id).order_by(Waybill.sequence_number)
    )
    return list(waybills)


async def upload_waybill(
    session: AsyncSession,
    storage: MediaStorage,
    driver: Member,
    fields: WaybillFields,
    files: Mapping[UUID, PhotoFile],
    *,
    now: datetime,
) -> Waybill:
    # The job's lock also serializes every write to its waybills. A repeat keeps its first job.
    job_id = await _find_job_id(session, driver, fields.client_id) or fields.job_id
    job = await lock_job_ever_assigned(session, driver, job_id)
    inserted_id = await session.scalar(
        insert(Waybill)
        .values(
            company_id=driver.company_id,
            job_id=job.id,
            driver_id=driver.id,
            client_id=fields.client_id,
            captured_at=fields.captured_at,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Waybill.id)
    )
    is_new = inserted_id is not None
    waybill = (await session.scalars(_select_own_waybill(driver, fields.client_id))).one()
    if is_new:
        waybill.photos = [
            WaybillPhoto(id=photo_id, sort_index=index)
            for index, photo_id in enumerate(fields.photo_ids)
        ]

    # A repeat that adds nothing succeeds in any status: the job may have moved on since the first.
    missing_ids = waybill.missing_photo_ids
    if is_new or any(photo_id in files for photo_id in missing_ids):
        await check_job_takes_waybill(session, job, driver)
    await store_photo_files(storage, waybill.photos, declared_ids=fields.photo_ids, files=files)

    has_just_completed = bool(missing_ids) and not waybill.missing_photo_ids
    if is_new or has_just_completed:
        audience = Audience(job.company_id, OFFICE_ROLES, [job.driver_id])
        await publish_event(session, EventType.JOB, job.id, audience)
    return waybill


async def lock_own_waybill(
    session: AsyncSession, driver: Member, client_id: UUID
) -> tuple[Job, Waybill]:
    job_id = await _find_job_id(session, driver, client_id)
    if job_id is None:
        raise NotFoundError(f"waybill_client_id={client_id} was not found")
    job = await lock_job_ever_assigned(session, driver, job_id)
    return job, (await session.scalars(_select_own_waybill(driver, client_id))).one()


async def store_signature(
    storage: MediaStorage, waybill: Waybill, request: SignatureRequest
) -> None:
    problems = find_signature_problems(
        signer_name=request.signer_name, strokes=request.strokes, pad_width=request.pad_width
    )
    if problems:
        problem_list = ", ".join(problems)
        raise InvalidSignatureError(
            f"signature is {problem_list}", fields={"strokes": problem_list}
        )
    if waybill.signed_at is not None:
        raise WaybillAlreadySignedError(f"waybill_id={waybill.id} has another signature")
    if missing_ids := waybill.missing_photo_ids:
        raise WaybillIncompleteError(f"waybill_id={waybill.id} lacks {len(missing_ids)} photos")

    key = generate_media_key("png")
    await storage.write_file(key, await asyncio.to_thread(render_signature, request.strokes))
    waybill.signature_client_id = request.client_id
    waybill.signer_name = request.signer_name
    waybill.signature_key = key
    waybill.signed_at = request.signed_at
