import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorStatus } from '../services/api/apiError';
import { deleteHazard } from '../services/api/generated';
import { listActiveHazards, type ActiveHazard } from '../services/hazards/activeHazards';
import { activeHazardsQuery, type SavedHazard } from '../services/queries/hazards';
import { useQueuedItems } from './useQueue';
import { useServices } from './useServices';

export function useActiveHazards(nowMs: number): {
  query: UseQueryResult<SavedHazard[]>;
  hazards: ActiveHazard[];
} {
  const query = useQuery(activeHazardsQuery);
  const queuedItems = useQueuedItems('hazard', query.dataUpdatedAt);
  return { query, hazards: listActiveHazards(query.data ?? [], queuedItems, nowMs) };
}

export function useClearHazard(): UseMutationResult<void, Error, ActiveHazard> {
  const { queue } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({ id, clientId }: ActiveHazard) {
      if (id === undefined) {
        queue.withdrawHazard(clientId);
        return;
      }
      try {
        await deleteHazard(id);
      } catch (error) {
        const wasAlreadyCleared = hasErrorStatus(error, 404);
        if (!wasAlreadyCleared) {
          throw error;
        }
      }
      queryClient.setQueryData(activeHazardsQuery.queryKey, (hazards) =>
        hazards?.filter((hazard) => hazard.id !== id),
      );
    },
  });
}
