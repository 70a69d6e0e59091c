from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext


class PasswordHasher:
    """Hashes in a thread, because one bcrypt call would block the event loop for about 250 ms."""

    def __init__(self, *, rounds: int) -> None:
        # Plain bcrypt ignores everything after byte 72; bcrypt_sha256 counts every character.
        self._context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)

    async def hash_password(self, password: str) -> str:
        return str(await run_in_threadpool(self._context.hash, password))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """With no password_hash it takes equally long, so timing reveals no unknown email."""
        return bool(await run_in_threadpool(self._context.verify, password, password_hash))


async def get_password_hasher(request: Request) -> PasswordHasher:
    password_hasher: PasswordHasher = request.app.state.password_hasher
    return password_hasher


Hasher = Annotated[PasswordHasher, Depends(get_password_hasher)]
