import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useJobWaybills } from '../../hooks/useJobWaybills';
import type { WaybillJobFields } from '../../services/queue/listJobWaybills';
import { DetailHeader } from '../ui/DetailHeader';
import { EmptyView } from '../ui/EmptyView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SignableJobGate } from '../waybill/SignableJobGate';
import { SIGNATURE_TITLE, SignatureStep } from './SignatureStep';

function UnsignedWaybill({ job }: { job: WaybillJobFields }): ReactElement {
  const router = useRouter();
  const { unsignedWaybill } = useJobWaybills(job);
  // Submit signs the waybill at once, and the form stays while the screen slides away.
  const [waybillAtMount] = useState(unsignedWaybill);
  const waybill = unsignedWaybill ?? waybillAtMount;

  if (waybill === undefined) {
    return (
      <ScreenContainer
        header={<DetailHeader title={SIGNATURE_TITLE} subtitle={`#${job.ticketNumber}`} />}
      >
        <EmptyView
          icon="camera"
          title="Photograph the waybill first"
          message="The signature goes with the waybill’s photos."
          action={{
            label: 'Capture waybill',
            icon: 'camera',
            variant: 'accent',
            onPress: () => router.replace(`/jobs/${job.id}/waybill`),
          }}
        />
      </ScreenContainer>
    );
  }
  return <SignatureStep job={job} waybill={waybill} />;
}

export function SignatureScreen(): ReactElement {
  return (
    <SignableJobGate title={SIGNATURE_TITLE}>
      {(job) => <UnsignedWaybill job={job} />}
    </SignableJobGate>
  );
}
