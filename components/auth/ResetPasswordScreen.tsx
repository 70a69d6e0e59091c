import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { useServices } from '../../hooks/useServices';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { confirmPasswordReset, requestPasswordReset } from '../../services/api/generated';
import { RESET_CODE_LIFETIME_MINUTES } from '../../services/api/generated/rules';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { newPasswordSchema, resetCodeSchema } from '../../utils/accountSchemas';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { DetailHeader } from '../ui/DetailHeader';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { StepProgress } from '../ui/StepProgress';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { showErrorToast, showSuccessToast } from '../ui/toast';
import { NEW_PASSWORD_FIELD_PROPS } from './accountFieldProps';

const schema = object({ code: resetCodeSchema, password: newPasswordSchema });

function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const { session } = useServices();
  const form = useSubmitForm({
    schema,
    defaultValues: { code: '', password: '' },
    fieldByErrorCode: { invalid_reset_code: 'code' },
    async onSubmit(values) {
      await session.adopt(await confirmPasswordReset({ email, ...values }, { isAnonymous: true }));
      showSuccessToast('Password changed');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestPasswordReset({ email }, { isAnonymous: true }),
    onSuccess: () => showSuccessToast('New code sent'),
    onError: (error) => showErrorToast('Couldn’t send a code', getErrorMessage(error)),
  });

  return (
    <SubmitFormScreen
      form={form}
      submitLabel="Set password and sign in"
      header={
        <DetailHeader title="Check your email" subtitle="Step 2 of 2">
          <StepProgress stepCount={2} completedCount={2} />
        </DetailHeader>
      }
    >
      <Panel>
        <AppText color="muted">
          If <AppText variant="bodyStrong">{email}</AppText> has an account, a code is on its way.
          It works for {RESET_CODE_LIFETIME_MINUTES} minutes.
        </AppText>
        <FormTextField
          control={form.control}
          name="code"
          label="Code"
          icon="keypad-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <FormTextField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Panel>
      <ActionButton
        variant="text"
        label="Send a new code"
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </SubmitFormScreen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetPasswordForm email={email} /> : <Redirect href="/forgot-password" />;
}
