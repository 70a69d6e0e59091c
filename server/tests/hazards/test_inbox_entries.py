import pytest

from tests.support.hazards import create_hazard
from tests.support.notifications import list_notifications


@pytest.fixture
async def hazard(company, other_driver):
    return await create_hazard(company.driver, kind="accident")


async def test_note_reaches_the_inbox_entry(company, other_driver, hazard):
    await company.driver.patch(f"/hazards/{hazard['id']}", json={"note": "Right lane"})

    [entry] = await list_notifications(other_driver)
    assert entry["body"] == "Dale Boone: Right lane"


async def test_entry_of_a_cleared_alert_says_who_cleared_it(company, other_driver, hazard):
    await company.office.delete(f"/hazards/{hazard['id']}")

    [entry] = await list_notifications(other_driver)
    assert (entry["title"], entry["body"]) == ("Accident cleared", "Cleared by Owen Price.")


async def test_only_the_entry_of_the_cleared_alert_is_marked_read(company, other_driver, hazard):
    await create_hazard(company.driver, kind="closure")

    await company.driver.delete(f"/hazards/{hazard['id']}")

    entries = await list_notifications(other_driver)
    unread_titles = [entry["title"] for entry in entries if entry["readAt"] is None]
    assert unread_titles == ["Road closure reported"]
