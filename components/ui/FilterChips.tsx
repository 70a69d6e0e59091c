import type { ReactElement } from 'react';

import { ChipScroller } from './ChipScroller';
import { formatOptionLabel, OptionChip, type ChipOption } from './OptionChip';

export interface SingleChoiceProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function FilterChips<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <ChipScroller>
      {options.map((option) => (
        <OptionChip
          key={String(option.value)}
          role="radio"
          label={formatOptionLabel(option)}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
