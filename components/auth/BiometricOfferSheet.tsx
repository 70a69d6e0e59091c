import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useBiometricUnlock } from '../../hooks/useBiometricUnlock';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { showSuccessToast } from '../ui/toast';

/** Offered once per user, on a phone that supports it, when the tabs are first in front. */
export function BiometricOfferSheet(): ReactElement | null {
  const { method, preference, enable, disable } = useBiometricUnlock();
  const isFocused = useIsFocused();
  const [error, setError] = useState<string>();

  async function turnOn(): Promise<void> {
    if (await enable()) {
      showSuccessToast('Unlock is on');
    } else {
      setError('That didn’t go through. Try again.');
    }
  }

  return (
    method && (
      <ConfirmSheet
        isVisible={isFocused && preference === 'undecided'}
        title={`Unlock with ${method.name}?`}
        message="Keep your tickets private without typing a password. It works with no signal, and you can change it in Profile."
        confirmLabel="Turn on"
        error={error}
        onConfirm={turnOn}
        onClose={disable}
      />
    )
  );
}
