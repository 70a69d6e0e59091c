import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { floatingShadow, radii, sizes, spacing, type Tone } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { Notice } from './Notice';
import { useIsSheetOpen } from './sheetFocus';
import { lastToastRequest } from './toast';

const TOAST_DURATIONS_MS = { success: 2500, error: 5000 };

function renderToast(
  tone: Tone,
  { text1, text2, isVisible }: ToastConfigParams<unknown>,
): ReactElement | null {
  return text1 ? (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Notice tone={tone} title={text1} message={text2} />
    </View>
  ) : null;
}

const toastConfig: ToastConfig = {
  success: (data) => renderToast('success', data),
  error: (data) => renderToast('danger', data),
};

/** Keeps a screen reader inside an open sheet. Paper's modal flag covers only its own portal. */
function SheetBackground({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useIsSheetOpen();
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  const isHidden = isSheetOpen && isScreenReaderEnabled;

  useEffect(() => {
    if (isSheetOpen) {
      void AccessibilityInfo.isScreenReaderEnabled().then(setIsScreenReaderEnabled);
    }
  }, [isSheetOpen]);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

/** Draws sheets above `children`, and toasts above both. Sheets see only the providers above it. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { haptics } = useServices().device;

  useEffect(
    () =>
      lastToastRequest.subscribe((request) => {
        if (request === null) {
          return;
        }
        const { type, title, message } = request;
        Toast.show({
          type,
          text1: title,
          text2: message,
          visibilityTime: TOAST_DURATIONS_MS[type],
        });
        AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
        haptics.play(type);
      }),
    [haptics],
  );

  return (
    <>
      <Portal.Host>
        <SheetBackground>{children}</SheetBackground>
      </Portal.Host>
      <View style={styles.toastLayer}>
        <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  // The side margins leave the header's back button and last action uncovered.
  toastLayer: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  toast: { alignSelf: 'stretch', borderRadius: radii.card, boxShadow: floatingShadow },
});
