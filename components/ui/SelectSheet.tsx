import { useState, type ReactElement, type ReactNode } from 'react';

import { matchesSearch } from '../../utils/text';
import { AppText } from './AppText';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { SearchInput } from './SearchInput';

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const MAX_VISIBLE_OPTION_COUNT = 50;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface SelectSheetProps<Value> extends SheetProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  emptyMessage?: string;
  footer?: ReactNode;
}

export function SelectSheet<Value>({
  options,
  value,
  onSelect,
  emptyMessage = 'Nothing to choose from yet.',
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {options.length === 0 ? (
        <AppText color="muted">{emptyMessage}</AppText>
      ) : (
        <OptionList options={options} value={value} onSelect={onSelect} />
      )}
    </BottomSheet>
  );
}

function OptionList<Value>({
  options,
  value,
  onSelect,
}: Pick<SelectSheetProps<Value>, 'options' | 'value' | 'onSelect'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter((option) => matchesSearch(option.label, searchText));
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchInput label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <AppText color="muted">No matches. Check the spelling.</AppText>
      ) : (
        <Panel variant="list">
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              isSelected={option.value === value}
              isDisabled={option.isDisabled}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </Panel>
      )}
      {hiddenCount > 0 && <AppText color="muted">Search to see the other {hiddenCount}.</AppText>}
    </>
  );
}
