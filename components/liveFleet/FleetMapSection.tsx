import { useState, type ReactElement } from 'react';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFleetDrivers } from '../../hooks/useFleetDrivers';
import { useActiveHazards } from '../../hooks/useHazards';
import { useServices } from '../../hooks/useServices';
import { HazardCard } from '../hazards/HazardCard';
import { HazardDetailSheet } from '../hazards/HazardDetailSheet';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { ScrollContent } from '../ui/ScrollContent';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';
import { DriverCard } from './DriverCard';
import { DriverSheet } from './DriverSheet';
import { FleetMap, type FleetViewProps } from './FleetMap';

const SKELETON = (
  <>
    <SkeletonBlock height={420} />
    <SkeletonList count={1} />
  </>
);

/** What a build without a map shows instead. */
function FleetPositionList({ drivers, hazards, nowMs, onSelect }: FleetViewProps): ReactElement {
  return (
    <ScrollContent>
      <Notice
        tone="neutral"
        title="The map isn’t set up in this app"
        message="Active alerts and drivers on a job are listed here instead."
      />
      {hazards.map((hazard) => (
        <HazardCard
          key={hazard.clientId}
          hazard={hazard}
          nowMs={nowMs}
          onPress={() => onSelect(hazard.clientId)}
        />
      ))}
      {drivers.map((driver) => (
        <DriverCard
          key={driver.id}
          driver={driver}
          nowMs={nowMs}
          onPress={() => onSelect(driver.id)}
        />
      ))}
    </ScrollContent>
  );
}

export function FleetMapSection(): ReactElement {
  const FleetView = useServices().device.map.isAvailable ? FleetMap : FleetPositionList;
  const nowMs = useCurrentTime();
  const driversQuery = useFleetDrivers();
  const { query: hazardsQuery, hazards } = useActiveHazards(nowMs);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selectedDriver = driversQuery.data?.find(({ id }) => id === selectedId);
  const selectedHazard = hazards.find(({ clientId }) => clientId === selectedId);
  const closeSheet = (): void => setSelectedId(null);
  // Alerts that failed to load must not look like a clear road.
  const combinedQuery = {
    data: driversQuery.data,
    fetchStatus: driversQuery.fetchStatus,
    error: driversQuery.error ?? hazardsQuery.error,
    refetch: () => Promise.all([driversQuery.refetch(), hazardsQuery.refetch()]),
  };

  return (
    <>
      <QueryView query={combinedQuery} skeleton={SKELETON}>
        {(drivers) => (
          <FleetView
            drivers={drivers.filter(({ job }) => job)}
            hazards={hazards}
            nowMs={nowMs}
            onSelect={setSelectedId}
          />
        )}
      </QueryView>
      {selectedDriver && <DriverSheet driver={selectedDriver} nowMs={nowMs} onClose={closeSheet} />}
      {selectedHazard && (
        <HazardDetailSheet hazard={selectedHazard} nowMs={nowMs} onClose={closeSheet} />
      )}
    </>
  );
}
