import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

export function DriverPin({ label, isStale }: { label: string; isStale: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = isStale ? colors.banner : colors.primary;
  return (
    <View style={[styles.pin, { backgroundColor, borderColor: colors.onPrimary }]}>
      <AppIcon
        name={isStale ? 'time' : 'navigate'}
        size={14}
        color={isStale ? 'onBrandMuted' : 'accent'}
      />
      <AppText variant="captionStrong" color="onPrimary" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 32,
    maxWidth: 120,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
