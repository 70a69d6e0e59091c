"""Media storage: photos, signatures and PDFs under keys that the server generates."""

import asyncio
import os
import re
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from typing import Annotated, Protocol
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi import Depends, Request

from winchline.core.errors import NotFoundError, ServiceUnavailableError

# A derived file, such as "<stem>.thumbnail.jpg", shares the stem of its source and its lifetime.
_MEDIA_KEY = re.compile(r"[0-9a-f]{32}(\.[a-z]{1,16}){1,2}")


class StorageUnavailableError(ServiceUnavailableError):
    code = "storage_unavailable"


class MediaStorage(Protocol):
    async def write_file(self, key: str, content: bytes) -> None:
        """Store the whole file durably, or raise StorageUnavailableError."""

    async def read_file(self, key: str) -> bytes: ...

    def get_path(self, key: str) -> Path: ...


def generate_media_key(extension: str) -> str:
    return f"{uuid4().hex}.{extension}"


def get_key_stem(key: str) -> str:
    return key.partition(".")[0]


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class FileMediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, key: str) -> Path:
        if not _MEDIA_KEY.fullmatch(key):
            raise NotFoundError("key is not a media key")
        return self._directory / key[:2] / key

    def iterate_paths(self) -> Iterator[Path]:
        return (path for path in self._directory.glob("??/*") if _MEDIA_KEY.fullmatch(path.name))

    async def write_file(self, key: str, content: bytes) -> None:
        path = self.get_path(key)
        temporary_path = path.with_name(generate_media_key("partial"))
        try:
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(content)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await aiofiles.os.replace(temporary_path, path)
            # The entries of the file and of its directory, which may be new, must also survive.
            for directory in (path.parent, self._directory):
                await asyncio.to_thread(_sync_directory, directory)
        except OSError as error:
            with suppress(OSError):
                await aiofiles.os.remove(temporary_path)
            raise StorageUnavailableError(f"cannot write key={key}: {error.strerror}") from error

    async def read_file(self, key: str) -> bytes:
        try:
            async with aiofiles.open(self.get_path(key), "rb") as file:
                return await file.read()
        except OSError as error:
            raise StorageUnavailableError(f"cannot read key={key}: {error.strerror}") from error


async def get_media_storage(request: Request) -> MediaStorage:
    media_storage: MediaStorage = request.app.state.media_storage
    return media_storage


Storage = Annotated[MediaStorage, Depends(get_media_storage)]
