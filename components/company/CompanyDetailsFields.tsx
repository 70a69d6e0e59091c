import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { object, string, type InferType } from 'yup';

import { TIME_ZONES } from '../../constants/timeZones';
import { companyNameSchema } from '../../utils/accountSchemas';
import { getDeviceTimeZone, getTimeZoneName } from '../../utils/timeZones';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { SelectField } from '../ui/SelectField';

export const companyDetailsSchema = object({
  name: companyNameSchema,
  timeZone: string().required(),
});

interface CompanyDetailsFieldsProps {
  control: Control<InferType<typeof companyDetailsSchema>>;
}

export function CompanyDetailsFields({ control }: CompanyDetailsFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const timeZoneIds = new Set([
    ...TIME_ZONES.map(({ id }) => id),
    getDeviceTimeZone(),
    field.value,
  ]);

  return (
    <Panel>
      <FormTextField
        control={control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
      />
      <SelectField
        label="Time zone"
        hint="Job times are entered and shown in this zone."
        options={[...timeZoneIds].map((id) => ({ value: id, label: getTimeZoneName(id) }))}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </Panel>
  );
}
