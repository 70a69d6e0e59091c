import asyncio
from datetime import timedelta

from sqlalchemy import select

from tests.support.accounts import build_bearer_headers, refresh_session, sign_in, update_user
from winchline.accounts.models import RefreshToken


async def sign_out(client, session):
    return await client.post("/auth/logout", json={"refreshToken": session["refreshToken"]})


async def test_refresh_replaces_an_expired_access_token(client, driver_session, clock):
    clock.advance(timedelta(hours=18))

    new_session = (await refresh_session(client, driver_session)).json()

    response = await client.get("/me", headers=build_bearer_headers(new_session))
    assert response.status_code == 200


async def test_token_stays_valid_when_the_response_with_its_successor_is_lost(
    client, driver_session
):
    await refresh_session(client, driver_session)

    response = await refresh_session(client, driver_session)

    assert response.status_code == 200


async def test_token_is_revoked_once_its_successor_is_used(client, driver_session):
    successor_session = (await refresh_session(client, driver_session)).json()
    await refresh_session(client, successor_session)

    response = await refresh_session(client, driver_session)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_refresh_token")


async def test_parallel_refreshes_all_succeed(client, driver_session):
    responses = await asyncio.gather(*(refresh_session(client, driver_session) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


async def test_token_expires_after_30_days_without_use(client, driver_session, clock):
    clock.advance(timedelta(days=30))

    response = await refresh_session(client, driver_session)

    assert response.status_code == 401


async def test_lifetime_counts_from_the_last_use(client, driver_session, clock):
    clock.advance(timedelta(days=29))
    await refresh_session(client, driver_session)
    clock.advance(timedelta(days=29))

    response = await refresh_session(client, driver_session)

    assert response.status_code == 200


async def test_stored_value_is_not_a_usable_token(client, driver_session, session_factory):
    async with session_factory() as session:
        stored_value = await session.scalar(select(RefreshToken.token_hash))

    response = await refresh_session(client, {"refreshToken": stored_value})

    assert response.status_code == 401


async def test_sign_out_revokes_the_token_and_its_predecessor(client, driver_session):
    successor_session = (await refresh_session(client, driver_session)).json()

    await sign_out(client, successor_session)

    assert (await refresh_session(client, successor_session)).status_code == 401
    assert (await refresh_session(client, driver_session)).status_code == 401


async def test_sign_out_leaves_another_phone_signed_in(client, driver_client, driver_session):
    other_session = (await sign_in(client, driver_client.email)).json()

    await sign_out(client, driver_session)

    assert (await refresh_session(client, other_session)).status_code == 200


async def test_repeated_sign_out_succeeds(client, driver_session):
    await sign_out(client, driver_session)

    response = await sign_out(client, driver_session)

    assert response.status_code == 204


async def test_deactivated_user_stays_signed_in_to_wait(client, company, driver_session):
    await update_user(company.admin, company.driver, status="inactive")

    response = await refresh_session(client, driver_session)

    assert response.json()["user"]["status"] == "inactive"
