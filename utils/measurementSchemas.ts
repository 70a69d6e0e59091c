import { string, type StringSchema } from 'yup';

import {
  MAX_HEIGHT_FT,
  MAX_LENGTH_FT,
  MAX_WEIGHT_LB,
  MAX_WIDTH_FT,
} from '../services/api/generated/rules';
import { formatDimension, INCHES_PER_FOOT, parseDimension } from './dimensions';
import { formatMeasurement, type Dimension } from './oversize';
import { getParsedValue } from './parseResult';
import { parseWeight } from './weights';

const MAX_VALUES: Record<Dimension, number> = {
  length: MAX_LENGTH_FT,
  width: MAX_WIDTH_FT,
  height: MAX_HEIGHT_FT,
  weight: MAX_WEIGHT_LB,
};

function findMeasurementError(dimension: Dimension, text: string): string | undefined {
  const { value, error } = dimension === 'weight' ? parseWeight(text) : parseDimension(text);
  if (error !== undefined) {
    return error;
  }
  if (value <= 0) {
    return 'Must be more than zero.';
  }
  if (value > MAX_VALUES[dimension]) {
    const maxText = `At most ${formatMeasurement(dimension, MAX_VALUES[dimension])}.`;
    const mayBeInches = dimension !== 'weight' && value / INCHES_PER_FOOT <= MAX_VALUES[dimension];
    return mayBeInches
      ? `${maxText} ${value} inches is ${formatDimension(value / INCHES_PER_FOOT)}.`
      : maxText;
  }
  return undefined;
}

/** Validates the text of a `DimensionField` or, for "weight", a `WeightField`. */
export function createMeasurementSchema(
  dimension: Dimension,
  { isOptional = false } = {},
): StringSchema<string> {
  return string()
    .defined()
    .test('measurement', (text, context) => {
      if (text.trim() === '') {
        return isOptional || context.createError({ message: `Enter the ${dimension}.` });
      }
      const message = findMeasurementError(dimension, text.trim());
      return message === undefined || context.createError({ message });
    });
}

/** Returns the feet in `text`, which has passed `createMeasurementSchema` and is not blank. */
export function readFeet(text: string): number {
  return getParsedValue(parseDimension(text));
}

/** Returns the pounds in `text`, which has passed `createMeasurementSchema` and is not blank. */
export function readPounds(text: string): number {
  return getParsedValue(parseWeight(text));
}
