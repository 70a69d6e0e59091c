import type { ReactElement } from 'react';

import { SAFETY_CATEGORY_APPEARANCES } from '../../constants/safety';
import { useGoBack } from '../../hooks/useGoBack';
import { useSafetyCategoryParam, useSafetyDraft } from '../../hooks/useSafetyDraft';
import { useStores } from '../../hooks/useStores';
import { MAX_SAFETY_PHOTO_COUNT } from '../../services/api/generated/rules';
import { PhotoCamera } from '../camera/PhotoCamera';

export function SafetyCameraScreen(): ReactElement {
  const { safetyDrafts } = useStores();
  const goBack = useGoBack();
  const category = useSafetyCategoryParam() ?? 'incident';
  const draft = useSafetyDraft(category);
  return (
    <PhotoCamera
      title="Report photos"
      subtitle={SAFETY_CATEGORY_APPEARANCES[category].label}
      hint="Stand somewhere safe. Take one wide shot, then close-ups."
      photos={draft?.photos ?? []}
      maxPhotoCount={MAX_SAFETY_PHOTO_COUNT}
      saveLabel="Done"
      onCapture={(photoId) => safetyDrafts.addCapturedPhoto(category, photoId)}
      onDelete={(photoId) => void safetyDrafts.removePhoto(category, photoId)}
      onSave={goBack}
      onClose={goBack}
    />
  );
}
