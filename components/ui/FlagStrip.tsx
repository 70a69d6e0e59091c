import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type StatusAppearance } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface FlagStripProps extends StatusAppearance {
  action?: ReactNode;
}

/** An edge-to-edge tinted line, at the bottom of a `Panel` or the top of a screen. */
export function FlagStrip({ label, tone, icon, action }: FlagStripProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.strip, { backgroundColor: tones[tone].fill }]}>
      <AppIcon name={icon} size={16} tone={tone} />
      <AppText variant="secondaryStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  label: { flex: 1, paddingVertical: spacing.sm + spacing.xxs, paddingRight: spacing.md },
});
