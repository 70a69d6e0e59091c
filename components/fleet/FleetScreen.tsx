import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAssetPages } from '../../hooks/useAssets';
import { FleetDriversSection } from '../liveFleet/FleetDriversSection';
import { FleetMapSection } from '../liveFleet/FleetMapSection';
import { IconButton } from '../ui/IconButton';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SearchInput } from '../ui/SearchInput';
import { SectionTabs } from '../ui/SectionTabs';
import { TabHeader } from '../ui/TabHeader';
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
  const [searchText, setSearchText] = useState<string | null>(null);
  const counts = useAssetPages(UNIT_FILTER_PARAMS.all).data?.pages[0]?.counts;
  const isSearching = section === 'units' && searchText !== null;

  const unitActions = isSearching ? (
    <IconButton icon="close" label="Close search" onPress={() => setSearchText(null)} />
  ) : (
    <>
      <IconButton
        icon="download-outline"
        label="Import units"
        onPress={() => router.navigate('/units/import')}
      />
      <IconButton icon="search-outline" label="Search units" onPress={() => setSearchText('')} />
    </>
  );

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Fleet"
          subtitle={
            counts ? `${counts.available} available · ${counts.inUse} in use` : 'Units and drivers'
          }
          actions={section === 'units' && unitActions}
        >
          {isSearching ? (
            <SearchInput
              label="Search by unit number"
              value={searchText}
              onChangeText={setSearchText}
              autoFocus
            />
          ) : (
            <SectionTabs
              options={SECTIONS}
              value={section}
              onChange={(value) => router.setParams({ section: value })}
            />
          )}
        </TabHeader>
      }
    >
      {section === 'units' && <FleetUnitsSection searchText={searchText ?? ''} />}
      {section === 'drivers' && <FleetDriversSection />}
      {section === 'map' && <FleetMapSection />}
    </ScreenContainer>
  );
}
