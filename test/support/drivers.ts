import type { DriverResponse } from '../../services/api/generated';

/** A driver with a job in progress and a position that is five minutes old. */
export function buildDriver(overrides: Partial<DriverResponse> = {}): DriverResponse {
  return {
    id: 'driver-1',
    name: 'Nora Pike',
    phone: '(432) 555-0150',
    assignedJobCount: 0,
    job: {
      id: 'job-1',
      ticketNumber: '1049',
      loadDesc: 'Generator house',
      dropoff: 'Mentone 12H',
      truckUnitNumber: 'T-410',
      trailerUnitNumber: 'F-22',
    },
    position: {
      lat: 31.7,
      lng: -103.6,
      recordedAt: new Date(Date.now() - 5.5 * 60_000).toISOString(),
    },
    ...overrides,
  };
}
