import { ASSET_STATUS_APPEARANCES, ASSET_TYPE_LABELS } from '../constants/assets';
import type { StatusAppearance } from '../constants/theme';
import type { AssetResponse, AssetType } from '../services/api/generated';
import { formatDimension } from './dimensions';
import { formatShortName } from './names';
import { formatCount, joinDetails } from './text';
import { formatAge } from './times';
import { formatWeight } from './weights';

type AssetFields = Omit<AssetResponse, 'currentAssignment'>;

export function needsRepair(asset: AssetFields): boolean {
  return asset.isOutOfService && asset.status !== 'retired';
}

export function getAssetStatusAppearance(asset: AssetFields): StatusAppearance {
  return ASSET_STATUS_APPEARANCES[needsRepair(asset) ? 'out_of_service' : asset.status];
}

export function getHeightLabel(type: AssetType): string {
  return type === 'truck' ? 'Height' : 'Deck height';
}

/** "Truck · 3 axles · 19,400 lb" or "Float · 48′ 0″ · 3 axles". */
export function describeAsset(asset: AssetFields): string {
  const typeLabel = ASSET_TYPE_LABELS[asset.type];
  const axles = formatCount(asset.axles, 'axle');
  return asset.type === 'truck'
    ? joinDetails(typeLabel, axles, formatWeight(asset.emptyWeightLb))
    : joinDetails(typeLabel, formatDimension(asset.lengthFt), axles);
}

/** What is wrong with the unit, who has it, or when it last worked. */
export function describeAssetActivity(asset: AssetResponse): string {
  if (needsRepair(asset)) {
    return asset.outOfServiceReason ?? 'Waiting for a repair';
  }
  if (asset.currentAssignment) {
    const { driverName, ticketNumber } = asset.currentAssignment;
    return joinDetails(formatShortName(driverName), `#${ticketNumber}`);
  }
  return asset.lastUsedAt
    ? `Last used ${formatAge(asset.lastUsedAt).toLowerCase()}`
    : 'Not used yet';
}
