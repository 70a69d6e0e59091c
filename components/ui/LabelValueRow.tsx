import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { AppText } from './AppText';

interface LabelValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function LabelValueRow({ label, value, tone }: LabelValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" color="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="secondaryStrong" tone={tone} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
