from typing import Annotated

from fastapi import APIRouter, Query, Request

from winchline.accounts.dependencies import OfficeUser
from winchline.assets.importing.schemas import ImportResult
from winchline.assets.importing.service import import_fleet_list
from winchline.assets.rules import MAX_IMPORT_BYTES
from winchline.core.database import DatabaseSession
from winchline.core.rules import MAX_MULTIPART_BODY_BYTES
from winchline.core.uploads import SINGLE_FILE_BODY, read_single_file

router = APIRouter(tags=["assets"])


@router.post(
    "/assets/import", openapi_extra=SINGLE_FILE_BODY, max_body_size=MAX_MULTIPART_BODY_BYTES
)
async def import_assets(
    request: Request,
    user: OfficeUser,
    session: DatabaseSession,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportResult:
    """Add the ready rows of a CSV or XLSX fleet list, and skip its duplicate and invalid rows."""
    file = await read_single_file(request, session, max_bytes=MAX_IMPORT_BYTES)
    return await import_fleet_list(session, user, file.content, is_dry_run=is_dry_run)
