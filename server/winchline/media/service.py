from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import BlanketPermit
from winchline.core.errors import NotFoundError
from winchline.core.photos import get_source_key
from winchline.jobs.models import Job
from winchline.jobs.queries import select_visible_jobs
from winchline.permits.models import Permit
from winchline.safety.models import SafetyPhoto
from winchline.safety.queries import select_visible_reports
from winchline.waybills.models import Waybill, WaybillPhoto
from winchline.waybills.service import select_visible_waybills


async def check_media_visible(session: AsyncSession, user: Member, key: str) -> None:
    """Raise NotFoundError unless key belongs to a record that user may see."""
    source_key = get_source_key(key)
    owning_records = (
        select_visible_waybills(user).join(Waybill.photos).where(WaybillPhoto.key == source_key),
        select_visible_waybills(user).where(Waybill.signature_key == key),
        select_visible_reports(user).join(SafetyPhoto).where(SafetyPhoto.key == source_key),
        select_visible_jobs(user)
        .join(Permit, Permit.job_id == Job.id)
        .where(Permit.pdf_key == key),
        select(BlanketPermit).filter_by(company_id=user.company_id, pdf_key=key),
    )
    if not await session.scalar(select(or_(*(records.exists() for records in owning_records)))):
        raise NotFoundError(f"key={key} was not found")
