import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type StatusAppearance } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { IconSquare } from './IconSquare';
import { PressableArea } from './PressableArea';

interface CountTileProps extends StatusAppearance {
  value: number | string;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A figure with a colored underline. Place two in a `ColumnRow`. */
export function CountTile({
  value,
  label,
  icon,
  tone,
  isSelected = false,
  onPress,
}: CountTileProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const containerProps = {
    accessible: true,
    'aria-label': `${label}: ${value}`,
    style: [
      styles.tile,
      isSelected
        ? { backgroundColor: colors.primaryTint, borderColor: colors.primaryText }
        : { backgroundColor: colors.card, borderColor: colors.border },
    ],
  };
  const content = (
    <>
      <IconSquare icon={icon} tone={tone} size={36} />
      <View style={styles.texts}>
        <AppText variant="headline" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="captionStrong" color="muted">
          {label}
        </AppText>
      </View>
      <View style={[styles.underline, { backgroundColor: tones[tone].border }]} />
    </>
  );

  return onPress ? (
    <PressableArea {...containerProps} aria-selected={isSelected} onPress={onPress}>
      {content}
    </PressableArea>
  ) : (
    <View {...containerProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  underline: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
  },
});
