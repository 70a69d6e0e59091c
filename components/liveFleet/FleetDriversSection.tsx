import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFleetDrivers } from '../../hooks/useFleetDrivers';
import { useAccessLevel } from '../../hooks/useSession';
import { matchesSearch } from '../../utils/text';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from '../ui/EmptyView';
import { NoResultsView } from '../ui/NoResultsView';
import { PagedList } from '../ui/PagedList';
import { DriverCard } from './DriverCard';
import { DriverSheet } from './DriverSheet';

const INVITE_ACTION = { label: 'Invite a driver', onPress: () => router.navigate('/company') };

export function FleetDriversSection({ searchText }: { searchText: string }): ReactElement {
  const query = useFleetDrivers();
  const isAdmin = useAccessLevel() === 'admin';
  const nowMs = useCurrentTime();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const drivers = query.data ?? [];
  const matches = drivers.filter(({ name }) => matchesSearch(name, searchText));
  const selectedDriver = drivers.find(({ id }) => id === selectedId);

  return (
    <>
      <PagedList
        query={query}
        items={[...matches.filter(({ job }) => job), ...matches.filter(({ job }) => !job)]}
        getItemKey={({ id }) => id}
        renderItem={(driver) => (
          <DriverCard driver={driver} nowMs={nowMs} onPress={() => setSelectedId(driver.id)} />
        )}
        scrollResetKey={searchText}
        emptyView={
          drivers.length > 0 ? (
            <NoResultsView />
          ) : (
            <EmptyView
              drawing={<EmptyDrawing name="waiting" />}
              title="No drivers yet"
              message="Drivers join with the company code, and show here once an admin approves them."
              action={isAdmin ? INVITE_ACTION : undefined}
            />
          )
        }
      />
      {selectedDriver && (
        <DriverSheet driver={selectedDriver} nowMs={nowMs} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
