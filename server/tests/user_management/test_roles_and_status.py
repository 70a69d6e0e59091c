import asyncio

import pytest

from tests.support.accounts import update_user


async def list_user_names(client, **params):
    return [user["name"] for user in (await client.get("/users", params=params)).json()["items"]]


async def test_users_are_listed_by_name(office_client):
    assert await list_user_names(office_client) == ["Alma Reyes", "Dale Boone", "Owen Price"]


async def test_users_are_filtered_by_role_and_status(company):
    await company.add_user("driver", status="inactive")

    assert await list_user_names(company.office, role="driver", status="active") == ["Dale Boone"]


async def test_deactivation_applies_to_an_existing_token(company):
    await update_user(company.admin, company.office, status="inactive")

    assert (await company.office.get("/users")).json()["code"] == "user_not_active"


async def test_role_change_applies_to_an_existing_token(company):
    await update_user(company.admin, company.office, role="driver")

    assert (await company.office.get("/users")).json()["code"] == "forbidden"


async def test_reactivation_restores_the_former_role(company):
    await update_user(company.admin, company.office, status="inactive")

    await update_user(company.admin, company.office, status="active")

    assert (await company.office.get("/users")).status_code == 200


async def test_approved_user_cannot_become_pending(company):
    response = await update_user(company.admin, company.driver, status="pending")

    assert list(response.json()["fields"]) == ["status"]


@pytest.mark.parametrize("changes", [{"role": "office"}, {"status": "inactive"}])
async def test_last_active_admin_remains(company, changes):
    await company.add_user("admin", status="inactive")

    response = await update_user(company.admin, company.admin, **changes)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_admin_can_be_demoted_when_another_is_active(company):
    await company.add_user("admin")

    response = await update_user(company.admin, company.admin, role="office")

    assert response.json()["role"] == "office"


async def test_two_admins_demoting_each_other_leave_one(company):
    second_admin = await company.add_user("admin")

    await asyncio.gather(
        update_user(company.admin, second_admin, role="office"),
        update_user(second_admin, company.admin, role="office"),
    )

    assert len(await list_user_names(company.office, role="admin")) == 1
