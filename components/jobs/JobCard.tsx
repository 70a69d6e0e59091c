import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type StatusAppearance } from '../../constants/theme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useIsOfficeUser } from '../../hooks/useSession';
import {
  getAttentionFlags,
  getJobStatusAppearance,
  type JobCardFields,
} from '../../utils/jobLabels';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/times';
import { formatWeight } from '../../utils/weights';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { RouteStops } from '../ui/RouteStops';
import { StatusTag } from '../ui/StatusTag';
import { JobDriverRow } from './JobDriverRow';
import { UnseenJobStrip } from './UnseenJobStrip';

interface JobCardProps {
  job: JobCardFields;
  /** Defaults to the job's attention reasons. */
  flags?: StatusAppearance[];
}

/** Opens Job detail. The driver, the rate and "Not seen yet" are shown to the office only. */
export const JobCard = memo(function JobCard({
  job,
  flags = getAttentionFlags(job),
}: JobCardProps): ReactElement {
  const router = useRouter();
  const isOfficeUser = useIsOfficeUser();
  const scheduledTime = formatDateTime(job.scheduledAt, useCompanyTimeZone());
  const status = getJobStatusAppearance(job);
  const accessibilityLabel = joinDetails(
    `#${job.ticketNumber} ${job.loadDesc}`,
    status.label,
    ...flags.map((flag) => flag.label),
    scheduledTime,
    job.customer,
    `From ${job.pickup} to ${job.dropoff}`,
    isOfficeUser && job.driverName,
  );

  return (
    <Panel
      accessibilityLabel={accessibilityLabel}
      borderTone={flags[0]?.tone}
      flags={flags}
      footer={<UnseenJobStrip job={job} />}
      contentStyle={styles.content}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    >
      <View>
        <View style={styles.topRow}>
          <AppText variant="captionStrong" color="muted" style={styles.ticket}>
            {joinDetails(`#${job.ticketNumber}`, scheduledTime)}
          </AppText>
          <StatusTag {...status} />
        </View>
        <AppText variant="section" numberOfLines={2}>
          {job.loadDesc}
        </AppText>
        <AppText variant="secondary" color="muted" numberOfLines={2}>
          {joinDetails(job.customer, formatWeight(job.loadWeightLb), job.oversize && 'Oversize')}
        </AppText>
      </View>
      <RouteStops pickup={job.pickup} dropoff={job.dropoff} numberOfLines={1} />
      {isOfficeUser && <JobDriverRow job={job} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm + spacing.xxs, paddingVertical: spacing.md + spacing.xxs },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ticket: { flex: 1 },
});
