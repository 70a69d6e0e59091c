import { useState, type ReactElement } from 'react';

import type { LabeledFieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { SelectSheet, type SelectOption } from './SelectSheet';

interface SelectFieldProps<Value> extends LabeledFieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
  emptyMessage?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  emptyMessage,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        emptyMessage={emptyMessage}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
