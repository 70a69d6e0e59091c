import { array, boolean, object, string, type InferType, type StringSchema } from 'yup';

import type { RouteState } from '../services/api/generated';
import {
  MAX_NAME_LENGTH,
  MAX_RIG_MOVE_JOB_COUNT,
  MAX_TEXT_LENGTH,
} from '../services/api/generated/rules';
import { createMeasurementSchema } from './measurementSchemas';
import { parseMoney } from './money';
import { formatInteger } from './numbers';
import type { ParseResult } from './parseResult';
import { parseCoordinates } from './typedCoordinates';

function createTextSchema(maxLength = MAX_NAME_LENGTH): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .max(maxLength, `Use ${formatInteger(maxLength)} characters or fewer.`);
}

/** Accepts a blank, or text that `parseText` accepts. */
function createParsedSchema(
  parseText: (text: string) => ParseResult<unknown>,
): StringSchema<string> {
  return createTextSchema().test('parse', (text, context) => {
    const message = text === '' ? undefined : parseText(text).error;
    return message === undefined || context.createError({ message });
  });
}

export function parseJobCount(text: string): ParseResult<number> {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return count >= 1 && count <= MAX_RIG_MOVE_JOB_COUNT
    ? { value: count }
    : { error: `Enter a number from 1 to ${MAX_RIG_MOVE_JOB_COUNT}.` };
}

export const jobFormSchema = object({
  count: createParsedSchema(parseJobCount).required('Enter the number of loads.'),
  customer: createTextSchema().required('Enter the customer.'),
  poNumber: createTextSchema(),
  rate: createParsedSchema(parseMoney).required('Enter the rate.'),
  pickup: createTextSchema().required('Enter the pickup location.'),
  pickupCoordinates: createParsedSchema(parseCoordinates),
  dropoff: createTextSchema().required('Enter the drop-off location.'),
  routeStates: array(string<RouteState>().required())
    .required()
    .min(1, 'Choose at least one state.'),
  date: string().required(),
  time: string().required(),
  loadDesc: createTextSchema(MAX_TEXT_LENGTH).required('Describe the load.'),
  loadLengthFt: createMeasurementSchema('length'),
  loadWidthFt: createMeasurementSchema('width'),
  loadHeightFt: createMeasurementSchema('height'),
  loadWeightLb: createMeasurementSchema('weight'),
  oversize: boolean().required(),
  driverId: string().defined().nullable(),
  notes: createTextSchema(MAX_TEXT_LENGTH),
});

export type JobFormValues = InferType<typeof jobFormSchema>;
