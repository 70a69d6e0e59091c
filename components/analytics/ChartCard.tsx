import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

interface ChartCardProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function ChartCard({ title, note, children }: ChartCardProps): ReactElement {
  return (
    <Panel>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {note ? (
          <AppText variant="secondary" color="muted">
            {note}
          </AppText>
        ) : null}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
