import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { useSubmitForm } from '../../hooks/useSubmitForm';
import { requestPasswordReset } from '../../services/api/generated';
import { RESET_CODE_LENGTH } from '../../services/api/generated/rules';
import { emailSchema } from '../../utils/accountSchemas';
import { AppText } from '../ui/AppText';
import { DetailHeader } from '../ui/DetailHeader';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { StepProgress } from '../ui/StepProgress';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { EMAIL_FIELD_PROPS } from './accountFieldProps';

const schema = object({ email: emailSchema });

export function RequestResetCodeScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useSubmitForm({
    schema,
    defaultValues: { email: params.email ?? '' },
    onSubmit: (values) => requestPasswordReset(values, { isAnonymous: true }),
    onSuccess: (_response, { email }) =>
      router.navigate({ pathname: '/reset-password', params: { email } }),
  });

  return (
    <SubmitFormScreen
      form={form}
      submitLabel="Send code"
      header={
        <DetailHeader title="Forgot password" subtitle="Step 1 of 2">
          <StepProgress stepCount={2} completedCount={1} />
        </DetailHeader>
      }
    >
      <Panel>
        <AppText color="muted">
          We’ll email you a {RESET_CODE_LENGTH}-digit code to set a new password.
        </AppText>
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
      </Panel>
    </SubmitFormScreen>
  );
}
