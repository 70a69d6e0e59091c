"""Replaces one field at a time of each valid call, so that the value reaches the handler."""

import json

import pytest

from tests.access.case import MEMBERS
from tests.access.operations import CASES, DOCUMENT, ROUTES

EXTREME_VALUES = (
    None,
    [],
    {},
    -1,
    2**31,
    10**30,
    1e308,
    5e-324,
    float("nan"),
    "",
    "\x00",
    "\ud800",
    "%_\\'\"",
    "𝕏" * 4_001,
    "1e999999",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2027-01-15T15:00:00+23:59",
)

JSON_OPERATION_IDS = [
    operation["operationId"]
    for operations in DOCUMENT["paths"].values()
    for operation in operations.values()
    if "application/json" in operation.get("requestBody", {}).get("content", {})
]


def vary_fields(value):
    """Yield copies of value in which one leaf or branch is replaced with an extreme value."""
    yield from EXTREME_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in vary_fields(child))
    elif isinstance(value, list) and value:
        yield from ([variant, *value[1:]] for variant in vary_fields(value[0]))


@pytest.mark.parametrize("operation_id", JSON_OPERATION_IDS)
async def test_extreme_json_value_causes_no_server_error(company, operation_id):
    case = CASES[operation_id]
    method, _ = ROUTES[operation_id]
    role = min(case.allowed_callers & MEMBERS)
    call = await case.prepare_call(company)

    failing_bodies = []
    for variant in vary_fields(call.arguments["json"]):
        body = json.dumps(variant)
        response = await getattr(company, role).request(
            method, call.url, content=body, headers={"Content-Type": "application/json"}
        )
        if response.is_server_error:
            failing_bodies.append(body)

    assert failing_bodies == []
