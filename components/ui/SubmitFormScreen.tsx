import type { ReactElement, ReactNode } from 'react';

import type { SubmitFormState } from '../../hooks/useSubmitForm';
import { ActionButton } from './ActionButton';
import { FormContainer } from './FormContainer';
import { ScreenContainer } from './ScreenContainer';
import { useDiscardGuard } from './useDiscardGuard';

interface SubmitFormScreenProps {
  form: SubmitFormState;
  header: ReactNode;
  submitLabel: string;
  children: ReactNode;
}

/** A screen with one `useSubmitForm` form and one button. Its `onSubmit` may leave the screen. */
export function SubmitFormScreen({
  form,
  header,
  submitLabel,
  children,
}: SubmitFormScreenProps): ReactElement {
  const { discardSheet } = useDiscardGuard(form.hasUnsavedChanges);
  return (
    <ScreenContainer header={header}>
      <FormContainer
        error={form.error}
        footer={
          <ActionButton
            label={submitLabel}
            isBusy={form.isSubmitting}
            shouldGrow
            onPress={form.submit}
          />
        }
      >
        {children}
      </FormContainer>
      {discardSheet}
    </ScreenContainer>
  );
}
