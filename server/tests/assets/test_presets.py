import asyncio
from uuid import uuid4

from tests.support.assets import create_preset, create_trailer, create_truck
from tests.support.responses import fetch_all_pages, get_invalid_fields


async def test_preset_names_its_units(company):
    truck = await create_truck(company.office, unitNumber="T-410")
    trailer = await create_trailer(company.office, unitNumber="L-08")
    await create_preset(company.driver, truck, trailerId=trailer["id"])

    [preset] = await fetch_all_pages(company.driver, "/presets")

    assert (preset["truckUnitNumber"], preset["trailerUnitNumber"]) == ("T-410", "L-08")


async def test_presets_are_private_to_their_driver(company):
    await create_preset(company.driver, await create_truck(company.office))

    assert await fetch_all_pages(await company.add_user("driver"), "/presets") == []


async def test_parallel_repeats_of_client_id_create_one_preset(company):
    truck = await create_truck(company.office)
    client_id = str(uuid4())

    await asyncio.gather(
        *(create_preset(company.driver, truck, clientId=client_id) for _ in range(5))
    )

    assert len(await fetch_all_pages(company.driver, "/presets")) == 1


async def test_preset_cannot_use_another_companys_truck(company, other_company):
    truck = await create_truck(other_company.office)

    response = await company.driver.post("/presets", json={"name": "A", "truckId": truck["id"]})

    assert get_invalid_fields(response) == ["truckId"]


async def test_deleted_preset_leaves_the_list(company):
    preset = await create_preset(company.driver, await create_truck(company.office))

    await company.driver.delete(f"/presets/{preset['id']}")

    assert await fetch_all_pages(company.driver, "/presets") == []
