"""The follow-up questions of each category, in the drivers' words.

A report can wait on a phone for days, so a published version is never changed beyond its
wording. To add, remove or constrain a question, add a version to CATALOGS.
"""

from winchline.safety.questions import (
    SafetyCategory,
    SafetyCondition,
    SafetyQuestion,
    SafetyQuestionType,
)

_IS_CRASH = SafetyCondition(question_id="incident_type", answer="crash")
_HAS_INJURIES = SafetyCondition(question_id="has_injuries", answer=True)

_INCIDENT_QUESTIONS = (
    SafetyQuestion(
        id="incident_type",
        type=SafetyQuestionType.CHOICE,
        label="What kind of incident?",
        options={
            "crash": "Crash",
            "injury": "Injury",
            "spill": "Spill",
            "load_or_rigging": "Load or rigging",
            "fire_or_h2s": "Fire or H2S",
            "other": "Something else",
        },
    ),
    SafetyQuestion(
        id="location_type",
        type=SafetyQuestionType.CHOICE,
        label="Where did it happen?",
        options={
            "public_road": "Public road",
            "lease_road": "Lease road",
            "well_site": "Well site",
            "yard": "Yard",
        },
    ),
    SafetyQuestion(id="occurred_at", type=SafetyQuestionType.DATETIME, label="When did it happen?"),
    SafetyQuestion(id="has_injuries", type=SafetyQuestionType.BOOLEAN, label="Was anyone hurt?"),
    SafetyQuestion(
        id="injury_count",
        type=SafetyQuestionType.COUNT,
        label="How many people were hurt?",
        shown_when=_HAS_INJURIES,
    ),
    SafetyQuestion(
        id="injury_severity",
        type=SafetyQuestionType.CHOICE,
        label="How bad is the worst injury?",
        options={
            "first_aid": "First aid only",
            "treated_off_site": "Treated off site",
            "hospitalized": "Hospitalized",
            "fatal": "Fatal",
            "unknown": "Not known yet",
        },
        shown_when=_HAS_INJURIES,
    ),
    SafetyQuestion(
        id="nearest_town",
        type=SafetyQuestionType.SHORT_TEXT,
        label="Nearest town",
        shown_when=_IS_CRASH,
    ),
    SafetyQuestion(
        id="was_vehicle_towed",
        type=SafetyQuestionType.BOOLEAN,
        label="Was any vehicle towed away?",
        shown_when=_IS_CRASH,
    ),
    SafetyQuestion(
        id="was_driver_cited",
        type=SafetyQuestionType.BOOLEAN,
        label="Did you get a citation?",
        shown_when=_IS_CRASH,
    ),
    SafetyQuestion(
        id="spill_material",
        type=SafetyQuestionType.SHORT_TEXT,
        label="What spilled?",
        shown_when=SafetyCondition(question_id="incident_type", answer="spill"),
    ),
    SafetyQuestion(id="description", type=SafetyQuestionType.TEXT, label="What happened?"),
)

_NEAR_MISS_QUESTIONS = (
    SafetyQuestion(
        id="near_miss_type",
        type=SafetyQuestionType.CHOICE,
        label="What kind of close call?",
        options={
            "traffic": "Traffic",
            "overhead_line": "Overhead line",
            "load_shift": "Load shift",
            "winch_or_rigging": "Winch or rigging",
            "backing": "Backing",
            "slip_or_fall": "Slip or fall",
            "gas": "Gas or H2S",
            "other": "Something else",
        },
    ),
    SafetyQuestion(
        id="potential_severity",
        type=SafetyQuestionType.CHOICE,
        label="How bad could it have been?",
        options={"minor": "Minor", "serious": "Serious", "fatal": "Fatal"},
    ),
    SafetyQuestion(
        id="is_hazard_present", type=SafetyQuestionType.BOOLEAN, label="Is the danger still there?"
    ),
    SafetyQuestion(
        id="hazard_location",
        type=SafetyQuestionType.SHORT_TEXT,
        label="Where is it?",
        shown_when=SafetyCondition(question_id="is_hazard_present", answer=True),
    ),
    SafetyQuestion(id="description", type=SafetyQuestionType.TEXT, label="What happened?"),
    SafetyQuestion(
        id="prevention_suggestion",
        type=SafetyQuestionType.TEXT,
        label="What would prevent it?",
        is_optional=True,
    ),
)

_DEFECT_QUESTIONS = (
    SafetyQuestion(id="asset_id", type=SafetyQuestionType.ASSET, label="Which unit?"),
    SafetyQuestion(
        id="defective_parts",
        type=SafetyQuestionType.MULTIPLE_CHOICE,
        label="Which parts are defective?",
        # The parts up to emergency_equipment are those of 49 CFR 396.11.
        options={
            "service_brakes": "Service brakes",
            "parking_brake": "Parking brake",
            "steering": "Steering",
            "lights": "Lights",
            "tires": "Tires",
            "horn": "Horn",
            "wipers": "Wipers",
            "mirrors": "Mirrors",
            "coupling": "Coupling",
            "wheels": "Wheels or rims",
            "emergency_equipment": "Emergency equipment",
            "winch": "Winch",
            "chains": "Chains or binders",
            "other": "Another part",
        },
    ),
    SafetyQuestion(
        id="is_safe_to_operate",
        type=SafetyQuestionType.BOOLEAN,
        label="Is the unit safe to operate?",
    ),
    SafetyQuestion(
        id="needs_roadside_assistance",
        type=SafetyQuestionType.BOOLEAN,
        label="Do you need roadside help?",
        shown_when=SafetyCondition(question_id="is_safe_to_operate", answer=False),
    ),
    SafetyQuestion(id="description", type=SafetyQuestionType.TEXT, label="What did you find?"),
)

CATALOGS: dict[int, dict[SafetyCategory, tuple[SafetyQuestion, ...]]] = {
    1: {
        SafetyCategory.INCIDENT: _INCIDENT_QUESTIONS,
        SafetyCategory.NEAR_MISS: _NEAR_MISS_QUESTIONS,
        SafetyCategory.DEFECT: _DEFECT_QUESTIONS,
    },
}

CURRENT_CATALOG_VERSION = max(CATALOGS)
