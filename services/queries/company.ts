import { queryOptions } from '@tanstack/react-query';

import { getCompany } from '../api/generated';

export const companyQuery = queryOptions({
  queryKey: ['company'],
  queryFn: ({ signal }) => getCompany({ signal }),
});
