import { DEFAULT_POSITION } from '../../dev/standIns/fakeLocation';
import type { HazardResponse } from '../../services/api/generated';

/** Another driver's alert, 2.4 miles north-east of the phone. */
export function buildHazard(overrides: Partial<HazardResponse> = {}): HazardResponse {
  return {
    id: 'hazard-1',
    companyId: 'company-1',
    clientId: 'client-1',
    driverId: 'other-driver',
    driverName: 'Nora Pike',
    kind: 'hazard',
    lat: DEFAULT_POSITION.lat + 0.025,
    lng: DEFAULT_POSITION.lng + 0.029,
    note: 'Pipe in the right lane',
    // Long past by the phone's clock, which must not decide whether an alert has expired.
    createdAt: '2020-01-01T00:00:00Z',
    expiresAt: '2020-01-01T04:00:00Z',
    remainingMs: 3 * 3_600_000,
    ...overrides,
  };
}
