"""The record fields that outside clients rely on, whether or not the app reads them."""

import pytest

from tests.support.assets import create_preset, create_truck, list_assignments
from tests.support.hazards import create_hazard
from tests.support.jobs import create_accepted_job, create_assigned_job
from tests.support.notifications import list_notifications
from tests.support.permits import create_permit
from tests.support.safety import file_report
from tests.support.waybills import upload_waybill


async def fetch_company(company):
    return (await company.admin.get("/company")).json()


async def fetch_user(company):
    return (await company.driver.get("/me")).json()


async def fetch_asset(company):
    return await create_truck(company.office)


async def fetch_assignment(company):
    truck = await create_truck(company.office)
    await create_accepted_job(company, truck=truck)
    return (await list_assignments(company.office, truck))[0]


async def fetch_preset(company):
    return await create_preset(company.driver, await create_truck(company.office))


async def fetch_waybill(company):
    return await upload_waybill(company.driver, await create_accepted_job(company))


async def fetch_hazard(company):
    return await create_hazard(company.driver)


async def fetch_safety_report(company):
    return await file_report(company.driver)


async def fetch_notification(company):
    await create_assigned_job(company)
    return (await list_notifications(company.driver))[0]


FIELD_NAMES = {
    fetch_company: "id name code blanketTX blanketNM createdAt",
    fetch_user: "id companyId name email role status pushToken biometricEnabled",
    fetch_asset: "id companyId type unitNumber lengthFt widthFt heightFt axles emptyWeightLb "
    "status",
    fetch_assignment: "id assetId jobId driverId startAt endAt",
    fetch_preset: "id driverId name truckId trailerId",
    create_assigned_job: "id companyId ticketNumber customer pickup pickupLat pickupLng dropoff "
    "scheduledAt loadDesc loadLengthFt loadWidthFt loadHeightFt loadWeightLb oversize rate "
    "driverId truckId trailerId measuredLengthFt measuredWidthFt measuredHeightFt measuredAxles "
    "status rejectReason updatedAt routeStates poNumber notes measuredWeightLb firstViewedAt "
    "closedAt version timeline waybills permits allowedActions attentionReasons",
    create_permit: "id companyId jobId state blanket status pdfKey updatedAt",
    fetch_waybill: "id jobId photoKeys signerName signatureKey capturedAt clientId missingPhotoIds",
    fetch_hazard: "id companyId driverId kind lat lng note createdAt expiresAt",
    fetch_safety_report: "id companyId driverId category answers photos submittedAt clientId "
    "missingPhotoIds",
    fetch_notification: "id userId type title body deepLink readAt createdAt",
}


@pytest.mark.parametrize("fetch_record", FIELD_NAMES)
async def test_record_has_its_published_fields(company, fetch_record):
    record = await fetch_record(company)

    assert set(FIELD_NAMES[fetch_record].split()) - record.keys() == set()
