import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type ColorName, type IconName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { CountBadge } from './CountBadge';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  color?: ColorName;
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  color,
  fill,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableArea
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <AppIcon name={icon} size={24} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
