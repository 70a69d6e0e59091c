import json
from uuid import uuid4

from tests.support.media import build_multipart_body, make_photos

SUBMITTED_AT = "2027-01-12T15:00:00Z"

INCIDENT_ANSWERS = {
    "incident_type": "load_or_rigging",
    "location_type": "well_site",
    "occurred_at": "2027-01-12T14:30:00Z",
    "has_injuries": False,
    "description": "A chain parted.",
}


def build_defect_answers(asset, **overrides):
    return {
        "asset_id": asset["id"],
        "defective_parts": ["service_brakes"],
        "is_safe_to_operate": False,
        "needs_roadside_assistance": False,
        "description": "Air leak at the rear chamber.",
    } | overrides


class SafetyUpload:
    """One safety report on a phone, which can be posted any number of times."""

    def __init__(self, category="incident", answers=INCIDENT_ANSWERS, photo_count=0):
        self.client_id = str(uuid4())
        self.category = category
        self.answers = answers
        self.photos = make_photos(photo_count)
        self.photo_ids = list(self.photos)
        self.photo_metadata = [
            {"id": photo_id, "lat": 31.7, "lng": -103.6, "takenAt": SUBMITTED_AT}
            for photo_id in self.photos
        ]

    def build_body(self, sent_ids=None, **overrides):
        fields = {
            "clientId": self.client_id,
            "category": self.category,
            "submittedAt": SUBMITTED_AT,
            "answers": json.dumps(self.answers),
            "photoMetadata": json.dumps(self.photo_metadata),
        }
        return build_multipart_body(fields | overrides, self.photos, sent_ids)

    async def post(self, driver_client, sent_ids=None, **overrides):
        """Send the files of sent_ids, or all of them."""
        body = self.build_body(sent_ids, **overrides)
        return await driver_client.post("/safety-reports", files=body)


async def file_report(driver_client, category="incident", answers=INCIDENT_ANSWERS, photo_count=0):
    response = await SafetyUpload(category, answers, photo_count).post(driver_client)
    return response.raise_for_status().json()


async def list_reports(client, **params):
    return (await client.get("/safety-reports", params=params)).raise_for_status().json()["items"]
