import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useActiveHazards } from '../../hooks/useHazards';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { sortByDistance } from '../../services/hazards/activeHazards';
import { getDistanceMiles } from '../../utils/coordinates';
import { formatCount, joinDetails } from '../../utils/text';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { LocationNotice } from '../map/LocationNotice';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { ScreenContainer } from '../ui/ScreenContainer';
import { TabHeader } from '../ui/TabHeader';
import { HazardCard } from './HazardCard';
import { HazardDetailSheet } from './HazardDetailSheet';
import { HazardMap } from './HazardMap';
import { HazardReporter } from './HazardReporter';

const NEARBY_DISTANCE_MILES = 15;

// A row, because the map and the buttons leave no room for an `EmptyView` on a small phone.
const EMPTY_VIEW = (
  <Panel variant="list">
    <ListRow
      leading={<EmptyDrawing name="noAlerts" width={110} />}
      title="No active alerts"
      subtitle="See something on the road? Tap a button below."
    />
  </Panel>
);

function formatSubtitle(activeCount: number, nearbyCount: number): string {
  if (activeCount === 0) {
    return 'One tap warns every driver';
  }
  const activeText = formatCount(activeCount, 'active alert');
  if (nearbyCount === activeCount) {
    return `${activeText} near you`;
  }
  return nearbyCount === 0 ? activeText : joinDetails(activeText, `${nearbyCount} near you`);
}

export function HazardsScreen(): ReactElement {
  const { location, map } = useServices().device;
  const permission = usePermission(location.permission);
  const ownPosition = useOwnPosition(permission.status === 'granted');
  const nowMs = useCurrentTime();
  const { query, hazards } = useActiveHazards(nowMs);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selectedHazard = hazards.find(({ clientId }) => clientId === selectedId);
  const nearbyHazards = hazards.filter(
    (hazard) => ownPosition && getDistanceMiles(ownPosition, hazard) <= NEARBY_DISTANCE_MILES,
  );
  const hasLoadFailed = query.isLoadingError && hazards.length === 0;
  const defaultFocus = ownPosition ? nearbyHazards : hazards;

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Hazards"
          subtitle={formatSubtitle(hazards.length, nearbyHazards.length)}
        />
      }
      footer={<HazardReporter permission={permission} />}
    >
      <LocationNotice permission={permission} label="Location is off. Alerts need it." />
      {map.isAvailable && !hasLoadFailed && (
        <HazardMap
          hazards={hazards}
          focusedHazards={selectedHazard ? [selectedHazard] : defaultFocus}
          ownPosition={ownPosition}
          onSelect={setSelectedId}
        />
      )}
      <View style={styles.list}>
        <PagedList
          // Queued alerts are listed even when no list has ever been fetched.
          query={hazards.length > 0 ? { ...query, data: hazards } : query}
          items={ownPosition ? sortByDistance(hazards, ownPosition) : hazards}
          getItemKey={({ clientId }) => clientId}
          renderItem={(hazard) => (
            <HazardCard
              hazard={hazard}
              ownPosition={ownPosition}
              nowMs={nowMs}
              onPress={() => setSelectedId(hazard.clientId)}
            />
          )}
          emptyView={EMPTY_VIEW}
        />
      </View>
      {selectedHazard && (
        <HazardDetailSheet
          hazard={selectedHazard}
          ownPosition={ownPosition}
          nowMs={nowMs}
          onClose={() => setSelectedId(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
