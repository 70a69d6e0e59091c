import type { UseQueryOptions } from '@tanstack/react-query';

import { getPermit, type PermitResponse } from '../api/generated';

export const PERMIT_DETAILS_KEY = ['permits', 'detail'];

export function createPermitQuery(permitId: string): UseQueryOptions<PermitResponse> {
  return {
    queryKey: [...PERMIT_DETAILS_KEY, permitId],
    queryFn: ({ signal }) => getPermit(permitId, { signal }),
  };
}
