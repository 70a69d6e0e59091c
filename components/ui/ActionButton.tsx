import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, type ColorName, type IconName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

type ButtonVariant = 'primary' | 'accent' | 'outline' | 'text' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  accent: { content: 'onAccent', fill: 'accent' },
  danger: { content: 'onPrimary', fill: 'destructive' },
  outline: { content: 'text' },
  text: { content: 'primaryText' },
};

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** `accent` is reserved for the driver's next action. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Fills the remaining width of a row. */
  shouldGrow?: boolean;
  accessibilityLabel?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = variant === 'text',
  shouldGrow = false,
  accessibilityLabel = label,
}: ActionButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, fill } = VARIANT_COLORS[variant];
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        shouldGrow && styles.grow,
        fill && { backgroundColor: colors[fill] },
        variant === 'outline' && { borderColor: colors.outline },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <AppIcon name={icon} color={content} />}
      <AppText variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
