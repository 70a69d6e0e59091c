import { createObservableValue } from '../../utils/observableValue';

const BANNER_DURATION_MS = 5000;

export interface SystemBanner {
  title: string;
  body: string;
  onPress?(): void;
}

export const visibleBanner = createObservableValue<SystemBanner | null>(null);

export function showSystemBanner(banner: SystemBanner): void {
  visibleBanner.set(banner);
  setTimeout(() => {
    if (visibleBanner.get() === banner) {
      visibleBanner.set(null);
    }
  }, BANNER_DURATION_MS);
}
