import { useRef, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { Keyboard, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { SignaturePoint } from '../../services/api/generated';
import { extendStroke, startStroke, type Stroke } from '../../utils/signatures';
import { AppText } from '../ui/AppText';
import { Separator } from '../ui/Separator';
import { SignatureInk } from './SignatureInk';

export interface PadSize {
  padWidth: number;
  padHeight: number;
}

interface SignaturePadProps {
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
  onResize: (size: PadSize) => void;
}

function roundPoint(x: number, y: number): SignaturePoint {
  return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
}

/** A touch that closes the keyboard draws nothing, because the pad then moves under the finger. */
function shouldStartStroke(): boolean {
  const wasKeyboardVisible = Keyboard.isVisible();
  Keyboard.dismiss();
  return !wasKeyboardVisible;
}

/** Keep it out of scroll views, which take over vertical strokes. */
export function SignaturePad({ strokes, onChange, onResize }: SignaturePadProps): ReactElement {
  const { colors } = useAppTheme();
  // On Android a touch's location is relative to whichever view is under it now, so a stroke that
  // leaves the pad is measured in page coordinates from where the pad was when the stroke began.
  const strokeStart = useRef({ identifier: '', padLeft: 0, padTop: 0 });

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, locationX, locationY, pageX, pageY } = nativeEvent;
    strokeStart.current = { identifier, padLeft: pageX - locationX, padTop: pageY - locationY };
    onChange((current) => startStroke(current, roundPoint(locationX, locationY)));
  }

  function handleTouchMove({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, padLeft, padTop } = strokeStart.current;
    // Any other touch is a resting palm or a second finger.
    const touch = nativeEvent.touches.find((candidate) => candidate.identifier === identifier);
    if (touch) {
      const point = roundPoint(touch.pageX - padLeft, touch.pageY - padTop);
      onChange((current) => extendStroke(current, point));
    }
  }

  return (
    <View
      accessible
      aria-label="Signature pad"
      accessibilityHint="Double-tap and hold, then draw"
      onLayout={({ nativeEvent: { layout } }) =>
        onResize({ padWidth: layout.width, padHeight: layout.height })
      }
      onStartShouldSetResponder={shouldStartStroke}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      style={[styles.pad, { borderColor: colors.outline }]}
    >
      {/* Touch locations are relative to the touched view, so no child may receive a touch. */}
      <View style={[styles.layer, styles.guide]}>
        <View style={styles.prompt}>
          {strokes.length === 0 && <AppText color="muted">Sign here with your finger</AppText>}
        </View>
        <Separator />
        <AppText variant="caption" color="muted">
          Received by
        </AppText>
      </View>
      <View style={styles.layer}>
        <SignatureInk strokes={strokes} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    borderWidth: 1,
    borderRadius: radii.input,
    overflow: 'hidden',
    userSelect: 'none',
  },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  guide: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
