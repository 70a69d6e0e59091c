import asyncio
from datetime import timedelta

import jwt
import pytest

from tests.support.accounts import PASSWORD, build_bearer_headers, sign_in
from winchline.accounts.access_tokens import build_signing_key


async def sign_up(client, **overrides):
    body = {"name": "Pat Quinn", "email": "pat@example.com", "password": PASSWORD}
    return await client.post("/auth/signup", json=body | overrides)


def read_claims(access_token):
    return jwt.decode(access_token, options={"verify_signature": False})


async def test_sign_up_creates_a_signed_in_user_without_a_company(client):
    session = (await sign_up(client)).json()

    user = (await client.get("/me", headers=build_bearer_headers(session))).json()

    assert (user["companyId"], user["role"], user["status"]) == (None, None, "pending")


async def test_email_is_trimmed_and_case_insensitive(client):
    await sign_up(client, email=" Pat@Example.com ")

    response = await sign_in(client, "PAT@example.COM ")

    assert response.json()["user"]["email"] == "pat@example.com"


async def test_registered_email_is_a_field_error(client):
    await sign_up(client)

    error = (await sign_up(client, email="PAT@example.com")).json()

    assert (error["code"], list(error["fields"])) == ("email_taken", ["email"])


async def test_parallel_sign_ups_with_one_email_create_one_user(client):
    responses = await asyncio.gather(*(sign_up(client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("password", "with a \x00 byte"),
        ("email", "pat@example"),
        ("email", "pat@example.com\r\nBcc: eve@example.com"),
        ("name", "   "),
        ("name", "x" * 201),
    ],
)
async def test_invalid_sign_up_names_the_field(client, field, value):
    response = await sign_up(client, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_validation_error_does_not_repeat_the_password(client):
    response = await sign_up(client, password="hunter2")

    assert "hunter2" not in response.text


@pytest.mark.parametrize(
    ("password", "similar_password"),
    [("x" * 127 + "a", "x" * 127 + "b"), (" padded password ", "padded password")],
)
async def test_every_character_of_a_password_counts(client, password, similar_password):
    await sign_up(client, password=password)

    exact_response = await sign_in(client, "pat@example.com", password)
    similar_response = await sign_in(client, "pat@example.com", similar_password)

    assert (exact_response.status_code, similar_response.status_code) == (200, 401)


async def test_unknown_email_and_wrong_password_get_the_same_response(client, driver_client):
    unknown_email_response = await sign_in(client, "nobody@example.com")
    wrong_password_response = await sign_in(client, driver_client.email, "wrong password")

    assert unknown_email_response.json() == wrong_password_response.json()


async def test_access_token_carries_role_and_company_for_routing(client, company):
    session = (await sign_in(client, company.driver.email)).json()

    claims = read_claims(session["accessToken"])

    assert (claims["role"], claims["companyId"]) == ("driver", company.id)


async def test_access_token_expires_after_15_minutes(client, driver_session, clock):
    clock.advance(timedelta(minutes=15))

    response = await client.get("/me", headers=build_bearer_headers(driver_session))

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(build_signing_key("k" * 32), "HS256"), (None, "none")]
)
async def test_token_without_the_server_signature_is_refused(
    client, driver_session, key, algorithm
):
    token = jwt.encode(read_claims(driver_session["accessToken"]), key, algorithm=algorithm)

    response = await client.get("/me", headers=build_bearer_headers({"accessToken": token}))

    assert response.status_code == 401


async def test_refresh_token_is_not_an_access_token(client, driver_session):
    headers = build_bearer_headers({"accessToken": driver_session["refreshToken"]})

    response = await client.get("/me", headers=headers)

    assert response.status_code == 401
