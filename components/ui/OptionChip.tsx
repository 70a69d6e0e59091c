import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

export function formatOptionLabel({ label, count }: ChipOption<unknown>): string {
  return count === undefined ? label : `${label} ${count}`;
}

interface OptionChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Fills one of two equal columns in a wrapping row. */
  isGridCell?: boolean;
  onPress: () => void;
}

export function OptionChip({
  label,
  role = 'button',
  isSelected,
  isGridCell,
  onPress,
}: OptionChipProps): ReactElement {
  const { colors } = useAppTheme();
  const surface = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <PressableArea
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, isGridCell && styles.gridTarget]}
    >
      <View style={[styles.chip, isGridCell && styles.gridChip, surface]}>
        {role === 'checkbox' && isSelected && (
          <AppIcon name="checkmark" size={16} color="onPrimary" />
        )}
        <AppText
          variant="secondaryStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.xs, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  gridTarget: { flexBasis: '45%', flexGrow: 1 },
  gridChip: { flexGrow: 1, minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
