import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { Photo } from '../ui/PhotoViewer';
import { THUMBNAIL_STRIP_HEIGHT, ThumbnailStrip } from './ThumbnailStrip';

interface CapturedPhotosProps {
  photos: readonly Photo[];
  hint: string;
  onDelete: (photoId: string) => void;
}

/** Has the same height with and without photos, so that the preview above it does not resize. */
export function CapturedPhotos({ photos, hint, onDelete }: CapturedPhotosProps): ReactElement {
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);

  function deletePhoto(): void {
    if (photoIdToDelete !== null) {
      onDelete(photoIdToDelete);
    }
    setPhotoIdToDelete(null);
  }

  return (
    <>
      {photos.length > 0 ? (
        <ThumbnailStrip photos={photos} onDelete={setPhotoIdToDelete} />
      ) : (
        <View style={styles.hint}>
          <AppText color="onBrandMuted" align="center">
            {hint}
          </AppText>
        </View>
      )}
      <ConfirmSheet
        isVisible={photoIdToDelete !== null}
        title="Delete this photo?"
        message="You can take it again."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deletePhoto}
        onClose={() => setPhotoIdToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: THUMBNAIL_STRIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
});
