from tests.support.jobs import (
    create_accepted_job,
    create_assigned_job,
    create_job,
    get_job,
    post_job_action,
    reject_job,
)
from tests.support.waybills import create_signed_job


async def create_job_in_status(company, status, **overrides):
    """`status` is a job status, or "closed" for a job that was rejected and closed."""
    office = company.office
    match status:
        case "open":
            return await create_job(office, **overrides)
        case "assigned":
            job = await create_assigned_job(company, **overrides)
        case "in_progress" | "cancelled":
            job = await create_accepted_job(company, **overrides)
        case _:
            job = await create_signed_job(company, **overrides)
    match status:
        case "cancelled":
            await post_job_action(office, job, "cancel")
        case "approved":
            await post_job_action(office, job, "approve")
        case "rejected" | "closed":
            await reject_job(office, job, shouldCloseJob=status == "closed")
    return await get_job(office, job)
