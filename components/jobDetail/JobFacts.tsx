import type { ReactElement } from 'react';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import type { JobDetail } from '../../services/api/generated';
import { formatJobUnits, formatPickupCoordinates } from '../../utils/jobLabels';
import { getJobTrip } from '../../utils/jobTrip';
import {
  describeLegalExcess,
  findExceededLimits,
  formatSize,
  type PartialDimensions,
} from '../../utils/oversize';
import { formatCount, formatList, joinDetails } from '../../utils/text';
import { formatWeight } from '../../utils/weights';
import { LabelValueRow } from '../ui/LabelValueRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';

function formatKnownSize({ lengthFt, widthFt, heightFt }: PartialDimensions): string | null {
  return lengthFt && widthFt && heightFt ? formatSize({ lengthFt, widthFt, heightFt }) : null;
}

export function JobFacts({ job }: { job: JobDetail }): ReactElement {
  const trip = getJobTrip(job);
  const valuesByLabel = {
    Customer: job.customer,
    'AFE / PO': job.poNumber,
    States: formatList(job.routeStates.map((state) => ROUTE_STATE_NAMES[state])),
    'Pickup coordinates': formatPickupCoordinates(job),
    'Load (L × W × H)': formatKnownSize(trip.load),
    Units: formatJobUnits(job),
    'Measured overall': formatKnownSize(trip.measured ?? {}),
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
