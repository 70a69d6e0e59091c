import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JOB_STATUS_APPEARANCES } from '../../constants/jobs';
import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Analytics, JobStatus } from '../../services/api/generated';
import { formatInteger } from '../../utils/numbers';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ChartCard } from './ChartCard';

interface JobsByStatusCardProps {
  counts: Analytics['jobsByStatus'];
  jobCount: number;
}

export function JobsByStatusCard({ counts, jobCount }: JobsByStatusCardProps): ReactElement {
  const { colors, tones } = useAppTheme();
  // Open, assigned and cancelled share a badge tone, but each segment needs a color of its own.
  const statusColors: [JobStatus, string][] = [
    ['approved', tones.success.border],
    ['awaiting_approval', tones.review.border],
    ['in_progress', tones.info.border],
    ['assigned', colors.primary],
    ['open', colors.primaryMuted],
    ['rejected', tones.danger.border],
    ['cancelled', tones.neutral.border],
  ];
  const segments = statusColors
    .map(([status, color]) => ({ status, color, count: counts[status] ?? 0 }))
    .filter(({ count }) => count > 0);

  return (
    <ChartCard title="Jobs by status" note={formatCount(jobCount, 'job')}>
      <View style={styles.bar}>
        {segments.map(({ status, color, count }) => (
          <View key={status} style={[styles.segment, { flex: count, backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ status, color, count }) => (
          <View key={status} accessible style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="secondary" color="muted" style={styles.label}>
              {JOB_STATUS_APPEARANCES[status].label}
            </AppText>
            <AppText variant="secondaryStrong" isTabular>
              {formatInteger(count)}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 12,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: spacing.xs },
  legend: { gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flex: 1 },
});
