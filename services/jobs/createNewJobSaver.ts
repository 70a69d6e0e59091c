import { v4 as createUuid } from 'uuid';

import { pickChanges } from '../../utils/pickChanges';
import { hasErrorCode } from '../api/apiError';
import { cancelJob, createJob, updateJob, type JobCreate, type JobDetail } from '../api/generated';

type NewJobFields = Omit<JobCreate, 'clientId' | 'count'>;

/** Saves `count` identical jobs and returns the first. */
type NewJobSaver = (request: NewJobFields & { count: number }) => Promise<JobDetail>;

async function cancelSurplusJob(jobId: string): Promise<void> {
  try {
    await cancelJob(jobId);
  } catch (error) {
    const isAlreadyClosed = hasErrorCode(error, 'invalid_job_transition');
    if (!isAlreadyClosed) {
      throw error;
    }
  }
}

/**
 * Returns the save function of one job form. An attempt whose response was lost may have created
 * jobs, and the form may be edited before the next attempt. Each attempt therefore repeats the
 * earlier `clientId`s, then brings the jobs that they created in line with its own request.
 */
export function createNewJobSaver(): NewJobSaver {
  const clientIds: string[] = [];
  const surplusJobIds = new Set<string>();
  const editedFields: Partial<NewJobFields> = {};
  let previousFields: NewJobFields | undefined;

  return async ({ count, ...fields }) => {
    Object.assign(editedFields, pickChanges(fields, previousFields ?? fields));
    previousFields = fields;

    const firstJob = await createJob({
      ...fields,
      count,
      clientId: (clientIds[0] ??= createUuid()),
    });
    const jobIds = firstJob.jobIds.filter((id) => !surplusJobIds.has(id));
    for (let index = 1; index < clientIds.length || jobIds.length < count; index++) {
      const addition = await createJob({
        ...fields,
        count: Math.max(1, count - jobIds.length),
        clientId: (clientIds[index] ??= createUuid()),
      });
      jobIds.push(...addition.jobIds.filter((id) => !surplusJobIds.has(id)));
    }

    jobIds.splice(count).forEach((id) => surplusJobIds.add(id));
    for (const jobId of surplusJobIds) {
      await cancelSurplusJob(jobId);
    }

    const updatedJobs: JobDetail[] = [];
    if (Object.keys(editedFields).length > 0) {
      for (const jobId of jobIds) {
        updatedJobs.push(await updateJob(jobId, editedFields));
      }
    }
    return updatedJobs[0] ?? firstJob;
  };
}
