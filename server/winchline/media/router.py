import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from winchline.accounts.dependencies import ActiveUser
from winchline.core.database import DatabaseSession
from winchline.core.storage import Storage, StorageUnavailableError
from winchline.core.uploads import FILE_SCHEMA
from winchline.media.service import check_media_visible

router = APIRouter(prefix="/media", tags=["media"])

_MEDIA_TYPES = {".jpg": "image/jpeg", ".png": "image/png", ".pdf": "application/pdf"}

_HEADERS = {"X-Content-Type-Options": "nosniff"}


@router.get(
    "/{key}",
    response_class=FileResponse,
    responses={
        200: {
            "content": {media_type: {"schema": FILE_SCHEMA} for media_type in _MEDIA_TYPES.values()}
        }
    },
)
async def get_media(
    key: str, user: ActiveUser, session: DatabaseSession, storage: Storage
) -> FileResponse:
    """Return a photo, thumbnail, signature or PDF of a record that the caller may see."""
    path = storage.get_path(key)
    await check_media_visible(session, user, key)
    if not await aiofiles.os.path.isfile(path):
        raise StorageUnavailableError(f"key={key} has no file in the media storage")
    return FileResponse(path, media_type=_MEDIA_TYPES[path.suffix], headers=_HEADERS)
