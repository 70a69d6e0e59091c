import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createPermit,
  deleteBlanketPdf,
  deletePermit,
  listPermits,
  updatePermit,
  uploadBlanketPdf,
  uploadPermitPdf,
  type BlanketState,
  type ListPermitsParams,
  type PermitPage,
  type PermitResponse,
  type PermitUpdate,
  type RouteState,
} from '../services/api/generated';
import { companyQuery } from '../services/queries/company';
import { cursorPagingOptions } from '../services/queries/paging';
import { createPermitQuery } from '../services/queries/permits';
import { transientQueryOptions } from '../services/queries/transientQueryOptions';

type PermitMutation<Input> = UseMutationResult<unknown, Error, Input>;

export function usePermitPages(
  params: ListPermitsParams,
): UseInfiniteQueryResult<InfiniteData<PermitPage>> {
  return useInfiniteQuery({
    queryKey: ['permits', 'list', params],
    queryFn: ({ pageParam, signal }) => listPermits({ ...params, cursor: pageParam }, { signal }),
    ...cursorPagingOptions,
    ...(params.search && transientQueryOptions),
  });
}

export function usePermit(permitId: string): UseQueryResult<PermitResponse> {
  return useQuery(createPermitQuery(permitId));
}

function usePermitMutation<Input>(
  sendChange: (input: Input) => Promise<PermitResponse | void>,
): PermitMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation<unknown, Error, Input>({
    async mutationFn(input) {
      const permit = await sendChange(input);
      if (permit) {
        queryClient.setQueryData(createPermitQuery(permit.id).queryKey, permit);
      }
    },
    // A refusal usually means that someone else changed the permit, so it refetches too.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['permits'] });
      void queryClient.invalidateQueries({ queryKey: ['jobs'] });
    },
  });
}

export function useAddPermit(jobId: string): PermitMutation<RouteState> {
  return usePermitMutation((state) => createPermit({ jobId, state }));
}

export function useUpdatePermit(permitId: string): PermitMutation<PermitUpdate> {
  return usePermitMutation((changes) => updatePermit(permitId, changes));
}

export function useDeletePermit(permitId: string): PermitMutation<void> {
  return usePermitMutation(() => deletePermit(permitId));
}

export function useUploadPermitPdf(permitId: string): PermitMutation<Blob> {
  return usePermitMutation((file) => uploadPermitPdf(permitId, { file }));
}

/** Null removes the PDF. */
export function useSetBlanketPdf(state: BlanketState): PermitMutation<Blob | null> {
  const queryClient = useQueryClient();
  return useMutation<unknown, Error, Blob | null>({
    mutationFn: (file) => (file ? uploadBlanketPdf(state, { file }) : deleteBlanketPdf(state)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: companyQuery.queryKey }),
  });
}
