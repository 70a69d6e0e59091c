from tests.access.case import DRIVER, MEMBERS, OFFICE, AccessCase, Call
from tests.support.assets import create_truck
from tests.support.jobs import build_accept_body, build_job_body, create_assigned_job
from tests.support.waybills import create_signed_job


def build_job_case(allowed_callers, path, create_job=create_assigned_job, **arguments):
    async def prepare_call(company):
        job = await create_job(company)
        private_values = (job["id"], job["customer"])
        return Call(path.format(id=job["id"]), private_values=private_values, **arguments)

    names_record = "{id}" in path
    return AccessCase(
        allowed_callers,
        prepare_call,
        names_record=names_record,
        is_private_to_driver=names_record and "driver" in allowed_callers,
    )


async def prepare_accept(company):
    job = await create_assigned_job(company)
    body = build_accept_body(await create_truck(company.office))
    return Call(f"/jobs/{job['id']}/accept", json=body)


CASES = {
    "getBoard": build_job_case(OFFICE, "/board"),
    "getJobSuggestions": build_job_case(OFFICE, "/job-suggestions"),
    "listJobs": build_job_case(MEMBERS, "/jobs"),
    "createJob": AccessCase(OFFICE, Call("/jobs", json=build_job_body())),
    "getJob": build_job_case(MEMBERS, "/jobs/{id}"),
    "updateJob": build_job_case(OFFICE, "/jobs/{id}", json={"notes": "Gate code 4410"}),
    "assignJob": build_job_case(OFFICE, "/jobs/{id}/assign", json={"driverId": None}),
    "viewJob": build_job_case(DRIVER, "/jobs/{id}/view"),
    "declineJob": build_job_case(DRIVER, "/jobs/{id}/decline", json={"reason": "Out of hours"}),
    "acceptJob": AccessCase(DRIVER, prepare_accept, names_record=True, is_private_to_driver=True),
    "approveJob": build_job_case(OFFICE, "/jobs/{id}/approve", create_signed_job),
    "rejectJob": build_job_case(
        OFFICE, "/jobs/{id}/reject", create_signed_job, json={"reason": "Blurry"}
    ),
    "cancelJob": build_job_case(OFFICE, "/jobs/{id}/cancel"),
}
