import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useJobMutation } from '../../hooks/useJobs';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { createJob, type JobCreate, type JobDetail } from '../../services/api/generated';
import {
  buildJobFields,
  getBlankJobValues,
  getDuplicateJobValues,
  isJobAsRequested,
} from '../../utils/jobForm';
import { jobFormSchema, parseJobCount, type JobFormValues } from '../../utils/jobFormSchema';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { showErrorToast, showSuccessToast } from '../ui/toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { JobForm } from './JobForm';

interface NewJobFormProps {
  timeZone: string;
  /** The job to duplicate. */
  sourceJob?: JobDetail;
}

export function NewJobForm({ timeZone, sourceJob }: NewJobFormProps): ReactElement {
  const router = useRouter();
  // One id for every attempt, so that a retry after a lost response creates nothing twice.
  const [clientId] = useState(() => createUuid());
  const mutation = useJobMutation<JobCreate>(createJob);
  const { control, submit, hasUnsavedChanges, isSubmitting, error } = useSubmitForm({
    schema: jobFormSchema,
    defaultValues: sourceJob
      ? getDuplicateJobValues(sourceJob, timeZone)
      : getBlankJobValues(timeZone),
    fieldByErrorCode: { driver_unavailable: 'driverId' },
    onSubmit: saveJobs,
  });
  const { discardSheet } = useDiscardGuard(hasUnsavedChanges);
  const count = parseJobCount(useWatch({ control, name: 'count' })).value ?? 1;

  async function saveJobs(values: JobFormValues): Promise<void> {
    const fields = { ...buildJobFields(values, timeZone), driverId: values.driverId };
    const isRetry = mutation.isError;
    const job = await mutation.mutateAsync({ ...fields, clientId, count });

    if (isRetry && !isJobAsRequested(job, fields)) {
      showErrorToast(
        `#${job.ticketNumber} was already saved`,
        'Your first try went through. Edit the job to add your later changes.',
      );
    } else if (count > 1) {
      showSuccessToast(`${count} jobs created`, `Starting at #${job.ticketNumber}`);
    } else {
      showSuccessToast('Job created');
    }

    if (count > 1) {
      router.dismissTo('/board');
    } else {
      router.replace(`/jobs/${job.id}`);
    }
  }

  return (
    <>
      <JobForm
        control={control}
        timeZone={timeZone}
        submitLabel={count > 1 ? `Create ${count} jobs` : 'Create job'}
        isSubmitting={isSubmitting}
        error={error}
        onSubmit={submit}
      >
        {sourceJob && (
          <>
            <SectionHeading isFirst title="Rig move" />
            <Panel>
              <FormTextField
                control={control}
                name="count"
                label="Number of loads"
                hint="Each load gets its own ticket."
                keyboardType="number-pad"
                selectTextOnFocus
              />
            </Panel>
          </>
        )}
      </JobForm>
      {discardSheet}
    </>
  );
}
