import type { StatusAppearance } from '../constants/theme';
import { useIsOnline } from './useIsOnline';

/** How every screen describes work that is in the upload queue. */
export function useQueuedAppearance(): StatusAppearance {
  const icon = 'cloud-upload-outline';
  return useIsOnline()
    ? { label: 'Saved on this phone. Sending…', tone: 'info', icon }
    : { label: 'Saved on this phone. Sends with signal.', tone: 'neutral', icon };
}
