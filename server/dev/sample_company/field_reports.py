"""What the sample drivers have sent from the road: positions, hazards and safety reports."""

import json
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.sample_company.catalog import CARRASCO, MUNOZ, SUTTON, VEGA, WHITAKER, Crew
from dev.sample_company.context import SampleContext
from dev.sample_company.drawings import scenes
from winchline.core.images import create_thumbnail
from winchline.core.photos import PhotoFile
from winchline.hazards.rules import HazardKind
from winchline.hazards.schemas import HazardRequest
from winchline.hazards.service import create_hazard
from winchline.safety.questions import Answer, SafetyCategory
from winchline.safety.schemas import SafetyReportFields
from winchline.safety.service import review_report, upload_report
from winchline.tracking.schemas import PositionRequest
from winchline.tracking.service import update_position

# Driver, latitude, longitude and age in minutes.
POSITIONS = (
    (VEGA, 31.7815, -103.346, 1),
    (CARRASCO, 31.846, -103.118, 2),
    (SUTTON, 32.163, -103.402, 14),
    (MUNOZ, 32.142, -102.116, 3),
)

# Driver, age in minutes and alert.
HAZARDS = (
    (
        CARRASCO,
        52,
        HazardRequest(
            kind=HazardKind.HAZARD, lat=31.806, lng=-103.317, note="Pipe in the right lane"
        ),
    ),
    (
        WHITAKER,
        48,
        HazardRequest(kind=HazardKind.CLOSURE, lat=31.85, lng=-103.28, note="CR 300 washed out"),
    ),
    (
        SUTTON,
        17,
        HazardRequest(
            kind=HazardKind.ACCIDENT,
            lat=32.139,
            lng=-103.322,
            note="Sand truck rolled over on NM 128",
        ),
    ),
)

# A JPEG with the latitude and longitude of its capture.
Photo = tuple[bytes, float | None, float | None]


async def add_positions_and_hazards(context: SampleContext) -> None:
    for crew, lat, lng, age_minutes in POSITIONS:
        await update_position(
            context.session,
            context.members[crew.driver_name],
            PositionRequest(lat=lat, lng=lng),
            now=context.now - timedelta(minutes=age_minutes),
        )
    for crew, age_minutes, request in HAZARDS:
        posted_at = context.now - timedelta(minutes=age_minutes)
        await create_hazard(
            context.session, context.members[crew.driver_name], request, now=posted_at
        )


async def _file_report(
    context: SampleContext,
    crew: Crew,
    category: SafetyCategory,
    submitted_at: datetime,
    photos: Sequence[Photo],
    **answers: Answer,
) -> UUID:
    files, metadata = {}, []
    for content, lat, lng in photos:
        photo_id = uuid4()
        files[photo_id] = PhotoFile(content, await create_thumbnail(content))
        metadata.append({"id": photo_id, "lat": lat, "lng": lng, "takenAt": submitted_at})
    fields = SafetyReportFields.model_validate(
        {
            "client_id": uuid4(),
            "category": category,
            "submitted_at": submitted_at,
            "answers": json.dumps(answers),
            "photo_metadata": json.dumps(metadata, default=str),
        }
    )
    driver = context.members[crew.driver_name]
    report = await upload_report(
        context.session, context.storage, driver, fields, files, now=submitted_at
    )
    return report.id


async def add_reviewed_reports(context: SampleContext) -> None:
    defect_id = await _file_report(
        context,
        VEGA,
        SafetyCategory.DEFECT,
        context.get_local_time(days=-23, hour=6),
        [],
        asset_id=str(context.assets[VEGA.trailer].id),
        defective_parts=["lights"],
        is_safe_to_operate=True,
        description="Left rear marker light is out.",
    )
    spill_id = await _file_report(
        context,
        CARRASCO,
        SafetyCategory.INCIDENT,
        context.get_local_time(days=-12, hour=11),
        [],
        incident_type="spill",
        location_type="well_site",
        occurred_at=context.get_local_time(days=-12, hour=10).isoformat(),
        has_injuries=False,
        spill_material="Hydraulic oil, about 2 gallons",
        description="A winch hose split while I was tailboarding a skid. Contained it with pads.",
    )
    for report_id, days in ((defect_id, -23), (spill_id, -12)):
        reviewed_at = context.get_local_time(days=days, hour=15)
        await review_report(context.session, context.dispatcher, report_id, now=reviewed_at)


async def add_unreviewed_reports(context: SampleContext) -> None:
    await _file_report(
        context,
        VEGA,
        SafetyCategory.NEAR_MISS,
        context.get_relative_time(hours=-27.6),
        [(scenes.draw_low_power_line(), 32.3051, -101.9744)],
        near_miss_type="overhead_line",
        potential_severity="fatal",
        is_hazard_present=True,
        hazard_location="Tarzan 21H lease road, past the tank battery",
        description="A power line sags across the lease road. I cleared it by about a foot.",
        prevention_suggestion="Ask the operator to raise it, and use the north gate until then.",
    )
    await _file_report(
        context,
        SUTTON,
        SafetyCategory.DEFECT,
        context.get_relative_time(hours=-3.3),
        [(scenes.draw_leaking_wheel(), 31.8457, -102.3676)],
        asset_id=str(context.assets["L-08"].id),
        defective_parts=["service_brakes", "wheels"],
        is_safe_to_operate=False,
        needs_roadside_assistance=False,
        description="The wheel seal on the left front axle is blown and the shoes are soaked.",
    )
    await _file_report(
        context,
        WHITAKER,
        SafetyCategory.INCIDENT,
        context.get_relative_time(hours=-1.4),
        [
            (scenes.draw_damaged_guardrail(), 31.5846, -103.6602),
            (scenes.draw_leaking_wheel(), None, None),
        ],
        incident_type="crash",
        location_type="public_road",
        occurred_at=context.get_relative_time(hours=-2).isoformat(),
        has_injuries=False,
        nearest_town="Pecos",
        was_vehicle_towed=True,
        was_driver_cited=True,
        description="A pickup stopped short on US 285. I clipped its bumper and the guardrail.",
    )
