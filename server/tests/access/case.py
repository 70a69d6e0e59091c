"""How a module in cases/ declares who may call each operation of its domain."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

from tests.support.accounts import CompanyFixture

ADMIN = frozenset({"admin"})
OFFICE = frozenset({"admin", "office"})
DRIVER = frozenset({"driver"})
MEMBERS = OFFICE | DRIVER
SIGNED_IN = MEMBERS | {"pending", "inactive", "no_company"}
PUBLIC = SIGNED_IN | {"anonymous"}


class Call:
    """A valid request: its URL and the httpx arguments json, params, data or files.

    private_values are ids or texts of the company that no other company's response may contain.
    """

    def __init__(self, url: str, *, private_values: tuple[str, ...] = (), **arguments: Any) -> None:
        self.url = url
        self.private_values = private_values
        self.arguments = arguments


@dataclass(frozen=True)
class AccessCase:
    allowed_callers: frozenset[str]
    call: Call | Callable[[CompanyFixture], Awaitable[Call]]
    """A function creates the records that the call needs, for the company and its driver."""
    names_record: bool = False
    """The call names a record of the company, so another company gets 404."""
    is_private_to_driver: bool = False
    """The record is company.driver's, so another driver of the company gets 404."""
    conflicting_callers: frozenset[str] = frozenset()
    """Allowed callers whose own state makes the call a 409 instead of a success."""

    async def prepare_call(self, company: CompanyFixture) -> Call:
        return self.call if isinstance(self.call, Call) else await self.call(company)
