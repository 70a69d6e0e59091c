import { useEffect, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

const TICK_INTERVAL_MS = 10_000;

/** Returns the time in milliseconds, updated while the calling screen is visible. */
export function useCurrentTime(): number {
  const isScreenActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    const updateTime = (): void => setNowMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive]);

  return nowMs;
}
