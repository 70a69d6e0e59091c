from io import BytesIO

import pytest
from PIL import Image

from tests.support.jobs import assign_job, create_accepted_job
from tests.support.media import download_media, make_jpeg, make_pdf
from tests.support.safety import file_report
from tests.support.waybills import WaybillUpload, submit_signed_waybill, upload_waybill


async def upload_pdf(client, url):
    response = await client.put(url, files={"file": ("permit.pdf", make_pdf())})
    return response.raise_for_status().json()["pdfKey"]


async def get_statuses(clients, keys):
    return {(await client.get(f"/media/{key}")).status_code for client in clients for key in keys}


@pytest.fixture
async def job(company):
    return await create_accepted_job(company)


@pytest.fixture
async def media_types_by_key(company, job):
    """One file of each kind that belongs to company.driver's records."""
    permit = (
        await company.office.post("/permits", json={"jobId": job["id"], "state": "TX"})
    ).json()
    waybill = await submit_signed_waybill(company.driver, job["id"])
    report = await file_report(company.driver, photo_count=1)
    photos = waybill["photos"] + report["photos"]
    return {
        **{photo[name]: "image/jpeg" for photo in photos for name in ("key", "thumbnailKey")},
        waybill["signatureKey"]: "image/png",
        await upload_pdf(company.office, f"/permits/{permit['id']}/pdf"): "application/pdf",
    }


@pytest.mark.parametrize("role", ["office", "driver"])
async def test_files_are_served_with_their_media_type(company, media_types_by_key, role):
    responses = [await getattr(company, role).get(f"/media/{key}") for key in media_types_by_key]

    media_types = [response.headers["Content-Type"] for response in responses]
    assert media_types == list(media_types_by_key.values())


async def test_files_are_not_found_by_another_driver(company, media_types_by_key):
    assert await get_statuses([await company.add_user("driver")], media_types_by_key) == {404}


async def test_files_are_not_found_by_another_company(other_company, media_types_by_key):
    assert await get_statuses([other_company.admin], media_types_by_key) == {404}


async def test_blanket_pdf_is_served_only_within_the_company(company, other_company):
    key = await upload_pdf(company.admin, "/company/blanket-permits/TX/pdf")

    assert await get_statuses([company.driver, company.office], [key]) == {200}
    assert await get_statuses([other_company.admin], [key]) == {404}


async def test_driver_loses_access_with_the_job(company, job):
    waybill = await upload_waybill(company.driver, job)

    await assign_job(company.office, job, await company.add_user("driver"))

    assert await get_statuses([company.driver], waybill["photoKeys"]) == {404}


async def test_thumbnail_is_smaller_than_its_photo(company, job):
    upload = WaybillUpload(job)
    upload.photos[upload.photo_ids[0]] = make_jpeg((1500, 2000))
    [photo] = (await upload.post(company.driver)).json()["photos"]

    thumbnail = await download_media(company.office, photo["thumbnailKey"])

    assert Image.open(BytesIO(thumbnail)).size == (360, 480)


@pytest.mark.parametrize("key", [f"{'0' * 32}.jpg", "..%2Fopenapi.json", "photo%00.jpg"])
async def test_unknown_or_malformed_key_is_not_found(office_client, key):
    assert await get_statuses([office_client], [key]) == {404}


async def test_file_missing_from_storage_is_a_server_error(company, job, media_storage):
    [key] = (await upload_waybill(company.driver, job))["photoKeys"]
    media_storage.get_path(key).unlink()

    assert await get_statuses([company.office], [key]) == {503}
