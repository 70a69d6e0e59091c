"""The shape of the question catalog and of its answers."""

from enum import StrEnum

from pydantic import Field

from winchline.core.schemas import Schema

Answer = bool | int | str | list[str]
Answers = dict[str, Answer]


class SafetyCategory(StrEnum):
    INCIDENT = "incident"
    NEAR_MISS = "near_miss"
    DEFECT = "defect"


class SafetyQuestionType(StrEnum):
    CHOICE = "choice"
    MULTIPLE_CHOICE = "multiple_choice"
    BOOLEAN = "boolean"
    COUNT = "count"
    DATETIME = "datetime"
    SHORT_TEXT = "short_text"
    TEXT = "text"
    ASSET = "asset"


class SafetyCondition(Schema):
    question_id: str
    answer: bool | str


class SafetyQuestion(Schema):
    id: str
    type: SafetyQuestionType
    label: str
    options: dict[str, str] = Field(
        default={}, description="The label of each choice by its value, in display order"
    )
    is_optional: bool = False
    shown_when: SafetyCondition | None = Field(
        default=None, description="The answer to an earlier question that shows this one"
    )
