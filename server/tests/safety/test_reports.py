import asyncio

import pytest

from tests.support.jobs import assign_job, create_accepted_job
from tests.support.media import download_media
from tests.support.notifications import list_notifications
from tests.support.responses import get_invalid_fields
from tests.support.safety import SafetyUpload, file_report, list_reports


async def test_office_is_notified_before_the_photos_arrive(company):
    report = (await SafetyUpload(photo_count=2).post(company.driver, sent_ids=[])).json()

    [notification] = await list_notifications(company.office)

    assert notification["deepLink"] == f"/safety-reports/{report['id']}"
    assert notification["body"] == "Dale Boone: A chain parted."


async def test_ten_photos_arrive_one_request_at_a_time(company):
    upload = SafetyUpload(photo_count=10)

    for photo_id in (await upload.post(company.driver, sent_ids=[])).json()["missingPhotoIds"]:
        await upload.post(company.driver, [photo_id])

    [report] = await list_reports(company.office)
    photos = [await download_media(company.office, photo["key"]) for photo in report["photos"]]
    assert photos == list(upload.photos.values())


async def test_eleventh_photo_is_refused(driver_client):
    response = await SafetyUpload(photo_count=11).post(driver_client, sent_ids=[])

    assert get_invalid_fields(response) == ["photoMetadata"]


async def test_repeat_drops_the_only_photo_if_it_is_missing(driver_client):
    upload = SafetyUpload(photo_count=1)
    await upload.post(driver_client, sent_ids=[])

    response = await upload.post(driver_client, sent_ids=[], photoMetadata="[]")

    assert response.json()["missingPhotoIds"] == []


async def test_photo_has_its_position_or_a_note(driver_client):
    upload = SafetyUpload(photo_count=2)
    upload.photo_metadata[1] |= {"lat": None, "lng": None}

    photos = (await upload.post(driver_client)).json()["photos"]

    assert [(photo["lat"], photo["lng"], photo["note"]) for photo in photos] == [
        (31.7, -103.6, None),
        (None, None, "location unavailable"),
    ]


@pytest.mark.parametrize(
    ("position", "expected_field"),
    [({"lat": 91}, "photoMetadata.0.lat"), ({"lng": None}, "photoMetadata.0")],
)
async def test_invalid_photo_position_is_refused(driver_client, position, expected_field):
    upload = SafetyUpload(photo_count=1)
    upload.photo_metadata[0] |= position

    assert get_invalid_fields(await upload.post(driver_client)) == [expected_field]


async def test_photo_with_an_impossible_time_is_kept_without_it(driver_client):
    upload = SafetyUpload(photo_count=1)
    upload.photo_metadata[0]["takenAt"] = "1904-01-01T00:00:00Z"

    [photo] = (await upload.post(driver_client)).json()["photos"]

    assert photo["takenAt"] is None


async def test_parallel_repeats_file_and_notify_once(company):
    upload = SafetyUpload(photo_count=2)

    responses = await asyncio.gather(*(upload.post(company.driver) for _ in range(5)))

    [report] = await list_reports(company.office)
    assert [response.json()["photos"] for response in responses] == [report["photos"]] * 5
    assert len(await list_notifications(company.office)) == 1


async def test_report_is_linked_to_the_job_in_progress(company):
    job = await create_accepted_job(company)

    assert (await file_report(company.driver))["ticketNumber"] == job["ticketNumber"]


async def test_report_is_not_linked_to_a_job_accepted_after_it(company):
    await create_accepted_job(company)

    response = await SafetyUpload().post(company.driver, submittedAt="2027-01-12T09:00:00Z")

    assert response.json()["jobId"] is None


async def test_report_arrives_although_its_job_was_reassigned(company):
    job = await create_accepted_job(company)
    await assign_job(company.office, job, await company.add_user("driver"))

    response = await SafetyUpload().post(company.driver, jobId=job["id"])

    assert response.json()["jobId"] == job["id"]


async def test_job_of_another_company_cannot_be_linked(driver_client, other_company):
    job = await create_accepted_job(other_company)

    assert (await SafetyUpload().post(driver_client, jobId=job["id"])).status_code == 404


async def test_driver_lists_only_their_own_reports(company):
    report = await file_report(company.driver)
    await file_report(await company.add_user("driver"))

    assert [item["id"] for item in await list_reports(company.driver)] == [report["id"]]


async def test_pages_list_the_latest_arrival_first(company):
    report_ids = [(await file_report(company.driver))["id"] for _ in range(3)]

    page = (await company.office.get("/safety-reports", params={"limit": 2})).json()
    reports = page["items"] + await list_reports(company.office, cursor=page["nextCursor"])

    assert [report["id"] for report in reports] == report_ids[::-1]


async def test_reviewed_report_leaves_the_unreviewed_list(company):
    reviewed_report, new_report = [await file_report(company.driver) for _ in range(2)]

    await company.office.post(f"/safety-reports/{reviewed_report['id']}/review")

    page = (await company.office.get("/safety-reports", params={"isReviewed": False})).json()
    assert [report["id"] for report in page["items"]] == [new_report["id"]]
    assert page["unreviewedCount"] == 1


async def test_second_review_keeps_the_first_reviewer(company):
    url = f"/safety-reports/{(await file_report(company.driver))['id']}/review"
    await company.office.post(url)

    assert (await company.admin.post(url)).json()["reviewerName"] == company.office.name


async def test_event_reaches_the_office_and_no_other_driver(company, open_socket):
    sockets = [
        await open_socket(user) for user in (company.office, await company.add_user("driver"))
    ]

    report = await file_report(company.driver)

    events = [await socket.collect_events("safety_report") for socket in sockets]
    assert events == [[{"type": "safety_report", "id": report["id"]}], []]
