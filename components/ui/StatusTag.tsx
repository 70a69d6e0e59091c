import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type StatusAppearance } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const BORDER_ALPHA_HEX = '80';

export function StatusTag({ label, tone, icon }: StatusAppearance): ReactElement {
  const { fill, border } = useAppTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View
        style={[styles.badge, { backgroundColor: fill, borderColor: border + BORDER_ALPHA_HEX }]}
      >
        <AppIcon name={icon} size={13} tone={tone} />
        <AppText variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a column without overriding a row's alignment.
  container: { alignItems: 'flex-start' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
