import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';

import type { LabelledFieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** A date with no daylight saving transition, on which every time of day exists. */
const REFERENCE_DATE = '2000-01-01';

interface TimeFieldProps extends LabelledFieldProps {
  /** A time of day in 24-hour `HH:mm` form, with no time zone. */
  value: string | null | undefined;
  onChange: (value: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const time = value ? parseISO(`${REFERENCE_DATE}T${value}`) : undefined;

  function confirmTime(selection: { hours: number; minutes: number }): void {
    setIsOpen(false);
    onChange(format(set(parseISO(REFERENCE_DATE), selection), 'HH:mm'));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={time && format(time, 'h:mm a')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          locale="en"
          label={fieldProps.label}
          confirmLabel="Done"
          animationType="fade"
          use24HourClock={false}
          hours={time?.getHours()}
          minutes={time?.getMinutes()}
          onConfirm={confirmTime}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
