import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { PERMIT_STATUS_ORDER } from '../../services/api/generated/rules';
import { ColumnRow } from '../ui/ColumnRow';
import { Panel } from '../ui/Panel';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import {
  LabelValueRowsSkeleton,
  ListRowSkeleton,
  RouteStopsSkeleton,
  SectionHeadingSkeleton,
  SkeletonGroup,
} from '../ui/skeletonParts';
import { MARKER_SIZE } from './PermitStepper';

export function PermitSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={72} radius={radii.card} />
      <Panel>
        <ColumnRow>
          {PERMIT_STATUS_ORDER.map((step) => (
            <View key={step} style={styles.step}>
              <SkeletonBlock width={MARKER_SIZE} height={MARKER_SIZE} radius={radii.pill} />
              <SkeletonBlock height={12} />
            </View>
          ))}
        </ColumnRow>
      </Panel>
      <SectionHeadingSkeleton />
      <Panel>
        <ListRowSkeleton />
      </Panel>
      <SectionHeadingSkeleton />
      <Panel>
        <RouteStopsSkeleton />
        <LabelValueRowsSkeleton />
      </Panel>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'center', gap: spacing.md },
});
