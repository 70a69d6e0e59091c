import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../ui/AppIcon';
import { PhotoViewer, type Photo } from '../ui/PhotoViewer';
import { PressableArea } from '../ui/PressableArea';

export const THUMBNAIL_STRIP_HEIGHT = 96;

interface ThumbnailStripProps {
  photos: readonly Photo[];
  onDelete: (photoId: string) => void;
}

export function ThumbnailStrip({ photos, onDelete }: ThumbnailStripProps): ReactElement {
  const { colors } = useAppTheme();
  const listRef = useRef<FlatList<Photo>>(null);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        data={photos}
        keyExtractor={(photo) => photo.id}
        onContentSizeChange={(width) => listRef.current?.scrollToOffset({ offset: width })}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: photo, index }) => (
          <View style={styles.cell}>
            <PressableArea
              aria-label={`Open photo ${index + 1}`}
              onPress={() => setOpenIndex(index)}
              style={[styles.thumbnail, { borderColor: colors.onMedia }]}
            >
              <Image source={photo.source} contentFit="cover" style={StyleSheet.absoluteFill} />
            </PressableArea>
            <PressableArea
              aria-label={`Delete photo ${index + 1}`}
              onPress={() => onDelete(photo.id)}
              style={styles.deleteTarget}
            >
              <View style={[styles.deleteIcon, { backgroundColor: colors.onMedia }]}>
                <AppIcon name="close" size={18} color="media" />
              </View>
            </PressableArea>
          </View>
        )}
      />
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, height: THUMBNAIL_STRIP_HEIGHT },
  content: { paddingLeft: spacing.lg },
  cell: { height: THUMBNAIL_STRIP_HEIGHT, paddingTop: 20, paddingRight: 20 },
  thumbnail: {
    flex: 1,
    width: 64,
    borderWidth: 1.5,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  deleteTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.md,
  },
  deleteIcon: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
