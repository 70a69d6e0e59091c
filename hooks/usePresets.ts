import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createPreset,
  deletePreset,
  type PresetCreate,
  type PresetResponse,
} from '../services/api/generated';
import { presetsQuery } from '../services/queries/presets';

export function usePresets(): UseQueryResult<PresetResponse[]> {
  return useQuery(presetsQuery);
}

export function useCreatePreset(): UseMutationResult<PresetResponse, Error, PresetCreate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: PresetCreate) => createPreset(request),
    onSettled: () => void queryClient.invalidateQueries(presetsQuery),
  });
}

export function useDeletePreset(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (presetId: string) => deletePreset(presetId),
    onSettled: () => void queryClient.invalidateQueries(presetsQuery),
  });
}
