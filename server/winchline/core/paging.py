"""Keyset paging. A cursor holds the sort values of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from functools import cached_property
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, asc, bindparam, desc, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import QueryableAttribute

from winchline.core.errors import InvalidInputError
from winchline.core.rules import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_TEXT_LENGTH
from winchline.core.schemas import STORABLE_TEXT, Schema, Timestamp

ItemT = TypeVar("ItemT")

SortColumn = ColumnElement[Any] | QueryableAttribute[Any]

_CURSOR_ADAPTER = TypeAdapter(list[str | int])
_SORT_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(Timestamp),
    int: TypeAdapter(Annotated[int, Field(ge=-(2**63), lt=2**63)]),
    str: TypeAdapter(Annotated[str, STORABLE_TEXT]),
    UUID: TypeAdapter(UUID),
}


class Page(Schema, Generic[ItemT]):
    """Subclass it to name the page in OpenAPI: `class UserPage(Page[UserResponse])`."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageParams:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class RowPage:
    items: list[dict[str, Any]]
    next_cursor: str | None


async def get_page_params(
    cursor: Annotated[str | None, Query(max_length=MAX_TEXT_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageParams:
    return PageParams(cursor=cursor, limit=limit)


PageQuery = Annotated[PageParams, Depends(get_page_params)]


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> tuple[object, ...]:
    try:
        sort_values = _CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return tuple(
            _SORT_VALUE_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(sort_columns, sort_values, strict=True)
        )
    except ValueError as error:
        raise InvalidInputError(
            "cursor is not a nextCursor of this list", fields={"cursor": "Invalid cursor"}
        ) from error


@dataclass(frozen=True)
class PagedQuery:
    """A column select that is read one page at a time, as dicts.

    `sort_columns` must be selected by `statement`, be non-null and end with a unique column.
    """

    statement: Select[*tuple[Any, ...]]
    sort_columns: Sequence[SortColumn]
    descending: bool

    @property
    def _cursor_names(self) -> list[str]:
        return [f"page_cursor_{column.key}" for column in self.sort_columns]

    @cached_property
    def _first_page(self) -> Select[*tuple[Any, ...]]:
        ordering = map(desc if self.descending else asc, self.sort_columns)
        return self.statement.order_by(*ordering).limit(bindparam("page_row_count"))

    @cached_property
    def _later_page(self) -> Select[*tuple[Any, ...]]:
        sort_key = tuple_(*self.sort_columns)
        last_key = tuple_(*map(bindparam, self._cursor_names))
        is_past_cursor = sort_key < last_key if self.descending else sort_key > last_key
        return self._first_page.where(is_past_cursor)

    def add_conditions(self, conditions: Sequence[ColumnElement[bool]]) -> "PagedQuery":
        return replace(self, statement=self.statement.where(*conditions))

    async def fetch_page(
        self, executor: AsyncSession | AsyncConnection, page: PageParams, **parameters: object
    ) -> RowPage:
        parameters["page_row_count"] = page.limit + 1
        statement = self._first_page
        if page.cursor:
            cursor_values = decode_cursor(page.cursor, self.sort_columns)
            parameters.update(zip(self._cursor_names, cursor_values, strict=True))
            statement = self._later_page
        result = await executor.execute(statement, parameters)
        column_names = list(result.keys())
        rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]

        items = rows[: page.limit]
        if len(rows) <= page.limit:
            return RowPage(items=items, next_cursor=None)
        last_values = [items[-1][str(column.key)] for column in self.sort_columns]
        return RowPage(items=items, next_cursor=encode_cursor(last_values))


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    sort_columns: Sequence[SortColumn],
    page: PageParams,
    descending: bool = False,
) -> RowPage:
    query = PagedQuery(statement, sort_columns, descending=descending)
    return await query.fetch_page(session, page)
