"""The content of a job's printed ticket, in the customer's words."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from winchline.accounts.models import Company
from winchline.assets.measurements import format_dimension, format_weight
from winchline.dispatch.schemas import JobDetail
from winchline.jobs.rules import JobStatus, RouteState
from winchline.permits.coverage import Coverage
from winchline.permits.schemas import PermitResponse

_STATE_NAMES = {
    RouteState.TX: "Texas",
    RouteState.NM: "New Mexico",
    RouteState.OTHER: "Other state",
}


@dataclass(frozen=True)
class ProofOfDelivery:
    signer_name: str
    signed_at: str
    signature_key: str
    photo_keys: list[str]


@dataclass(frozen=True)
class Ticket:
    company_name: str
    number: str
    status: str
    rate: str
    sections: dict[str, dict[str, str | None]]
    """Values by label, by section title. An empty value is not printed."""
    proof_of_delivery: ProofOfDelivery | None


def _format_date(local_time: datetime) -> str:
    return f"{local_time:%b} {local_time.day}, {local_time.year}"


def _format_time(instant: datetime | None, time_zone: ZoneInfo) -> str:
    if instant is None:
        return ""
    local_time = instant.astimezone(time_zone)
    return f"{_format_date(local_time)}, {local_time.hour % 12 or 12}:{local_time:%M %p %Z}"


def _format_size(length_ft: float | None, width_ft: float | None, height_ft: float | None) -> str:
    dimensions = {"long": length_ft, "wide": width_ft, "high": height_ft}
    return " × ".join(
        f"{format_dimension(feet)} {adjective}" for adjective, feet in dimensions.items() if feet
    )


def _format_permit(permit: PermitResponse) -> str:
    kind = "blanket" if permit.blanket else "single-trip"
    description = f"{_STATE_NAMES[permit.state]} {kind} permit, {permit.status}"
    if permit.coverage in (Coverage.LIMIT_EXCEEDED, Coverage.EXPIRED):
        return f"{description} (does not cover this load)"
    return description


def _format_status(job: JobDetail, time_zone: ZoneInfo) -> str:
    if job.status is JobStatus.APPROVED and job.closed_at is not None:
        return f"Approved {_format_date(job.closed_at.astimezone(time_zone))}"
    return f"Not approved: {job.status.replace('_', ' ')}"


def _find_proof_of_delivery(job: JobDetail, time_zone: ZoneInfo) -> ProofOfDelivery | None:
    """Use the newest signed waybill: the office returned the earlier ones as wrong."""
    for waybill in reversed(job.waybills):
        if waybill.signer_name and waybill.signature_key:
            return ProofOfDelivery(
                signer_name=waybill.signer_name,
                signed_at=_format_time(waybill.signed_at, time_zone),
                signature_key=waybill.signature_key,
                photo_keys=waybill.photo_keys,
            )
    return None


def build_ticket(job: JobDetail, company: Company) -> Ticket:
    time_zone = ZoneInfo(company.time_zone)
    return Ticket(
        company_name=company.name,
        number=str(job.ticket_number),
        status=_format_status(job, time_zone),
        rate=f"${job.rate:,.2f}",
        sections={
            "Bill to": {"Customer": job.customer, "AFE / PO": job.po_number},
            "Route": {
                "Pickup": job.pickup,
                "Drop-off": job.dropoff,
                "States": ", ".join(_STATE_NAMES[state] for state in job.route_states),
                "Scheduled": _format_time(job.scheduled_at, time_zone),
                "Accepted": _format_time(job.accepted_at, time_zone),
            },
            "Load": {
                "Description": job.load_desc,
                "Size": _format_size(job.load_length_ft, job.load_width_ft, job.load_height_ft),
                "Weight": format_weight(job.load_weight_lb),
                "Permits": "\n".join(_format_permit(permit) for permit in job.permits),
            },
            "Hauled by": {
                "Driver": job.driver_name,
                "Truck": job.truck_unit_number,
                "Trailer": job.trailer_unit_number,
                "Measured": _format_size(
                    job.measured_length_ft, job.measured_width_ft, job.measured_height_ft
                ),
                "Gross weight": format_weight(job.measured_weight_lb)
                if job.measured_weight_lb
                else None,
                "Axles": str(job.measured_axles) if job.measured_axles else None,
            },
        },
        proof_of_delivery=_find_proof_of_delivery(job, time_zone),
    )
