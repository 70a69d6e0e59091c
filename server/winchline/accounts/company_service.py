import secrets
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.company_schemas import (
    BlanketLimits,
    BlanketPermitResponse,
    CompanyResponse,
    CompanyUpdate,
)
from winchline.accounts.dependencies import Member
from winchline.accounts.models import BlanketPermit, BlanketState, Company
from winchline.accounts.queries import load_blanket_permits, load_company
from winchline.accounts.rules import BLANKET_DEFAULTS, COMPANY_CODE_ALPHABET, COMPANY_CODE_LENGTH
from winchline.core.events import Audience, EventType, publish_event
from winchline.core.roles import ADMIN_ROLES, ALL_ROLES, UserRole


async def _generate_unused_code(session: AsyncSession) -> str:
    while True:
        code = "".join(secrets.choice(COMPANY_CODE_ALPHABET) for _ in range(COMPANY_CODE_LENGTH))
        if not await session.scalar(select(exists().where(Company.code == code))):
            return code


async def insert_company(
    session: AsyncSession, *, name: str, time_zone: str, now: datetime
) -> Company:
    code = await _generate_unused_code(session)
    company = Company(name=name, code=code, time_zone=time_zone, created_at=now)
    session.add(company)
    await session.flush()
    session.add_all(
        BlanketPermit(company_id=company.id, state=state, **asdict(defaults))
        for state, defaults in BLANKET_DEFAULTS.items()
    )
    return company


async def load_company_response(session: AsyncSession, user: Member) -> CompanyResponse:
    company = await load_company(session, user.company_id)
    permits = await load_blanket_permits(session, user.company_id)
    return CompanyResponse(
        id=company.id,
        name=company.name,
        code=company.code if user.role is UserRole.ADMIN else None,
        time_zone=company.time_zone,
        blanket_tx=permits[BlanketState.TX].is_enabled,
        blanket_nm=permits[BlanketState.NM].is_enabled,
        blanket_permits=[
            BlanketPermitResponse.model_validate(permits[state]) for state in BlanketState
        ],
        created_at=company.created_at,
    )


async def _update_blanket_permit(
    session: AsyncSession,
    company_id: UUID,
    state: BlanketState,
    is_enabled: bool | None,
    limits: BlanketLimits | None,
) -> None:
    values = limits.model_dump() if limits else {}
    if is_enabled is not None:
        values["is_enabled"] = is_enabled
    if values:
        await session.execute(
            update(BlanketPermit).filter_by(company_id=company_id, state=state).values(values)
        )


async def update_company(session: AsyncSession, company_id: UUID, changes: CompanyUpdate) -> None:
    company = await load_company(session, company_id)
    company.name = changes.name or company.name
    company.time_zone = changes.time_zone or company.time_zone
    await _update_blanket_permit(
        session, company_id, BlanketState.TX, changes.blanket_tx, changes.blanket_tx_limits
    )
    await _update_blanket_permit(
        session, company_id, BlanketState.NM, changes.blanket_nm, changes.blanket_nm_limits
    )
    await publish_event(session, EventType.COMPANY, company_id, Audience(company_id, ALL_ROLES))


async def regenerate_code(session: AsyncSession, company_id: UUID) -> None:
    company = await load_company(session, company_id)
    company.code = await _generate_unused_code(session)
    await publish_event(session, EventType.COMPANY, company_id, Audience(company_id, ADMIN_ROLES))
