import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  regenerateCompanyCode,
  updateCompany,
  type BlanketPermitResponse,
  type CompanyResponse,
  type CompanyUpdate,
  type RouteState,
} from '../services/api/generated';
import { companyQuery } from '../services/queries/company';
import { convertToLocalDateTime, getDeviceTimeZone } from '../utils/timeZones';
import { useCurrentTime } from './useCurrentTime';

type CompanyMutation<Input> = UseMutationResult<CompanyResponse, Error, Input>;

export function useCompany(): UseQueryResult<CompanyResponse> {
  return useQuery(companyQuery);
}

/** Falls back to the phone's zone until the company has loaded for the first time. */
export function useCompanyTimeZone(): string {
  // Every job card calls this, so mounting one must not start a request.
  const { data } = useQuery({ ...companyQuery, refetchOnMount: false, retryOnMount: false });
  return data?.timeZone ?? getDeviceTimeZone();
}

/** Today's date in the company's time zone, as "2027-01-12". */
export function useCompanyDate(): string {
  return convertToLocalDateTime(useCurrentTime(), useCompanyTimeZone()).date;
}

export function useBlanketPermit(state: RouteState): BlanketPermitResponse | undefined {
  return useCompany().data?.blanketPermits.find((blanket) => blanket.state === state);
}

function useCompanyMutation<Input>(
  sendChange: (input: Input) => Promise<CompanyResponse>,
): CompanyMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => sendChange(input),
    onSuccess: (company) => {
      queryClient.setQueryData(companyQuery.queryKey, company);
      // The name, time zone and blanket permits are part of users, analytics, permits and jobs.
      void queryClient.invalidateQueries();
    },
  });
}

export function useUpdateCompany(): CompanyMutation<CompanyUpdate> {
  return useCompanyMutation(updateCompany);
}

export function useRegenerateCompanyCode(): CompanyMutation<void> {
  return useCompanyMutation(() => regenerateCompanyCode());
}
