import { infiniteQueryOptions } from '@tanstack/react-query';

import { listSafetyReports } from '../api/generated';
import { cursorPagingOptions } from './paging';

export const SAFETY_REPORT_LISTS_KEY = ['safetyReports', 'list'];

/** The company's reports, or a driver's own, latest first. */
export const allSafetyReportsQuery = infiniteQueryOptions({
  queryKey: [...SAFETY_REPORT_LISTS_KEY, 'all'],
  queryFn: ({ pageParam, signal }) => listSafetyReports({ cursor: pageParam }, { signal }),
  ...cursorPagingOptions,
});

export const unreviewedSafetyReportsQuery = infiniteQueryOptions({
  queryKey: [...SAFETY_REPORT_LISTS_KEY, 'unreviewed'],
  queryFn: ({ pageParam, signal }) =>
    listSafetyReports({ isReviewed: false, cursor: pageParam }, { signal }),
  ...cursorPagingOptions,
});
