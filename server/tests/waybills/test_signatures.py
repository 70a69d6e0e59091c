import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from tests.support.fixtures import parametrize_shared_cases
from tests.support.jobs import assign_job, get_job, post_job_action
from tests.support.media import download_media
from tests.support.notifications import list_notifications
from tests.support.responses import get_error, get_invalid_fields
from tests.support.waybills import (
    WaybillUpload,
    sign_waybill,
    submit_signed_waybill,
    upload_waybill,
)
from winchline.waybills.rules import (
    MAX_SIGNATURE_POINT_COUNT,
    SignaturePoint,
    find_signature_problems,
)


@pytest.fixture
async def waybill(driver_client, job):
    return await upload_waybill(driver_client, job)


@parametrize_shared_cases("signatureCases.json")
def test_signature_rule_matches_the_app(case):
    strokes = [[SignaturePoint(**point) for point in stroke] for stroke in case["strokes"]]

    problems = find_signature_problems(
        signer_name=case["signerName"], strokes=strokes, pad_width=case["padWidth"]
    )

    assert problems == case["expectedProblems"]


async def test_signature_submits_the_job_for_approval(company, job, waybill):
    await sign_waybill(company.driver, waybill)

    assert (await get_job(company.office, job))["status"] == "awaiting_approval"


async def test_signature_is_stored_as_ink_on_a_transparent_png(company, waybill):
    key = (await sign_waybill(company.driver, waybill)).json()["signatureKey"]

    image = Image.open(BytesIO(await download_media(company.office, key)))

    assert (image.format, image.getchannel("A").getextrema()) == ("PNG", (0, 255))


async def test_signature_may_have_dots_and_points_outside_the_pad(driver_client, waybill):
    line = [{"x": x, "y": -5} for x in range(-20, 400, 10)]

    response = await sign_waybill(driver_client, waybill, strokes=[line, [], line[:1]])

    assert response.status_code == 201


async def test_parallel_repeats_sign_and_notify_once(company, waybill):
    client_id = str(uuid4())

    responses = await asyncio.gather(
        *(sign_waybill(company.driver, waybill, clientId=client_id) for _ in range(5))
    )

    assert len({response.json()["signatureKey"] for response in responses}) == 1
    notifications = await list_notifications(company.office)
    assert [notification["type"] for notification in notifications] == ["waybill_submitted"]


async def test_single_dot_is_refused(driver_client, waybill):
    response = await sign_waybill(driver_client, waybill, strokes=[[{"x": 5, "y": 5}]])

    assert get_error(response) == (422, "invalid_signature")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("signerName", "  "),
        ("padWidth", 0),
        ("strokes", [[{"x": 1, "y": 1}] * (MAX_SIGNATURE_POINT_COUNT + 1)]),
    ],
)
async def test_invalid_field_is_named(driver_client, waybill, name, value):
    error = (await sign_waybill(driver_client, waybill, **{name: value})).json()

    assert (error["code"], list(error["fields"])) == ("validation_error", [name])


async def test_validation_stops_at_the_first_invalid_point(driver_client, waybill):
    response = await sign_waybill(driver_client, waybill, strokes=[[{}] * 100] * 100)

    assert get_invalid_fields(response) == ["strokes.0.0.x", "strokes.0.0.y"]


async def test_waybill_with_a_missing_photo_cannot_be_signed(driver_client, job):
    upload = WaybillUpload(job, photo_count=2)
    waybill = (await upload.post(driver_client, upload.photo_ids[:1])).json()

    response = await sign_waybill(driver_client, waybill)

    assert get_error(response) == (409, "waybill_incomplete")


async def test_signature_for_a_cancelled_job_is_refused(company, job, waybill):
    await post_job_action(company.office, job, "cancel")

    assert (await sign_waybill(company.driver, waybill)).json()["code"] == "job_cancelled"


async def test_signature_for_a_reassigned_job_is_refused(company, job, waybill):
    await assign_job(company.office, job, await company.add_user("driver"))

    assert (await sign_waybill(company.driver, waybill)).json()["code"] == "job_reassigned"


async def test_signature_of_a_returned_waybill_cannot_be_replaced(company, job, waybill):
    await sign_waybill(company.driver, waybill)
    await post_job_action(company.office, job, "reject", reason="Blurred")

    assert (await sign_waybill(company.driver, waybill)).json()["code"] == "waybill_already_signed"


async def test_corrected_waybill_follows_the_returned_one(company, job, waybill):
    await sign_waybill(company.driver, waybill)
    await post_job_action(company.office, job, "reject", reason="Blurred")

    corrected_waybill = await submit_signed_waybill(company.driver, job["id"])

    waybill_ids = [item["id"] for item in (await get_job(company.office, job))["waybills"]]
    assert waybill_ids == [waybill["id"], corrected_waybill["id"]]
