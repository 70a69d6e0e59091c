import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useMarkJobViewed } from '../../hooks/useJobs';
import { useLatestJob } from '../../hooks/useLatestJob';
import { useIsOfficeUser } from '../../hooks/useSession';
import { isConnectionError } from '../../services/api/apiError';
import { DriverJobActions } from '../driverJobs/DriverJobActions';
import { JobPermitsSection } from '../permits/JobPermitsSection';
import { AppText } from '../ui/AppText';
import { DetailHeader } from '../ui/DetailHeader';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionHeading } from '../ui/SectionHeading';
import { JobWaybillSection } from '../waybill/JobWaybillSection';
import { JobCrewSection } from './JobCrewSection';
import { JobFacts } from './JobFacts';
import { JobNotices } from './JobNotices';
import { JobSkeleton } from './JobSkeleton';
import { JobSummaryPanel } from './JobSummaryPanel';
import { JobTimeline } from './JobTimeline';
import { OfficeJobActions } from './OfficeJobActions';
import { PartialJobScreen } from './PartialJobScreen';

export function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOfficeUser = useIsOfficeUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { query, detail: job, summary } = useLatestJob(id);
  useMarkJobViewed(job);

  if (!job && summary && isConnectionError(query.error)) {
    return <PartialJobScreen job={summary} onRetry={query.refetch} />;
  }

  const header = (
    <DetailHeader
      title={job ? `#${job.ticketNumber}` : 'Job'}
      subtitle={job?.customer}
      actions={
        job &&
        isOfficeUser && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    />
  );

  return (
    <ScreenContainer header={header}>
      <QueryView query={{ ...query, data: job }} skeleton={<JobSkeleton />}>
        {(loadedJob) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <JobNotices job={loadedJob} />
              <JobSummaryPanel job={loadedJob} />
              <JobWaybillSection job={loadedJob} />
              <JobPermitsSection job={loadedJob} />
              {loadedJob.notes ? (
                <>
                  <SectionHeading title="Notes" />
                  <Panel>
                    <AppText selectable>{loadedJob.notes}</AppText>
                  </Panel>
                </>
              ) : null}
              <JobFacts job={loadedJob} />
              <JobTimeline job={loadedJob} />
              {isOfficeUser && <JobCrewSection job={loadedJob} />}
            </ScrollContent>
            {isOfficeUser ? (
              <OfficeJobActions
                job={loadedJob}
                isMenuOpen={isMenuOpen}
                onCloseMenu={() => setIsMenuOpen(false)}
              />
            ) : (
              <DriverJobActions job={loadedJob} />
            )}
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
