import type { ReactElement } from 'react';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { useSheetMutation, type SheetMutationOptions } from './useSheetMutation';

export type SheetVisibilityProps = Pick<ConfirmSheetProps, 'isVisible' | 'onClose'>;

interface MutationSheetProps<Input>
  extends SheetMutationOptions<Input>, Omit<ConfirmSheetProps, 'onConfirm' | 'isBusy' | 'error'> {
  /** Omitted for a mutation that takes none. */
  input?: Input;
}

/** A `ConfirmSheet` whose confirmation runs `mutation`. */
export function MutationSheet<Input>({
  mutation,
  input,
  successMessage,
  onSuccess,
  onClose,
  ...confirmProps
}: MutationSheetProps<Input>): ReactElement {
  const { send, sheetProps } = useSheetMutation({ mutation, successMessage, onSuccess, onClose });
  return <ConfirmSheet {...confirmProps} {...sheetProps} onConfirm={() => send(input as Input)} />;
}
