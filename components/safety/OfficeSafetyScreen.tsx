import { useState, type ReactElement } from 'react';

import {
  useSafetyReports,
  useUnreviewedReportCount,
  type SafetyReportFilter,
} from '../../hooks/useSafetyReports';
import { getPagedItems } from '../../services/queries/paging';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { DetailHeader } from '../ui/DetailHeader';
import { EmptyView } from '../ui/EmptyView';
import { FilterChips } from '../ui/FilterChips';
import type { ChipOption } from '../ui/OptionChip';
import { PagedList } from '../ui/PagedList';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SkeletonList } from '../ui/SkeletonList';
import { SentReportCard } from './SentReportCard';

export function OfficeSafetyScreen(): ReactElement {
  const [filter, setFilter] = useState<SafetyReportFilter>('unreviewed');
  const query = useSafetyReports(filter);
  const filterOptions: ChipOption<SafetyReportFilter>[] = [
    { value: 'unreviewed', label: 'To review', count: useUnreviewedReportCount() },
    { value: 'all', label: 'All' },
  ];
  const showAllAction = { label: 'See all reports', onPress: () => setFilter('all') };

  return (
    <ScreenContainer
      header={<DetailHeader title="Safety reports" subtitle="From your drivers, latest first" />}
    >
      <PagedList
        query={query}
        items={getPagedItems(query.data)}
        getItemKey={(report) => report.id}
        renderItem={(report) => <SentReportCard report={report} />}
        header={<FilterChips options={filterOptions} value={filter} onChange={setFilter} />}
        skeleton={<SkeletonList shape="card" />}
        emptyView={
          <EmptyView
            drawing={<EmptyDrawing name="noReports" />}
            title={filter === 'all' ? 'No safety reports yet' : 'Nothing to review'}
            message="You are notified when a driver reports an incident, a near miss or a defect."
            action={filter === 'all' ? undefined : { ...showAllAction, variant: 'outline' }}
          />
        }
      />
    </ScreenContainer>
  );
}
