import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useJobWaybills } from '../../hooks/useJobWaybills';
import type { JobDetail } from '../../services/api/generated';
import { formatCount } from '../../utils/text';
import { DetailHeader } from '../ui/DetailHeader';
import { EmptyView } from '../ui/EmptyView';
import { IconButton } from '../ui/IconButton';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SignableJobGate } from '../waybill/SignableJobGate';
import { SignatureForm } from './SignatureForm';

const TITLE = 'Get signature';

function SignatureStep({ job }: { job: JobDetail }): ReactElement {
  const router = useRouter();
  const { unsignedWaybill } = useJobWaybills(job);
  // Submit signs the waybill at once, and the form stays while the screen slides away.
  const [waybillAtMount] = useState(unsignedWaybill);
  const waybill = unsignedWaybill ?? waybillAtMount;
  const openCamera = (): void => router.replace(`/jobs/${job.id}/waybill`);

  if (waybill === undefined) {
    return (
      <ScreenContainer header={<DetailHeader title={TITLE} subtitle={`#${job.ticketNumber}`} />}>
        <EmptyView
          icon="camera"
          title="Photograph the waybill first"
          message="The signature goes with the waybill’s photos."
          action={{
            label: 'Capture waybill',
            icon: 'camera',
            variant: 'accent',
            onPress: openCamera,
          }}
        />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer
      header={
        <DetailHeader
          title={TITLE}
          subtitle={`#${job.ticketNumber} · ${formatCount(waybill.photos.length, 'waybill photo')} saved`}
          actions={<IconButton icon="camera-outline" label="Retake photos" onPress={openCamera} />}
        />
      }
    >
      <SignatureForm job={job} waybillClientId={waybill.clientId} />
    </ScreenContainer>
  );
}

export function SignatureScreen(): ReactElement {
  return <SignableJobGate title={TITLE}>{(job) => <SignatureStep job={job} />}</SignableJobGate>;
}
