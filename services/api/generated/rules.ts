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
