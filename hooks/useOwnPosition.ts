import { useEffect, useState } from 'react';

import type { Coordinates } from '../utils/coordinates';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/** Follows the phone's position while the calling screen is visible. Nothing is sent anywhere. */
export function useOwnPosition(isPermitted: boolean): Coordinates | null {
  const { location } = useServices().device;
  const shouldWatch = useIsScreenActive() && isPermitted;
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (!shouldWatch) {
      return;
    }
    const unsubscribe = location.watchPosition(setPosition);
    return () => {
      unsubscribe();
      // The truck can be miles away by the next visit.
      setPosition(null);
    };
  }, [location, shouldWatch]);

  return position;
}
