import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAnalytics, type Analytics, type GetAnalyticsParams } from '../services/api/generated';
import { transientQueryOptions } from '../services/queries/transientQueryOptions';

export function useAnalytics(range: GetAnalyticsParams): UseQueryResult<Analytics> {
  return useQuery({
    queryKey: ['analytics', range],
    queryFn: ({ signal }) => getAnalytics(range, { signal }),
    ...(range.from && transientQueryOptions),
  });
}
