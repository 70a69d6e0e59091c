import type { ReactElement } from 'react';
import { object } from 'yup';

import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { useCurrentUser } from '../../hooks/useSession';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { updateMe } from '../../services/api/generated';
import { personNameSchema, phoneSchema } from '../../utils/accountSchemas';
import { getNextKeyProps, NAME_FIELD_PROPS } from '../auth/accountFieldProps';
import { DetailHeader } from '../ui/DetailHeader';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { showSuccessToast } from '../ui/toast';

const schema = object({ name: personNameSchema, phone: phoneSchema });

export function EditProfileScreen(): ReactElement {
  const { session } = useServices();
  const user = useCurrentUser();
  const goBack = useGoBack();
  const form = useSubmitForm({
    schema,
    defaultValues: { name: user.name, phone: user.phone ?? '' },
    async onSubmit(values) {
      await session.updateUser(await updateMe(values));
      showSuccessToast('Profile saved');
    },
    onSuccess: goBack,
  });

  return (
    <SubmitFormScreen
      form={form}
      header={<DetailHeader title="Edit profile" subtitle={user.email} />}
      submitLabel="Save"
    >
      <Panel>
        <FormTextField
          {...NAME_FIELD_PROPS}
          {...getNextKeyProps(() => form.focusField('phone'))}
          control={form.control}
          name="name"
        />
        <FormTextField
          control={form.control}
          name="phone"
          label="Phone"
          icon="call-outline"
          hint="Optional. It gives dispatch a Call button."
          inputMode="tel"
          autoComplete="tel"
        />
      </Panel>
    </SubmitFormScreen>
  );
}
