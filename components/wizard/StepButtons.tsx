import type { ReactElement } from 'react';

import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';

interface StepButtonsProps extends Partial<ActionButtonProps> {
  onPress: () => void;
  onBack?: () => void;
}

export function StepButtons({ onBack, ...mainButtonProps }: StepButtonsProps): ReactElement {
  return (
    <>
      {onBack && (
        <ActionButton
          variant="outline"
          label="Back"
          isDisabled={mainButtonProps.isBusy}
          onPress={onBack}
        />
      )}
      <ActionButton label="Continue" shouldGrow {...mainButtonProps} />
    </>
  );
}
