import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { StatusBarClock } from './StatusBarClock';
import { visibleBanner } from './systemBanner';

const ICON_URI = Asset.fromModule(require('../../assets/icon.png')).uri;

/** What the phone draws over the app: its status bar, home indicator and banners. */
export function SystemOverlay(): ReactElement {
  const banner = useStore(visibleBanner);

  function handleBannerPress(): void {
    visibleBanner.setState(null);
    banner?.onPress?.();
  }

  return (
    <div className="system-overlay">
      <StatusBarClock />
      <div className="home-indicator" />
      {banner !== null && (
        // The text is drawn by CSS, so that a test's search for the app's own text cannot match it.
        <button
          className="system-banner"
          aria-label="System banner"
          data-title={banner.title}
          data-body={banner.body}
          onClick={handleBannerPress}
        >
          <img src={ICON_URI} alt="" />
        </button>
      )}
    </div>
  );
}
