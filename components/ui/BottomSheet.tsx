import { useIsFocused } from 'expo-router';
import { useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { useSheetFocus } from './sheetFocus';

const ENTERING_ANIMATION = FadeInDown.duration(200);

export interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  error?: string;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** A row of `ActionButton`s, pinned under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * Renders in the `OverlayHost`, not in a native modal: iOS drops a modal, picker or share sheet
 * that is presented while another modal is closing, and one sheet often leads to the next.
 */
export function BottomSheet({ isVisible, ...contentProps }: BottomSheetProps): ReactElement {
  // A tapped notification can open another screen while the sheet is visible.
  const isOpen = useIsFocused() && isVisible;
  const titleRef = useSheetFocus(isOpen);
  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={contentProps.onClose}
        overlayAccessibilityLabel="Hide sheet"
        style={styles.modal}
      >
        <SheetContent {...contentProps} titleRef={titleRef} />
      </Modal>
    </Portal>
  );
}

function SheetContent({
  title,
  message,
  error,
  onClose,
  footer,
  children,
  titleRef,
}: Omit<BottomSheetProps, 'isVisible'> & { titleRef: Ref<View> }): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the scroll view, which can leave the focused input outside it.
  function scrollToFocusedInput(): void {
    if (keyboardHeight > 0 && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - spacing.lg }),
      );
    }
  }

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      entering={ENTERING_ANIMATION}
      style={[
        styles.sheet,
        {
          maxHeight: frame.height - insets.top - spacing.xl,
          paddingBottom: Math.max(insets.bottom, keyboardHeight),
          backgroundColor: colors.card,
        },
      ]}
    >
      <View style={styles.header}>
        <View ref={titleRef} accessible role="heading" style={styles.title}>
          <AppText variant="section" numberOfLines={3}>
            {title}
          </AppText>
        </View>
        <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
      </View>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <View ref={contentRef} collapsable={false} style={styles.section}>
          {message ? <AppText color="muted">{message}</AppText> : null}
          {children}
        </View>
      </ScrollView>
      {error ? (
        <View style={styles.section}>
          <Notice tone="danger" message={error} />
        </View>
      ) : null}
      {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
  footer: { flexDirection: 'row', paddingTop: spacing.xs },
});
