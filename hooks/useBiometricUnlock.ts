import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '../constants/theme';
import { updateMe } from '../services/api/generated';
import type { BiometricKind } from '../services/device/biometrics';
import type { BiometricPreference } from '../services/session/createBiometricLock';
import { useServices } from './useServices';
import { useCurrentUser } from './useSession';

interface BiometricMethod {
  /** Completes "Unlock with …". */
  name: string;
  icon: IconName;
}

const METHODS: Record<BiometricKind, BiometricMethod> = {
  face: { name: Platform.select({ ios: 'Face ID', default: 'your face' }), icon: 'scan' },
  fingerprint: {
    name: Platform.select({ ios: 'Touch ID', default: 'fingerprint' }),
    icon: 'finger-print',
  },
};

interface BiometricUnlock {
  /** Null on a phone with no sensor or nothing enrolled. */
  method: BiometricMethod | null;
  preference: BiometricPreference;
  /** Turns unlock on only after one successful prompt, and resolves with whether it did. */
  enable: () => Promise<boolean>;
  disable: () => void;
}

export function useBiometricUnlock(): BiometricUnlock {
  const { biometricLock, device } = useServices();
  const user = useCurrentUser();
  const preference = useStore(biometricLock.preferences)[user.id] ?? 'undecided';
  const { data: enrolledKind } = useQuery({
    queryKey: ['biometrics'],
    queryFn: () => device.biometrics.getEnrolledKind(),
    meta: { shouldPersist: false },
  });

  function savePreference(isEnabled: boolean): void {
    biometricLock.setPreference(user.id, isEnabled ? 'enabled' : 'disabled');
    // The server's copy is informational: the lock must work with no signal.
    updateMe({ biometricEnabled: isEnabled }).catch(() => undefined);
  }

  async function enable(): Promise<boolean> {
    const isConfirmed = (await device.biometrics.authenticate('Confirm it’s you')) === 'success';
    if (isConfirmed) {
      savePreference(true);
    }
    return isConfirmed;
  }

  return {
    method: enrolledKind ? METHODS[enrolledKind] : null,
    preference,
    enable,
    disable: () => savePreference(false),
  };
}
