import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame, type LabeledFieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

interface NumberStepperProps extends LabeledFieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function NumberStepper({
  value,
  onChange,
  min,
  max,
  ...frameProps
}: NumberStepperProps): ReactElement {
  const quantityName = frameProps.label.toLowerCase();
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={`Decrease ${quantityName}`}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <AppText
          aria-label={`${frameProps.label}: ${value}`}
          aria-live="polite"
          variant="bodyMedium"
          isTabular
        >
          {value}
        </AppText>
        <IconButton
          icon="add"
          label={`Increase ${quantityName}`}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
