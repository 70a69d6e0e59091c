from uuid import uuid4

from tests.support.jobs import create_accepted_job, get_job
from tests.support.media import build_multipart_body, make_photos

CAPTURED_AT = "2027-01-12T14:55:00Z"
SIGNED_AT = "2027-01-12T14:58:00Z"


class WaybillUpload:
    """One waybill on a phone, which can be posted any number of times."""

    def __init__(self, job, photo_count=1):
        self.client_id = str(uuid4())
        self.job = job
        self.photos = make_photos(photo_count)
        self.photo_ids = list(self.photos)

    def build_body(self, sent_ids=None, **overrides):
        fields = {
            "clientId": self.client_id,
            "jobId": self.job["id"],
            "capturedAt": CAPTURED_AT,
            "photoIds": self.photo_ids,
        }
        return build_multipart_body(fields | overrides, self.photos, sent_ids)

    async def post(self, driver_client, sent_ids=None, **overrides):
        """Send the files of sent_ids, or all of them."""
        return await driver_client.post("/waybills", files=self.build_body(sent_ids, **overrides))


async def upload_waybill(driver_client, job, photo_count=1):
    return (await WaybillUpload(job, photo_count).post(driver_client)).raise_for_status().json()


def build_signature_body(waybill, **overrides):
    return {
        "clientId": str(uuid4()),
        "waybillClientId": waybill["clientId"],
        "signerName": "R. Dunlap",
        "signedAt": SIGNED_AT,
        "padWidth": 320,
        "padHeight": 200,
        "strokes": [[{"x": x, "y": y + x % 30} for x in range(20, 220, 10)] for y in (60, 100)],
    } | overrides


async def sign_waybill(driver_client, waybill, **overrides):
    return await driver_client.post("/signatures", json=build_signature_body(waybill, **overrides))


async def submit_signed_waybill(driver_client, job_id, photo_count=1, **overrides):
    waybill = await upload_waybill(driver_client, {"id": job_id}, photo_count)
    return (await sign_waybill(driver_client, waybill, **overrides)).raise_for_status().json()


async def create_signed_job(company, **overrides):
    """Return a job of company.driver that awaits approval, as the office sees it."""
    job = await create_accepted_job(company, **overrides)
    await submit_signed_waybill(company.driver, job["id"])
    return await get_job(company.office, job)
