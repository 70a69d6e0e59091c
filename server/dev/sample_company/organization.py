"""The sample company's users, fleet and blanket permit."""

import json
from datetime import timedelta

from dev.paths import PROJECT_DIRECTORY
from dev.sample_company.catalog import (
    CREWS,
    PENDING_USER_NAME,
    RETIRED_UNIT_NUMBER,
    UNITS,
    VEGA,
    WHITAKER,
)
from dev.sample_company.context import SampleContext
from dev.sample_company.drawings.permit_pdf import draw_permit_pdf
from winchline.accounts.dependencies import Member
from winchline.accounts.models import BlanketPermit, BlanketState, User, UserStatus
from winchline.accounts.passwords import PasswordHasher
from winchline.assets.presets import create_preset
from winchline.assets.schemas import AssetCreate, PresetCreate
from winchline.assets.service import create_asset
from winchline.core.roles import UserRole
from winchline.user_management.membership import create_join_request

SAMPLE_LOGINS = json.loads((PROJECT_DIRECTORY / "dev" / "accounts.json").read_bytes())

# Driver, name, truck and trailer.
PRESETS = (
    (VEGA, "My usual", VEGA.truck, VEGA.trailer),
    (VEGA, "Heavy haul", VEGA.truck, "L-08"),
    (VEGA, "Winch truck", "W-12", "L-14"),
    (WHITAKER, "Lowboy", WHITAKER.truck, WHITAKER.trailer),
)


def _build_email(name: str) -> str:
    return f"{name.split()[0].lower()}@example.com"


async def _add_member(context: SampleContext, role: UserRole, **fields: str) -> None:
    company = context.company
    user = User(
        company_id=company.id,
        role=role,
        status=UserStatus.ACTIVE,
        created_at=company.created_at,
        **fields,
    )
    context.session.add(user)
    await context.session.flush()
    context.members[user.name] = Member(user.id, company.id, role, user.name)


async def add_members(context: SampleContext, password_hasher: PasswordHasher) -> None:
    """Add the sample logins, and the other drivers with no password."""
    for account in SAMPLE_LOGINS["accounts"]:
        await _add_member(
            context,
            UserRole(account["role"]),
            name=account["name"],
            email=account["email"],
            phone=account["phone"],
            password_hash=await password_hasher.hash_password(account["password"]),
        )
    for index, (name, _, _) in enumerate(CREWS):
        if name not in context.members:
            phone = f"(432) 555-012{index}"
            await _add_member(
                context, UserRole.DRIVER, name=name, email=_build_email(name), phone=phone
            )


async def add_join_request(context: SampleContext) -> None:
    requested_at = context.now - timedelta(hours=3, minutes=10)
    user = User(
        name=PENDING_USER_NAME, email=_build_email(PENDING_USER_NAME), created_at=requested_at
    )
    context.session.add(user)
    await context.session.flush()
    await create_join_request(context.session, user.id, str(context.company.code), now=requested_at)


async def add_fleet(context: SampleContext) -> None:
    assets = context.assets
    for unit in UNITS:
        request = AssetCreate.model_validate(unit._asdict())
        assets[unit.unit_number] = await create_asset(context.session, context.dispatcher, request)
    assets[RETIRED_UNIT_NUMBER].is_retired = True
    for crew, name, truck, trailer in PRESETS:
        preset = PresetCreate(name=name, truck_id=assets[truck].id, trailer_id=assets[trailer].id)
        await create_preset(context.session, context.members[crew.driver_name], preset)


async def enable_texas_blanket(context: SampleContext) -> None:
    blanket = await context.session.get_one(BlanketPermit, (context.company.id, BlanketState.TX))
    blanket.is_enabled = True
    blanket.expires_on = context.now.date() + timedelta(days=200)
    details = {
        "Carrier": context.company.name,
        "Valid through": f"{blanket.expires_on:%m/%d/%Y}",
        "Maximum width": f"{blanket.max_width_ft:g} ft",
        "Maximum height": f"{blanket.max_height_ft:g} ft",
        "Maximum length": f"{blanket.max_length_ft:g} ft",
        "Maximum weight": f"{blanket.max_weight_lb:,} lb",
    }
    pdf = draw_permit_pdf("TX Annual Oversize Permit", details)
    blanket.pdf_key = await context.store_file(pdf, "pdf")
