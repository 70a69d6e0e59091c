import type { ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ZoomableImage } from './ZoomableImage';

export interface Photo {
  id: string;
  source: ImageSource | undefined;
  thumbnailSource?: ImageSource;
  caption?: string;
}

interface PhotoViewerProps {
  photos: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen viewer that is open for as long as it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { colors } = useAppTheme();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const title = `Photo ${index + 1} of ${photos.length}`;

  function moveIndex(offset: number): void {
    if (photos[index + offset]) {
      setIndex(index + offset);
    }
  }

  // A native modal is a separate view tree, so it needs its own gesture and safe area roots.
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.media }]}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.fill}>
            <View style={styles.bar}>
              <IconButton icon="close" label="Close photo" color="onMedia" onPress={onClose} />
              <AppText role="heading" variant="bodyStrong" color="onMedia">
                {title}
              </AppText>
            </View>
            <ZoomableImage
              key={photo?.id}
              source={photo?.source}
              label={title}
              onSwipe={moveIndex}
            />
            <View style={styles.bar}>
              <IconButton
                icon="chevron-back"
                label="Previous photo"
                color="onMedia"
                isDisabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <AppText variant="secondary" color="onMedia" align="center" style={styles.fill}>
                {photo?.caption ?? 'Pinch or double-tap to zoom'}
              </AppText>
              <IconButton
                icon="chevron-forward"
                label="Next photo"
                color="onMedia"
                isDisabled={index >= photos.length - 1}
                onPress={() => moveIndex(1)}
              />
            </View>
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
});
