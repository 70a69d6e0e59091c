import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing, type IconName } from '../../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FieldFrame, type LabeledFieldProps } from './FieldFrame';
import { PressableArea } from './PressableArea';

interface PickerFieldProps extends LabeledFieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const text = valueText ?? placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <PressableArea
        aria-label={`${frameProps.label}: ${text}`}
        onPress={openPicker}
        style={styles.row}
      >
        <AppText
          variant="bodyMedium"
          color={valueText ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </AppText>
        <AppIcon name={icon} size={18} color="muted" />
      </PressableArea>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg - 1,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
