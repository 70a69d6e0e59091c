import type { UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '../../services/api/getErrorMessage';
import { showSuccessToast } from './toast';

export interface SheetMutationOptions<Input> {
  mutation: Pick<
    UseMutationResult<unknown, Error, Input>,
    'mutateAsync' | 'reset' | 'isPending' | 'error'
  >;
  successMessage: string;
  onClose: () => void;
  onSuccess?: () => void;
}

interface SheetMutation<Input> {
  send: (input: Input) => void;
  sheetProps: { isBusy: boolean; error: string | undefined; onClose: () => void };
}

/** Runs a sheet's mutation. A failure stays in the sheet; a success closes it with a toast. */
export function useSheetMutation<Input>({
  mutation,
  successMessage,
  onClose,
  onSuccess,
}: SheetMutationOptions<Input>): SheetMutation<Input> {
  function closeSheet(): void {
    // Closing during the request would hide its failure.
    if (!mutation.isPending) {
      mutation.reset();
      onClose();
    }
  }

  function handleSuccess(): void {
    showSuccessToast(successMessage);
    onClose();
    onSuccess?.();
  }

  return {
    // Unlike the callbacks of `mutate`, this also runs when the success has unmounted the sheet.
    send: (input) => mutation.mutateAsync(input).then(handleSuccess, () => undefined),
    sheetProps: {
      isBusy: mutation.isPending,
      error: mutation.error ? getErrorMessage(mutation.error) : undefined,
      onClose: closeSheet,
    },
  };
}
