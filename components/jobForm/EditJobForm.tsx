import { useState, type ReactElement } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { useJob, useJobMutation } from '../../hooks/useJobs';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { hasErrorCode } from '../../services/api/apiError';
import { updateJob, type JobDetail, type JobUpdate } from '../../services/api/generated';
import { buildJobFields, getJobValues } from '../../utils/jobForm';
import { jobFormSchema, type JobFormValues } from '../../utils/jobFormSchema';
import { pickChanges } from '../../utils/pickChanges';
import { showSuccessToast } from '../ui/toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { JobForm } from './JobForm';

interface EditJobFormProps {
  job: JobDetail;
  timeZone: string;
}

export function EditJobForm({ job, timeZone }: EditJobFormProps): ReactElement {
  const goBack = useGoBack();
  // The version that the form shows. `job` can be newer, because live events refetch it.
  const [baseJob, setBaseJob] = useState(job);
  const baseValues = getJobValues(baseJob, timeZone);
  const form = useSubmitForm({
    schema: jobFormSchema,
    defaultValues: baseValues,
    onSubmit: (values) => saveChanges(values).then(() => showSuccessToast('Changes saved')),
    onSuccess: goBack,
  });
  const { discardSheet } = useDiscardGuard(form.hasUnsavedChanges);
  const { refetch } = useJob(job.id);
  const mutation = useJobMutation((changes: JobUpdate) => updateJob(job.id, changes));

  /** Leaves out untouched fields, because the form shows coordinates and dimensions rounded. */
  function buildChanges(values: JobFormValues, savedJob: JobDetail): JobUpdate {
    const savedFields = buildJobFields(getJobValues(savedJob, timeZone), timeZone);
    return pickChanges(buildJobFields(values, timeZone), savedFields);
  }

  async function saveChanges(values: JobFormValues): Promise<void> {
    try {
      await mutation.mutateAsync({ ...buildChanges(values, baseJob), version: baseJob.version });
    } catch (error) {
      if (!hasErrorCode(error, 'stale_version')) {
        throw error;
      }
      const { data: latestJob = job } = await refetch({ throwOnError: true });
      const mergedValues = {
        ...getJobValues(latestJob, timeZone),
        ...pickChanges(values, baseValues),
      };
      // Nothing is left to save when the newer version is this edit, whose response was lost.
      if (Object.keys(buildChanges(mergedValues, latestJob)).length > 0) {
        setBaseJob(latestJob);
        form.setValues(mergedValues);
        throw error;
      }
    }
  }

  return (
    <>
      <JobForm
        control={form.control}
        timeZone={timeZone}
        job={job}
        submitLabel="Save changes"
        isSubmitting={form.isSubmitting}
        error={form.error}
        onSubmit={form.submit}
      />
      {discardSheet}
    </>
  );
}
