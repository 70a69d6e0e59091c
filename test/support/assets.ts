import type {
  AssetAssignmentResponse,
  AssetPage,
  AssetResponse,
  PresetResponse,
} from '../../services/api/generated';
import { buildPage } from './fakeApi';

export function buildTruck(overrides: Partial<AssetResponse> = {}): AssetResponse {
  return {
    id: 'truck-1',
    companyId: 'company-1',
    type: 'truck',
    unitNumber: 'T-410',
    lengthFt: 24,
    widthFt: 8.5,
    heightFt: 12,
    axles: 3,
    emptyWeightLb: 19_400,
    status: 'available',
    isOutOfService: false,
    outOfServiceAt: null,
    outOfServiceReason: null,
    lastUsedAt: null,
    currentAssignment: null,
    ...overrides,
  };
}

export function buildFloat(overrides: Partial<AssetResponse> = {}): AssetResponse {
  return buildTruck({
    id: 'float-1',
    type: 'float',
    unitNumber: 'F-22',
    lengthFt: 48,
    heightFt: 5,
    emptyWeightLb: 13_800,
    ...overrides,
  });
}

export function buildAssignment(
  overrides: Partial<AssetAssignmentResponse> = {},
): AssetAssignmentResponse {
  return {
    id: 'assignment-1',
    assetId: 'truck-1',
    jobId: 'job-46',
    ticketNumber: '1046',
    jobStatus: 'in_progress',
    loadDesc: 'Doghouse',
    driverId: 'driver-1',
    driverName: 'Marco Vega',
    startAt: '2027-01-04T15:00:00Z',
    endAt: null,
    canRelease: false,
    ...overrides,
  };
}

export function buildPreset(overrides: Partial<PresetResponse> = {}): PresetResponse {
  return {
    id: 'preset-1',
    driverId: 'driver-1',
    name: 'Rig move',
    truckId: 'truck-1',
    truckUnitNumber: 'T-410',
    trailerId: 'float-1',
    trailerUnitNumber: 'F-22',
    ...overrides,
  };
}

export function buildAssetPage(assets: AssetResponse[]): AssetPage {
  return {
    ...buildPage(assets),
    counts: { available: assets.length, inUse: 0, outOfService: 0, retired: 0 },
  };
}
