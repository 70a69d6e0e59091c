import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface StepButtonsProps extends Partial<ActionButtonProps> {
  onPress: () => void;
  onBack?: () => void;
}

/** Ignores touches at first, or a double tap on the previous step's button would skip this step. */
export function StepButtons({ onBack, ...mainButtonProps }: StepButtonsProps): ReactElement {
  const [isBlockingTouches, setIsBlockingTouches] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlockingTouches(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.row, isBlockingTouches && styles.blocking]}>
      {onBack && (
        <ActionButton
          variant="outline"
          label="Back"
          isDisabled={mainButtonProps.isBusy}
          onPress={onBack}
        />
      )}
      <ActionButton label="Continue" shouldGrow {...mainButtonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.md },
  blocking: { pointerEvents: 'none' },
});
