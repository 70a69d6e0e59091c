import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { DriverResponse } from '../../services/api/generated';
import type { MapMarker } from '../../services/device/map';
import type { ActiveHazard } from '../../services/hazards/activeHazards';
import { formatCount, joinDetails } from '../../utils/text';
import { createHazardMarker } from '../hazards/hazardMarker';
import { MarkerMap } from '../map/MarkerMap';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { isPositionStale } from './driverAppearance';
import { DriverPin } from './DriverPin';

export interface FleetViewProps {
  /** The drivers who have a job in progress. */
  drivers: DriverResponse[];
  hazards: ActiveHazard[];
  nowMs: number;
  /** Takes a driver's `id` or an alert's `clientId`. */
  onSelect: (id: string) => void;
}

function describePositions(drivers: DriverResponse[]): string {
  const missingCount = drivers.filter(({ position }) => position === null).length;
  if (missingCount > 0) {
    return `No position yet for ${formatCount(missingCount, 'truck')}`;
  }
  return drivers.length > 0
    ? 'Tap a truck for its driver and job'
    : 'Trucks show here during a job';
}

export function FleetMap({ drivers, hazards, nowMs, onSelect }: FleetViewProps): ReactElement {
  const driverMarkers = drivers.flatMap(({ id, name, job, position }): MapMarker[] =>
    job && position
      ? [
          {
            id,
            position,
            accessibilityLabel: `${name} on the map`,
            content: (
              <DriverPin label={job.truckUnitNumber} isStale={isPositionStale(position, nowMs)} />
            ),
            onPress: () => onSelect(id),
          },
        ]
      : [],
  );
  const hazardMarkers = hazards.map((hazard) =>
    createHazardMarker(hazard, () => onSelect(hazard.clientId)),
  );
  const markers = [...hazardMarkers, ...driverMarkers];
  const truckText = drivers.length === 0 ? 'No trucks' : formatCount(drivers.length, 'truck');
  const alertText = hazards.length === 0 ? null : formatCount(hazards.length, 'alert');

  return (
    <View style={styles.fill}>
      <MarkerMap
        markers={markers}
        focusPositions={markers.map(({ position }) => position)}
        focusKey={markers.map(({ id }) => id).join()}
      />
      <View style={styles.summary}>
        <Panel variant="list">
          <ListRow
            icon="navigate"
            title={joinDetails(`${truckText} on a job`, alertText)}
            subtitle={describePositions(drivers)}
          />
        </Panel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { position: 'absolute', top: spacing.md, left: spacing.lg, right: spacing.lg },
});
