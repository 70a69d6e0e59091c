import type { AssetCounts, AssetStatus, ListAssetsParams } from '../../services/api/generated';
import type { ChipOption } from '../ui/OptionChip';

export type UnitFilter = 'all' | 'trucks' | 'trailers' | 'floats' | 'outOfService' | 'retired';

const ACTIVE_STATUSES: AssetStatus[] = ['available', 'in_use'];

export const UNIT_FILTER_PARAMS: Record<UnitFilter, ListAssetsParams> = {
  all: { status: ACTIVE_STATUSES },
  trucks: { status: ACTIVE_STATUSES, type: ['truck'] },
  trailers: { status: ACTIVE_STATUSES, type: ['trailer'] },
  floats: { status: ACTIVE_STATUSES, type: ['float'] },
  outOfService: { status: ACTIVE_STATUSES, isOutOfService: true },
  retired: { status: ['retired'] },
};

/** The status filters are offered only while they match a unit or are selected. */
export function listUnitFilterOptions(
  counts: AssetCounts | undefined,
  selectedFilter: UnitFilter,
): ChipOption<UnitFilter>[] {
  const options: ChipOption<UnitFilter>[] = [
    { value: 'all', label: 'All' },
    { value: 'trucks', label: 'Trucks' },
    { value: 'trailers', label: 'Trailers' },
    { value: 'floats', label: 'Floats' },
    { value: 'outOfService', label: 'Out of service', count: counts?.outOfService ?? 0 },
    { value: 'retired', label: 'Retired', count: counts?.retired ?? 0 },
  ];
  return options.filter(({ value, count }) => count !== 0 || value === selectedFilter);
}
