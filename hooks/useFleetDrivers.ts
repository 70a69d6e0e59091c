import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listDrivers, type DriverResponse } from '../services/api/generated';
import { fetchAllPages } from '../services/queries/paging';

/** Every active driver, with their job in progress and latest position. */
export function useFleetDrivers(): UseQueryResult<DriverResponse[]> {
  return useQuery({
    queryKey: ['drivers'],
    queryFn: ({ signal }) => fetchAllPages((page) => listDrivers(page, { signal })),
  });
}
