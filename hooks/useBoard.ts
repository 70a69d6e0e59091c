import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import {
  getBoard,
  listJobs,
  type Board,
  type JobGroup,
  type JobSummary,
} from '../services/api/generated';
import { cursorPagingOptions, getPagedItems } from '../services/queries/paging';
import { transientQueryOptions } from '../services/queries/transientQueryOptions';

/** Small, so that one long group does not push the others far down the Board. */
const FIRST_PAGE_SIZE = 10;

export interface BoardSection {
  group: JobGroup;
  count: number;
  jobs: JobSummary[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  hasPageError: boolean;
  fetchNextPage: () => void;
}

/** A group shows its part of `board` until more is requested, and its own paged query after that. */
function useBoardSection(board: Board | undefined, group: JobGroup): BoardSection {
  const [isExpanded, setIsExpanded] = useState(false);
  const pagedQuery = useInfiniteQuery({
    queryKey: ['jobs', 'board', group],
    queryFn: ({ pageParam, signal }) => listJobs({ group, cursor: pageParam }, { signal }),
    ...cursorPagingOptions,
    enabled: isExpanded,
    ...transientQueryOptions,
  });
  const firstPage = board?.groups.find((page) => page.group === group);

  return {
    group,
    count: firstPage?.count ?? 0,
    jobs: pagedQuery.data ? getPagedItems(pagedQuery.data) : (firstPage?.items ?? []),
    hasNextPage: pagedQuery.data ? pagedQuery.hasNextPage : Boolean(firstPage?.nextCursor),
    isFetchingNextPage: pagedQuery.isLoading || pagedQuery.isFetchingNextPage,
    hasPageError: pagedQuery.isError,
    fetchNextPage: () => (isExpanded ? void pagedQuery.fetchNextPage() : setIsExpanded(true)),
  };
}

interface BoardState {
  query: UseQueryResult<Board>;
  sections: BoardSection[];
  /** Refetches the expanded groups too. */
  refetch: () => Promise<void>;
}

export function useBoard(): BoardState {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['jobs', 'board'],
    queryFn: ({ signal }) => getBoard({ limit: FIRST_PAGE_SIZE }, { signal }),
  });
  const sections = [
    useBoardSection(query.data, 'needs_attention'),
    useBoardSection(query.data, 'open'),
    useBoardSection(query.data, 'assigned'),
    useBoardSection(query.data, 'in_progress'),
    useBoardSection(query.data, 'awaiting_approval'),
  ];
  return {
    query,
    sections,
    refetch: () => queryClient.invalidateQueries({ queryKey: ['jobs', 'board'] }),
  };
}
