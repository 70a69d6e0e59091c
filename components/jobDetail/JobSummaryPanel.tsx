import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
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
import { JobDriverRow } from '../jobs/JobDriverRow';
import { UnseenJobStrip } from '../jobs/UnseenJobStrip';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { RouteStops } from '../ui/RouteStops';
import { Separator } from '../ui/Separator';
import { StatusTag } from '../ui/StatusTag';

export function JobSummaryPanel({ job }: { job: JobCardFields }): ReactElement {
  const isOfficeUser = useIsOfficeUser();
  const timeZone = useCompanyTimeZone();
  // `JobNotices` shows a returned waybill together with its reason.
  const attentionReasons = job.attentionReasons.filter((reason) => reason !== 'waybill_rejected');
  const flags = getAttentionFlags({ ...job, attentionReasons });

  return (
    <Panel flags={flags} borderTone={flags[0]?.tone} footer={<UnseenJobStrip job={job} />}>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="section" style={styles.title}>
            {job.loadDesc}
          </AppText>
          <StatusTag {...getJobStatusAppearance(job)} />
        </View>
        <AppText variant="secondary" color="muted">
          {joinDetails(formatDateTime(job.scheduledAt, timeZone), formatWeight(job.loadWeightLb))}
        </AppText>
      </View>
      <RouteStops pickup={job.pickup} dropoff={job.dropoff} />
      {isOfficeUser && (
        <>
          <Separator />
          <JobDriverRow job={job} rateVariant="headline" />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xxs },
  // A title that does not fit beside the badge moves under it and takes the full width.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
