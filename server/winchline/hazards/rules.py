from datetime import timedelta
from enum import StrEnum


class HazardKind(StrEnum):
    HAZARD = "hazard"
    CLOSURE = "closure"
    ACCIDENT = "accident"


MILLISECOND = timedelta(milliseconds=1)

HAZARD_LIFETIMES = {
    HazardKind.HAZARD: timedelta(hours=4),
    HazardKind.CLOSURE: timedelta(hours=12),
    HazardKind.ACCIDENT: timedelta(hours=2),
}

HAZARD_LABELS = {
    HazardKind.HAZARD: "Hazard",
    HazardKind.CLOSURE: "Road closure",
    HazardKind.ACCIDENT: "Accident",
}

# Any real age is accepted, so that a long-queued alert leaves the queue. This bounds the dates.
MAX_HAZARD_AGE_MS = timedelta(days=3650) // MILLISECOND

CLIENT_RULES: dict[str, object] = {
    "MAX_HAZARD_AGE_MS": MAX_HAZARD_AGE_MS,
    "HAZARD_LIFETIMES_MS": {
        kind: lifetime // MILLISECOND for kind, lifetime in HAZARD_LIFETIMES.items()
    },
}
