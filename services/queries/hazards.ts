import { queryOptions } from '@tanstack/react-query';

import { listHazards, type HazardResponse } from '../api/generated';
import { fetchAllPages } from './paging';

export interface SavedHazard extends HazardResponse {
  /** By this phone's clock, which can differ from the server clock behind `expiresAt`. */
  expiresAtMs: number;
}

export const activeHazardsQuery = queryOptions({
  queryKey: ['hazards', 'active'],
  async queryFn({ signal }): Promise<SavedHazard[]> {
    const items = await fetchAllPages((page) => listHazards({ ...page, active: true }, { signal }));
    return items.map((hazard) => ({ ...hazard, expiresAtMs: Date.now() + hazard.remainingMs }));
  },
});
