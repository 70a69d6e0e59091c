import { NOT_COVERED_LABEL, PERMIT_STATUS_APPEARANCES } from '../constants/permits';
import type { StatusAppearance } from '../constants/theme';
import type { PermitResponse, PermitStatus } from '../services/api/generated';
import { PERMIT_STATUS_ORDER } from '../services/api/generated/rules';
import { describeCoverageGap } from './permitCoverage';

/** A blocked permit has completed no step. */
export function countCompletedSteps(status: PermitStatus): number {
  return PERMIT_STATUS_ORDER.findIndex((step) => step === status) + 1;
}

/** An issued permit that does not cover its load is never green. */
export function getPermitAppearance(permit: PermitResponse): StatusAppearance {
  const appearance = PERMIT_STATUS_APPEARANCES[permit.status];
  return describeCoverageGap(permit) === null
    ? appearance
    : { ...appearance, tone: 'warning', icon: 'warning' };
}

export function getPermitFlags(permit: PermitResponse): StatusAppearance[] {
  if (permit.status === 'blocked') {
    return [
      {
        label: permit.blockedReason ?? 'Blocked by the office',
        tone: 'danger',
        icon: 'alert-circle',
      },
    ];
  }
  return getCoverageFlags(describeCoverageGap(permit));
}

export function getCoverageFlags(coverageGap: string | null): StatusAppearance[] {
  return coverageGap === null
    ? []
    : [{ label: `${NOT_COVERED_LABEL}. ${coverageGap}`, tone: 'warning', icon: 'warning' }];
}

/** For the office: the load is on the road in a state where it needs this permit and lacks it. */
export function getRollingFlags({
  isRequired,
  coverage,
  jobStatus,
}: PermitResponse): StatusAppearance[] {
  return isRequired && coverage !== 'covered' && jobStatus === 'in_progress'
    ? [{ label: 'Driver is already rolling', tone: 'warning', icon: 'warning' }]
    : [];
}
