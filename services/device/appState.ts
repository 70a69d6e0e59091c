import type { Unsubscribe } from './subscription';

export interface AppStateMonitor {
  /** True in the foreground, also while a system prompt covers the app. */
  isActive(): boolean;
  /** The listener is called on changes only. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}
