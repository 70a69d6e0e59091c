import { createStore } from 'zustand/vanilla';

const BANNER_DURATION_MS = 5000;

export interface SystemBanner {
  title: string;
  body: string;
  onPress?(): void;
}

export const visibleBanner = createStore<SystemBanner | null>(() => null);

export function showSystemBanner(banner: SystemBanner): void {
  visibleBanner.setState(banner, true);
  setTimeout(() => {
    if (visibleBanner.getState() === banner) {
      visibleBanner.setState(null);
    }
  }, BANNER_DURATION_MS);
}
