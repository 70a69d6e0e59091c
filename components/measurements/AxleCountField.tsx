import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { NumberStepper } from '../ui/NumberStepper';

interface AxleCountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
  max: number;
}

export function AxleCountField<Values extends FieldValues>({
  control,
  name,
  max,
}: AxleCountFieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <NumberStepper label="Axles" value={field.value} onChange={field.onChange} min={1} max={max} />
  );
}
