import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { DriverResponse } from '../../services/api/generated';
import { formatCoordinates } from '../../utils/coordinates';
import { joinDetails } from '../../utils/text';
import { formatAge } from '../../utils/times';
import { formatJobUnits } from '../../utils/jobLabels';
import { CallButton } from '../ui/CallButton';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { LabelValueRow } from '../ui/LabelValueRow';

interface DriverSheetProps {
  driver: DriverResponse;
  nowMs: number;
  onClose: () => void;
}

export function DriverSheet({ driver, nowMs, onClose }: DriverSheetProps): ReactElement {
  const { name, phone, job, position } = driver;
  const router = useRouter();

  function openJob(jobId: string): void {
    onClose();
    router.push(`/jobs/${jobId}`);
  }

  const actions = (
    <>
      {phone && <CallButton name={name} phone={phone} />}
      {job && <ActionButton label="Open job" shouldGrow onPress={() => openJob(job.id)} />}
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={name}
      message={
        job ? undefined : 'No job in progress. A driver’s position is shared only during a job.'
      }
      footer={(phone || job) && actions}
      onClose={onClose}
    >
      {job && (
        <>
          <LabelValueRow label="Job" value={joinDetails(`#${job.ticketNumber}`, job.loadDesc)} />
          <LabelValueRow label="Units" value={formatJobUnits(job)} />
          <LabelValueRow label="Going to" value={job.dropoff} />
          <LabelValueRow
            label="Position"
            value={
              position ? formatCoordinates(position) : 'None yet. No signal, or location is off.'
            }
          />
        </>
      )}
      {position && <LabelValueRow label="Updated" value={formatAge(position.recordedAt, nowMs)} />}
    </BottomSheet>
  );
}
