import { mixed, number, object, type InferType } from 'yup';

import type { AssetCreate, AssetResponse, AssetType, AssetUpdate } from '../services/api/generated';
import { createNameSchema } from './accountSchemas';
import { formatDimension } from './dimensions';
import { createMeasurementSchema, readFeet, readPounds } from './measurementSchemas';
import { formatInteger } from './numbers';
import { pickChanges } from './pickChanges';

export const unitFormSchema = object({
  type: mixed<AssetType>().required(),
  unitNumber: createNameSchema('Enter the unit number.'),
  lengthFt: createMeasurementSchema('length'),
  widthFt: createMeasurementSchema('width'),
  heightFt: createMeasurementSchema('height'),
  axles: number().required(),
  emptyWeightLb: createMeasurementSchema('weight'),
});

export type UnitFormValues = InferType<typeof unitFormSchema>;

export const NEW_UNIT_VALUES: UnitFormValues = {
  type: 'truck',
  unitNumber: '',
  lengthFt: '',
  widthFt: '',
  heightFt: '',
  axles: 3,
  emptyWeightLb: '',
};

export function buildUnitFormValues(asset: AssetResponse): UnitFormValues {
  return {
    type: asset.type,
    unitNumber: asset.unitNumber,
    lengthFt: formatDimension(asset.lengthFt),
    widthFt: formatDimension(asset.widthFt),
    heightFt: formatDimension(asset.heightFt),
    axles: asset.axles,
    emptyWeightLb: formatInteger(asset.emptyWeightLb),
  };
}

export function buildAssetRequest(values: UnitFormValues): AssetCreate {
  return {
    ...values,
    lengthFt: readFeet(values.lengthFt),
    widthFt: readFeet(values.widthFt),
    heightFt: readFeet(values.heightFt),
    emptyWeightLb: readPounds(values.emptyWeightLb),
  };
}

export function pickChangedFields(request: AssetCreate, savedAsset: AssetResponse): AssetUpdate {
  return pickChanges(request, buildAssetRequest(buildUnitFormValues(savedAsset)));
}
