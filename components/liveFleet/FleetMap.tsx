import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HAZARD_KINDS } from '../../constants/hazardKinds';
import { spacing } from '../../constants/theme';
import type { DriverResponse } from '../../services/api/generated';
import type { ActiveHazard } from '../../services/hazards/activeHazards';
import { formatCoordinates } from '../../utils/coordinates';
import { formatCount, joinDetails } from '../../utils/text';
import { HazardCard } from '../hazards/HazardCard';
import { createHazardMarker } from '../hazards/hazardMarker';
import { MarkerMap } from '../map/MarkerMap';
import { FilterChips } from '../ui/FilterChips';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { DriverCard } from './DriverCard';
import { createDriverMarker, isDriverLocated } from './driverMarker';

const ALL_MARKERS = 'all';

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

/** The card of the focused driver or alert, or else the totals. */
function FocusCard({
  drivers,
  hazards,
  nowMs,
  onSelect,
  focusedId,
}: FleetViewProps & { focusedId: string }): ReactElement {
  const driver = drivers.find(({ id }) => id === focusedId);
  if (driver) {
    return <DriverCard driver={driver} nowMs={nowMs} onPress={() => onSelect(focusedId)} />;
  }
  const hazard = hazards.find(({ clientId }) => clientId === focusedId);
  if (hazard) {
    return <HazardCard hazard={hazard} nowMs={nowMs} onPress={() => onSelect(focusedId)} />;
  }
  const truckText = drivers.length === 0 ? 'No trucks' : formatCount(drivers.length, 'truck');
  const alertText = hazards.length === 0 ? null : formatCount(hazards.length, 'alert');
  return (
    <Panel variant="list">
      <ListRow
        icon="navigate"
        title={joinDetails(`${truckText} on a job`, alertText)}
        subtitle={describePositions(drivers)}
      />
    </Panel>
  );
}

export function FleetMap(props: FleetViewProps): ReactElement {
  const { hazards, nowMs, onSelect } = props;
  const [focusedId, setFocusedId] = useState(ALL_MARKERS);

  const drivers = props.drivers.filter(isDriverLocated);
  const markers = [
    ...drivers.map((driver) => createDriverMarker(driver, nowMs, () => onSelect(driver.id))),
    ...hazards.map((hazard) => createHazardMarker(hazard, () => onSelect(hazard.clientId))),
  ];
  const focusOptions = [
    { value: ALL_MARKERS, label: 'All' },
    ...hazards.map(({ clientId, kind }) => ({ value: clientId, label: HAZARD_KINDS[kind].label })),
    ...drivers.map(({ id, job }) => ({ value: id, label: job.truckUnitNumber })),
  ];
  const focusedMarker = markers.find(({ id }) => id === focusedId);
  const focusPositions = (focusedMarker ? [focusedMarker] : markers).map(
    ({ position }) => position,
  );

  return (
    <>
      <MarkerMap
        markers={markers}
        focusPositions={focusPositions}
        // One truck is followed as it moves. The whole fleet is fitted when a marker comes or goes.
        focusKey={
          focusedMarker
            ? formatCoordinates(focusedMarker.position)
            : markers.map(({ id }) => id).join()
        }
      />
      <View style={styles.footer}>
        {markers.length > 0 && (
          <FilterChips
            options={focusOptions}
            value={focusedMarker?.id ?? ALL_MARKERS}
            onChange={setFocusedId}
          />
        )}
        <FocusCard {...props} focusedId={focusedId} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
