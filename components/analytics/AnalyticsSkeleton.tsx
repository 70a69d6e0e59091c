import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { ColumnRow } from '../ui/ColumnRow';
import { Panel } from '../ui/Panel';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonGroup } from '../ui/skeletonParts';

const BAR_HEIGHTS = [84, 60, 72, 104, 40];

export function AnalyticsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={112} radius={radii.card} />
      <ColumnRow>
        <SkeletonBlock height={70} radius={radii.card} />
        <SkeletonBlock height={70} radius={radii.card} />
      </ColumnRow>
      <Panel>
        <SkeletonBlock width="40%" height={18} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} width="17%" height={height} />
          ))}
        </View>
      </Panel>
      <Panel>
        <SkeletonBlock width="40%" height={18} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Panel>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: spacing.lg,
  },
});
