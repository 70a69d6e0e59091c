import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '../../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  tone?: Tone;
}

export function CheckboxRow({ label, isChecked, onChange, tone }: CheckboxRowProps): ReactElement {
  return (
    <PressableArea
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <AppIcon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={28}
        color="primaryText"
        tone={tone}
      />
      <AppText variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
