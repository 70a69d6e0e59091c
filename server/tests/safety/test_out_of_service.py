import pytest

from tests.support.assets import create_truck, get_asset
from tests.support.jobs import accept_job, create_assigned_job
from tests.support.notifications import list_notifications
from tests.support.safety import SafetyUpload, build_defect_answers, file_report


@pytest.fixture
async def truck(office_client):
    return await create_truck(office_client, unitNumber="T-410")


async def test_unsafe_unit_cannot_be_taken_until_it_is_repaired(company, truck):
    job = await create_assigned_job(company)

    await file_report(company.driver, "defect", build_defect_answers(truck))

    assert (await accept_job(company.driver, job, truck)).json()["code"] == "asset_unavailable"
    await company.office.post(f"/assets/{truck['id']}/repair")
    assert (await accept_job(company.driver, job, truck)).json()["status"] == "in_progress"


async def test_unit_records_its_defective_parts(company, truck):
    answers = build_defect_answers(truck, defective_parts=["service_brakes", "tires"])

    await file_report(company.driver, "defect", answers)

    asset = await get_asset(company.office, truck)
    assert asset["outOfServiceReason"] == "Defect: service brakes, tires"


async def test_unit_that_is_safe_to_operate_stays_in_service(company, truck):
    answers = build_defect_answers(truck, is_safe_to_operate=True)

    await file_report(company.driver, "defect", answers)

    assert (await get_asset(company.office, truck))["isOutOfService"] is False


async def test_late_photo_does_not_undo_the_repair(company, truck):
    upload = SafetyUpload("defect", build_defect_answers(truck), photo_count=1)
    await upload.post(company.driver, sent_ids=[])
    await company.office.post(f"/assets/{truck['id']}/repair")

    assert (await upload.post(company.driver)).json()["isOutOfService"] is False


async def test_notification_names_the_unit_and_the_need_for_help(company, truck):
    answers = build_defect_answers(truck, needs_roadside_assistance=True)

    await file_report(company.driver, "defect", answers)

    [notification] = await list_notifications(company.office)
    assert notification["title"] == "T-410 is out of service"
    assert notification["body"].startswith("Roadside help needed.")
