import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import { usePermitBadge } from '../../hooks/useDriverJobs';
import { formatJobUnits, getJobStatusAppearance } from '../../utils/jobLabels';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { RouteStops } from '../ui/RouteStops';
import { StatusTag } from '../ui/StatusTag';
import { StepProgress } from '../ui/StepProgress';
import { getNextDriverAction } from './driverActions';
import { getQueueFlags, type DriverJob } from './driverJobRows';
import { NextActionButton } from './NextActionButton';

const PROGRESS_LABELS = ['Accepted', 'Waybill', 'Signature'];

/** The job in progress or, when there is none, the next one to accept. */
export function FeaturedJobCard({ job }: { job: DriverJob }): ReactElement {
  const router = useRouter();
  const scheduledTime = formatDateTime(job.scheduledAt, useCompanyTimeZone());
  const permitBadge = usePermitBadge(job);
  const nextAction = getNextDriverAction(job);
  const isInProgress = job.status === 'in_progress';
  const details = joinDetails(!isInProgress && scheduledTime, job.customer, formatJobUnits(job));

  return (
    <Panel
      variant="brand"
      accessibilityLabel={joinDetails(
        `#${job.ticketNumber} ${job.loadDesc}`,
        getJobStatusAppearance(job).label,
        permitBadge?.label,
        details,
        `From ${job.pickup} to ${job.dropoff}`,
      )}
      contentStyle={styles.content}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
      footer={
        nextAction && (
          <View style={styles.footer}>
            <NextActionButton {...nextAction} />
          </View>
        )
      }
    >
      <View style={styles.heading}>
        <View style={styles.topRow}>
          <AppText variant="captionStrong" color="onBrandMuted">
            {joinDetails(isInProgress ? 'CURRENT JOB' : 'NEXT JOB', `#${job.ticketNumber}`)}
          </AppText>
          {permitBadge && <StatusTag {...permitBadge} />}
        </View>
        <AppText variant="headline" color="onBrand" numberOfLines={2}>
          {job.loadDesc}
        </AppText>
        <AppText variant="secondary" color="onBrandMuted" numberOfLines={3}>
          {details}
        </AppText>
      </View>
      <RouteStops pickup={job.pickup} dropoff={job.dropoff} numberOfLines={2} isOnBrand />
      {isInProgress && (
        <StepProgress
          stepCount={PROGRESS_LABELS.length}
          completedCount={job.hasUnsignedWaybill ? 2 : 1}
          labels={PROGRESS_LABELS}
          isOnBrand
        />
      )}
      {getQueueFlags(job).map((flag) => (
        <StatusTag key={flag.label} {...flag} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  heading: { gap: spacing.xs },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: spacing.xl,
  },
  footer: { flexDirection: 'row', padding: spacing.lg, paddingTop: spacing.xxs },
});
