from datetime import timedelta

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    build_bearer_headers,
    change_password,
    confirm_reset,
    refresh_session,
    sign_in,
)
from tests.support.mail import list_outbox_mail, request_reset_code

WRONG_CODE = "WRONG"


async def reset_password(user):
    return await confirm_reset(user, user.email, await request_reset_code(user))


each_way_to_replace_password = pytest.mark.parametrize(
    "replace_password", [change_password, reset_password]
)


@each_way_to_replace_password
async def test_only_the_new_password_signs_in(client, driver_client, replace_password):
    await replace_password(driver_client)

    assert (await sign_in(client, driver_client.email)).status_code == 401
    assert (await sign_in(client, driver_client.email, NEW_PASSWORD)).status_code == 200


@each_way_to_replace_password
async def test_new_password_ends_earlier_sessions(
    client, driver_client, driver_session, replace_password
):
    await replace_password(driver_client)

    access_response = await client.get("/me", headers=build_bearer_headers(driver_session))
    refresh_response = await refresh_session(client, driver_session)
    assert (access_response.status_code, refresh_response.status_code) == (401, 401)


@each_way_to_replace_password
async def test_new_password_starts_a_session(client, driver_client, replace_password):
    session = (await replace_password(driver_client)).json()

    response = await client.get("/me", headers=build_bearer_headers(session))

    assert response.json()["id"] == driver_client.user_id


async def test_wrong_current_password_is_a_field_error(driver_client):
    response = await change_password(driver_client, "wrong password")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["currentPassword"])


async def test_reset_request_for_an_unknown_email_succeeds_without_mail(client, app):
    response = await client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert (response.status_code, await list_outbox_mail(app)) == (204, [])


async def test_wrong_code_and_unknown_email_get_the_same_response(client, driver_client):
    await request_reset_code(driver_client)

    known_response = await confirm_reset(client, driver_client.email, WRONG_CODE)
    unknown_response = await confirm_reset(client, "nobody@example.com", WRONG_CODE)

    assert known_response.json() == unknown_response.json()


async def test_reset_code_expires_after_15_minutes(client, driver_client, clock):
    code = await request_reset_code(driver_client)
    clock.advance(timedelta(minutes=15))

    response = await confirm_reset(client, driver_client.email, code)

    assert response.json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_reset_code_allows_five_attempts(
    client, driver_client, wrong_attempt_count, expected_status
):
    code = await request_reset_code(driver_client)
    for _ in range(wrong_attempt_count):
        await confirm_reset(client, driver_client.email, WRONG_CODE)

    response = await confirm_reset(client, driver_client.email, code)

    assert response.status_code == expected_status


async def test_new_reset_code_has_its_own_attempts(client, driver_client, clock):
    await request_reset_code(driver_client)
    for _ in range(5):
        await confirm_reset(client, driver_client.email, WRONG_CODE)
    clock.advance(timedelta(minutes=1))

    response = await reset_password(driver_client)

    assert response.status_code == 200


async def test_reset_code_works_once(client, driver_client):
    code = await request_reset_code(driver_client)
    await confirm_reset(client, driver_client.email, code)

    response = await confirm_reset(client, driver_client.email, code)

    assert response.json()["code"] == "invalid_reset_code"


async def test_reset_code_does_not_work_for_another_user(client, company):
    code = await request_reset_code(company.driver)

    response = await confirm_reset(client, company.admin.email, code)

    assert response.json()["code"] == "invalid_reset_code"
