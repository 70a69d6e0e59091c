import type { ReactElement } from 'react';

import type { MapMarker } from '../../services/device/map';
import type { ActiveHazard } from '../../services/hazards/activeHazards';
import type { Coordinates } from '../../utils/coordinates';
import { MarkerMap } from '../map/MarkerMap';
import { OwnPositionDot } from '../map/OwnPositionDot';
import { createHazardMarker } from './hazardMarker';

interface HazardMapProps {
  hazards: ActiveHazard[];
  /** The alerts that are kept in view, together with the driver. */
  focusedHazards: ActiveHazard[];
  ownPosition: Coordinates | null;
  onSelect: (clientId: string) => void;
}

export function HazardMap({
  hazards,
  focusedHazards,
  ownPosition,
  onSelect,
}: HazardMapProps): ReactElement {
  const ownMarkers: MapMarker[] = ownPosition
    ? [
        {
          id: 'ownPosition',
          position: ownPosition,
          accessibilityLabel: 'Your position',
          content: <OwnPositionDot />,
        },
      ]
    : [];
  const hazardMarkers = hazards.map((hazard) =>
    createHazardMarker(hazard, () => onSelect(hazard.clientId)),
  );
  const focusPositions = ownPosition ? [ownPosition, ...focusedHazards] : focusedHazards;

  return (
    <MarkerMap
      markers={[...ownMarkers, ...hazardMarkers]}
      focusPositions={focusPositions}
      // Two decimals make the map follow the driver in steps of about 0.7 mi.
      focusKey={focusPositions.map(({ lat, lng }) => lat.toFixed(2) + lng.toFixed(2)).join()}
    />
  );
}
