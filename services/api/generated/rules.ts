// Generated from the server's rules.py files by `npm run generate:api`. Do not edit.

export const MIN_PASSWORD_LENGTH = 8;

export const MAX_PASSWORD_LENGTH = 128;

export const PHONE_PATTERN = "^\\+?[ ().-]*(?:[0-9][ ().-]*){7,15}$";

export const MAX_PHONE_LENGTH = 30;

export const COMPANY_CODE_LENGTH = 6;

export const RESET_CODE_LENGTH = 6;

export const RESET_CODE_LIFETIME_MINUTES = 15;

export const MAX_BLANKET_DIMENSION_FT = 500;

export const MAX_BLANKET_WEIGHT_LB = 2000000;

export const MAX_NAME_LENGTH = 200;

export const MAX_TEXT_LENGTH = 4000;

export const MAX_PAGE_SIZE = 200;

export const HAZARD_LIFETIMES_MS = {
  "hazard": 14400000,
  "closure": 43200000,
  "accident": 7200000
} as const;

export const MAX_WAYBILL_PHOTO_COUNT = 200;

export const WAYBILL_PHOTO_SOFT_CAP = 20;

export const MIN_SIGNATURE_STROKE_COUNT = 2;

export const MIN_SIGNATURE_POINT_COUNT = 30;

export const MIN_SIGNATURE_WIDTH_RATIO = 0.25;

export const MAX_SIGNATURE_POINT_COUNT = 10000;
