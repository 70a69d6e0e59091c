import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useAssetPages } from '../../hooks/useAssets';
import { formatCount } from '../../utils/text';
import { FleetDriversSection } from '../liveFleet/FleetDriversSection';
import { FleetMapSection } from '../liveFleet/FleetMapSection';
import { IconButton } from '../ui/IconButton';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SectionTabs } from '../ui/SectionTabs';
import { TabHeader } from '../ui/TabHeader';
import { useHeaderSearch } from '../ui/useHeaderSearch';
import { FleetUnitsSection } from './FleetUnitsSection';
import { UNIT_FILTER_PARAMS } from './unitFilters';

const SECTIONS = [
  { value: 'units', label: 'Units' },
  { value: 'drivers', label: 'Drivers' },
  { value: 'map', label: 'Map' },
] as const;

export function FleetScreen(): ReactElement {
  const router = useRouter();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'units';
  const { isSearching, searchText, searchButton, searchInput } = useHeaderSearch(
    section === 'units'
      ? { button: 'Search units', input: 'Search by unit number' }
      : { button: 'Search drivers', input: 'Search by name' },
  );
  const counts = useAssetPages(UNIT_FILTER_PARAMS.all).data?.pages[0]?.counts;
  const subtitle = counts
    ? `${formatCount(counts.available, 'unit')} available · ${counts.inUse} in use`
    : 'Units and drivers';

  const actions = (
    <>
      {section === 'units' && !isSearching && (
        <IconButton
          icon="download-outline"
          label="Import units"
          onPress={() => router.navigate('/units/import')}
        />
      )}
      {(section !== 'map' || isSearching) && searchButton}
    </>
  );

  return (
    <ScreenContainer
      header={
        <TabHeader title="Fleet" subtitle={subtitle} actions={actions}>
          {searchInput ?? (
            <SectionTabs
              options={SECTIONS}
              value={section}
              onChange={(value) => router.setParams({ section: value })}
            />
          )}
        </TabHeader>
      }
    >
      {section === 'units' && <FleetUnitsSection searchText={searchText} />}
      {section === 'drivers' && <FleetDriversSection searchText={searchText} />}
      {section === 'map' && <FleetMapSection />}
    </ScreenContainer>
  );
}
