export type BiometricKind = 'face' | 'fingerprint';

/** `cancelled` includes the prompt's "Use password" button. `unavailable`: nothing is enrolled. */
export type AuthenticationResult = 'success' | 'failed' | 'cancelled' | 'lockout' | 'unavailable';

export interface Biometrics {
  /** Null when the phone has no sensor or nothing is enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Shows one prompt that does not accept the device passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Shows one prompt that also accepts the device passcode. */
  authenticateWithPasscode(promptMessage: string): Promise<AuthenticationResult>;
}
