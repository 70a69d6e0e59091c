import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/getErrorMessage';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { showSuccessToast } from './toast';

export type SheetVisibilityProps = Pick<ConfirmSheetProps, 'isVisible' | 'onClose'>;

interface MutationSheetProps<Input> extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'isBusy' | 'error'
> {
  mutation: Pick<
    UseMutationResult<unknown, Error, Input>,
    'mutateAsync' | 'reset' | 'isPending' | 'error'
  >;
  input?: Input;
  successMessage: string;
  onSuccess?: () => void;
}

/** Confirms a mutation. A failure stays in the sheet; a success closes it with a toast. */
export function MutationSheet<Input>({
  mutation,
  input,
  successMessage,
  onSuccess,
  onClose,
  ...sheetProps
}: MutationSheetProps<Input>): ReactElement {
  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  function handleSuccess(): void {
    showSuccessToast(successMessage);
    onClose();
    onSuccess?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutateAsync(input as Input).then(handleSuccess, () => undefined)}
      onClose={closeSheet}
    />
  );
}
