import { useJobMutation } from '../../hooks/useJobs';
import { hasErrorCode } from '../../services/api/apiError';
import type { JobDetail } from '../../services/api/generated';
import { describeLatestChange } from '../../utils/jobTimeline';
import { useSheetMutation } from '../ui/useSheetMutation';
import type { JobSheetProps } from './jobSheetProps';

interface JobSheetRequest<Input> {
  sendRequest: (params: { version: number }, input: Input) => Promise<JobDetail>;
  successMessage: string;
}

/**
 * Runs a sheet's action on the version of the job that the user decided on. If the job has changed
 * since, the server refuses, the sheet names the change, and a second press confirms the action.
 */
export function useJobSheetMutation<Input = void>(
  { job, openedVersion, onClose }: JobSheetProps,
  { sendRequest, successMessage }: JobSheetRequest<Input>,
): ReturnType<typeof useSheetMutation<Input>> {
  const mutation = useJobMutation(({ version, input }: { version: number; input: Input }) =>
    sendRequest({ version }, input),
  );
  const { send, sheetProps } = useSheetMutation({ mutation, successMessage, onClose });
  if (!hasErrorCode(mutation.error, 'stale_version')) {
    return { send: (input) => send({ version: openedVersion, input }), sheetProps };
  }

  const hasRefetched = job.version !== mutation.variables?.version;
  const change = hasRefetched ? describeLatestChange(job) : undefined;
  return {
    send: (input) => send({ version: job.version, input }),
    sheetProps: {
      ...sheetProps,
      error: `This job just changed${change ? `: ${change}` : ''}. Check it before you go on.`,
    },
  };
}
