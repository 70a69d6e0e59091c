import asyncio
import re

import pytest

from tests.support.accounts import create_user, join_company, update_user
from tests.support.notifications import list_notifications


@pytest.fixture
async def new_user(app):
    return await create_user(app)


async def create_company(user, **fields):
    return await user.post("/companies", json={"name": "Llano Winch", **fields})


async def test_creator_becomes_an_active_admin(new_user):
    user = (await create_company(new_user)).json()["user"]

    assert (user["role"], user["status"]) == ("admin", "active")


async def test_company_code_has_six_unambiguous_characters(new_user):
    await create_company(new_user)

    code = (await new_user.get("/company")).json()["code"]

    assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", code)


async def test_company_starts_in_the_time_zone_of_its_creator(new_user):
    await create_company(new_user, timeZone="America/Denver")

    assert (await new_user.get("/company")).json()["timeZone"] == "America/Denver"


async def test_parallel_requests_create_one_company(new_user):
    responses = await asyncio.gather(create_company(new_user), create_company(new_user))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_joining_makes_a_pending_user(company, new_user):
    user = (await join_company(new_user, company.code)).json()["user"]

    assert (user["companyName"], user["status"]) == ("Caprock Hauling", "pending")


@pytest.mark.parametrize("separator", [" ", "-", " – "])
async def test_typed_code_ignores_case_spaces_and_hyphens(company, new_user, separator):
    typed_code = f" {company.code[:3]}{separator}{company.code[3:]} ".lower()

    response = await join_company(new_user, typed_code)

    assert response.json()["user"]["companyId"] == company.id


async def test_unknown_code_is_a_field_error(new_user):
    error = (await join_company(new_user, "000000")).json()

    assert (error["code"], list(error["fields"])) == ("invalid_company_code", ["code"])


async def test_join_request_is_pushed_to_admins_only(company, new_user, push_sender):
    await join_company(new_user, company.code)

    deliveries = [(str(message.user_id), message.deep_link) for message in push_sender.messages]
    assert deliveries == [(company.admin.user_id, "/company")]


async def test_repeated_join_request_notifies_once(company, new_user):
    await join_company(new_user, company.code)

    (await join_company(new_user, company.code)).raise_for_status()

    assert len(await list_notifications(company.admin)) == 1


async def test_user_who_withdraws_can_join_another_company(company, other_company):
    user = await company.add_pending_user()

    await user.delete("/me/join-request")

    response = await join_company(user, other_company.code)
    assert response.json()["user"]["companyId"] == other_company.id


async def test_declined_user_has_no_company(company):
    user = await company.add_pending_user()

    await company.admin.post(f"/users/{user.user_id}/decline")

    assert (await user.get("/me")).json()["companyId"] is None


async def test_approved_user_cannot_be_declined(company):
    response = await company.admin.post(f"/users/{company.driver.user_id}/decline")

    assert response.json()["code"] == "user_not_pending"


async def test_approval_applies_to_a_token_issued_while_pending(company):
    user = await company.add_pending_user()

    await update_user(company.admin, user, role="driver", status="active")

    assert (await user.get("/company")).status_code == 200


async def test_approval_needs_a_role(company):
    user = await company.add_pending_user()

    response = await update_user(company.admin, user, status="active")

    assert list(response.json()["fields"]) == ["role"]


async def test_role_alone_leaves_a_user_pending(company):
    user = await company.add_pending_user()

    (await update_user(company.admin, user, role="admin")).raise_for_status()

    assert (await user.get("/company")).status_code == 403


async def test_role_and_approval_can_be_separate_requests(company):
    user = await company.add_pending_user()
    await update_user(company.admin, user, role="driver")

    approved_user = (await update_user(company.admin, user, status="active")).json()

    assert (approved_user["role"], approved_user["status"]) == ("driver", "active")


async def test_role_of_a_pending_user_ends_with_their_request(company):
    user = await company.add_pending_user()
    await update_user(company.admin, user, role="admin")

    response = await user.delete("/me/join-request")

    assert response.json()["role"] is None


async def test_pending_user_can_be_deactivated_without_a_role(company):
    user = await company.add_pending_user()

    response = await update_user(company.admin, user, status="inactive")

    assert response.json()["status"] == "inactive"
