"""Statements that are built once and executed for any user.

Building a wide select takes longer than running it, so the most frequent reads reuse theirs.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BindParameter, DateTime, bindparam

from winchline.accounts.dependencies import Member


@dataclass(frozen=True)
class UnboundMember:
    """Stands for the user in such a statement, which then fails without bind_member's values."""

    is_driver: bool
    id: ClassVar[BindParameter[UUID]] = bindparam("member_id")
    company_id: ClassVar[BindParameter[UUID]] = bindparam("member_company_id")


Viewer = Member | UnboundMember

NOW = bindparam("now", type_=DateTime(timezone=True))
"""Stands for the request's time in a statement, which then fails without bind_time's value."""


def bind_member(user: Member) -> dict[str, object]:
    return {UnboundMember.id.key: user.id, UnboundMember.company_id.key: user.company_id}


def bind_time(now: datetime) -> dict[str, object]:
    return {NOW.key: now}
