import type { ReactElement } from 'react';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import { useCompany } from '../../hooks/useCompany';
import type { PermitResponse, RouteState } from '../../services/api/generated';
import { describeLegalExcess, findExceededLimits } from '../../utils/oversize';
import { computeCoverage, describeCoverageGap, type Trip } from '../../utils/permitCoverage';
import { Notice } from '../ui/Notice';

interface OversizeNoticeProps {
  trip: Trip;
  routeStates: readonly RouteState[];
  permits: readonly PermitResponse[];
}

/** Names each limit that is passed, and what saving will mean for each state's permit. */
export function OversizeNotice({ trip, routeStates, permits }: OversizeNoticeProps): ReactElement {
  const blanketPermits = useCompany().data?.blanketPermits;
  const exceededLimits = findExceededLimits(trip);

  function describePermitOutcome(state: RouteState): string {
    const permit = permits.find((candidate) => candidate.state === state);
    const blanket = blanketPermits?.find((candidate) => candidate.state === state);
    const result = computeCoverage(trip, permit, blanket);
    switch (result.coverage) {
      case 'covered':
        return permit && !permit.blanket
          ? 'Covers this load.'
          : 'Blanket covers the load as entered.';
      case 'not_issued':
        return permit ? 'Not issued yet.' : 'Added when you save.';
      default:
        return `Does not cover this load. ${describeCoverageGap(result)}`;
    }
  }

  const lines = [
    ...(exceededLimits.length > 0 ? [`This load is ${describeLegalExcess(exceededLimits)}.`] : []),
    ...routeStates.map(
      (state) => `${ROUTE_STATE_NAMES[state]} permit: ${describePermitOutcome(state)}`,
    ),
    'The driver’s measurements with truck and trailer count too.',
  ];
  return <Notice tone="warning" title="Oversize load" message={lines.join('\n')} />;
}
