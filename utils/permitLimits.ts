import { object, type ObjectSchema } from 'yup';

import { formatDimension } from './dimensions';
import { createMeasurementSchema, readFeet, readPounds } from './measurementSchemas';
import { formatInteger } from './numbers';
import type { Dimension } from './oversize';
import { joinDetails } from './text';
import { formatCalendarDate } from './times';
import { formatWeight } from './weights';

export type PermitLimits<Value = number | null> = Record<
  'maxLengthFt' | 'maxWidthFt' | 'maxHeightFt' | 'maxWeightLb',
  Value
>;

/** The limits printed on a permit, as typed. */
export type LimitFormValues = Record<Dimension, string>;

export function createLimitsSchema(options: {
  isOptional: boolean;
}): ObjectSchema<LimitFormValues> {
  return object({
    width: createMeasurementSchema('width', options),
    height: createMeasurementSchema('height', options),
    length: createMeasurementSchema('length', options),
    weight: createMeasurementSchema('weight', options),
  });
}

export function buildLimitFormValues(limits: PermitLimits): LimitFormValues {
  const formatLimit = (feet: number | null): string => (feet === null ? '' : formatDimension(feet));
  return {
    width: formatLimit(limits.maxWidthFt),
    height: formatLimit(limits.maxHeightFt),
    length: formatLimit(limits.maxLengthFt),
    weight: limits.maxWeightLb === null ? '' : formatInteger(limits.maxWeightLb),
  };
}

/** A blank field means no limit. */
export function readLimits({ width, height, length, weight }: LimitFormValues): PermitLimits {
  const readLimit = (text: string): number | null => (text.trim() ? readFeet(text) : null);
  return {
    maxWidthFt: readLimit(width),
    maxHeightFt: readLimit(height),
    maxLengthFt: readLimit(length),
    maxWeightLb: weight.trim() ? readPounds(weight) : null,
  };
}

/** "12′ 0″ wide · 14′ 0″ high · 110′ 0″ long · 120,000 lb", or an empty string with no limits. */
export function formatLimits({
  maxWidthFt,
  maxHeightFt,
  maxLengthFt,
  maxWeightLb,
}: PermitLimits): string {
  return joinDetails(
    maxWidthFt !== null && `${formatDimension(maxWidthFt)}\u00A0wide`,
    maxHeightFt !== null && `${formatDimension(maxHeightFt)}\u00A0high`,
    maxLengthFt !== null && `${formatDimension(maxLengthFt)}\u00A0long`,
    maxWeightLb !== null && formatWeight(maxWeightLb),
  );
}

export function formatPermitExpiry(expiresOn: string | null): string | null {
  return expiresOn && `Good through ${formatCalendarDate(expiresOn, 'MMM d, yyyy')}`;
}
