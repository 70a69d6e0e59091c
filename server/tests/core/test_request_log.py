import logging
from uuid import uuid4

import pytest
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError

from tests.support.accounts import PASSWORD, build_bearer_headers, refresh_session, sign_in
from tests.support.jobs import create_accepted_job
from winchline.core.request_log import REQUEST_ID_HEADER, LogFormatter
from winchline.tracking.models import DriverPosition

POSITION = {"lat": 31.997345, "lng": -102.077915}


class FailingClock:
    def now(self):
        raise RuntimeError("clock failed")


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, logger="winchline")
    caplog.handler.setFormatter(LogFormatter())
    return caplog


async def test_log_line_carries_the_request_id_of_the_response(client, log):
    response = await client.get("/health")

    assert f"request_id={response.headers[REQUEST_ID_HEADER]} GET /health status=200" in log.text


async def test_unhandled_error_returns_the_id_of_its_traceback(app, client, log):
    app.state.clock = FailingClock()

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert f"request_id={response.headers[REQUEST_ID_HEADER]} Unhandled error" in log.text


async def test_log_holds_no_password_token_or_position(client, company, log):
    await create_accepted_job(company)

    session = (await sign_in(client, company.driver.email)).json()
    await refresh_session(client, session)
    await client.put("/me/position", json=POSITION, headers=build_bearer_headers(session))

    secrets = [PASSWORD, session["accessToken"], session["refreshToken"], str(POSITION["lat"])]
    assert "PUT /me/position status=2" in log.text
    assert [secret for secret in secrets if secret in log.text] == []


async def test_logged_database_error_omits_the_failing_row(session_factory):
    async with session_factory() as session:
        with pytest.raises(IntegrityError) as failure:
            await session.execute(insert(DriverPosition).values(driver_id=uuid4(), **POSITION))

    text = LogFormatter().formatException((failure.type, failure.value, failure.tb))

    assert "violates not-null constraint" in text
    assert str(POSITION["lat"]) not in text


async def test_line_break_in_a_path_does_not_start_a_log_line(client, log):
    await client.get("/missing%0Aforged")

    assert "GET /missing%0Aforged status=404" in log.text
