import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PhotoViewer, type Photo } from './PhotoViewer';
import { PressableArea } from './PressableArea';

interface PhotoGridProps {
  photos: readonly Photo[];
  /** Adds a remove button to each thumbnail. */
  onRemove?: (photoId: string) => void;
}

/** Thumbnails in three columns. Pressing one opens the `PhotoViewer`. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement {
  const { colors } = useAppTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PressableArea
            aria-label={`Open photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
            style={[styles.thumbnail, { backgroundColor: colors.border }]}
          >
            <AppIcon name="image-outline" size={24} color="muted" />
            <Image
              source={photo.thumbnailSource ?? photo.source}
              contentFit="cover"
              style={StyleSheet.absoluteFill}
            />
          </PressableArea>
          {photo.caption ? (
            <AppText variant="caption" color="muted">
              {photo.caption}
            </AppText>
          ) : null}
          {onRemove && (
            <PressableArea
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo.id)}
              style={styles.removeTarget}
            >
              <View style={[styles.removeIcon, { backgroundColor: colors.mediaScrim }]}>
                <AppIcon name="close" size={18} color="onMedia" />
              </View>
            </PressableArea>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs, gap: spacing.xs },
  thumbnail: {
    aspectRatio: 1.2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.sm + spacing.xxs,
  },
  removeIcon: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
