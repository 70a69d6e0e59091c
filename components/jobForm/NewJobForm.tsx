import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useJobMutation } from '../../hooks/useJobs';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { JobDetail } from '../../services/api/generated';
import { createNewJobSaver } from '../../services/jobs/createNewJobSaver';
import { buildJobFields, getBlankJobValues, getDuplicateJobValues } from '../../utils/jobForm';
import { jobFormSchema, parseJobCount, type JobFormValues } from '../../utils/jobFormSchema';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { showSuccessToast } from '../ui/toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { JobForm } from './JobForm';

interface NewJobFormProps {
  timeZone: string;
  /** The job to duplicate. */
  sourceJob?: JobDetail;
}

export function NewJobForm({ timeZone, sourceJob }: NewJobFormProps): ReactElement {
  const router = useRouter();
  const [newJobSaver] = useState(createNewJobSaver);
  const mutation = useJobMutation(newJobSaver);
  const { control, submit, hasUnsavedChanges, isSubmitting, error } = useSubmitForm({
    schema: jobFormSchema,
    defaultValues: sourceJob
      ? getDuplicateJobValues(sourceJob, timeZone)
      : getBlankJobValues(timeZone),
    fieldByErrorCode: { driver_unavailable: 'driverId' },
    onSubmit: saveJobs,
    onSuccess: showSavedJobs,
  });
  const { discardSheet } = useDiscardGuard(hasUnsavedChanges);
  const count = parseJobCount(useWatch({ control, name: 'count' })).value ?? 1;

  function saveJobs(values: JobFormValues): Promise<JobDetail> {
    const { driverId } = values;
    return mutation.mutateAsync({ ...buildJobFields(values, timeZone), driverId, count });
  }

  function showSavedJobs(firstJob: JobDetail, values: JobFormValues): void {
    const savedCount = Number(values.count);
    if (savedCount > 1) {
      showSuccessToast(`${savedCount} jobs created`, `Starting at #${firstJob.ticketNumber}`);
      router.dismissTo('/board');
    } else {
      showSuccessToast('Job created');
      router.replace(`/jobs/${firstJob.id}`);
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
