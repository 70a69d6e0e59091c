import type { ReactElement } from 'react';
import { object } from 'yup';

import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { currentPasswordSchema, newPasswordSchema } from '../../utils/accountSchemas';
import {
  getNextKeyProps,
  NEW_PASSWORD_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from '../auth/accountFieldProps';
import { DetailHeader } from '../ui/DetailHeader';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { showSuccessToast } from '../ui/toast';

const schema = object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen(): ReactElement {
  const { session } = useServices();
  const goBack = useGoBack();
  const form = useSubmitForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
    async onSubmit(values) {
      await session.changePassword(values);
      showSuccessToast('Password changed');
    },
    onSuccess: goBack,
  });

  return (
    <SubmitFormScreen
      form={form}
      header={<DetailHeader title="Change password" />}
      submitLabel="Save password"
    >
      <Panel>
        <FormTextField
          {...PASSWORD_FIELD_PROPS}
          {...getNextKeyProps(() => form.focusField('newPassword'))}
          label="Current password"
          control={form.control}
          name="currentPassword"
        />
        <FormTextField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="newPassword"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      </Panel>
      <Notice tone="info" message="You stay signed in here. Your other phones are signed out." />
    </SubmitFormScreen>
  );
}
