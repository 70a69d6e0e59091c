import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { JobDetail } from '../../services/api/generated';
import { UnitDrawing } from '../drawings/UnitDrawing';
import { CallButton } from '../ui/CallButton';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';

const DRAWING_WIDTH = 40;

/** For the office: the driver to call, and links to the job's units. */
export function JobCrewSection({ job }: { job: JobDetail }): ReactElement | null {
  const router = useRouter();
  if (job.driverName === null) {
    return null;
  }
  const units = [
    { type: 'truck', label: 'Truck', id: job.truckId, unitNumber: job.truckUnitNumber },
    {
      type: 'float',
      label: 'Trailer or float',
      id: job.trailerId,
      unitNumber: job.trailerUnitNumber,
    },
  ] as const;

  return (
    <>
      <SectionHeading title={job.truckId ? 'Driver and units' : 'Driver'} />
      <Panel variant="list">
        <ListRow
          title={job.driverName}
          subtitle={job.driverPhone ?? 'No phone number'}
          leading={<InitialsAvatar name={job.driverName} />}
          trailing={
            job.driverPhone ? <CallButton name={job.driverName} phone={job.driverPhone} /> : null
          }
        />
        {units.map(({ type, label, id, unitNumber }) =>
          unitNumber === null ? null : (
            <ListRow
              key={type}
              title={unitNumber}
              subtitle={label}
              leading={<UnitDrawing type={type} width={DRAWING_WIDTH} />}
              onPress={() => router.navigate(`/units/${id}`)}
            />
          ),
        )}
      </Panel>
    </>
  );
}
