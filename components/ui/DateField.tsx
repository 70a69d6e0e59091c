import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import type { LabeledFieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

registerTranslation('en', en);

/** Every date is a calendar date in `yyyy-MM-dd` form, with no time zone. */
interface DateFieldProps extends LabeledFieldProps {
  value: string | null | undefined;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
  placeholder?: string;
  /** By default a date in this year shows its weekday instead. */
  shouldShowYear?: boolean;
}

function parseOptionalDate(value: string | null | undefined): Date | undefined {
  return value ? parseISO(value) : undefined;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  shouldShowYear = false,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const date = parseOptionalDate(value);

  function confirmDate(selection: { date: Date | undefined }): void {
    setIsOpen(false);
    if (selection.date) {
      onChange(format(selection.date, 'yyyy-MM-dd'));
    }
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={
          date && format(date, isThisYear(date) && !shouldShowYear ? 'EEE, MMM d' : 'MMM d, yyyy')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        // The picker covers the offline banner, so it needs the top inset that screens under it lack.
        <Portal>
          <DatePickerModal
            visible
            locale="en"
            mode="single"
            label={fieldProps.label}
            saveLabel="Done"
            date={date}
            validRange={{
              startDate: parseOptionalDate(minDate),
              endDate: parseOptionalDate(maxDate),
            }}
            onConfirm={confirmDate}
            onDismiss={() => setIsOpen(false)}
          />
        </Portal>
      )}
    </>
  );
}
