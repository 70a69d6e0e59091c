import asyncio
from collections.abc import Iterable

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.assets.importing.fleet_list import parse_fleet_list
from winchline.assets.importing.rows import ParsedRow
from winchline.assets.importing.schemas import (
    ImportedAsset,
    ImportResult,
    ImportRow,
    ImportRowStatus,
)
from winchline.assets.models import Asset
from winchline.assets.service import publish_asset_events, select_visible_assets


def _classify_rows(
    parsed_rows: Iterable[ParsedRow], existing_unit_numbers: Iterable[str]
) -> list[ImportRow]:
    duplicate_reasons = {
        number.lower(): "Already in your fleet" for number in existing_unit_numbers
    }
    rows = []
    for row in parsed_rows:
        unit_key = row.unit_number.lower()
        if unit_key in duplicate_reasons:
            status, problems = ImportRowStatus.DUPLICATE, [duplicate_reasons[unit_key]]
        elif row.problems:
            status, problems = ImportRowStatus.INVALID, row.problems
        else:
            status, problems = ImportRowStatus.READY, []
            duplicate_reasons[unit_key] = f"Same unit number as row {row.source.number}"
        rows.append(
            ImportRow(
                sheet_name=row.source.sheet_name,
                row_number=row.source.number,
                unit_number=row.unit_number,
                status=status,
                problems=problems,
                asset=ImportedAsset.model_validate(row.asset) if row.asset else None,
            )
        )
    return rows


async def _insert_assets(session: AsyncSession, user: Member, assets: list[ImportedAsset]) -> int:
    """Return the number inserted, which excludes any that another request has added meanwhile."""
    # One order for all requests, so that two imports of the same units cannot deadlock.
    ordered_assets = sorted(assets, key=lambda asset: asset.unit_number.lower())
    result = await session.scalars(
        insert(Asset).on_conflict_do_nothing().returning(Asset.id),
        [asset.model_dump() | {"company_id": user.company_id} for asset in ordered_assets],
    )
    asset_ids = result.all()
    # One event makes every phone refetch its list; thousands would overflow the sockets' queues.
    await publish_asset_events(session, user.company_id, asset_ids[:1])
    return len(asset_ids)


async def import_fleet_list(
    session: AsyncSession, user: Member, content: bytes, *, is_dry_run: bool
) -> ImportResult:
    parsed_rows = await asyncio.to_thread(parse_fleet_list, content)
    unit_numbers = select_visible_assets(user).with_only_columns(Asset.unit_number)
    rows = _classify_rows(parsed_rows, await session.scalars(unit_numbers))

    new_assets = [row.asset for row in rows if row.asset and row.status is ImportRowStatus.READY]
    if is_dry_run or not new_assets:
        return ImportResult(created_count=0, rows=rows)
    return ImportResult(created_count=await _insert_assets(session, user, new_assets), rows=rows)
