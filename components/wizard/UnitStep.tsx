import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { describeAsset } from '../../utils/assetLabels';
import {
  getUnitAvailability,
  listUnitChoices,
  matchesUnitNumber,
  type DriverUnit,
  type UnitKind,
} from '../../utils/unitAvailability';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { UnitDrawing } from '../drawings/UnitDrawing';
import { ActionBar } from '../ui/ActionBar';
import { EmptyView } from '../ui/EmptyView';
import { NoResultsView } from '../ui/NoResultsView';
import { PagedList } from '../ui/PagedList';
import type { QueryState } from '../ui/QueryView';
import { SearchInput } from '../ui/SearchInput';
import { SectionHeading } from '../ui/SectionHeading';
import { StepButtons } from './StepButtons';
import { UnitChoiceCard } from './UnitChoiceCard';

const MIN_SEARCHABLE_UNIT_COUNT = 9;
const HEADINGS = { truck: 'Trucks', trailer: 'Trailers and floats' };

interface UnitStepProps {
  kind: UnitKind;
  query: QueryState;
  units: readonly DriverUnit[];
  /** Null is a choice too: "No trailer". */
  selectedId: string | null | undefined;
  error: string | undefined;
  onSelect: (unitId: string) => void;
  onBack?: () => void;
  onContinue: () => void;
  /** Other choices, shown above the units. */
  children: ReactNode;
}

export function UnitStep({
  kind,
  query,
  units,
  selectedId,
  error,
  onSelect,
  onBack,
  onContinue,
  children,
}: UnitStepProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  // A preset's unit starts at the top, but a tap does not move a row from under the finger.
  const [initiallySelectedId] = useState(selectedId);
  const choices = listUnitChoices(units, kind, initiallySelectedId);
  const selectableUnits = choices.filter((unit) => getUnitAvailability(unit).isSelectable);
  const selectedUnit = selectableUnits.find(({ id }) => id === selectedId);
  const isSearching = searchText !== '';

  function selectUnit(unitId: string): void {
    Keyboard.dismiss();
    onSelect(unitId);
  }

  const header = (
    <>
      {!isSearching && children}
      {choices.length > 0 && (
        <SectionHeading
          title={HEADINGS[kind]}
          detail={`${selectableUnits.length} available`}
          isFirst={isSearching || !children}
        />
      )}
    </>
  );
  const noUnitsView = (
    <EmptyView
      drawing={<EmptyDrawing name="noUnits" />}
      title={`No ${kind}s yet`}
      message={`Ask dispatch to add your ${kind} to the fleet.`}
    />
  );

  return (
    <>
      {choices.length >= MIN_SEARCHABLE_UNIT_COUNT && (
        <View style={styles.search}>
          <SearchInput
            label="Search by unit number"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <PagedList
        query={query}
        items={choices.filter((unit) => matchesUnitNumber(unit, searchText))}
        getItemKey={({ id }) => id}
        renderItem={(unit) => (
          <UnitChoiceCard
            {...getUnitAvailability(unit)}
            leading={<UnitDrawing type={unit.type} width={64} />}
            title={unit.unitNumber}
            subtitle={describeAsset(unit)}
            isSelected={unit === selectedUnit}
            onPress={() => selectUnit(unit.id)}
          />
        )}
        header={header}
        scrollResetKey={searchText}
        emptyView={
          choices.length > 0 ? <NoResultsView message="Check the unit number." /> : noUnitsView
        }
      />
      <ActionBar error={error}>
        <StepButtons
          isDisabled={selectedId !== null && !selectedUnit}
          onBack={onBack}
          onPress={onContinue}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
