export type HapticKind = 'success' | 'warning' | 'error' | 'selection' | 'impact';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

/** Leaves the app for another one. */
export interface SystemApps {
  /** Opens this app's page in the system Settings. */
  openSettings(): Promise<void>;
  /** Opens the dialer. Rejects on a device that cannot make calls. */
  callPhone(phoneNumber: string): Promise<void>;
}
