import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { JobWaybill, WaybillJobFields } from '../../services/queue/listJobWaybills';
import { formatCount } from '../../utils/text';
import { DetailHeader } from '../ui/DetailHeader';
import { IconButton } from '../ui/IconButton';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SignatureForm } from './SignatureForm';

export const SIGNATURE_TITLE = 'Get signature';

// On iOS 26 the back swipe covers the whole screen and would take the pad's strokes.
const SCREEN_OPTIONS = { gestureEnabled: false };

interface SignatureStepProps {
  job: WaybillJobFields;
  waybill: Pick<JobWaybill, 'clientId' | 'photos'>;
}

export function SignatureStep({ job, waybill }: SignatureStepProps): ReactElement {
  const router = useRouter();
  const openCamera = (): void => router.replace(`/jobs/${job.id}/waybill`);
  return (
    <ScreenContainer
      header={
        <DetailHeader
          title={SIGNATURE_TITLE}
          subtitle={`#${job.ticketNumber} · ${formatCount(waybill.photos.length, 'waybill photo')} saved`}
          actions={<IconButton icon="camera-outline" label="Retake photos" onPress={openCamera} />}
        />
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SignatureForm job={job} waybillClientId={waybill.clientId} />
    </ScreenContainer>
  );
}
