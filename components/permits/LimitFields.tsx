import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import type { LimitFormValues } from '../../utils/permitLimits';
import { DimensionField } from '../measurements/DimensionField';
import { WeightField } from '../measurements/WeightField';
import { ColumnRow } from '../ui/ColumnRow';

export function LimitFields<Values extends LimitFormValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const getFieldProps = (
    name: keyof LimitFormValues,
  ): { control: Control<Values>; name: FieldPath<Values>; label: string } => ({
    control,
    name: name as FieldPath<Values>,
    label: `Max ${name}`,
  });

  return (
    <>
      <ColumnRow>
        <DimensionField {...getFieldProps('width')} />
        <DimensionField {...getFieldProps('height')} />
      </ColumnRow>
      <DimensionField {...getFieldProps('length')} />
      <WeightField {...getFieldProps('weight')} />
    </>
  );
}
