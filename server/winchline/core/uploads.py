"""Multipart bodies, parsed inside the handler.

FastAPI reads the whole body of a route with an UploadFile parameter before authentication runs.
"""

from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any, TypeVar, get_origin

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import Json, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from winchline.core.errors import InvalidInputError, PayloadTooLargeError
from winchline.core.schemas import Schema

FILE_SCHEMA = {"type": "string", "format": "binary"}

FieldsT = TypeVar("FieldsT", bound=Schema)


@dataclass(frozen=True)
class UploadedFile:
    filename: str
    content: bytes


def describe_multipart_body(
    properties: Mapping[str, object], *, required: Sequence[str]
) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls open_form."""
    schema = {"type": "object", "properties": properties, "required": required}
    return {
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    }


def describe_form(fields: type[Schema], files: Mapping[str, object]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that also calls parse_form_fields."""
    schema = fields.model_json_schema(ref_template=REF_TEMPLATE)
    return describe_multipart_body({**schema["properties"], **files}, required=schema["required"])


SINGLE_FILE_BODY = describe_multipart_body({"file": FILE_SCHEMA}, required=["file"])


@asynccontextmanager
async def open_form(
    request: Request, session: AsyncSession, *, max_files: int
) -> AsyncIterator[FormData]:
    """Parse the form. Call it before any write, because it resets the session.

    The reset returns the connection to the pool: a body can take minutes on a weak signal.
    """
    await session.reset()
    try:
        async with request.form(max_files=max_files) as form:
            yield form
    except ClientDisconnect as error:
        # Routine on a lease road, so it is not logged as a server error.
        raise InvalidInputError("connection closed before the end of the body") from error


def parse_form_fields(form: FormData, fields: type[FieldsT]) -> FieldsT:
    """Validate the text parts. A list field is a repeated part, unless it is Json."""
    values: dict[str, object] = {}
    for field in fields.model_fields.values():
        name = str(field.alias)
        if name in form:
            is_repeated = get_origin(field.annotation) is list and Json not in field.metadata
            values[name] = form.getlist(name) if is_repeated else form[name]
    try:
        return fields.model_validate(values)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


async def read_form_file(part: object, *, field: str, max_bytes: int) -> UploadedFile:
    if not isinstance(part, UploadFile):
        raise InvalidInputError(f"{field} is not a file part", fields={field: "Expected a file"})
    if part.size is not None and part.size > max_bytes:
        raise PayloadTooLargeError(f"{field} has {part.size} bytes; expected at most {max_bytes}")
    return UploadedFile(filename=part.filename or "", content=await part.read())


async def read_single_file(
    request: Request, session: AsyncSession, *, max_bytes: int
) -> UploadedFile:
    """Read the body that SINGLE_FILE_BODY describes."""
    async with open_form(request, session, max_files=1) as form:
        return await read_form_file(form.get("file"), field="file", max_bytes=max_bytes)
