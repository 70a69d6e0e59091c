from tests.access.case import DRIVER, OFFICE, AccessCase, Call
from tests.support.jobs import create_accepted_job


async def prepare_position(company):
    await create_accepted_job(company)
    return Call("/me/position", json={"lat": 31.78, "lng": -103.35})


CASES = {
    "updatePosition": AccessCase(DRIVER, prepare_position),
    "listDrivers": AccessCase(OFFICE, Call("/drivers")),
}
