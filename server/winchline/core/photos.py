"""The resumable photo upload of waybills and safety reports.

A record declares its photo ids when it is created, with one row each. Every request with the
record's clientId may then carry any subset of the files, named `<photoId>.jpg`.
"""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column
from starlette.datastructures import FormData

from winchline.core.errors import InvalidInputError
from winchline.core.images import InvalidPhotoError, create_thumbnail
from winchline.core.rules import MEGABYTE
from winchline.core.schemas import Schema
from winchline.core.storage import MediaStorage, generate_media_key
from winchline.core.uploads import FILE_SCHEMA, read_form_file

MAX_PHOTO_BYTES = 10 * MEGABYTE

PHOTO_SUFFIX = ".jpg"
THUMBNAIL_SUFFIX = ".thumbnail.jpg"

PHOTO_FILES_SCHEMA = {
    "photos": {
        "type": "array",
        "items": FILE_SCHEMA,
        "description": "Any subset of the declared photos, as JPEG files named <photoId>.jpg",
    }
}


class PhotoColumns:
    """The columns of a declared photo. A subclass adds its record's id to the primary key."""

    # The phone chooses the id, so it is unique only within its record.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sort_index: Mapped[int]
    # NULL until the file has been stored.
    key: Mapped[str | None] = mapped_column(index=True)

    @property
    def thumbnail_key(self) -> str | None:
        return get_thumbnail_key(self.key) if self.key else None


class PhotoResponse(Schema):
    id: UUID
    key: str
    thumbnail_key: str


@dataclass(frozen=True)
class PhotoFile:
    content: bytes
    thumbnail: bytes


PhotoT = TypeVar("PhotoT", bound=PhotoColumns)


def get_thumbnail_key(photo_key: str) -> str:
    return photo_key.replace(PHOTO_SUFFIX, THUMBNAIL_SUFFIX)


def get_source_key(key: str) -> str:
    """Return the photo's key for the key of a thumbnail, and any other key unchanged."""
    return key.replace(THUMBNAIL_SUFFIX, PHOTO_SUFFIX)


def list_stored_photos(photos: Iterable[PhotoT]) -> list[PhotoT]:
    return [photo for photo in photos if photo.key is not None]


def list_missing_photo_ids(photos: Iterable[PhotoColumns]) -> list[UUID]:
    return [photo.id for photo in photos if photo.key is None]


def check_unique_photo_ids(photo_ids: list[UUID]) -> list[UUID]:
    if len(set(photo_ids)) != len(photo_ids):
        raise ValueError("photo ids are not unique")
    return photo_ids


async def read_photo_files(form: FormData, photo_ids: Collection[UUID]) -> dict[UUID, PhotoFile]:
    """Return the request's files by photo id. One invalid file refuses the whole request."""
    photo_ids_by_filename = {f"{photo_id}{PHOTO_SUFFIX}": photo_id for photo_id in photo_ids}
    files = {}
    for part in form.getlist("photos"):
        file = await read_form_file(part, field="photos", max_bytes=MAX_PHOTO_BYTES)
        photo_id = photo_ids_by_filename.get(file.filename.lower())
        if photo_id is None:
            raise InvalidInputError(
                f"filename={file.filename!r} is not <photoId>.jpg for a declared photo id",
                fields={"photos": "Expected files named <photoId>.jpg"},
            )
        try:
            files[photo_id] = PhotoFile(file.content, await create_thumbnail(file.content))
        except InvalidPhotoError as error:
            raise InvalidPhotoError(
                f"photo_id={photo_id}: {error.detail}", fields={f"photos.{photo_id}": error.detail}
            ) from error
    return files


async def store_photo_files(
    storage: MediaStorage,
    photos: list[PhotoT],
    *,
    declared_ids: Collection[UUID],
    files: Mapping[UUID, PhotoFile],
) -> None:
    """Store the files that photos still lacks, and remove the missing ones no longer declared.

    A stored photo is never replaced or removed. The caller holds a lock on the record.
    """
    # Only a subset drops ids: a repeat with unrelated ids must not empty the first record.
    is_subset = set(declared_ids) <= {photo.id for photo in photos}
    for photo in [photo for photo in photos if photo.key is None]:
        if file := files.get(photo.id):
            key = generate_media_key("jpg")
            await storage.write_file(key, file.content)
            await storage.write_file(get_thumbnail_key(key), file.thumbnail)
            photo.key = key
        elif is_subset and photo.id not in declared_ids:
            photos.remove(photo)
