import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useServices } from '../../hooks/useServices';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useEntryFlowStore, type CompanyChoice } from '../../store/entryFlowStore';
import { currentPasswordSchema, emailSchema } from '../../utils/accountSchemas';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ColumnRow } from '../ui/ColumnRow';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Separator } from '../ui/Separator';
import { EMAIL_FIELD_PROPS, getNextKeyProps, PASSWORD_FIELD_PROPS } from './accountFieldProps';
import { BrandScreen } from './BrandScreen';

const schema = object({ email: emailSchema, password: currentPasswordSchema });

function openSignUp(companyChoice: CompanyChoice): void {
  useEntryFlowStore.setState({ companyChoice });
  router.navigate('/sign-up');
}

export function SignInScreen(): ReactElement {
  const { session } = useServices();
  const form = useSubmitForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: session.signIn,
  });
  const email = useWatch({ control: form.control, name: 'email' });

  return (
    <BrandScreen>
      <AppText role="heading" variant="headline">
        Sign in
      </AppText>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...getNextKeyProps(() => form.focusField('password'))}
        control={form.control}
        name="email"
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {form.error ? <Notice tone="danger" message={form.error} /> : null}
      <ActionButton label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
      <ActionButton
        variant="text"
        label="Forgot password?"
        onPress={() => router.navigate({ pathname: '/forgot-password', params: { email } })}
      />
      <Separator />
      <ColumnRow>
        <ActionButton
          variant="outline"
          isCompact
          label="Join a company"
          onPress={() => openSignUp('join')}
        />
        <ActionButton
          variant="outline"
          isCompact
          label="Create company"
          onPress={() => openSignUp('create')}
        />
      </ColumnRow>
    </BrandScreen>
  );
}
