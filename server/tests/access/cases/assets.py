from tests.access.case import DRIVER, MEMBERS, OFFICE, AccessCase, Call
from tests.support.assets import build_asset_body, create_preset, create_truck


def prepare_asset_call(path, **arguments):
    async def prepare_call(company):
        truck = await create_truck(company.office)
        return Call(path.format(id=truck["id"]), private_values=(truck["id"],), **arguments)

    return prepare_call


def prepare_preset_call(path):
    async def prepare_call(company):
        preset = await create_preset(company.driver, await create_truck(company.office))
        return Call(path.format(id=preset["id"]), private_values=(preset["id"],))

    return prepare_call


async def prepare_preset_creation(company):
    truck_id = (await create_truck(company.office))["id"]
    return Call("/presets", json={"name": "Winch", "truckId": truck_id}, private_values=(truck_id,))


def build_asset_case(allowed_callers, path, **arguments):
    return AccessCase(allowed_callers, prepare_asset_call(path, **arguments), names_record=True)


CASES = {
    "listAssets": AccessCase(MEMBERS, prepare_asset_call("/assets")),
    "createAsset": AccessCase(OFFICE, Call("/assets", json=build_asset_body())),
    "getAsset": build_asset_case(MEMBERS, "/assets/{id}"),
    "updateAsset": build_asset_case(OFFICE, "/assets/{id}", json={"axles": 4}),
    "repairAsset": build_asset_case(OFFICE, "/assets/{id}/repair"),
    "releaseAsset": build_asset_case(OFFICE, "/assets/{id}/release"),
    "listAssetAssignments": build_asset_case(OFFICE, "/assets/{id}/assignments"),
    "listPresets": AccessCase(DRIVER, prepare_preset_call("/presets")),
    "createPreset": AccessCase(DRIVER, prepare_preset_creation),
    "deletePreset": AccessCase(
        DRIVER, prepare_preset_call("/presets/{id}"), names_record=True, is_private_to_driver=True
    ),
}
