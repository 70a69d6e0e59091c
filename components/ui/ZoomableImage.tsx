import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  source: ImageSource | undefined;
  label: string;
  /** Called with 1 for a swipe left and -1 for a swipe right, while the image is not zoomed. */
  onSwipe: (offset: number) => void;
}

export function ZoomableImage({ source, label, onSwipe }: ZoomableImageProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const scale = useSharedValue(1);
  // Fractions of the overflow on each axis, from -1 to 1, so zooming out recenters the image.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      const overflowRatio = (scale.get() - 1) / 2;
      if (overflowRatio > 0) {
        panX.set(clamp(panX.get() + event.changeX / (width * overflowRatio), -1, 1));
        panY.set(clamp(panY.get() + event.changeY / (height * overflowRatio), -1, 1));
      }
    })
    .onEnd((event) => {
      if (scale.get() === 1 && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * width * overflowRatio },
        { translateY: panY.get() * height * overflowRatio },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        {status === 'loading' && <ActivityIndicator color={colors.onMedia} />}
        {status === 'failed' && (
          <AppText color="onMedia" align="center">
            This photo didn’t load. Check your signal.
          </AppText>
        )}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={source}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            // By default a phone decodes the image at the size of the view, which blurs when zoomed.
            allowDownscaling={false}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
