import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAssetPages } from '../../hooks/useAssets';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getPagedItems } from '../../services/queries/paging';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from '../ui/EmptyView';
import { FilterChips } from '../ui/FilterChips';
import { FloatingButton } from '../ui/FloatingButton';
import { ListRow } from '../ui/ListRow';
import { NoResultsView } from '../ui/NoResultsView';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { UnitCard } from './UnitCard';
import { listUnitFilterOptions, UNIT_FILTER_PARAMS, type UnitFilter } from './unitFilters';

function EmptyFleetView(): ReactElement {
  const router = useRouter();
  return (
    <>
      <EmptyView
        drawing={<EmptyDrawing name="noUnits" />}
        title="Add your first truck"
        message="Drivers choose from your trucks, trailers and floats when they accept a job."
        action={{ label: 'Add unit', icon: 'add', onPress: () => router.navigate('/units/new') }}
      />
      <Panel variant="list">
        <ListRow
          icon="download-outline"
          title="Import a spreadsheet"
          subtitle="From a CSV or Excel file"
          onPress={() => router.navigate('/units/import')}
        />
      </Panel>
    </>
  );
}

export function FleetUnitsSection({ searchText }: { searchText: string }): ReactElement {
  const router = useRouter();
  const [filter, setFilter] = useState<UnitFilter>('all');
  const search = useDebouncedValue(searchText) || undefined;
  const query = useAssetPages({ ...UNIT_FILTER_PARAMS[filter], search });

  const counts = query.data?.pages[0]?.counts;
  const isFleetEmpty = counts !== undefined && Object.values(counts).every((count) => count === 0);
  const noResultsMessage = search
    ? `No unit here matches “${search}”. Check the number or try another filter.`
    : 'The fleet has no units of this kind.';

  return (
    <>
      <PagedList
        query={query}
        items={getPagedItems(query.data)}
        getItemKey={({ id }) => id}
        renderItem={(asset) => (
          <UnitCard asset={asset} onPress={() => router.navigate(`/units/${asset.id}`)} />
        )}
        scrollResetKey={search}
        header={
          !isFleetEmpty && (
            <FilterChips
              options={listUnitFilterOptions(counts, filter)}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        emptyView={isFleetEmpty ? <EmptyFleetView /> : <NoResultsView message={noResultsMessage} />}
        hasFloatingButton
      />
      {counts && !isFleetEmpty && (
        <FloatingButton label="Add unit" onPress={() => router.navigate('/units/new')} />
      )}
    </>
  );
}
