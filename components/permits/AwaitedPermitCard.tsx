import type { ReactElement } from 'react';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import { useBlanketPermit } from '../../hooks/useCompany';
import type { JobDetail, RouteState } from '../../services/api/generated';
import { getJobTrip } from '../../utils/jobTrip';
import { computeBlanketCoverage, describeCoverageGap } from '../../utils/permitCoverage';
import { getCoverageFlags } from '../../utils/permitLabels';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { PdfRow } from './PdfRow';
import { StateSquare } from './StateSquare';

/** Stands in for the permit that the server creates once an offline, oversize accept is sent. */
export function AwaitedPermitCard({
  job,
  state,
}: {
  job: JobDetail;
  state: RouteState;
}): ReactElement {
  const blanket = useBlanketPermit(state);
  const rowProps = { leading: <StateSquare state={state} />, title: ROUTE_STATE_NAMES[state] };

  if (!blanket?.isEnabled) {
    return (
      <Panel variant="list" flags={[{ label: 'No permit yet', tone: 'warning', icon: 'warning' }]}>
        <ListRow {...rowProps} subtitle="The office is told once you have signal." />
      </Panel>
    );
  }
  const coverageGap = describeCoverageGap(computeBlanketCoverage(getJobTrip(job), blanket));
  return (
    <Panel variant="list" flags={getCoverageFlags(coverageGap)}>
      <ListRow {...rowProps} subtitle="Blanket" />
      {blanket.pdfKey !== null && <PdfRow pdfKey={blanket.pdfKey} />}
    </Panel>
  );
}
