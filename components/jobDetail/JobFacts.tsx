import type { ReactElement } from 'react';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import type { JobDetail } from '../../services/api/generated';
import { formatDimension } from '../../utils/dimensions';
import { formatPickupCoordinates } from '../../utils/jobLabels';
import { getJobTrip } from '../../utils/jobTrip';
import {
  describeLegalExcess,
  findExceededLimits,
  type PartialDimensions,
} from '../../utils/oversize';
import { formatCount, formatList, joinDetails } from '../../utils/text';
import { formatWeight } from '../../utils/weights';
import { LabelValueRow } from '../ui/LabelValueRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';

function formatSize({ lengthFt, widthFt, heightFt }: PartialDimensions): string {
  return [lengthFt, widthFt, heightFt]
    .flatMap((feet) => (feet ? formatDimension(feet) : []))
    .join(' × ');
}

export function JobFacts({ job }: { job: JobDetail }): ReactElement {
  const trip = getJobTrip(job);
  const valuesByLabel = {
    Customer: job.customer,
    'AFE / PO': job.poNumber,
    States: formatList(job.routeStates.map((state) => ROUTE_STATE_NAMES[state])),
    'Pickup coordinates': formatPickupCoordinates(job),
    'Load (L × W × H)': formatSize(trip.load),
    'Measured overall': formatSize(trip.measured ?? {}),
    'On the road': joinDetails(
      job.measuredAxles !== null && formatCount(job.measuredAxles, 'axle'),
      job.measuredWeightLb ? `${formatWeight(job.measuredWeightLb)} gross` : null,
    ),
  };

  return (
    <>
      <SectionHeading title="Details" />
      <Panel>
        {Object.entries(valuesByLabel).map(([label, value]) =>
          value ? <LabelValueRow key={label} label={label} value={value} /> : null,
        )}
        {job.oversize && (
          <LabelValueRow
            label="Oversize"
            tone="warning"
            value={describeLegalExcess(findExceededLimits(trip)) || 'Flagged by the office'}
          />
        )}
      </Panel>
    </>
  );
}
