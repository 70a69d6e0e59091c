import {
  JobGroup,
  type Board,
  type BoardGroup,
  type JobDetail,
  type JobSummary,
} from '../../services/api/generated';

/** An open job as the office receives it. */
export function buildJobSummary(overrides: Partial<JobSummary> = {}): JobSummary {
  return {
    id: 'job-1',
    ticketNumber: '1001',
    status: 'open',
    customer: 'Pecos Basin Drilling',
    pickup: 'Rig 214, Loving County',
    dropoff: 'Mentone 12H, Loving County',
    scheduledAt: '2099-01-12T22:00:00Z',
    loadDesc: 'Generator house',
    loadWeightLb: 42_000,
    oversize: false,
    rate: '2400.00',
    driverId: null,
    driverName: null,
    driverPhone: null,
    truckId: null,
    truckUnitNumber: null,
    trailerId: null,
    trailerUnitNumber: null,
    firstViewedAt: null,
    closedAt: null,
    rejectReason: null,
    hasUnsignedWaybill: false,
    allowedActions: ['edit', 'assign', 'cancel'],
    attentionReasons: [],
    attentionStates: {},
    permits: [],
    ...overrides,
  };
}

export function buildJobDetail(overrides: Partial<JobDetail> = {}): JobDetail {
  return {
    ...buildJobSummary(),
    companyId: 'company-1',
    version: 1,
    poNumber: null,
    notes: null,
    pickupLat: null,
    pickupLng: null,
    routeStates: ['TX'],
    tripDate: '2099-01-12',
    isFlaggedOversize: false,
    loadLengthFt: 30,
    loadWidthFt: 8,
    loadHeightFt: 8.5,
    measuredLengthFt: null,
    measuredWidthFt: null,
    measuredHeightFt: null,
    measuredWeightLb: null,
    measuredAxles: null,
    acceptedAt: null,
    createdAt: '2027-01-04T15:00:00Z',
    updatedAt: '2027-01-04T15:00:00Z',
    timeline: [],
    waybills: [],
    permits: [],
    blanketPermits: [],
    ...overrides,
  };
}

export function buildBoard(overrides: Partial<Record<JobGroup, Partial<BoardGroup>>> = {}): Board {
  return {
    groups: Object.values(JobGroup).map((group) => {
      const items = overrides[group]?.items ?? [];
      return { group, items, count: items.length, nextCursor: null, ...overrides[group] };
    }),
  };
}
