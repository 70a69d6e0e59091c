import { queryOptions } from '@tanstack/react-query';

import { listAssets } from '../api/generated';
import { fetchAllPages } from './paging';

/** Every unit of the company. The wizard needs the retired ones to explain a disabled preset. */
export const allAssetsQuery = queryOptions({
  queryKey: ['assets', 'all'],
  queryFn: ({ signal }) => fetchAllPages((pageParams) => listAssets(pageParams, { signal })),
});
