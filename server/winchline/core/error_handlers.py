"""Turns every expected failure into the one error body, `{code, detail, fields}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.openapi.constants import REF_TEMPLATE
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from winchline.core.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from winchline.core.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 50

_REQUEST_PARTS = ("body", "query", "path", "header")


class ErrorResponse(Schema):
    code: str = Field(description="A stable identifier that clients word for the user")
    detail: str = Field(description="A technical description")
    fields: dict[str, str] | None = Field(description="The problem of each invalid field, by path")


# With "model", FastAPI would describe the errors of a PDF route as application/pdf.
_ERROR_CONTENT = {
    "application/json": {"schema": {"$ref": REF_TEMPLATE.format(model=ErrorResponse.__name__)}}
}

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"content": _ERROR_CONTENT, "description": "The request was refused"},
    "5XX": {
        "content": _ERROR_CONTENT,
        "description": "The server failed; the request can be retried",
    },
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "detail": error.detail, "fields": error.fields}
    return JSONResponse(body, status_code=error.status_code, headers=error.headers)


def _get_field_path(problem: Mapping[str, Any]) -> str:
    location = problem["loc"]
    if len(location) > 1 and location[0] in _REQUEST_PARTS:
        location = location[1:]
    if not location or (problem["type"] == "json_invalid" and isinstance(location[0], int)):
        return "body"
    return ".".join(str(part) for part in location)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("%s", error.detail, exc_info=error)
    return build_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    problems = error.errors()[:MAX_REPORTED_FIELD_COUNT]
    fields = {_get_field_path(problem): problem["msg"] for problem in problems}
    return build_error_response(
        InvalidInputError(f"invalid fields: {', '.join(fields)}", fields=fields)
    )


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    """Reword the errors that the framework raises while it routes a request or parses its body."""
    status = HTTPStatus(error.status_code)
    if status is HTTPStatus.BAD_REQUEST:
        return build_error_response(InvalidInputError(error.detail, fields={"body": error.detail}))
    if status is HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return build_error_response(PayloadTooLargeError(error.detail))
    body = {"code": status.name.lower(), "detail": error.detail, "fields": None}
    return JSONResponse(body, status_code=status, headers=error.headers)


async def _handle_database_failure(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database operation failed: %s", error)
    return build_error_response(ServiceUnavailableError("the database is unavailable or busy"))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(OperationalError)(_handle_database_failure)
    app.exception_handler(PoolTimeoutError)(_handle_database_failure)
