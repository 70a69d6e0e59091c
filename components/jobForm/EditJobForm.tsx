import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { applyFieldErrors } from '../../hooks/applyFieldErrors';
import { useGoBack } from '../../hooks/useGoBack';
import { useJob, useJobMutation } from '../../hooks/useJobs';
import { hasErrorCode } from '../../services/api/apiError';
import { updateJob, type JobDetail, type JobUpdate } from '../../services/api/generated';
import { buildJobFields, getJobValues, pickChanges } from '../../utils/jobForm';
import { jobFormSchema, type JobFormValues } from '../../utils/jobFormSchema';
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
  const form = useForm<JobFormValues>({
    resolver: yupResolver(jobFormSchema),
    defaultValues: baseValues,
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  const { refetch } = useJob(job.id);
  const mutation = useJobMutation((changes: JobUpdate) => updateJob(job.id, changes));

  async function mergeLatestVersion(): Promise<void> {
    const { data: latestJob = job } = await refetch();
    const typedValues = pickChanges(form.getValues(), baseValues);
    setBaseJob(latestJob);
    form.reset(
      { ...getJobValues(latestJob, timeZone), ...typedValues },
      { keepDefaultValues: true },
    );
  }

  async function saveChanges(values: JobFormValues): Promise<void> {
    // Untouched fields are not sent, because the form shows coordinates and dimensions rounded.
    const changes = pickChanges(
      buildJobFields(values, timeZone),
      buildJobFields(baseValues, timeZone),
    );
    try {
      await mutation.mutateAsync({ ...changes, version: baseJob.version });
    } catch (error) {
      if (hasErrorCode(error, 'stale_version')) {
        await mergeLatestVersion();
      }
      applyFieldErrors(error, form);
      return;
    }
    showSuccessToast('Changes saved');
    allowLeaving();
    goBack();
  }

  return (
    <>
      <JobForm
        control={form.control}
        timeZone={timeZone}
        job={job}
        submitLabel="Save changes"
        isSubmitting={isSubmitting}
        error={errors.root?.message}
        onSubmit={form.handleSubmit(saveChanges)}
      />
      {discardSheet}
    </>
  );
}
