from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, case
from sqlalchemy.orm import QueryableAttribute


def build_enum_index(
    column: QueryableAttribute[Any], enum_class: type[StrEnum]
) -> ColumnElement[int]:
    """Return an expression that sorts the column in the order of the enum's members."""
    return case({member.value: index for index, member in enumerate(enum_class)}, value=column)
