import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useQueuedItems } from '../../hooks/useQueue';
import { useSafetyReports } from '../../hooks/useSafetyReports';
import { getPagedItems } from '../../services/queries/paging';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from '../ui/EmptyView';
import { PagedList } from '../ui/PagedList';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SectionHeading } from '../ui/SectionHeading';
import { SkeletonList } from '../ui/SkeletonList';
import { TabHeader } from '../ui/TabHeader';
import { CategoryList } from './CategoryList';
import { QueuedReportCard } from './QueuedReportCard';
import { SentReportCard } from './SentReportCard';

export function DriverSafetyScreen(): ReactElement {
  const router = useRouter();
  const query = useSafetyReports('all');
  const queuedItems = [...useQueuedItems('safety', query.dataUpdatedAt)].reverse();
  // The server lists a report while its photos are still uploading.
  const sentReports = getPagedItems(query.data).filter(
    (report) => !queuedItems.some((item) => item.clientId === report.clientId),
  );

  // Queued reports are in the header so that they also show when the list cannot be loaded.
  const listHeader = (
    <>
      <SectionHeading isFirst title="File a report" />
      <CategoryList
        onSelect={(category) => router.navigate(`/safety-reports/new?category=${category}`)}
      />
      <SectionHeading title="Your reports" />
      {queuedItems.map((item) => (
        <QueuedReportCard key={item.clientId} item={item} />
      ))}
    </>
  );

  return (
    <ScreenContainer header={<TabHeader title="Safety" subtitle="Works with or without signal" />}>
      <PagedList
        query={query}
        items={sentReports}
        getItemKey={(report) => report.id}
        renderItem={(report) => <SentReportCard report={report} />}
        header={listHeader}
        skeleton={<SkeletonList shape="card" count={2} />}
        emptyView={
          queuedItems.length === 0 && (
            <EmptyView
              drawing={<EmptyDrawing name="noReports" />}
              title="No reports yet"
              message="Pick a kind above to file one."
            />
          )
        }
      />
    </ScreenContainer>
  );
}
