import type { AssetStatus, AssetType } from '../services/api/generated';
import type { StatusAppearance } from './theme';

export const ASSET_TYPE_LABELS: Record<AssetType, string> = {
  truck: 'Truck',
  trailer: 'Trailer',
  float: 'Float',
};

export const ASSET_STATUS_APPEARANCES: Record<AssetStatus | 'out_of_service', StatusAppearance> = {
  available: { label: 'Available', tone: 'success', icon: 'checkmark-circle' },
  in_use: { label: 'In use', tone: 'info', icon: 'navigate' },
  out_of_service: { label: 'Out of service', tone: 'danger', icon: 'construct' },
  retired: { label: 'Retired', tone: 'neutral', icon: 'archive' },
};
