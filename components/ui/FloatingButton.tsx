import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { floatingShadow, radii, sizes, spacing, type IconName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** For tab screens. Render it after a `PagedList` that has `hasFloatingButton`. */
export function FloatingButton({
  label,
  icon = 'add',
  onPress,
}: FloatingButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableArea
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <AppIcon name={icon} size={22} color="onPrimary" />
      <AppText variant="bodyStrong" color="onPrimary">
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainButton,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    boxShadow: floatingShadow,
  },
});
