import { useJobMutation } from '../../hooks/useJobs';
import type { JobDetail } from '../../services/api/generated';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { showSuccessToast } from '../ui/toast';

export interface JobSheetProps {
  job: JobDetail;
  isVisible: boolean;
  onClose: () => void;
}

interface JobActionRequest<Input> {
  send: (input: Input) => void;
  sheetProps: { isBusy: boolean; error: string | undefined; onClose: () => void };
}

/** Sends a sheet's request. A success closes the sheet; a failure is shown in it. */
export function useJobActionRequest<Input = void>(
  sendRequest: (input: Input) => Promise<JobDetail>,
  { successMessage, onClose }: { successMessage: string; onClose: () => void },
): JobActionRequest<Input> {
  const mutation = useJobMutation(sendRequest);

  function closeSheet(): void {
    // Closing during the request would hide its failure.
    if (!mutation.isPending) {
      mutation.reset();
      onClose();
    }
  }

  function confirmSuccess(): void {
    showSuccessToast(successMessage);
    onClose();
  }

  return {
    send: (input) => mutation.mutate(input, { onSuccess: confirmSuccess }),
    sheetProps: {
      isBusy: mutation.isPending,
      error: mutation.error ? getErrorMessage(mutation.error) : undefined,
      onClose: closeSheet,
    },
  };
}
