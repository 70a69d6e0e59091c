import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { formatDimension, parseDimension } from '../../utils/dimensions';
import type { FormTextFieldProps } from '../ui/FormTextField';
import { ParsedTextField } from './ParsedTextField';

// Android has no punctuation keypad; its numeric one has the characters of "13-6" and "13.5".
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Feet and inches, held in the form as text. Validate it with `createMeasurementSchema`. */
export function DimensionField<Values extends FieldValues, Output = Values>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return (
    <ParsedTextField
      keyboardType={KEYBOARD_TYPE}
      placeholder="ft-in"
      parseText={parseDimension}
      formatValue={formatDimension}
      {...props}
    />
  );
}
