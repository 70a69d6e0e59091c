import type { QueryClient } from '@tanstack/react-query';

import type { JobDetail, PermitResponse } from '../api/generated';
import type { FileStorage } from '../device/fileStorage';
import { companyQuery } from '../queries/company';
import { createJobQuery, unfinishedJobsQuery } from '../queries/jobs';
import { createPermitQuery, PERMIT_DETAILS_KEY } from '../queries/permits';
import { createSavedPdfQuery, removePdfsExcept } from './permitPdfs';

/** A job's detail contains its whole permits, so their own queries need no request. */
function copyPermitsFromJob(queryClient: QueryClient, jobId: string): PermitResponse[] {
  const jobState = queryClient.getQueryState<JobDetail>(createJobQuery(jobId).queryKey);
  if (jobState?.data === undefined) {
    return [];
  }
  for (const permit of jobState.data.permits) {
    const { queryKey } = createPermitQuery(permit.id);
    if (jobState.dataUpdatedAt > (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0)) {
      queryClient.setQueryData(queryKey, permit, { updatedAt: jobState.dataUpdatedAt });
    }
  }
  return jobState.data.permits;
}

/**
 * Makes the permits of the driver's saved jobs open with no signal, with their PDFs and those of
 * the company's blanket permits, and drops all others. Never rejects: the next call tries again.
 */
export async function savePermitsOffline(
  queryClient: QueryClient,
  files: FileStorage,
): Promise<void> {
  const jobs = queryClient.getQueryData(unfinishedJobsQuery.queryKey);
  if (jobs === undefined) {
    return;
  }
  const permits = jobs.flatMap((job) => copyPermitsFromJob(queryClient, job.id));
  // A permit that was deleted must not show as covering the load once the signal is gone.
  queryClient.removeQueries({
    queryKey: PERMIT_DETAILS_KEY,
    type: 'inactive',
    predicate: ({ queryKey }) => !permits.some(({ id }) => queryKey.includes(id)),
  });

  const blankets = queryClient.getQueryData(companyQuery.queryKey)?.blanketPermits ?? [];
  const pdfKeys = [...permits, ...blankets.filter(({ isEnabled }) => isEnabled)].flatMap(
    ({ pdfKey }) => pdfKey ?? [],
  );
  await removePdfsExcept(files, pdfKeys);
  for (const pdfKey of pdfKeys) {
    await queryClient.prefetchQuery({ ...createSavedPdfQuery(files, pdfKey), staleTime: 0 });
  }
}
