import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useAddLibraryPhotos, useSafetyDraft } from '../../hooks/useSafetyDraft';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { SafetyCategory } from '../../services/api/generated';
import { MAX_SAFETY_PHOTO_COUNT } from '../../services/api/generated/rules';
import { getPhotoSource } from '../../services/queue/photoFiles';
import { formatPhotoLocation } from '../../utils/safetyLabels';
import { DeletePhotoSheet } from '../camera/DeletePhotoSheet';
import { LocationNotice } from '../map/LocationNotice';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ColumnRow } from '../ui/ColumnRow';
import { Panel } from '../ui/Panel';
import { PhotoGrid } from '../ui/PhotoGrid';
import { SectionHeading } from '../ui/SectionHeading';
import { showErrorToast } from '../ui/toast';

export function DraftPhotosSection({ category }: { category: SafetyCategory }): ReactElement {
  const router = useRouter();
  const { device } = useServices();
  const { safetyDrafts } = useStores();
  const locationPermission = usePermission(device.location.permission);
  const libraryImport = useAddLibraryPhotos(category);
  const photos = useSafetyDraft(category)?.photos ?? [];
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);
  const remainingCount = MAX_SAFETY_PHOTO_COUNT - photos.length;

  function showLimitMessage(): void {
    showErrorToast(`Maximum ${MAX_SAFETY_PHOTO_COUNT} photos`, 'Remove one to add another.');
  }

  async function openCamera(): Promise<void> {
    // A refusal only leaves the photos without a position.
    await locationPermission.request();
    router.navigate(`/safety-reports/camera?category=${category}`);
  }

  function openLibrary(): void {
    libraryImport.mutate(remainingCount, {
      onError: () => showErrorToast('Not every photo was added', 'Try again, or pick another one.'),
    });
  }

  return (
    <>
      <SectionHeading title="Photos" detail={`${photos.length} of ${MAX_SAFETY_PHOTO_COUNT}`} />
      <Panel
        footer={
          <LocationNotice permission={locationPermission} label="Photos won’t have a position" />
        }
      >
        {photos.length === 0 ? (
          <AppText variant="secondary" color="muted">
            Optional. Each photo is tagged with where it was taken.
          </AppText>
        ) : (
          <PhotoGrid
            photos={photos.map((photo) => ({
              id: photo.id,
              source: getPhotoSource(device.files, photo.id),
              caption: formatPhotoLocation(photo),
            }))}
            onRemove={setPhotoIdToDelete}
          />
        )}
        <ColumnRow>
          <ActionButton
            isCompact
            variant="outline"
            icon="camera-outline"
            label="Camera"
            accessibilityLabel="Take photos with the camera"
            isDisabled={libraryImport.isPending}
            onPress={remainingCount > 0 ? () => void openCamera() : showLimitMessage}
          />
          <ActionButton
            isCompact
            variant="outline"
            icon="images-outline"
            label="Library"
            accessibilityLabel="Add photos from the library"
            isBusy={libraryImport.isPending}
            onPress={remainingCount > 0 ? openLibrary : showLimitMessage}
          />
        </ColumnRow>
      </Panel>
      <DeletePhotoSheet
        photoId={photoIdToDelete}
        onDelete={(photoId) => void safetyDrafts.removePhoto(category, photoId)}
        onClose={() => setPhotoIdToDelete(null)}
      />
    </>
  );
}
