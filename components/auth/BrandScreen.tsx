import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { HeroRig } from '../drawings/HeroRig';
import { Wordmark } from '../drawings/Wordmark';
import { AppText } from '../ui/AppText';

/** On a shorter screen the drawing would push the form's last buttons out of view. */
const MIN_HEIGHT_FOR_DRAWING = 720;

/** The navy header with the truck, above a sheet that holds `children`. */
export function BrandScreen({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_DRAWING;
  const paddingHorizontal = isSmallScreen ? spacing.lg : spacing.xl;
  // The offline banner takes over the top inset, and with it the status bar's background.
  const isUnderStatusBar = useIsFocused() && insets.top > 0;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.brand }]}>
      {isUnderStatusBar && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={2 * sizes.mainButton}
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.hero, { paddingHorizontal }]}>
          <View style={styles.titles}>
            <Wordmark />
            <AppText color="onBrandMuted">Oilfield dispatch that works with no signal.</AppText>
          </View>
          {!isSmallScreen && <HeroRig />}
        </View>
        <View
          style={[
            styles.sheet,
            {
              paddingHorizontal,
              paddingBottom: spacing.xl + insets.bottom,
              backgroundColor: colors.card,
            },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.xl },
  titles: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  sheet: {
    gap: spacing.md,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
