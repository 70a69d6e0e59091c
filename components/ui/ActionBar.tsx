import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Notice } from './Notice';

interface ActionBarProps {
  error?: string;
  /** A row of `ActionButton`s. Give the main one `shouldGrow`. */
  children: ReactNode;
}

export function ActionBar({ error, children }: ActionBarProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: spacing.md + insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      {error ? <Notice tone="danger" message={error} /> : null}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
});
