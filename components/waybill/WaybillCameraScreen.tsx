import { useState, type ReactElement } from 'react';

import { STORAGE_FULL_MESSAGE } from '../../constants/errorMessages/uploads';
import { useGoBack } from '../../hooks/useGoBack';
import { useJobWaybills } from '../../hooks/useJobWaybills';
import { useWaybillDraft } from '../../hooks/useQueue';
import { useStores } from '../../hooks/useStores';
import type { WaybillJobFields } from '../../services/queue/listJobWaybills';
import {
  MAX_WAYBILL_PHOTO_COUNT,
  WAYBILL_PHOTO_SOFT_CAP,
} from '../../services/api/generated/rules';
import type { WaybillDraft } from '../../store/createWaybillDrafts';
import { PhotoCamera } from '../camera/PhotoCamera';
import { SignatureStep } from '../signature/SignatureStep';
import { showErrorToast } from '../ui/toast';
import { SignableJobGate } from './SignableJobGate';

const TITLE = 'Waybill';
const FIRST_HINT = 'Lay each page flat and fill the frame.\nOne photo per page.';
const RETAKE_HINT = 'This starts a new waybill.\nPhotograph every page again.';
const SOFT_CAP_WARNING = `More than ${WAYBILL_PHOTO_SOFT_CAP} photos will be slow to send.`;

function WaybillCamera({ job }: { job: WaybillJobFields }): ReactElement {
  const { waybillDrafts } = useStores();
  const goBack = useGoBack();
  const draft = useWaybillDraft(job.id);
  const photos = draft?.photos ?? [];
  const [savedDraft, setSavedDraft] = useState<WaybillDraft>();
  const isRetake = useJobWaybills(job).waybills.length > 0 || job.status === 'rejected';

  function saveWaybill(): void {
    try {
      waybillDrafts.enqueue(job.id);
      setSavedDraft(draft);
    } catch {
      showErrorToast('The waybill wasn’t saved', STORAGE_FULL_MESSAGE);
    }
  }

  // The signature's own route would not open for a job that the office has taken away meanwhile.
  if (savedDraft) {
    return <SignatureStep job={job} waybill={savedDraft} />;
  }
  return (
    <PhotoCamera
      title={TITLE}
      subtitle={`#${job.ticketNumber}`}
      hint={isRetake ? RETAKE_HINT : FIRST_HINT}
      warning={photos.length > WAYBILL_PHOTO_SOFT_CAP ? SOFT_CAP_WARNING : undefined}
      photos={photos}
      maxPhotoCount={MAX_WAYBILL_PHOTO_COUNT}
      onCapture={(photoId) => waybillDrafts.addPhoto(job, photoId)}
      onDelete={(photoId) => void waybillDrafts.removePhoto(job.id, photoId)}
      onSave={saveWaybill}
      onClose={goBack}
    />
  );
}

export function WaybillCameraScreen(): ReactElement {
  return <SignableJobGate title={TITLE}>{(job) => <WaybillCamera job={job} />}</SignableJobGate>;
}
