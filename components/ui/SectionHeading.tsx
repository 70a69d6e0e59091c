import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  /** A text `ActionButton`. */
  action?: ReactNode;
  /** Omits the space above, at the top of a screen or inside a `Panel`. */
  isFirst?: boolean;
}

export function SectionHeading({
  title,
  detail,
  action,
  isFirst = false,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.row, !isFirst && styles.spaced]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" color="muted">
          {detail}
        </AppText>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spaced: { paddingTop: spacing.md },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
