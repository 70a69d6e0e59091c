import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUnfinishedJobs } from '../../hooks/useJobs';
import { useJobsWithQueue, useWaybillDrafts } from '../../hooks/useQueue';
import { formatDate } from '../../utils/times';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { JobCard } from '../jobs/JobCard';
import { PositionSharingNotice } from '../liveFleet/PositionSharingNotice';
import { EmptyView } from '../ui/EmptyView';
import { IconButton } from '../ui/IconButton';
import { PagedList } from '../ui/PagedList';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SectionHeading } from '../ui/SectionHeading';
import { SkeletonList } from '../ui/SkeletonList';
import { TabHeader } from '../ui/TabHeader';
import { UnsentPhotosCard } from '../waybill/UnsentPhotosCard';
import { DeliveredJobCard } from './DeliveredJobCard';
import { buildDriverJobRows, getDriverJobFlags, type DriverJobRow } from './driverJobRows';
import { FeaturedJobCard } from './FeaturedJobCard';

function renderRow(row: DriverJobRow, index: number): ReactElement {
  switch (row.type) {
    case 'heading':
      return <SectionHeading title={row.title} isFirst={index === 0} />;
    case 'featured':
      return <FeaturedJobCard job={row.job} />;
    case 'card':
      return <JobCard job={row.job} flags={getDriverJobFlags(row.job)} />;
    case 'delivered':
      return <DeliveredJobCard job={row.job} />;
  }
}

export function DriverJobsScreen(): ReactElement {
  const router = useRouter();
  const today = formatDate(useCurrentTime(), useCompanyTimeZone(), 'EEEE, MMMM d');
  const query = useUnfinishedJobs();
  const jobs = useJobsWithQueue(query.data ?? [], query.dataUpdatedAt);
  const signableJobIds = jobs
    .filter((job) => job.allowedActions.includes('sign'))
    .map((job) => job.id);
  const orphanedDrafts = useWaybillDrafts().filter(
    ({ job }) => query.data && !signableJobIds.includes(job.id),
  );

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Jobs"
          subtitle={today}
          actions={
            <IconButton
              icon="time-outline"
              label="Job history"
              onPress={() => router.navigate('/history')}
            />
          }
        />
      }
    >
      <PositionSharingNotice />
      <PagedList
        query={query}
        items={buildDriverJobRows(jobs)}
        getItemKey={(row) => (row.type === 'heading' ? row.title : row.job.id)}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        header={
          orphanedDrafts.length > 0 &&
          orphanedDrafts.map((draft) => <UnsentPhotosCard key={draft.clientId} draft={draft} />)
        }
        skeleton={<SkeletonList shape="card" count={3} />}
        emptyView={
          <EmptyView
            drawing={<EmptyDrawing name="noJobs" />}
            title="No jobs assigned"
            message="Your next job shows here as soon as dispatch assigns it."
            action={{
              label: 'See past jobs',
              variant: 'outline',
              onPress: () => router.navigate('/history'),
            }}
          />
        }
      />
    </ScreenContainer>
  );
}
