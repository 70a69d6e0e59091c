// Generated from the server's rules by `npm run generate:api`. Do not edit.

export const MIN_PASSWORD_LENGTH = 8;

export const MAX_PASSWORD_LENGTH = 128;

export const PHONE_PATTERN = "^\\+?[ ().-]*(?:[0-9][ ().-]*){7,15}$";

export const MAX_PHONE_LENGTH = 30;

export const COMPANY_CODE_LENGTH = 6;

export const RESET_CODE_LENGTH = 6;

export const RESET_CODE_LIFETIME_MINUTES = 15;

export const MAX_BLANKET_DIMENSION_FT = 500;

export const MAX_BLANKET_WEIGHT_LB = 2000000;

export const MAX_LENGTH_FT = 300;

export const MAX_WIDTH_FT = 50;

export const MAX_HEIGHT_FT = 50;

export const MAX_WEIGHT_LB = 2000000;

export const MAX_ASSET_AXLES = 20;

export const MAX_COMBINED_AXLES = 40;

export const MAX_IMPORT_BYTES = 5242880;

export const MAX_IMPORT_ROW_COUNT = 5000;

export const HEARTBEAT_INTERVAL_SECONDS = 25;

export const MAX_NAME_LENGTH = 200;

export const MAX_TEXT_LENGTH = 4000;

export const MAX_PAGE_SIZE = 200;

export const MAX_HAZARD_AGE_MS = 315360000000;

export const HAZARD_LIFETIMES_MS = {
  "hazard": 14400000,
  "closure": 43200000,
  "accident": 7200000
} as const;

export const LEGAL_LIMITS = {
  "lengthFt": 65,
  "widthFt": 8.5,
  "heightFt": 14,
  "weightLb": 80000
} as const;

export const DIMENSION_TOLERANCE = 1e-06;

export const MAX_RIG_MOVE_JOB_COUNT = 100;

export const MAX_RANGE_DAY_COUNT = 3660;

export const MAX_PDF_BYTES = 26214400;

export const PERMIT_STATUS_ORDER = [
  "pending",
  "submitted",
  "approved",
  "issued",
  "delivered"
] as const;

export const SOCKET_CLOSE_CODES = {
  "TRY_AGAIN": 1013,
  "INVALID_MESSAGE": 4400,
  "UNAUTHORIZED": 4401,
  "DEACTIVATED": 4403,
  "TIMEOUT": 4408
} as const;

export const MAX_SAFETY_PHOTO_COUNT = 10;

export const MAX_COUNT_ANSWER = 99;

export const SAFETY_CATEGORY_LABELS = {
  "incident": "Incident",
  "near_miss": "Near miss",
  "defect": "Vehicle inspection defect"
} as const;

export const SAFETY_CATALOG_VERSION = 1;

export const SAFETY_QUESTIONS = {
  "incident": [
    {
      "id": "incident_type",
      "type": "choice",
      "label": "What kind of incident?",
      "options": {
        "crash": "Crash",
        "injury": "Injury",
        "spill": "Spill",
        "load_or_rigging": "Load or rigging",
        "fire_or_h2s": "Fire or H2S",
        "other": "Something else"
      },
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "location_type",
      "type": "choice",
      "label": "Where did it happen?",
      "options": {
        "public_road": "Public road",
        "lease_road": "Lease road",
        "well_site": "Well site",
        "yard": "Yard"
      },
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "occurred_at",
      "type": "datetime",
      "label": "When did it happen?",
      "options": {},
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "has_injuries",
      "type": "boolean",
      "label": "Was anyone hurt?",
      "options": {},
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "injury_count",
      "type": "count",
      "label": "How many people were hurt?",
      "options": {},
      "isOptional": false,
      "shownWhen": {
        "questionId": "has_injuries",
        "answer": true
      }
    },
    {
      "id": "injury_severity",
      "type": "choice",
      "label": "How bad is the worst injury?",
      "options": {
        "first_aid": "First aid only",
        "treated_off_site": "Treated off site",
        "hospitalized": "Hospitalized",
        "fatal": "Fatal",
        "unknown": "Not known yet"
      },
      "isOptional": false,
      "shownWhen": {
        "questionId": "has_injuries",
        "answer": true
      }
    },
    {
      "id": "nearest_town",
      "type": "short_text",
      "label": "Nearest town",
      "options": {},
      "isOptional": false,
      "shownWhen": {
        "questionId": "incident_type",
        "answer": "crash"
      }
    },
    {
      "id": "was_vehicle_towed",
      "type": "boolean",
      "label": "Was any vehicle towed away?",
      "options": {},
      "isOptional": false,
      "shownWhen": {
        "questionId": "incident_type",
        "answer": "crash"
      }
    },
    {
      "id": "was_driver_cited",
      "type": "boolean",
      "label": "Did you get a citation?",
      "options": {},
      "isOptional": false,
      "shownWhen": {
        "questionId": "incident_type",
        "answer": "crash"
      }
    },
    {
      "id": "spill_material",
      "type": "short_text",
      "label": "What spilled?",
      "options": {},
      "isOptional": false,
      "shownWhen": {
        "questionId": "incident_type",
        "answer": "spill"
      }
    },
    {
      "id": "description",
      "type": "text",
      "label": "What happened?",
      "options": {},
      "isOptional": false,
      "shownWhen": null
    }
  ],
  "near_miss": [
    {
      "id": "near_miss_type",
      "type": "choice",
      "label": "What kind of close call?",
      "options": {
        "traffic": "Traffic",
        "overhead_line": "Overhead line",
        "load_shift": "Load shift",
        "winch_or_rigging": "Winch or rigging",
        "backing": "Backing",
        "slip_or_fall": "Slip or fall",
        "gas": "Gas or H2S",
        "other": "Something else"
      },
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "potential_severity",
      "type": "choice",
      "label": "How bad could it have been?",
      "options": {
        "minor": "Minor",
        "serious": "Serious",
        "fatal": "Fatal"
      },
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "is_hazard_present",
      "type": "boolean",
      "label": "Is the danger still there?",
      "options": {},
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "hazard_location",
      "type": "short_text",
      "label": "Where is it?",
      "options": {},
      "isOptional": false,
      "shownWhen": {
        "questionId": "is_hazard_present",
        "answer": true
      }
    },
    {
      "id": "description",
      "type": "text",
      "label": "What happened?",
      "options": {},
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "prevention_suggestion",
      "type": "text",
      "label": "What would prevent it?",
      "options": {},
      "isOptional": true,
      "shownWhen": null
    }
  ],
  "defect": [
    {
      "id": "asset_id",
      "type": "asset",
      "label": "Which unit?",
      "options": {},
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "defective_parts",
      "type": "multiple_choice",
      "label": "Which parts are defective?",
      "options": {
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
        "other": "Another part"
      },
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "is_safe_to_operate",
      "type": "boolean",
      "label": "Is the unit safe to operate?",
      "options": {},
      "isOptional": false,
      "shownWhen": null
    },
    {
      "id": "needs_roadside_assistance",
      "type": "boolean",
      "label": "Do you need roadside help?",
      "options": {},
      "isOptional": false,
      "shownWhen": {
        "questionId": "is_safe_to_operate",
        "answer": false
      }
    },
    {
      "id": "description",
      "type": "text",
      "label": "What did you find?",
      "options": {},
      "isOptional": false,
      "shownWhen": null
    }
  ]
} as const;

export const MAX_WAYBILL_PHOTO_COUNT = 200;

export const WAYBILL_PHOTO_SOFT_CAP = 20;

export const MIN_SIGNATURE_STROKE_COUNT = 2;

export const MIN_SIGNATURE_POINT_COUNT = 30;

export const MIN_SIGNATURE_WIDTH_RATIO = 0.25;

export const MAX_SIGNATURE_POINT_COUNT = 10000;
