"""Calls every operation of the OpenAPI document as every kind of caller."""

import pytest

from tests.access.case import MEMBERS, PUBLIC
from tests.access.operations import CASES, ROUTES, get_routes
from tests.support.accounts import create_client, create_user


def list_operations(predicate):
    return [operation_id for operation_id, case in CASES.items() if predicate(case)]


async def create_caller(company, caller):
    match caller:
        case "anonymous":
            return create_client(company.app)
        case "no_company":
            return await create_user(company.app)
        case "pending":
            return await company.add_pending_user()
        case "inactive":
            return await company.add_user("admin", status="inactive")
        case _:
            return getattr(company, caller)


async def send_call(client, operation_id, call):
    method, _ = ROUTES[operation_id]
    return await client.request(method, call.url, **call.arguments)


async def send_call_as_each(company, callers, operation_id, call):
    return {
        caller: await send_call(await create_caller(company, caller), operation_id, call)
        for caller in sorted(callers)
    }


def get_expected_refusal(caller):
    if caller == "anonymous":
        return (401, "invalid_token")
    return (403, "forbidden" if caller in MEMBERS else "user_not_active")


def get_refusal(response):
    return (response.status_code, response.json()["code"] if response.is_error else None)


def test_every_operation_has_a_case(shared_app):
    assert CASES.keys() == get_routes(shared_app.openapi()).keys()


def test_every_operation_with_an_id_in_its_path_is_checked_across_companies():
    expected = {operation_id for operation_id, (_, path) in ROUTES.items() if "id}" in path}

    assert expected - set(list_operations(lambda case: case.names_record)) == set()


@pytest.mark.parametrize(
    ("operation_id", "caller"),
    [(name, caller) for name, case in CASES.items() for caller in sorted(case.allowed_callers)],
)
async def test_allowed_caller_is_served(company, operation_id, caller):
    case = CASES[operation_id]
    call = await case.prepare_call(company)

    response = await send_call(await create_caller(company, caller), operation_id, call)

    expected_statuses = {409} if caller in case.conflicting_callers else {200, 201, 204}
    assert response.status_code in expected_statuses, response.text


@pytest.mark.parametrize(
    "operation_id", list_operations(lambda case: case.allowed_callers != PUBLIC)
)
async def test_every_other_caller_is_refused(company, operation_id):
    case = CASES[operation_id]
    callers = PUBLIC - case.allowed_callers
    call = await case.prepare_call(company)

    responses = await send_call_as_each(company, callers, operation_id, call)

    refusals = {caller: get_refusal(response) for caller, response in responses.items()}
    assert refusals == {caller: get_expected_refusal(caller) for caller in callers}


@pytest.mark.parametrize("operation_id", list_operations(lambda case: case.names_record))
async def test_record_is_not_found_by_another_company(company, other_company, operation_id):
    case = CASES[operation_id]
    call = await case.prepare_call(company)

    responses = await send_call_as_each(other_company, case.allowed_callers, operation_id, call)

    assert {get_refusal(response) for response in responses.values()} == {(404, "not_found")}


@pytest.mark.parametrize("operation_id", list_operations(lambda case: case.is_private_to_driver))
async def test_record_is_not_found_by_another_driver(company, operation_id):
    call = await CASES[operation_id].prepare_call(company)

    response = await send_call(await company.add_user("driver"), operation_id, call)

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize(
    "operation_id",
    list_operations(lambda case: case.allowed_callers <= MEMBERS and not case.names_record),
)
async def test_response_holds_nothing_of_another_company(company, other_company, operation_id):
    case = CASES[operation_id]
    call = await case.prepare_call(company)
    user_ids = [client.user_id for client in (company.admin, company.office, company.driver)]
    private_values = [company.id, *user_ids, *call.private_values]

    responses = await send_call_as_each(other_company, case.allowed_callers, operation_id, call)

    returned_text = "".join(response.text for response in responses.values() if response.is_success)
    assert [value for value in private_values if value in returned_text] == []
