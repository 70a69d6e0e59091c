import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatInteger } from '../../utils/numbers';
import { parseWeight } from '../../utils/weights';
import type { FormTextFieldProps } from '../ui/FormTextField';
import { ParsedTextField } from './ParsedTextField';

/** Pounds, held in the form as text. Validate it with `createMeasurementSchema`. */
export function WeightField<Values extends FieldValues, Output = Values>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return (
    <ParsedTextField
      keyboardType="number-pad"
      suffix="lb"
      parseText={parseWeight}
      formatValue={formatInteger}
      {...props}
    />
  );
}
