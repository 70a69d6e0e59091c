import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Adds the padding of a `ListRow`, for use in a list `Panel`. */
  isInList?: boolean;
}

export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  isDisabled,
  isInList,
}: SwitchRowProps): ReactElement {
  return (
    <View style={[styles.row, isInList && styles.listPadding]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={styles.texts}
      >
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? (
          <AppText variant="secondary" color="muted">
            {description}
          </AppText>
        ) : null}
      </Pressable>
      <Switch
        // Unlike `View`, the native switch does not translate `aria-label`.
        accessibilityLabel={label}
        value={isOn}
        disabled={isDisabled}
        hitSlop={spacing.md}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  listPadding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
