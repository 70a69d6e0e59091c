import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import type { Photo } from '../ui/PhotoViewer';
import { DeletePhotoSheet } from './DeletePhotoSheet';
import { THUMBNAIL_STRIP_HEIGHT, ThumbnailStrip } from './ThumbnailStrip';

interface CapturedPhotosProps {
  photos: readonly Photo[];
  hint: string;
  onDelete: (photoId: string) => void;
}

/** Has the same height with and without photos, so that the preview above it does not resize. */
export function CapturedPhotos({ photos, hint, onDelete }: CapturedPhotosProps): ReactElement {
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);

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
      <DeletePhotoSheet
        photoId={photoIdToDelete}
        onDelete={onDelete}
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
