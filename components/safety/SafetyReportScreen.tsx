import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SAFETY_CATEGORY_APPEARANCES } from '../../constants/safety';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useReviewReport, useSafetyReport } from '../../hooks/useSafetyReports';
import { useIsOfficeUser } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { formatDateTime } from '../../utils/times';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { DetailHeader } from '../ui/DetailHeader';
import { QueryScreen } from '../ui/QueryScreen';
import { RefreshFailureStrip } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { showSuccessToast } from '../ui/toast';
import { OutOfServiceNotice } from './OutOfServiceNotice';
import { PostAccidentNotice } from './PostAccidentNotice';
import { ReportAnswersSection } from './ReportAnswersSection';
import { ReportOverview } from './ReportOverview';
import { ReportPhotosSection } from './ReportPhotosSection';
import { ReportSkeleton } from './ReportSkeleton';

function ReviewBar({ reportId }: { reportId: string }): ReactElement {
  const { mutateAsync, isPending, error } = useReviewReport(reportId);

  // The bar unmounts on success, which would drop a callback passed to `mutate`.
  function markReviewed(): void {
    mutateAsync().then(
      () => showSuccessToast('Marked reviewed'),
      () => undefined,
    );
  }

  return (
    <ActionBar error={error ? getErrorMessage(error) : undefined}>
      <ActionButton
        shouldGrow
        icon="checkmark"
        label="Mark reviewed"
        isBusy={isPending}
        onPress={markReviewed}
      />
    </ActionBar>
  );
}

export function SafetyReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSafetyReport(id);
  const isOfficeUser = useIsOfficeUser();
  const timeZone = useCompanyTimeZone();

  return (
    <QueryScreen title="Safety report" query={query} skeleton={<ReportSkeleton />}>
      {(report) => (
        <ScreenContainer
          header={
            <DetailHeader
              title={SAFETY_CATEGORY_APPEARANCES[report.category].label}
              subtitle={formatDateTime(report.submittedAt, timeZone)}
            />
          }
          footer={isOfficeUser && !report.reviewedAt && <ReviewBar reportId={report.id} />}
        >
          <RefreshFailureStrip query={query} />
          <ScrollContent onRefresh={query.refetch}>
            {isOfficeUser && report.postAccidentDeadlines && (
              <PostAccidentNotice deadlines={report.postAccidentDeadlines} />
            )}
            <OutOfServiceNotice report={report} />
            <ReportOverview report={report} />
            <ReportAnswersSection report={report} />
            <ReportPhotosSection report={report} />
          </ScrollContent>
        </ScreenContainer>
      )}
    </QueryScreen>
  );
}
