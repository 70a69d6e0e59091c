import type { ReactElement, ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { BottomSheet, type SheetProps } from './BottomSheet';

export interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  isBusy,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <ActionButton
            variant="outline"
            label={cancelLabel}
            isDisabled={isBusy}
            onPress={sheetProps.onClose}
          />
          <ActionButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            shouldGrow
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
