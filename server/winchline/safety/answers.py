"""Validation of a report's answers against its questions."""

from collections.abc import Mapping, Sequence
from typing import Annotated, Any
from uuid import UUID

from pydantic import FailFast, Field, StrictBool, StrictInt, TypeAdapter, ValidationError

from winchline.core.errors import InvalidInputError
from winchline.core.schemas import RequiredText, Timestamp
from winchline.safety.questions import Answer, Answers, SafetyQuestion, SafetyQuestionType
from winchline.safety.rules import MAX_COUNT_ANSWER

_ADAPTERS: dict[SafetyQuestionType, TypeAdapter[Any]] = {
    SafetyQuestionType.CHOICE: TypeAdapter(str),
    SafetyQuestionType.MULTIPLE_CHOICE: TypeAdapter(Annotated[list[str], FailFast()]),
    SafetyQuestionType.BOOLEAN: TypeAdapter(StrictBool),
    SafetyQuestionType.COUNT: TypeAdapter(Annotated[StrictInt, Field(ge=1, le=MAX_COUNT_ANSWER)]),
    SafetyQuestionType.DATETIME: TypeAdapter(Timestamp),
    SafetyQuestionType.SHORT_TEXT: TypeAdapter(RequiredText),
    SafetyQuestionType.TEXT: TypeAdapter(RequiredText),
    SafetyQuestionType.ASSET: TypeAdapter(UUID),
}


def _is_shown(question: SafetyQuestion, earlier_answers: Answers) -> bool:
    condition = question.shown_when
    return condition is None or earlier_answers.get(condition.question_id) == condition.answer


def _is_blank(value: object) -> bool:
    return value is None or value == [] or (isinstance(value, str) and not value.strip())


def _parse_answer(question: SafetyQuestion, value: object) -> Answer:
    adapter = _ADAPTERS[question.type]
    try:
        answer: Answer = adapter.dump_python(adapter.validate_python(value), mode="json")
    except ValidationError as error:
        raise ValueError(error.errors()[0]["msg"]) from error
    if question.options:
        choices = list_choices(answer)
        if len(set(choices) & question.options.keys()) != len(choices):
            raise ValueError(f"Expected distinct choices among {', '.join(question.options)}")
    return answer


def list_choices(answer: Answer) -> list[str]:
    return answer if isinstance(answer, list) else [str(answer)]


def validate_answers(questions: Sequence[SafetyQuestion], values: Mapping[str, object]) -> Answers:
    """Return the answers to the shown questions, or raise InvalidInputError with each problem."""
    if unknown_ids := values.keys() - {question.id for question in questions}:
        raise InvalidInputError(
            f"question_id={min(unknown_ids)!r} is not in this category",
            fields={"answers": "Unknown question id"},
        )
    answers: Answers = {}
    problems = {}
    for question in questions:
        if not _is_shown(question, answers):
            continue
        value = values.get(question.id)
        if not _is_blank(value):
            try:
                answers[question.id] = _parse_answer(question, value)
            except ValueError as error:
                problems[f"answers.{question.id}"] = str(error)
        elif not question.is_optional:
            problems[f"answers.{question.id}"] = "Field required"
    if problems:
        raise InvalidInputError(f"invalid fields: {', '.join(problems)}", fields=problems)
    return answers
