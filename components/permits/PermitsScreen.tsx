import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PERMIT_STATUS_APPEARANCES } from '../../constants/permits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePermitPages } from '../../hooks/usePermits';
import {
  PermitStatus,
  type ListPermitsParams,
  type PermitCounts,
} from '../../services/api/generated';
import { getPagedItems } from '../../services/queries/paging';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from '../ui/EmptyView';
import { FilterChips } from '../ui/FilterChips';
import { NoResultsView } from '../ui/NoResultsView';
import type { ChipOption } from '../ui/OptionChip';
import { PagedList } from '../ui/PagedList';
import { ScreenContainer } from '../ui/ScreenContainer';
import { TabHeader } from '../ui/TabHeader';
import { useHeaderSearch } from '../ui/useHeaderSearch';
import { PermitCard } from './PermitCard';

type PermitFilter = 'todo' | 'finished' | PermitStatus;

function getFilterParams(filter: PermitFilter): ListPermitsParams {
  return filter === 'todo' || filter === 'finished' ? { scope: filter } : { status: filter };
}

function buildFilterOptions(counts: PermitCounts | undefined): ChipOption<PermitFilter>[] {
  return [
    { value: 'todo', label: 'To do', count: counts?.todo },
    ...Object.values(PermitStatus).map((status) => ({
      value: status,
      label: PERMIT_STATUS_APPEARANCES[status].label,
      count: counts?.[status],
    })),
    { value: 'finished', label: 'Finished jobs' },
  ];
}

function describeWorkload(counts: PermitCounts | undefined): string {
  if (counts === undefined) {
    return 'Soonest job first';
  }
  return counts.todo === 0 ? 'Nothing to work' : `${counts.todo} to work, soonest first`;
}

export function PermitsScreen(): ReactElement {
  const [filter, setFilter] = useState<PermitFilter>('todo');
  const { searchText, searchButton, searchInput } = useHeaderSearch({
    button: 'Search permits',
    input: 'Ticket, load or customer',
  });
  const search = useDebouncedValue(searchText || undefined);
  const query = usePermitPages({ ...getFilterParams(filter), search });
  // The to-do list stays loaded, so that the chips keep their counts while another filter loads.
  const counts = usePermitPages(getFilterParams('todo')).data?.pages[0]?.counts;

  const emptyView =
    filter === 'todo' ? (
      <EmptyView
        drawing={<EmptyDrawing name="noPermits" />}
        title="No permits to work"
        message="Each oversize job gets a permit here for every state on its route."
        action={{ label: 'New job', icon: 'add', onPress: () => router.navigate('/jobs/new') }}
      />
    ) : (
      <EmptyView
        drawing={<EmptyDrawing name="noPermits" />}
        title={filter === 'finished' ? 'No permits on finished jobs' : `No ${filter} permits`}
        action={{ label: 'Show to do', variant: 'outline', onPress: () => setFilter('todo') }}
      />
    );

  return (
    <ScreenContainer
      header={
        <TabHeader title="Permits" subtitle={describeWorkload(counts)} actions={searchButton}>
          {searchInput}
        </TabHeader>
      }
    >
      <PagedList
        query={query}
        items={getPagedItems(query.data)}
        getItemKey={(permit) => permit.id}
        renderItem={(permit) => <PermitCard permit={permit} />}
        scrollResetKey={search}
        header={
          <FilterChips options={buildFilterOptions(counts)} value={filter} onChange={setFilter} />
        }
        emptyView={
          search ? <NoResultsView message="Check the spelling or try another filter." /> : emptyView
        }
      />
    </ScreenContainer>
  );
}
