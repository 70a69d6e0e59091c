import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAnalytics, type Analytics, type GetAnalyticsParams } from '../services/api/generated';

export function useAnalytics(range: GetAnalyticsParams): UseQueryResult<Analytics> {
  return useQuery({
    queryKey: ['analytics', range],
    queryFn: ({ signal }) => getAnalytics(range, { signal }),
    // Saved data never expires, so custom ranges would otherwise accumulate.
    ...(range.from && { gcTime: 0, meta: { shouldPersist: false } }),
  });
}
