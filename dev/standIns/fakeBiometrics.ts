import type {
  AuthenticationResult,
  BiometricKind,
  Biometrics,
} from '../../services/device/biometrics';

export interface FakeBiometricsOptions {
  enrolledKind: BiometricKind | null;
  result: AuthenticationResult;
  passcodeResult: AuthenticationResult;
}

export interface FakeBiometrics extends Biometrics {
  setOptions(options: Partial<FakeBiometricsOptions>): void;
}

export function createFakeBiometrics(
  initialOptions: Partial<FakeBiometricsOptions> = {},
): FakeBiometrics {
  const options: FakeBiometricsOptions = {
    enrolledKind: null,
    result: 'success',
    passcodeResult: 'success',
    ...initialOptions,
  };
  return {
    getEnrolledKind: async () => options.enrolledKind,
    authenticate: async () => (options.enrolledKind === null ? 'unavailable' : options.result),
    authenticateWithPasscode: async () => options.passcodeResult,
    setOptions: (changes) => Object.assign(options, changes),
  };
}
