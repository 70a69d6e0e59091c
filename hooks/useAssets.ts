import {
  keepPreviousData,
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
  getAsset,
  listAssetAssignments,
  listAssets,
  type AssetAssignmentPage,
  type AssetPage,
  type AssetResponse,
  type ListAssetsParams,
} from '../services/api/generated';
import { allAssetsQuery } from '../services/queries/assets';
import { cursorPagingOptions } from '../services/queries/paging';
import { transientQueryOptions } from '../services/queries/transientQueryOptions';

function getAssetQueryKey(assetId: string): string[] {
  return ['assets', 'detail', assetId];
}

export function useAllAssets(): UseQueryResult<AssetResponse[]> {
  return useQuery(allAssetsQuery);
}

export function useAssetPages(
  filters: ListAssetsParams,
): UseInfiniteQueryResult<InfiniteData<AssetPage>> {
  return useInfiniteQuery({
    queryKey: ['assets', 'list', filters],
    queryFn: ({ pageParam, signal }) => listAssets({ ...filters, cursor: pageParam }, { signal }),
    ...cursorPagingOptions,
    placeholderData: keepPreviousData,
    ...(filters.search && transientQueryOptions),
  });
}

export function useAsset(assetId: string): UseQueryResult<AssetResponse> {
  return useQuery({
    queryKey: getAssetQueryKey(assetId),
    queryFn: ({ signal }) => getAsset(assetId, { signal }),
  });
}

export function useAssetAssignments(
  assetId: string,
): UseInfiniteQueryResult<InfiniteData<AssetAssignmentPage>> {
  return useInfiniteQuery({
    queryKey: ['assets', 'assignments', assetId],
    queryFn: ({ pageParam, signal }) =>
      listAssetAssignments(assetId, { cursor: pageParam }, { signal }),
    ...cursorPagingOptions,
  });
}

/** Wraps a request that returns the changed asset. */
export function useAssetMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<AssetResponse>,
): UseMutationResult<AssetResponse, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onSuccess: (asset) => queryClient.setQueryData(getAssetQueryKey(asset.id), asset),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['assets'] }),
  });
}
