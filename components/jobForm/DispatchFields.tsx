import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { convertToInstant, getTimeZoneAbbreviation } from '../../utils/timeZones';
import { useDriverOptions } from '../jobs/useDriverOptions';
import { ColumnRow } from '../ui/ColumnRow';
import { DateField } from '../ui/DateField';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { SelectField } from '../ui/SelectField';
import { TimeField } from '../ui/TimeField';
import type { JobFieldsProps } from './jobFieldsProps';

const NO_DRIVER_OPTION = { value: null, label: 'No driver yet', description: 'The job stays open' };

function DriverField({ control }: JobFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'driverId' });
  const { options, emptyMessage } = useDriverOptions();
  return (
    <SelectField
      label="Driver"
      options={[NO_DRIVER_OPTION, ...options]}
      value={field.value}
      hint={emptyMessage}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

interface DispatchFieldsProps extends JobFieldsProps {
  timeZone: string;
  hasDriverField: boolean;
}

export function DispatchFields({
  control,
  timeZone,
  hasDriverField,
}: DispatchFieldsProps): ReactElement {
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: timeField } = useController({ control, name: 'time' });
  const [openedAtMs] = useState(Date.now);
  const scheduledAt = convertToInstant({ date: dateField.value, time: timeField.value }, timeZone);

  return (
    <Panel>
      <ColumnRow>
        <DateField label="Date" value={dateField.value} onChange={dateField.onChange} />
        <TimeField
          label={`Time (${getTimeZoneAbbreviation(timeZone, scheduledAt)})`}
          value={timeField.value}
          warning={Date.parse(scheduledAt) < openedAtMs ? 'Already passed.' : undefined}
          onChange={timeField.onChange}
        />
      </ColumnRow>
      {hasDriverField && <DriverField control={control} />}
      <FormTextField
        control={control}
        name="notes"
        label="Notes (optional)"
        placeholder="Lease directions, gate code, site contact"
        multiline
      />
    </Panel>
  );
}
