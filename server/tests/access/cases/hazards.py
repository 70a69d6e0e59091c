from tests.access.case import DRIVER, MEMBERS, AccessCase, Call
from tests.support.hazards import build_hazard_body, create_hazard


async def prepare_list(company):
    hazard = await create_hazard(company.driver)
    return Call("/hazards", private_values=(hazard["id"],))


async def prepare_repeated_post(company):
    hazard = await create_hazard(company.driver)
    body = build_hazard_body(clientId=hazard["clientId"])
    return Call("/hazards", json=body, private_values=(hazard["id"],))


async def prepare_change(company):
    hazard = await create_hazard(company.driver)
    return Call(f"/hazards/{hazard['id']}", json={"note": "Right lane"})


CASES = {
    "listHazards": AccessCase(MEMBERS, prepare_list),
    "createHazard": AccessCase(DRIVER, prepare_repeated_post),
    "updateHazard": AccessCase(
        DRIVER, prepare_change, names_record=True, is_private_to_driver=True
    ),
    "deleteHazard": AccessCase(
        MEMBERS, prepare_change, names_record=True, is_private_to_driver=True
    ),
}
