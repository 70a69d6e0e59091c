import type { ReactElement } from 'react';

import { CheckboxRow } from '../ui/CheckboxRow';
import { Notice } from '../ui/Notice';
import type { AcceptWizardState } from './useAcceptWizard';

export function OversizeWarning({ wizard }: { wizard: AcceptWizardState }): ReactElement | null {
  if (!wizard.notice) {
    return null;
  }
  const { title, message, acknowledgement } = wizard.notice;
  return (
    <Notice tone={acknowledgement ? 'warning' : 'success'} title={title} message={message}>
      {acknowledgement !== null && (
        <CheckboxRow
          label={acknowledgement}
          tone="warning"
          isChecked={wizard.isAcknowledged}
          onChange={wizard.setIsAcknowledged}
        />
      )}
    </Notice>
  );
}
