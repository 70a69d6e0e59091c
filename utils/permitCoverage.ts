// The server has the same rule, and both run test/fixtures/permitCoverage.json.
import type { PermitResponse } from '../services/api/generated';
import {
  findExceededLimits,
  formatMeasurement,
  type ExceededLimit,
  type TripDimensions,
} from './oversize';
import { formatList } from './text';

type Coverage = 'covered' | 'not_issued' | 'blanket_disabled' | 'expired' | 'limit_exceeded';

export interface CoverageResult {
  coverage: Coverage;
  exceededLimits: ExceededLimit[];
}

export interface Trip extends TripDimensions {
  /** "2027-03-15", in the company's time zone. */
  scheduledDate: string;
}

interface PermitLimits {
  maxLengthFt: number | null;
  maxWidthFt: number | null;
  maxHeightFt: number | null;
  maxWeightLb: number | null;
}

export interface PermitTerms extends PermitLimits {
  status: string;
  blanket: boolean;
}

export interface BlanketTerms extends PermitLimits {
  isEnabled: boolean;
  expiresOn: string | null;
}

function compareWithLimits(trip: Trip, limits: PermitLimits): CoverageResult {
  const exceededLimits = findExceededLimits(trip, {
    lengthFt: limits.maxLengthFt,
    widthFt: limits.maxWidthFt,
    heightFt: limits.maxHeightFt,
    weightLb: limits.maxWeightLb,
  });
  return { coverage: exceededLimits.length > 0 ? 'limit_exceeded' : 'covered', exceededLimits };
}

export function computeBlanketCoverage(
  trip: Trip,
  blanket: BlanketTerms | null | undefined,
): CoverageResult {
  if (!blanket?.isEnabled) {
    return { coverage: 'blanket_disabled', exceededLimits: [] };
  }
  if (blanket.expiresOn !== null && trip.scheduledDate > blanket.expiresOn) {
    return { coverage: 'expired', exceededLimits: [] };
  }
  return compareWithLimits(trip, blanket);
}

/**
 * Computes the coverage in one state, where `blanket` is the company's blanket permit. With no
 * `permit`, it is the coverage of the permit that accepting the job would create.
 */
export function computeCoverage(
  trip: Trip,
  permit: PermitTerms | null | undefined,
  blanket: BlanketTerms | null | undefined,
): CoverageResult {
  const isIssued = permit ? ['issued', 'delivered'].includes(permit.status) : blanket?.isEnabled;
  if (!isIssued) {
    return { coverage: 'not_issued', exceededLimits: [] };
  }
  return permit && !permit.blanket
    ? compareWithLimits(trip, permit)
    : computeBlanketCoverage(trip, blanket);
}

/** A saved permit keeps the server's verdict, but its blanket can expire while the phone is offline. */
export function applyBlanketExpiry(permit: PermitResponse, today: string): PermitResponse {
  const { blanket, blanketExpiresOn, coverage, jobStatus } = permit;
  const isUndelivered = ['open', 'assigned', 'in_progress'].includes(jobStatus);
  const hasExpired = blanket && blanketExpiresOn !== null && blanketExpiresOn < today;
  return coverage === 'covered' && isUndelivered && hasExpired
    ? { ...permit, coverage: 'expired' }
    : permit;
}

/** Why an issued permit does not cover its load. Null when it does, or is not issued yet. */
export function describeCoverageGap({ coverage, exceededLimits }: CoverageResult): string | null {
  switch (coverage) {
    case 'blanket_disabled':
      return 'The company’s blanket permit is turned off.';
    case 'expired':
      return 'The blanket permit expires before this load moves.';
    case 'limit_exceeded':
      return `The load is ${formatList(exceededLimits.map(describePermitExcess))}.`;
    default:
      return null;
  }
}

function describePermitExcess({ dimension, excess, limit }: ExceededLimit): string {
  const limitText = `${formatMeasurement(dimension, limit)} ${dimension} limit`;
  return `${formatMeasurement(dimension, excess)} over the permit’s ${limitText}`;
}
