"""The coverage rule. The app has the same rule, and both run test/fixtures/permitCoverage.json."""

from datetime import date
from enum import StrEnum
from typing import NamedTuple

from winchline.jobs.oversize import Dimensions, ExceededLimit, find_exceeded_limits
from winchline.jobs.rules import PermitStatus


class Coverage(StrEnum):
    COVERED = "covered"
    NOT_ISSUED = "not_issued"
    BLANKET_DISABLED = "blanket_disabled"
    EXPIRED = "expired"
    LIMIT_EXCEEDED = "limit_exceeded"


class CoverageResult(NamedTuple):
    coverage: Coverage
    exceeded_limits: tuple[ExceededLimit, ...] = ()


class Trip(NamedTuple):
    """What a permit has to cover. scheduled_date is in the company's time zone."""

    load: Dimensions
    measured: Dimensions
    scheduled_date: date


class BlanketTerms(NamedTuple):
    is_enabled: bool
    limits: Dimensions
    expires_on: date | None


class PermitTerms(NamedTuple):
    status: PermitStatus
    is_blanket: bool
    printed_limits: Dimensions = Dimensions()


def get_new_permit_terms(*, is_blanket_enabled: bool) -> PermitTerms:
    status = PermitStatus.ISSUED if is_blanket_enabled else PermitStatus.PENDING
    return PermitTerms(status, is_blanket=is_blanket_enabled)


def _compare_with_limits(trip: Trip, limits: Dimensions) -> CoverageResult:
    exceeded_limits = find_exceeded_limits(load=trip.load, measured=trip.measured, limits=limits)
    coverage = Coverage.LIMIT_EXCEEDED if exceeded_limits else Coverage.COVERED
    return CoverageResult(coverage, tuple(exceeded_limits))


def compute_blanket_coverage(trip: Trip, blanket: BlanketTerms | None) -> CoverageResult:
    if blanket is None or not blanket.is_enabled:
        return CoverageResult(Coverage.BLANKET_DISABLED)
    if blanket.expires_on is not None and trip.scheduled_date > blanket.expires_on:
        return CoverageResult(Coverage.EXPIRED)
    return _compare_with_limits(trip, blanket.limits)


def compute_coverage(
    trip: Trip, permit: PermitTerms, blanket: BlanketTerms | None
) -> CoverageResult:
    """`blanket` is the company's blanket permit for the permit's state, if that state has one."""
    if permit.status not in (PermitStatus.ISSUED, PermitStatus.DELIVERED):
        return CoverageResult(Coverage.NOT_ISSUED)
    if permit.is_blanket:
        return compute_blanket_coverage(trip, blanket)
    return _compare_with_limits(trip, permit.printed_limits)
