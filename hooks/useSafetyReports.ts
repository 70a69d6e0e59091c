import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getSafetyReport,
  reviewSafetyReport,
  type SafetyReportPage,
  type SafetyReportResponse,
} from '../services/api/generated';
import { SAFETY_CATALOG_VERSION } from '../services/api/generated/rules';
import { getPagedItems } from '../services/queries/paging';
import {
  allSafetyReportsQuery,
  SAFETY_REPORT_LISTS_KEY,
  unreviewedSafetyReportsQuery,
} from '../services/queries/safetyReports';
import { getSafetyQuestions } from '../utils/safetyAnswers';

export type SafetyReportFilter = 'all' | 'unreviewed';

type ReportPages = InfiniteData<SafetyReportPage>;

function getReportQueryKey(reportId: string): string[] {
  return ['safetyReports', 'detail', reportId];
}

/** A list item lacks only its questions, so a listed report can be opened with no signal. */
function findListedReport(
  queryClient: QueryClient,
  reportId: string,
): SafetyReportResponse | undefined {
  const report = queryClient
    .getQueriesData<ReportPages>({ queryKey: SAFETY_REPORT_LISTS_KEY })
    .flatMap(([, pages]) => getPagedItems(pages))
    .find(({ id, catalogVersion }) => id === reportId && catalogVersion === SAFETY_CATALOG_VERSION);
  return report && { ...report, questions: [...getSafetyQuestions(report.category)] };
}

export function useSafetyReports(filter: SafetyReportFilter): UseInfiniteQueryResult<ReportPages> {
  return useInfiniteQuery(filter === 'all' ? allSafetyReportsQuery : unreviewedSafetyReportsQuery);
}

export function useUnreviewedReportCount(): number | undefined {
  return useSafetyReports('unreviewed').data?.pages[0]?.unreviewedCount;
}

export function useSafetyReport(reportId: string): UseQueryResult<SafetyReportResponse> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getReportQueryKey(reportId),
    queryFn: ({ signal }) => getSafetyReport(reportId, { signal }),
    initialData: () => findListedReport(queryClient, reportId),
    initialDataUpdatedAt: 0,
  });
}

export function useReviewReport(
  reportId: string,
): UseMutationResult<SafetyReportResponse, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => reviewSafetyReport(reportId),
    onSuccess: (report) => {
      queryClient.setQueryData(getReportQueryKey(reportId), report);
      void queryClient.invalidateQueries({ queryKey: SAFETY_REPORT_LISTS_KEY });
    },
  });
}
