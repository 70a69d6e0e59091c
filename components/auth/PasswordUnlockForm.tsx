import { useState, type ReactElement } from 'react';
import { object } from 'yup';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useCurrentUser } from '../../hooks/useSession';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { isConnectionError } from '../../services/api/apiError';
import { currentPasswordSchema } from '../../utils/accountSchemas';
import { ActionButton } from '../ui/ActionButton';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { PASSWORD_FIELD_PROPS } from './accountFieldProps';

const schema = object({ password: currentPasswordSchema });

/** Only the server can check the password, so with no signal the device passcode stands in. */
export function PasswordUnlockForm(): ReactElement {
  const { device, session } = useServices();
  const { email } = useCurrentUser();
  const isOnline = useIsOnline();
  const [wasServerUnreachable, setWasServerUnreachable] = useState(false);
  const form = useSubmitForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) =>
      session.signIn({ email, password }).catch((error) => {
        setWasServerUnreachable(isConnectionError(error));
        throw error;
      }),
  });

  async function unlockWithPasscode(): Promise<void> {
    if ((await device.biometrics.authenticateWithPasscode('Unlock Winchline')) === 'success') {
      session.unlock();
    }
  }

  return (
    <>
      {isOnline ? (
        <>
          <FormTextField
            {...PASSWORD_FIELD_PROPS}
            control={form.control}
            name="password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
          {form.error ? <Notice tone="danger" message={form.error} /> : null}
          <ActionButton label="Unlock" isBusy={form.isSubmitting} onPress={form.submit} />
        </>
      ) : (
        <Notice
          tone="info"
          message="There’s no signal to check your password. Use this phone’s passcode instead."
        />
      )}
      {(!isOnline || wasServerUnreachable) && (
        <ActionButton
          variant={isOnline ? 'outline' : 'primary'}
          label="Use phone passcode"
          icon="keypad"
          onPress={unlockWithPasscode}
        />
      )}
    </>
  );
}
