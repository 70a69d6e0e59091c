from tests.support.jobs import create_assigned_job
from tests.support.media import make_pdf

STATUS_ORDER = ["pending", "submitted", "approved", "issued", "delivered"]


async def create_permit(company, **job_overrides):
    """Return the TX permit of a new 10 ft wide job that is assigned to company.driver."""
    job = await create_assigned_job(company, **({"loadWidthFt": 10} | job_overrides))
    return job["permits"][0]


async def get_permit(client, permit):
    return (await client.get(f"/permits/{permit['id']}")).raise_for_status().json()


async def patch_permit(office_client, permit, **body):
    return await office_client.patch(f"/permits/{permit['id']}", json=body)


async def advance_permit(office_client, permit, status):
    """Move a pending permit through each status up to the given one."""
    for next_status in STATUS_ORDER[1 : STATUS_ORDER.index(status) + 1]:
        (await patch_permit(office_client, permit, status=next_status)).raise_for_status()
    return await get_permit(office_client, permit)


async def enable_blankets(admin_client, **tx_limits):
    limits = {"maxLengthFt": 110, "maxWidthFt": 12, "maxHeightFt": 14, "maxWeightLb": 120_000}
    body = {"blanketTX": True, "blanketNM": True, "blanketTXLimits": limits | tx_limits}
    (await admin_client.patch("/company", json=body)).raise_for_status()


def build_pdf_files(content=None):
    return {"file": ("permit.pdf", make_pdf() if content is None else content, "application/pdf")}


async def upload_permit_pdf(office_client, permit, content=None):
    return await office_client.put(f"/permits/{permit['id']}/pdf", files=build_pdf_files(content))


async def upload_blanket_pdf(admin_client, content=None):
    return await admin_client.put("/company/blanket-permits/TX/pdf", files=build_pdf_files(content))


def get_job_reference(permit):
    return {"id": permit["jobId"]}
