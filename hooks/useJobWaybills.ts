import { useQueryClient } from '@tanstack/react-query';

import { createJobQuery } from '../services/queries/jobs';
import {
  listJobWaybills,
  type JobWaybill,
  type WaybillJobFields,
} from '../services/queue/listJobWaybills';
import { useItemsNewerThanData } from './useQueue';

interface JobWaybills {
  /** Oldest first, queued ones included. */
  waybills: JobWaybill[];
  /** The waybill that the job's driver has yet to get signed. */
  unsignedWaybill: JobWaybill | undefined;
}

/** `job` comes from `useLatestJob`. */
export function useJobWaybills(job: WaybillJobFields): JobWaybills {
  const queryState = useQueryClient().getQueryState(createJobQuery(job.id).queryKey);
  const waybills = listJobWaybills(job, useItemsNewerThanData(queryState?.dataUpdatedAt ?? 0));
  const newestWaybill = waybills.at(-1);
  const isUnsigned = job.hasUnsignedWaybill && newestWaybill?.signature === null;
  return { waybills, unsignedWaybill: isUnsigned ? newestWaybill : undefined };
}
