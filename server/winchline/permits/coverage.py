"""The coverage rule, as SQL, so that the Board can group jobs by it without loading them.

The app has the same rule, and both run test/fixtures/permitCoverage.json.
"""

from enum import StrEnum

from sqlalchemy import ColumnElement, Date, and_, any_, case, cast, func, or_, select

from winchline.accounts.models import BlanketPermit, Company
from winchline.jobs.models import Job
from winchline.jobs.oversize import DIMENSION_TOLERANCE, get_dimensions
from winchline.jobs.rules import PermitStatus
from winchline.jobs.transitions import UNSIGNED_STATUSES
from winchline.jobs.viewers import NOW
from winchline.permits.models import Permit


class Coverage(StrEnum):
    COVERED = "covered"
    NOT_ISSUED = "not_issued"
    BLANKET_DISABLED = "blanket_disabled"
    EXPIRED = "expired"
    LIMIT_EXCEEDED = "limit_exceeded"


def _exceeds_limits(model: type[Permit | BlanketPermit]) -> ColumnElement[bool]:
    # GREATEST skips NULL, which is an unknown value or no limit.
    excesses = [
        func.greatest(load, measured) - limit
        for load, measured, limit in zip(
            get_dimensions(Job, "load"),
            get_dimensions(Job, "measured"),
            get_dimensions(model, "max"),
            strict=True,
        )
    ]
    return func.greatest(*excesses) > DIMENSION_TOLERANCE


_IS_ISSUED = or_(Permit.status == PermitStatus.ISSUED, Permit.status == PermitStatus.DELIVERED)

_IS_UNDELIVERED = or_(*(Job.status == status for status in UNSIGNED_STATUSES))
# An overdue load travels after its scheduled date, and a blanket permit can expire in between.
_TRIP_TIME = func.greatest(Job.scheduled_at, case((_IS_UNDELIVERED, NOW), else_=Job.accepted_at))

TRIP_DATE = cast(func.timezone(Company.time_zone, _TRIP_TIME), Date)
IS_REQUIRED = and_(Job.oversize, Permit.state == any_(Job.route_states))
IS_BLANKET_OF_STATE = and_(
    BlanketPermit.company_id == Permit.company_id, BlanketPermit.state == Permit.state
)
_ENABLED_BLANKET_COVERAGE = (
    select(
        case(
            (BlanketPermit.expires_on < TRIP_DATE, Coverage.EXPIRED.value),
            (_exceeds_limits(BlanketPermit), Coverage.LIMIT_EXCEEDED.value),
            else_=Coverage.COVERED.value,
        )
    )
    .join_from(BlanketPermit, Company)
    .where(IS_BLANKET_OF_STATE, BlanketPermit.is_enabled)
    .correlate(Permit, Job)
    .scalar_subquery()
)

# Both need Permit and its Job in the enclosing statement.
BLANKET_COVERAGE = func.coalesce(_ENABLED_BLANKET_COVERAGE, Coverage.BLANKET_DISABLED.value)
COVERAGE = case(
    (~_IS_ISSUED, Coverage.NOT_ISSUED.value),
    (Permit.blanket, BLANKET_COVERAGE),
    (_exceeds_limits(Permit), Coverage.LIMIT_EXCEEDED.value),
    else_=Coverage.COVERED.value,
)
