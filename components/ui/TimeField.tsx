import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { TimePicker } from 'react-native-paper-dates';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import type { LabeledFieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** A date with no daylight saving transition, on which every time of day exists. */
const REFERENCE_DATE = '2000-01-01';

interface TimeFieldProps extends LabeledFieldProps {
  /** A time of day in 24-hour `HH:mm` form, with no time zone. */
  value: string;
  onChange: (value: string) => void;
}

/** Not `TimePickerModal`: in its keyboard mode, a time shown as 12 PM can be returned as 12 AM. */
export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const time = parseISO(`${REFERENCE_DATE}T${value}`);
  const [isOpen, setIsOpen] = useState(false);
  const [draftTime, setDraftTime] = useState(time);
  const [focusedPart, setFocusedPart] = useState<'hours' | 'minutes'>('hours');

  function openSheet(): void {
    setDraftTime(time);
    setFocusedPart('hours');
    setIsOpen(true);
  }

  function confirmTime(): void {
    setIsOpen(false);
    onChange(format(draftTime, 'HH:mm'));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={format(time, 'h:mm a')}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isOpen}
        title={fieldProps.label}
        footer={<ActionButton label="Done" shouldGrow onPress={confirmTime} />}
        onClose={() => setIsOpen(false)}
      >
        <TimePicker
          // It derives AM or PM from `hours` only when it mounts.
          key={format(draftTime, 'a')}
          locale="en"
          inputType="picker"
          use24HourClock={false}
          hours={draftTime.getHours()}
          minutes={draftTime.getMinutes()}
          focused={focusedPart}
          onFocusInput={setFocusedPart}
          onChange={({ hours, minutes, focused = focusedPart }) => {
            setDraftTime(set(time, { hours, minutes }));
            setFocusedPart(focused);
          }}
        />
      </BottomSheet>
    </>
  );
}
