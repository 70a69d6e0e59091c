import type { ReactElement } from 'react';
import { object } from 'yup';

import { useServices } from '../../hooks/useServices';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { signUp } from '../../services/api/generated';
import { useEntryFlowStore } from '../../store/entryFlowStore';
import { emailSchema, newPasswordSchema, personNameSchema } from '../../utils/accountSchemas';
import { DetailHeader } from '../ui/DetailHeader';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { StepProgress } from '../ui/StepProgress';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import {
  EMAIL_FIELD_PROPS,
  getNextKeyProps,
  NAME_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from './accountFieldProps';

const schema = object({ name: personNameSchema, email: emailSchema, password: newPasswordSchema });

const NEXT_STEPS = {
  join: {
    icon: 'people',
    title: 'Next: your company code',
    subtitle: 'Ask your office for it if you don’t have it.',
  },
  create: {
    icon: 'business',
    title: 'Next: name your company',
    subtitle: 'You’ll get a code to give your crew.',
  },
} as const;

export function SignUpScreen(): ReactElement {
  const { session } = useServices();
  const companyChoice = useEntryFlowStore((state) => state.companyChoice);
  const form = useSubmitForm({
    schema,
    defaultValues: { name: '', email: '', password: '' },
    fieldByErrorCode: { email_taken: 'email' },
    onSubmit: (values) => signUp(values, { isAnonymous: true }).then(session.adopt),
  });

  return (
    <SubmitFormScreen
      form={form}
      submitLabel="Create account"
      header={
        <DetailHeader title="Create your account" subtitle="Step 1 of 2">
          <StepProgress stepCount={2} completedCount={1} />
        </DetailHeader>
      }
    >
      <Panel>
        <FormTextField
          {...NAME_FIELD_PROPS}
          {...getNextKeyProps(() => form.focusField('email'))}
          control={form.control}
          name="name"
        />
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          {...getNextKeyProps(() => form.focusField('password'))}
          control={form.control}
          name="email"
        />
        <FormTextField
          {...NEW_PASSWORD_FIELD_PROPS}
          label="Password"
          control={form.control}
          name="password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Panel>
      <Panel variant="list">
        <ListRow {...NEXT_STEPS[companyChoice]} />
      </Panel>
    </SubmitFormScreen>
  );
}
