import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useIsOfficeUser } from '../../hooks/useSession';
import type { PermitResponse } from '../../services/api/generated';
import { formatMeasurement, type Dimension } from '../../utils/oversize';
import { getRollingFlags } from '../../utils/permitLabels';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/times';
import { LabelValueRow } from '../ui/LabelValueRow';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { RouteStops } from '../ui/RouteStops';
import { Separator } from '../ui/Separator';

/** What a state's permit application asks for. */
export function PermitJobCard({ permit }: { permit: PermitResponse }): ReactElement {
  const timeZone = useCompanyTimeZone();
  const isOfficeUser = useIsOfficeUser();
  const { job } = permit;
  const measurements: [string, Dimension, number, number | null][] = [
    ['Width', 'width', job.loadWidthFt, job.measuredWidthFt],
    ['Height', 'height', job.loadHeightFt, job.measuredHeightFt],
    ['Length', 'length', job.loadLengthFt, job.measuredLengthFt],
    ['Weight', 'weight', job.loadWeightLb, job.measuredWeightLb],
  ];

  return (
    <Panel
      flags={isOfficeUser ? getRollingFlags(permit) : []}
      footer={
        <>
          <Separator />
          <ListRow
            title={`Open job #${job.ticketNumber}`}
            onPress={() => router.navigate(`/jobs/${permit.jobId}`)}
          />
        </>
      }
    >
      <RouteStops pickup={job.pickup} dropoff={job.dropoff} numberOfLines={3} />
      <Separator />
      <LabelValueRow label="Scheduled" value={formatDateTime(job.scheduledAt, timeZone)} />
      <LabelValueRow label="Customer" value={job.customer} />
      <LabelValueRow label="Driver" value={job.driverName ?? 'Not assigned'} />
      <Separator />
      {measurements.map(([label, dimension, loadValue, measuredValue]) => (
        <LabelValueRow
          key={dimension}
          label={label}
          tone={
            permit.exceededLegalLimits.some((limit) => limit.dimension === dimension)
              ? 'warning'
              : undefined
          }
          value={joinDetails(
            `${formatMeasurement(dimension, loadValue)} load`,
            measuredValue !== null && `${formatMeasurement(dimension, measuredValue)} overall`,
          )}
        />
      ))}
      {job.measuredAxles !== null && (
        <LabelValueRow label="Axles" value={String(job.measuredAxles)} />
      )}
    </Panel>
  );
}
