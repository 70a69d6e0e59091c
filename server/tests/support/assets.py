from itertools import count
from uuid import UUID

from winchline.assets.models import Asset
from winchline.assets.service import put_out_of_service

_unit_numbers = count(100)


def build_asset_body(**overrides):
    return {
        "type": "truck",
        "unitNumber": f"T-{next(_unit_numbers)}",
        "lengthFt": 24,
        "widthFt": 8.5,
        "heightFt": 12,
        "axles": 3,
        "emptyWeightLb": 19_400,
    } | overrides


async def create_truck(office_client, **overrides):
    response = await office_client.post("/assets", json=build_asset_body(**overrides))
    return response.raise_for_status().json()


async def create_trailer(office_client, **overrides):
    trailer = {
        "type": "trailer",
        "unitNumber": f"L-{next(_unit_numbers)}",
        "lengthFt": 48,
        "heightFt": 3.5,
        "emptyWeightLb": 13_800,
    }
    return await create_truck(office_client, **(trailer | overrides))


async def get_asset(client, asset):
    return (await client.get(f"/assets/{asset['id']}")).raise_for_status().json()


async def list_assignments(office_client, asset):
    response = await office_client.get(f"/assets/{asset['id']}/assignments")
    return response.raise_for_status().json()["items"]


async def retire_asset(office_client, asset):
    return await office_client.patch(f"/assets/{asset['id']}", json={"status": "retired"})


async def create_preset(driver_client, truck, **overrides):
    body = {"name": "My usual", "truckId": truck["id"]} | overrides
    return (await driver_client.post("/presets", json=body)).raise_for_status().json()


async def mark_out_of_service(office_client, asset):
    """Have the effect of a defect report that says the asset is not safe to operate."""
    state = office_client.app.state
    async with state.session_factory.begin() as session:
        row = await session.get_one(Asset, UUID(asset["id"]))
        await put_out_of_service(session, row, "Service brakes", state.clock.now())
