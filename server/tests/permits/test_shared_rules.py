"""The boundary cases that the app's copies of these rules also run."""

from dataclasses import asdict
from datetime import date

from tests.support.fixtures import parametrize_shared_cases
from winchline.jobs.oversize import LEGAL_LIMITS, Dimensions, find_exceeded_limits, is_oversize
from winchline.jobs.rules import PermitStatus
from winchline.permits.coverage import (
    BlanketTerms,
    PermitTerms,
    Trip,
    compute_coverage,
    get_new_permit_terms,
)

VALUE_KEYS = ("lengthFt", "widthFt", "heightFt", "weightLb")
LIMIT_KEYS = ("maxLengthFt", "maxWidthFt", "maxHeightFt", "maxWeightLb")


def read_dimensions(values, keys=VALUE_KEYS):
    return Dimensions(*(values[key] for key in keys)) if values else Dimensions()


def read_blanket(blanket):
    if blanket is None:
        return None
    expires_on = blanket["expiresOn"] and date.fromisoformat(blanket["expiresOn"])
    return BlanketTerms(blanket["isEnabled"], read_dimensions(blanket, LIMIT_KEYS), expires_on)


def read_permit(permit, blanket):
    if permit is None:
        return get_new_permit_terms(is_blanket_enabled=blanket is not None and blanket.is_enabled)
    status = PermitStatus(permit["status"])
    return PermitTerms(status, permit["blanket"], read_dimensions(permit, LIMIT_KEYS))


@parametrize_shared_cases("oversize.json")
def test_oversize(case):
    values = {name: read_dimensions(case[name]) for name in ("load", "measured")}

    exceeded_limits = find_exceeded_limits(**values, limits=LEGAL_LIMITS)

    assert case["expected"] == {
        "isOversize": is_oversize(is_flagged=case["isFlagged"], **values),
        "exceededLimits": [asdict(limit) for limit in exceeded_limits],
    }


@parametrize_shared_cases("permitCoverage.json")
def test_permit_coverage(case):
    scheduled_date = date.fromisoformat(case["scheduledDate"])
    trip = Trip(read_dimensions(case["load"]), read_dimensions(case["measured"]), scheduled_date)
    blanket = read_blanket(case["blanket"])

    result = compute_coverage(trip, read_permit(case["permit"], blanket), blanket)

    assert case["expected"] == {
        "coverage": result.coverage,
        "exceededLimits": [asdict(limit) for limit in result.exceeded_limits],
    }
