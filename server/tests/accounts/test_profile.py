import pytest

PHONE = "(432) 555-0142"


async def test_profile_changes_are_stored(driver_client):
    changes = {"name": "José Peña", "phone": PHONE, "biometricEnabled": True}

    await driver_client.patch("/me", json=changes)

    assert changes.items() <= (await driver_client.get("/me")).json().items()


async def test_omitted_phone_is_kept(company):
    driver = await company.add_user("driver", phone=PHONE)

    response = await driver.patch("/me", json={"name": "Dale B."})

    assert response.json()["phone"] == PHONE


@pytest.mark.parametrize("empty_value", [None, "", "  "])
async def test_empty_phone_removes_the_number(company, empty_value):
    driver = await company.add_user("driver", phone=PHONE)

    response = await driver.patch("/me", json={"phone": empty_value})

    assert response.json()["phone"] is None


@pytest.mark.parametrize("phone", ["call me", "555", "*21*4325550142#"])
async def test_text_that_is_not_a_phone_number_is_a_field_error(driver_client, phone):
    response = await driver_client.patch("/me", json={"phone": phone})

    assert list(response.json()["fields"]) == ["phone"]


async def test_user_cannot_set_their_own_role_or_company(company, other_company):
    body = {"role": "admin", "companyId": other_company.id}

    user = (await company.driver.patch("/me", json=body)).json()

    assert (user["role"], user["companyId"]) == ("driver", company.id)
