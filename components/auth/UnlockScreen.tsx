import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useBiometricUnlock } from '../../hooks/useBiometricUnlock';
import { useServices } from '../../hooks/useServices';
import { useCurrentUser } from '../../hooks/useSession';
import type { UnlockResult } from '../../services/session/createBiometricLock';
import { SignOutSheet } from '../profile/SignOutSheet';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ColumnRow } from '../ui/ColumnRow';
import { Notice } from '../ui/Notice';
import { BrandScreen } from './BrandScreen';
import { PasswordUnlockForm } from './PasswordUnlockForm';

export function UnlockScreen(): ReactElement {
  const { biometricLock, session } = useServices();
  const user = useCurrentUser();
  const { method } = useBiometricUnlock();
  const [lastResult, setLastResult] = useState<UnlockResult>();
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isPasswordShown = isPasswordChosen || lastResult === 'passwordRequired';

  const showPrompt = useCallback(() => {
    void biometricLock
      .authenticate()
      .then((result) => (result === 'success' ? session.unlock() : setLastResult(result)));
  }, [biometricLock, session]);

  useEffect(showPrompt, [showPrompt]);

  return (
    <BrandScreen>
      <AppText role="heading" variant="headline">
        Welcome back
      </AppText>
      <AppText color="muted">Signed in as {user.name}</AppText>
      {isPasswordShown ? (
        <PasswordUnlockForm />
      ) : (
        <>
          {lastResult === 'failed' && (
            <Notice tone="warning" message="Not recognized. Try again." />
          )}
          <ActionButton
            label={method ? `Unlock with ${method.name}` : 'Unlock'}
            icon={method?.icon}
            onPress={showPrompt}
          />
        </>
      )}
      <ColumnRow>
        {!isPasswordShown && (
          <ActionButton
            variant="text"
            label="Use password"
            onPress={() => setIsPasswordChosen(true)}
          />
        )}
        <ActionButton variant="text" label="Sign out" onPress={() => setIsSigningOut(true)} />
      </ColumnRow>
      <SignOutSheet isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </BrandScreen>
  );
}
