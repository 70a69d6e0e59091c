import pytest

from tests.support.accounts import (
    PASSWORD,
    create_user,
    join_company,
    refresh_session,
    update_user,
)
from tests.support.mail import list_outbox_mail, request_reset_code
from winchline.accounts.models import User


async def load_user_row(user):
    async with user.app.state.session_factory() as session:
        return await session.get(User, user.user.id)


@pytest.fixture
async def only_active_admin(company):
    await update_user(company.admin, company.office, status="inactive")
    await update_user(company.admin, company.driver, status="inactive")
    return company.admin


async def test_deletion_erases_contact_details_and_keeps_the_name_for_tickets(company):
    driver = await company.add_user("driver", name="Ray Ortiz", phone="432-555-0142")

    await driver.delete("/me")

    row = await load_user_row(driver)
    assert (row.name, row.email, row.phone, row.password_hash) == ("Ray Ortiz", None, None, None)


async def test_deletion_erases_the_name_of_a_user_who_was_never_approved(company):
    user = await company.add_pending_user()

    await user.delete("/me")

    assert (await load_user_row(user)).name == "Deleted user"


async def test_deletion_ends_every_session(client, driver_client, driver_session):
    await driver_client.delete("/me")

    assert (await driver_client.get("/me")).status_code == 401
    assert (await refresh_session(client, driver_session)).status_code == 401


async def test_deletion_discards_unsent_mail(app, driver_client):
    await request_reset_code(driver_client)

    await driver_client.delete("/me")

    assert await list_outbox_mail(app) == []


async def test_email_of_a_deleted_account_can_sign_up_again(client, driver_client):
    await driver_client.delete("/me")

    body = {"name": "Dale Boone", "email": driver_client.email, "password": PASSWORD}
    assert (await client.post("/auth/signup", json=body)).status_code == 201


async def test_deleted_user_leaves_the_user_list(company):
    await company.driver.delete("/me")

    assert company.driver.user_id not in (await company.admin.get("/users")).text


async def test_deleted_user_cannot_be_reactivated(company):
    await company.driver.delete("/me")

    response = await update_user(company.admin, company.driver, status="active")

    assert response.status_code == 404


async def test_last_admin_keeps_the_account_while_others_are_active(admin_client):
    response = await admin_client.delete("/me")

    assert response.json()["code"] == "last_admin"
    assert (await admin_client.get("/me")).json()["email"] == admin_client.email


async def test_deleting_the_last_active_user_disables_the_code(app, company, only_active_admin):
    await only_active_admin.delete("/me")

    response = await join_company(await create_user(app), company.code)

    assert response.json()["code"] == "invalid_company_code"


async def test_deleting_the_last_active_user_declines_pending_users(company, only_active_admin):
    pending_user = await company.add_pending_user()

    await only_active_admin.delete("/me")

    assert (await pending_user.get("/me")).json()["companyId"] is None
