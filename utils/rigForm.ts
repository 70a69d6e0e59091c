import { number, object, type InferType } from 'yup';

import { formatDimension, parseDimension } from './dimensions';
import { createMeasurementSchema, readFeet, readPounds } from './measurementSchemas';
import { formatInteger } from './numbers';
import type { PartialDimensions } from './oversize';
import type { RigMeasurements } from './rigEstimate';
import { parseWeight } from './weights';

export const rigFormSchema = object({
  lengthFt: createMeasurementSchema('length'),
  widthFt: createMeasurementSchema('width'),
  heightFt: createMeasurementSchema('height'),
  weightLb: createMeasurementSchema('weight'),
  axles: number().required(),
});

export type RigFormValues = InferType<typeof rigFormSchema>;

export const BLANK_RIG_VALUES: RigFormValues = {
  lengthFt: '',
  widthFt: '',
  heightFt: '',
  weightLb: '',
  axles: 1,
};

export function buildRigFormValues(estimate: RigMeasurements): RigFormValues {
  return {
    lengthFt: formatDimension(estimate.lengthFt),
    widthFt: formatDimension(estimate.widthFt),
    heightFt: formatDimension(estimate.heightFt),
    weightLb: formatInteger(estimate.weightLb),
    axles: estimate.axles,
  };
}

/** Reads `values` while they are being typed. One that cannot be parsed yet is left out. */
export function parseRigFormValues(values: RigFormValues): PartialDimensions {
  return {
    lengthFt: parseDimension(values.lengthFt).value,
    widthFt: parseDimension(values.widthFt).value,
    heightFt: parseDimension(values.heightFt).value,
    weightLb: parseWeight(values.weightLb).value,
  };
}

/** Reads `values` that have passed `rigFormSchema`. */
export function readRigFormValues(values: RigFormValues): RigMeasurements {
  return {
    lengthFt: readFeet(values.lengthFt),
    widthFt: readFeet(values.widthFt),
    heightFt: readFeet(values.heightFt),
    weightLb: readPounds(values.weightLb),
    axles: values.axles,
  };
}
