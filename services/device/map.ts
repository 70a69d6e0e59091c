import type { ComponentType, ReactElement } from 'react';

import type { Coordinates, MapRegion } from '../../utils/coordinates';

export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  /** Drawn centered on `position`. */
  content: ReactElement;
  onPress?(): void;
}

export interface MapViewProps {
  /** The map moves here whenever this is a new object; in between, the user can pan and zoom. */
  region: MapRegion;
  /** Later markers are drawn over earlier ones. */
  markers: MapMarker[];
  isDark: boolean;
}

export interface MapProvider {
  /** False in an Android build without a maps key, where mounting `View` would crash. */
  isAvailable: boolean;
  /** Fills its parent, absolutely positioned. */
  View: ComponentType<MapViewProps>;
}
