import asyncio
from uuid import uuid4

import pytest

from tests.support.jobs import (
    assign_job,
    create_accepted_job,
    create_assigned_job,
    get_job,
    post_job_action,
)
from tests.support.media import download_media
from tests.support.responses import get_error
from tests.support.waybills import WaybillUpload, sign_waybill


async def test_post_without_files_lists_every_photo_as_missing(driver_client, job):
    upload = WaybillUpload(job, photo_count=3)

    response = await upload.post(driver_client, sent_ids=[])

    assert response.json()["missingPhotoIds"] == upload.photo_ids


async def test_upload_interrupted_after_4_of_20_photos_resumes_with_16(company, job):
    upload = WaybillUpload(job, photo_count=20)
    await upload.post(company.driver, upload.photo_ids[:4])

    missing_ids = (await upload.post(company.driver, sent_ids=[])).json()["missingPhotoIds"]
    for photo_id in reversed(missing_ids):
        waybill = (await upload.post(company.driver, [photo_id])).json()

    assert missing_ids == upload.photo_ids[4:]
    stored_photos = [await download_media(company.office, key) for key in waybill["photoKeys"]]
    assert stored_photos == list(upload.photos.values())


async def test_job_stays_in_progress_until_the_waybill_is_signed(driver_client, job):
    await WaybillUpload(job).post(driver_client)

    assert (await get_job(driver_client, job))["status"] == "in_progress"


async def test_parallel_posts_with_one_client_id_store_one_waybill(company, job):
    upload = WaybillUpload(job, photo_count=2)

    responses = await asyncio.gather(*(upload.post(company.driver) for _ in range(5)))

    [waybill] = (await get_job(company.office, job))["waybills"]
    assert [response.json() for response in responses] == [waybill] * 5


async def test_parallel_posts_of_different_photos_store_them_all(company, job):
    upload = WaybillUpload(job, photo_count=5)

    await asyncio.gather(*(upload.post(company.driver, [photo_id]) for photo_id in upload.photos))

    [waybill] = (await get_job(company.office, job))["waybills"]
    assert [photo["id"] for photo in waybill["photos"]] == upload.photo_ids


async def test_repeat_drops_a_photo_that_is_still_missing(driver_client, job):
    upload = WaybillUpload(job, photo_count=2)
    await upload.post(driver_client, upload.photo_ids[:1])

    response = await upload.post(driver_client, sent_ids=[], photoIds=upload.photo_ids[:1])

    assert response.json()["missingPhotoIds"] == []


async def test_repeat_never_drops_a_stored_photo(driver_client, job):
    upload = WaybillUpload(job, photo_count=2)
    first_response = await upload.post(driver_client)

    response = await upload.post(driver_client, sent_ids=[], photoIds=upload.photo_ids[:1])

    assert response.json() == first_response.json()


async def test_repeat_with_other_content_returns_the_first_waybill(company, job):
    upload = WaybillUpload(job)
    first_response = await upload.post(company.driver, sent_ids=[])
    other_upload = WaybillUpload(await create_accepted_job(company))

    response = await other_upload.post(company.driver, clientId=upload.client_id)

    assert response.json() == first_response.json()


async def test_repeat_succeeds_after_the_job_was_approved(company, job):
    upload = WaybillUpload(job)
    waybill = (await upload.post(company.driver)).json()
    signed_waybill = (await sign_waybill(company.driver, waybill)).json()
    await post_job_action(company.office, job, "approve")

    assert (await upload.post(company.driver)).json() == signed_waybill


async def test_client_id_of_another_driver_makes_a_separate_waybill(company, job):
    upload = WaybillUpload(job)
    await upload.post(company.driver)
    other_driver = await company.add_user("driver")
    other_job = await create_accepted_job(company, driver=other_driver)

    response = await WaybillUpload(other_job).post(other_driver, clientId=upload.client_id)

    assert response.json()["jobId"] == other_job["id"]


@pytest.mark.parametrize("has_started", [False, True])
async def test_upload_for_a_cancelled_job_is_refused(company, job, has_started):
    upload = WaybillUpload(job)
    if has_started:
        await upload.post(company.driver, sent_ids=[])
    await post_job_action(company.office, job, "cancel")

    response = await upload.post(company.driver)

    assert get_error(response) == (409, "job_cancelled")


async def test_upload_for_a_reassigned_job_is_refused(company, job):
    await assign_job(company.office, job, await company.add_user("driver"))

    response = await WaybillUpload(job).post(company.driver)

    assert get_error(response) == (409, "job_reassigned")
    assert (await get_job(company.office, job))["waybills"] == []


async def test_upload_succeeds_once_the_job_is_assigned_back(company, job):
    await assign_job(company.office, job, await company.add_user("driver"))
    await assign_job(company.office, job, company.driver)

    response = await WaybillUpload(job).post(company.driver)

    assert response.json()["missingPhotoIds"] == []


async def test_upload_for_a_job_that_is_not_accepted_is_refused(company):
    response = await WaybillUpload(await create_assigned_job(company)).post(company.driver)

    assert get_error(response) == (409, "invalid_job_transition")


async def test_upload_for_an_unknown_job_is_not_found(driver_client):
    response = await WaybillUpload({"id": str(uuid4())}).post(driver_client)

    assert response.status_code == 404


async def test_photo_that_cannot_be_written_stays_missing(driver_client, job, media_directory):
    upload = WaybillUpload(job)
    media_directory.write_text("A file in place of the directory makes every write fail.")

    response = await upload.post(driver_client)

    assert get_error(response) == (503, "storage_unavailable")
    waybill = (await upload.post(driver_client, sent_ids=[])).json()
    assert waybill["missingPhotoIds"] == upload.photo_ids


async def test_office_gets_events_at_the_start_and_end_of_an_upload(company, job, open_socket):
    socket = await open_socket(company.office)
    await socket.collect_events()
    upload = WaybillUpload(job, photo_count=4)

    for photo_id in upload.photos:
        await upload.post(company.driver, [photo_id])

    assert await socket.collect_events("job") == [{"type": "job", "id": job["id"]}] * 2
