import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useIsOfficeUser } from '../../hooks/useSession';
import type { SafetyReportResponse } from '../../services/api/generated';
import { formatReportTitle, getReportStatusAppearance } from '../../utils/safetyLabels';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { CallButton } from '../ui/CallButton';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';

/** What happened, and the driver, job and unit that it happened to. */
export function ReportOverview({ report }: { report: SafetyReportResponse }): ReactElement {
  const router = useRouter();
  const isOfficeUser = useIsOfficeUser();
  const timeZone = useCompanyTimeZone();
  const { driverName, driverPhone, jobId, unitNumber, reviewedAt } = report;

  return (
    <>
      <Panel>
        <View style={styles.titleRow}>
          <AppText variant="section" style={styles.title}>
            {formatReportTitle(report)}
          </AppText>
          <StatusTag {...getReportStatusAppearance(report, isOfficeUser)} />
        </View>
        <AppText selectable>{String(report.answers.description)}</AppText>
        {reviewedAt !== null && (
          <AppText variant="secondary" color="muted">
            {joinDetails(
              `Reviewed by ${report.reviewerName}`,
              formatDateTime(reviewedAt, timeZone),
            )}
          </AppText>
        )}
      </Panel>
      {(isOfficeUser || jobId !== null) && (
        <Panel variant="list">
          {isOfficeUser && (
            <ListRow
              title={driverName}
              subtitle="Filed this report"
              leading={<InitialsAvatar name={driverName} />}
              trailing={driverPhone ? <CallButton name={driverName} phone={driverPhone} /> : null}
            />
          )}
          {jobId !== null && (
            <ListRow
              icon="clipboard-outline"
              title={`#${report.ticketNumber}`}
              subtitle="Job at the time"
              onPress={() => router.navigate(`/jobs/${jobId}`)}
            />
          )}
          {isOfficeUser && unitNumber !== null && (
            <ListRow
              icon="construct-outline"
              title={unitNumber}
              subtitle="Unit with the defect"
              onPress={() => router.navigate(`/units/${report.assetId}`)}
            />
          )}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
