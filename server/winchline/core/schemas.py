"""The base of every request and response model, and the constrained types that they share."""

import re
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from winchline.core.rules import MAX_NAME_LENGTH, MAX_TEXT_LENGTH

MIN_YEAR = 1970
MAX_YEAR = 2200

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. Floats are finite."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def check_storable_text(text: str) -> str:
    if match := _UNSTORABLE_CHARACTER.search(text):
        raise ValueError(f"character U+{ord(match.group()):04X} is not allowed")
    return text


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year}; expected {MIN_YEAR} to {MAX_YEAR}")
    return value


def _format_money(amount: Decimal) -> str:
    return f"{amount:.2f}"


STORABLE_TEXT = AfterValidator(check_storable_text)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    STORABLE_TEXT,
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), STORABLE_TEXT
]
FreeText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH), STORABLE_TEXT
]
RequiredText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH),
    STORABLE_TEXT,
]

Timestamp = Annotated[datetime, AwareDatetime, AfterValidator(_check_year)]
CalendarDate = Annotated[date, AfterValidator(_check_year)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

MoneyTotal = Annotated[
    Decimal,
    PlainSerializer(_format_money, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]+(\.[0-9]{1,2})?$"}),
]
"""A computed amount of any size, as a decimal string with two places."""

Money = Annotated[
    Decimal,
    Field(ge=0, lt=10**10, decimal_places=2),
    PlainSerializer(_format_money, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,10}(\.[0-9]{1,2})?$"}),
]
"""An amount that fits NUMERIC(12, 2), as a decimal string."""
