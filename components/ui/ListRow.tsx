import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type IconName, type Tone } from '../../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconSquare } from './IconSquare';
import { PressableArea } from './PressableArea';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shorthand for an `IconSquare` as `leading`. */
  icon?: IconName;
  /** Colors `icon` and `title`. */
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. Pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** When set, the row is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

function RowIndicator({ isSelected }: Pick<ListRowProps, 'isSelected'>): ReactElement {
  if (isSelected === undefined) {
    return <AppIcon name="chevron-forward" size={18} color="muted" />;
  }
  return isSelected ? (
    <AppIcon name="checkmark-circle" size={24} color="primaryText" />
  ) : (
    <AppIcon name="ellipse-outline" size={24} color="outline" />
  );
}

/** Has its own padding: place it in a `Panel` with `variant="list"`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isSelected,
  isDisabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconSquare icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={tone} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableArea
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <RowIndicator isSelected={isSelected} />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
