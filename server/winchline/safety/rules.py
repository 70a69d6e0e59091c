from datetime import datetime, timedelta

from winchline.core.schemas import Schema
from winchline.safety.catalog import CATALOGS, CURRENT_CATALOG_VERSION
from winchline.safety.questions import Answers, SafetyCategory

MAX_SAFETY_PHOTO_COUNT = 10
MAX_COUNT_ANSWER = 99

LOCATION_UNAVAILABLE_NOTE = "location unavailable"

ALCOHOL_TEST_PERIOD = timedelta(hours=8)
DRUG_TEST_PERIOD = timedelta(hours=32)

CATEGORY_LABELS = {
    SafetyCategory.INCIDENT: "Incident",
    SafetyCategory.NEAR_MISS: "Near miss",
    SafetyCategory.DEFECT: "Vehicle inspection defect",
}

CLIENT_RULES: dict[str, object] = {
    "MAX_SAFETY_PHOTO_COUNT": MAX_SAFETY_PHOTO_COUNT,
    "MAX_COUNT_ANSWER": MAX_COUNT_ANSWER,
    "SAFETY_CATEGORY_LABELS": CATEGORY_LABELS,
    "SAFETY_CATALOG_VERSION": CURRENT_CATALOG_VERSION,
    "SAFETY_QUESTIONS": CATALOGS[CURRENT_CATALOG_VERSION],
}


class PostAccidentDeadlines(Schema):
    alcohol_test_due_at: datetime
    drug_test_due_at: datetime


def compute_post_accident_deadlines(answers: Answers) -> PostAccidentDeadlines | None:
    """Return the test deadlines of 49 CFR 382.303, or None if the answers call for no test."""
    if answers.get("incident_type") != "crash":
        return None
    severity = answers.get("injury_severity")
    was_treated_off_site = severity in ("treated_off_site", "hospitalized")
    is_test_required = severity == "fatal" or (
        answers["was_driver_cited"] and (was_treated_off_site or answers["was_vehicle_towed"])
    )
    if not is_test_required:
        return None
    occurred_at = datetime.fromisoformat(str(answers["occurred_at"]))
    return PostAccidentDeadlines(
        alcohol_test_due_at=occurred_at + ALCOHOL_TEST_PERIOD,
        drug_test_due_at=occurred_at + DRUG_TEST_PERIOD,
    )
