import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsOfficeUser } from '../../hooks/useSession';
import type { SafetyReportSummary } from '../../services/api/generated';
import { formatShortName } from '../../utils/names';
import {
  formatPhotoCount,
  getReportFlags,
  getReportStatusAppearance,
} from '../../utils/safetyLabels';
import { joinDetails } from '../../utils/text';
import { StatusTag } from '../ui/StatusTag';
import { ReportCard } from './ReportCard';

export function SentReportCard({ report }: { report: SafetyReportSummary }): ReactElement {
  const router = useRouter();
  const isOfficeUser = useIsOfficeUser();
  return (
    <ReportCard
      report={report}
      details={joinDetails(
        isOfficeUser && formatShortName(report.driverName),
        !isOfficeUser && report.ticketNumber && `#${report.ticketNumber}`,
        formatPhotoCount(report.photos.length + report.missingPhotoIds.length),
      )}
      badge={<StatusTag {...getReportStatusAppearance(report, isOfficeUser)} />}
      flags={isOfficeUser ? getReportFlags(report) : []}
      onPress={() => router.navigate(`/safety-reports/${report.id}`)}
    />
  );
}
