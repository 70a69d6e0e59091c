import { queryOptions } from '@tanstack/react-query';

import { listPresets } from '../api/generated';
import { fetchAllPages } from './paging';

export const presetsQuery = queryOptions({
  queryKey: ['presets'],
  queryFn: ({ signal }) => fetchAllPages((pageParams) => listPresets(pageParams, { signal })),
});
