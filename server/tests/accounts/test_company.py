import pytest

from tests.support.accounts import create_user, join_company

LIMITS = {
    "maxLengthFt": 100,
    "maxWidthFt": 13.5,
    "maxHeightFt": 14.5,
    "maxWeightLb": 110_000,
    "expiresOn": "2027-12-31",
}


async def test_only_an_admin_receives_the_code(company):
    clients = (company.admin, company.office, company.driver)

    codes = [(await client.get("/company")).json()["code"] for client in clients]

    assert codes == [company.code, None, None]


async def test_regenerated_code_replaces_the_old_one(app, company):
    user = await create_user(app)

    new_code = (await company.admin.post("/company/code")).json()["code"]

    assert (await join_company(user, company.code)).status_code == 404
    assert (await join_company(user, new_code)).status_code == 200


async def test_blanket_permits_start_disabled_with_the_default_limits(admin_client):
    permits = (await admin_client.get("/company")).json()["blanketPermits"]

    fields = ("state", "isEnabled", "maxWidthFt", "maxHeightFt", "maxLengthFt", "maxWeightLb")
    assert [tuple(permit[field] for field in fields) for permit in permits] == [
        ("TX", False, 12, 14, 110, 120_000),
        ("NM", False, 14, 15, 120, 140_000),
    ]


async def test_blanket_toggles_are_independent(admin_client):
    await admin_client.patch("/company", json={"blanketTX": True, "blanketNM": True})

    company = (await admin_client.patch("/company", json={"blanketNM": False})).json()

    assert (company["blanketTX"], company["blanketNM"]) == (True, False)


async def test_driver_reads_the_limits_that_the_admin_confirmed(company):
    await company.admin.patch("/company", json={"blanketNM": True, "blanketNMLimits": LIMITS})

    _, permit = (await company.driver.get("/company")).json()["blanketPermits"]

    assert permit == {"state": "NM", "isEnabled": True, "pdfKey": None, **LIMITS}


async def test_toggle_does_not_affect_another_company(company, other_company):
    await company.admin.patch("/company", json={"blanketTX": True})

    assert (await other_company.admin.get("/company")).json()["blanketTX"] is False


async def test_name_and_time_zone_are_stored(admin_client):
    changes = {"name": "Llano Winch", "timeZone": "America/Denver"}

    await admin_client.patch("/company", json=changes)

    assert changes.items() <= (await admin_client.get("/company")).json().items()


@pytest.mark.parametrize("time_zone", ["Texas", "America", "../UTC", "localtime"])
async def test_unknown_time_zone_is_a_field_error(admin_client, time_zone):
    response = await admin_client.patch("/company", json={"timeZone": time_zone})

    assert list(response.json()["fields"]) == ["timeZone"]
