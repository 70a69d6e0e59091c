import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { OptionChip, type ChipOption } from './OptionChip';

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  onToggle: (value: Value) => void;
  /** Presents the chips as radio buttons instead of checkboxes. */
  isSingleChoice?: boolean;
  /** Lays the chips out in two equal columns, with larger targets. */
  isGrid?: boolean;
  error?: string;
}

/** A form field whose options are all visible, as wrapping chips. */
export function ChoiceChips<Value>({
  label,
  options,
  values,
  onToggle,
  isSingleChoice = false,
  isGrid = false,
  error,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role={isSingleChoice ? 'radiogroup' : 'group'} aria-label={label}>
      <AppText variant="secondaryStrong">{label}</AppText>
      <View style={styles.chips}>
        {options.map((option) => (
          <OptionChip
            key={String(option.value)}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            label={option.label}
            isSelected={values.includes(option.value)}
            isGridCell={isGrid}
            onPress={() => onToggle(option.value)}
          />
        ))}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
