import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.accounts import (
    change_password,
    confirm_reset,
    create_client,
    create_user,
    generate_email,
    join_company,
    sign_in,
)
from winchline.main import create_app

WRONG_PASSWORD = "wrong password"


async def count_statuses(send_request, request_count):
    responses = await asyncio.gather(*(send_request() for _ in range(request_count)))
    return Counter(response.status_code for response in responses)


@pytest.fixture
async def limited_email(client, driver_client):
    await count_statuses(lambda: sign_in(client, driver_client.email, WRONG_PASSWORD), 10)
    return driver_client.email


async def test_limited_sign_in_says_when_to_retry(client, limited_email, clock):
    clock.advance(timedelta(minutes=5))

    response = await sign_in(client, limited_email)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


async def test_sign_in_limit_ends_with_its_window(client, limited_email, clock):
    clock.advance(timedelta(minutes=15))

    response = await sign_in(client, limited_email, WRONG_PASSWORD)

    assert response.status_code == 401


async def test_failures_from_one_address_do_not_lock_out_another(app, limited_email):
    response = await sign_in(create_client(app, address="192.0.2.7"), limited_email)

    assert response.status_code == 200


async def test_limit_is_shared_with_another_worker(settings, clock, limited_email):
    other_worker = create_app(settings, clock=clock)

    async with other_worker.router.lifespan_context(other_worker):
        response = await sign_in(create_client(other_worker), limited_email)

    assert response.status_code == 429


async def test_parallel_guesses_do_not_exceed_the_limit(client, driver_client):
    statuses = await count_statuses(
        lambda: sign_in(client, driver_client.email, WRONG_PASSWORD), 15
    )

    assert statuses == {401: 10, 429: 5}


async def test_successful_sign_ins_are_not_limited(client, driver_client):
    statuses = await count_statuses(lambda: sign_in(client, driver_client.email), 15)

    assert statuses == {200: 15}


async def test_40_drivers_behind_one_router_can_each_mistype_twice(client):
    emails = [generate_email() for _ in range(40)] * 2

    statuses = {(await sign_in(client, email, WRONG_PASSWORD)).status_code for email in emails}

    assert statuses == {401}


async def test_wrong_company_codes_are_limited(app):
    user = await create_user(app)

    statuses = await count_statuses(lambda: join_company(user, "000000"), 11)

    assert statuses == {404: 10, 429: 1}


async def test_reset_requests_are_limited(client):
    body = {"email": generate_email()}

    statuses = await count_statuses(lambda: client.post("/auth/password-reset", json=body), 6)

    assert statuses == {204: 5, 429: 1}


async def test_wrong_reset_codes_are_limited(client):
    email = generate_email()

    statuses = await count_statuses(lambda: confirm_reset(client, email, "000000"), 16)

    assert statuses == {422: 15, 429: 1}


async def test_wrong_current_passwords_are_limited(driver_client):
    statuses = await count_statuses(lambda: change_password(driver_client, WRONG_PASSWORD), 11)

    assert statuses == {422: 10, 429: 1}
