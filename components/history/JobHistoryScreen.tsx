import { useState, type ReactElement } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useJobHistory } from '../../hooks/useJobs';
import { useIsOfficeUser } from '../../hooks/useSession';
import type { JobStatus, ListJobsParams } from '../../services/api/generated';
import { getPagedItems } from '../../services/queries/paging';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { ExportTicketsButton } from '../exports/ExportTicketsButton';
import { JobCard } from '../jobs/JobCard';
import { DetailHeader } from '../ui/DetailHeader';
import { EmptyView } from '../ui/EmptyView';
import { FilterChips } from '../ui/FilterChips';
import { NoResultsView } from '../ui/NoResultsView';
import type { ChipOption } from '../ui/OptionChip';
import { PagedList } from '../ui/PagedList';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SearchInput } from '../ui/SearchInput';
import { SkeletonList } from '../ui/SkeletonList';

const STATUS_OPTIONS: ChipOption<JobStatus | null>[] = [
  { value: null, label: 'All' },
  { value: 'approved', label: 'Approved' },
  { value: 'rejected', label: 'Rejected' },
  { value: 'cancelled', label: 'Cancelled' },
];

/** A search with no status also covers unfinished jobs, since it is the Board's search as well. */
function buildFilters(status: JobStatus | null, search: string): ListJobsParams {
  if (status) {
    return { isFinished: true, status: [status], search: search || undefined };
  }
  return search ? { search } : { isFinished: true };
}

export function JobHistoryScreen(): ReactElement {
  const isOfficeUser = useIsOfficeUser();
  const [status, setStatus] = useState<JobStatus | null>(null);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useJobHistory(buildFilters(status, search));

  return (
    <ScreenContainer
      header={
        <DetailHeader
          title="History"
          subtitle={search && !status ? 'Searching every job' : 'Finished jobs, latest first'}
          actions={isOfficeUser && <ExportTicketsButton />}
        >
          <SearchInput
            label="Search jobs"
            placeholder="Ticket, load or customer"
            value={searchText}
            onChangeText={setSearchText}
          />
        </DetailHeader>
      }
    >
      <PagedList
        query={query}
        items={getPagedItems(query.data)}
        getItemKey={(job) => job.id}
        renderItem={(job) => <JobCard job={job} />}
        scrollResetKey={search}
        header={<FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
        skeleton={<SkeletonList shape="card" />}
        emptyView={
          search ? (
            <NoResultsView />
          ) : (
            <EmptyView
              drawing={<EmptyDrawing name="noJobs" />}
              title={`No ${status ?? 'finished'} jobs yet`}
              message="A job moves here once it is approved, rejected or cancelled."
            />
          )
        }
      />
    </ScreenContainer>
  );
}
