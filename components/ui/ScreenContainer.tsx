import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';

interface ScreenContainerProps {
  /** A `TabHeader` or `DetailHeader`, which applies the top safe area inset. */
  header?: ReactNode;
  /** An `ActionBar`, which applies the bottom safe area inset. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenContainer({ header, footer, children }: ScreenContainerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
