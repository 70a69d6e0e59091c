import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ParseResult } from '../../utils/parseResult';
import { FormTextField, type FormTextFieldProps } from '../ui/FormTextField';

interface ParsedTextFieldProps<
  Values extends FieldValues,
  Output,
  Value,
> extends FormTextFieldProps<Values, Output> {
  parseText: (text: string) => ParseResult<Value>;
  formatValue: (value: Value) => string;
}

/** A text field that, on blur, replaces what was typed with the value that was understood. */
export function ParsedTextField<Values extends FieldValues, Output, Value>({
  parseText,
  formatValue,
  ...fieldProps
}: ParsedTextFieldProps<Values, Output, Value>): ReactElement {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });

  function echoValue(): void {
    const result = parseText(field.value);
    if (result.error === undefined) {
      field.onChange(formatValue(result.value));
    }
  }

  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
      onBlur={echoValue}
    />
  );
}
