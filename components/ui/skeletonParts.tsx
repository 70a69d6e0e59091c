import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { SkeletonBlock } from './SkeletonBlock';

const LABEL_VALUE_WIDTHS = [
  ['24%', '38%'],
  ['20%', '22%'],
  ['28%', '30%'],
  ['18%', '16%'],
  ['34%', '26%'],
] as const;

/** The root of a skeleton, which a screen reader announces once. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.group}>
      {children}
    </View>
  );
}

/** Spreads its children from edge to edge. */
export function SkeletonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function SectionHeadingSkeleton(): ReactElement {
  return (
    <View style={styles.heading}>
      <SkeletonBlock width="34%" height={20} />
    </View>
  );
}

export function TitleWithStatusSkeleton(): ReactElement {
  return (
    <SkeletonRow>
      <SkeletonBlock width="50%" height={20} />
      <SkeletonBlock width={96} height={24} radius={radii.pill} />
    </SkeletonRow>
  );
}

export function ListRowSkeleton({
  leading = <SkeletonBlock width={44} height={44} />,
}: {
  leading?: ReactNode;
}): ReactElement {
  return (
    <SkeletonRow>
      {leading}
      <View style={styles.lines}>
        <SkeletonBlock width="55%" height={16} />
        <SkeletonBlock width="85%" />
      </View>
    </SkeletonRow>
  );
}

export function RouteStopsSkeleton(): ReactElement {
  return <ListRowSkeleton leading={<SkeletonBlock width={12} height={38} />} />;
}

export function LabelValueRowsSkeleton(): ReactElement[] {
  return LABEL_VALUE_WIDTHS.map(([labelWidth, valueWidth]) => (
    <SkeletonRow key={labelWidth}>
      <SkeletonBlock width={labelWidth} />
      <SkeletonBlock width={valueWidth} height={18} />
    </SkeletonRow>
  ));
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  heading: { paddingTop: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
