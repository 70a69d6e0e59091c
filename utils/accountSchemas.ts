import { string, type StringSchema } from 'yup';

import {
  COMPANY_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PHONE_LENGTH,
  MIN_PASSWORD_LENGTH,
  PHONE_PATTERN,
  RESET_CODE_LENGTH,
} from '../services/api/generated/rules';

const INVALID_PHONE_MESSAGE = 'Enter a phone number, such as (432) 555-0142.';

export function createNameSchema(requiredMessage: string): StringSchema<string> {
  return string()
    .trim()
    .required(requiredMessage)
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
}

/** Spaces, hyphens and the dashes that a phone keyboard turns them into are ignored. */
function createCodeSchema(length: number, message: string): StringSchema<string> {
  return string()
    .transform((text: string) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
    .required(message)
    .length(length, message);
}

export const personNameSchema = createNameSchema('Enter your name.');

export const companyNameSchema = createNameSchema('Enter the company’s name.');

export const emailSchema = string()
  .trim()
  .required('Enter your email.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'Enter an email, such as name@company.com.',
    excludeEmptyString: true,
  });

export const currentPasswordSchema = string()
  .required('Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const newPasswordSchema = currentPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const phoneSchema = string()
  .trim()
  .defined()
  .max(MAX_PHONE_LENGTH, INVALID_PHONE_MESSAGE)
  .matches(new RegExp(PHONE_PATTERN), { message: INVALID_PHONE_MESSAGE, excludeEmptyString: true });

export const companyCodeSchema = createCodeSchema(
  COMPANY_CODE_LENGTH,
  `Enter the ${COMPANY_CODE_LENGTH}-character code.`,
);

export const resetCodeSchema = createCodeSchema(
  RESET_CODE_LENGTH,
  `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`,
);
