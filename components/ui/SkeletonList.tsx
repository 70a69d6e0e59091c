import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { Panel } from './Panel';
import { SkeletonBlock } from './SkeletonBlock';

interface SkeletonListProps {
  count?: number;
  /** `row` is a square with two lines; `card` is a badge, a title and several lines. */
  shape?: 'row' | 'card';
}

function RowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={44} height={44} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" height={16} />
        <SkeletonBlock width="85%" />
      </View>
    </View>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <SkeletonBlock width="40%" height={12} />
        <SkeletonBlock width={88} height={22} radius={radii.pill} />
      </View>
      <SkeletonBlock width="60%" height={20} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="65%" />
    </>
  );
}

export function SkeletonList({ count = 4, shape = 'row' }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index}>{shape === 'row' ? <RowSkeleton /> : <CardSkeleton />}</Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
