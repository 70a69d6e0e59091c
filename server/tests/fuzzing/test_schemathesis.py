"""Generated requests, valid and invalid, as each role. FUZZ_EXAMPLE_COUNT=100 searches deeper."""

import asyncio
import os

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_api import OPENAPI_PATH
from tests.access.operations import CASES, ROUTES
from tests.support.live_server import serve_app

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
SEED = 1001
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
async def base_url(shared_app):
    async with serve_app(shared_app) as address:
        yield f"http://{address}"


@pytest.fixture(scope="module")
def api_schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


def get_path_parameters(path_template, url):
    segments = zip(path_template.split("/"), url.partition("?")[0].split("/"), strict=True)
    return {name.strip("{}"): value for name, value in segments if name.startswith("{")}


def send_generated_requests(strategy, base_url, access_tokens):
    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=strategy)
    def send_as_each_role(case):
        for access_token in access_tokens:
            headers = {"Authorization": f"Bearer {access_token}"}
            responses.append(case.call_and_validate(base_url, headers=headers, checks=CHECKS))

    responses = []
    send_as_each_role()
    return responses


@pytest.mark.parametrize("operation_id", ROUTES)
async def test_responses_conform_to_the_document(company, api_schema, base_url, operation_id):
    method, path_template = ROUTES[operation_id]
    operation = api_schema[path_template][method]
    call = await CASES[operation_id].prepare_call(company)
    # The id of an existing record takes a generated request past the 404.
    path_parameters = get_path_parameters(path_template, call.url)
    strategy = strategies.one_of(
        operation.as_strategy(generation_mode=mode, path_parameters=path_parameters)
        for mode in schemathesis.GenerationMode
    )
    tokens = [user.access_token for user in (company.driver, company.office, company.admin)]

    responses = await asyncio.to_thread(send_generated_requests, strategy, base_url, tokens)

    assert max(response.status_code for response in responses) < 500
