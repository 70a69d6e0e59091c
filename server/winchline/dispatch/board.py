from datetime import datetime
from typing import Any

from sqlalchemy import Text, bindparam, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.core.paging import encode_cursor
from winchline.dispatch.attention import NEEDS_ATTENTION
from winchline.dispatch.job_summaries import (
    SORT_COLUMNS,
    add_computed_fields,
    bind_card_parameters,
    select_job_cards,
)
from winchline.dispatch.schemas import Board, BoardGroup, JobGroup
from winchline.jobs.models import Job
from winchline.jobs.viewers import UnboundMember

JOB_GROUP = case(
    (NEEDS_ATTENTION, JobGroup.NEEDS_ATTENTION.value), else_=cast(Job.status, Text)
).label("job_group")
"""The group of an unfinished job."""

_OFFICE_CARDS = select_job_cards(UnboundMember(is_driver=False))
_GROUPED_JOBS = (
    _OFFICE_CARDS.with_only_columns(Job.id, *SORT_COLUMNS, JOB_GROUP)
    .where(Job.closed_at.is_(None))
    .subquery("grouped")
)
_RANKED_JOBS = select(
    _GROUPED_JOBS.c.id,
    _GROUPED_JOBS.c.job_group,
    func.count().over(partition_by=_GROUPED_JOBS.c.job_group).label("job_count"),
    func.row_number()
    .over(
        partition_by=_GROUPED_JOBS.c.job_group,
        order_by=[_GROUPED_JOBS.c[column.key] for column in SORT_COLUMNS],
    )
    .label("row_number"),
).subquery("ranked")
_FIRST_CARDS_OF_EACH_GROUP = (
    _OFFICE_CARDS.add_columns(_RANKED_JOBS.c.job_group, _RANKED_JOBS.c.job_count)
    .join(_RANKED_JOBS, _RANKED_JOBS.c.id == Job.id)
    .where(_RANKED_JOBS.c.row_number <= bindparam("group_limit"))
    .order_by(_RANKED_JOBS.c.row_number)
)


def _build_group(group: JobGroup, rows: list[dict[str, Any]]) -> BoardGroup:
    items = [row for row in rows if row["job_group"] == group]
    count = items[0]["job_count"] if items else 0
    next_cursor = None
    if count > len(items):
        next_cursor = encode_cursor([items[-1][column.key] for column in SORT_COLUMNS])
    return BoardGroup.model_validate(
        {"group": group, "count": count, "items": items, "next_cursor": next_cursor}
    )


async def load_board(session: AsyncSession, user: Member, *, limit: int, now: datetime) -> Board:
    """Return the whole company's Board, so `user` must have an office role."""
    parameters = bind_card_parameters(user, now) | {"group_limit": limit}
    result = await session.execute(_FIRST_CARDS_OF_EACH_GROUP, parameters)
    rows = [row._asdict() for row in result]
    for row in rows:
        add_computed_fields(row, user)
    return Board(groups=[_build_group(group, rows) for group in JobGroup])
