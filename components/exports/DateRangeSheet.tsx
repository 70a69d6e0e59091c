import { useState, type ReactElement } from 'react';

import { useCompanyDate } from '../../hooks/useCompany';
import { getDateRangeError, type DateRange } from '../../utils/dateRanges';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { DateField } from '../ui/DateField';

interface DateRangeSheetProps extends SheetProps {
  /** Defaults to the company's month so far. */
  defaultRange?: DateRange;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: (range: DateRange) => void;
}

function getMonthToDate(today: string): DateRange {
  return { from: today.replace(/\d\d$/, '01'), to: today };
}

export function DateRangeSheet({
  defaultRange,
  submitLabel,
  isBusy,
  onSubmit,
  ...sheetProps
}: DateRangeSheetProps): ReactElement {
  const today = useCompanyDate();
  const [editedRange, setEditedRange] = useState<DateRange>();
  const range = editedRange ?? defaultRange ?? getMonthToDate(today);
  const rangeError = getDateRangeError(range);

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <ActionButton
          label={submitLabel}
          shouldGrow
          isBusy={isBusy}
          isDisabled={rangeError !== undefined}
          onPress={() => onSubmit(range)}
        />
      }
    >
      <DateField
        label="First day"
        shouldShowYear
        value={range.from}
        error={rangeError}
        onChange={(from) => setEditedRange({ ...range, from })}
      />
      <DateField
        label="Last day"
        shouldShowYear
        value={range.to}
        onChange={(to) => setEditedRange({ ...range, to })}
      />
    </BottomSheet>
  );
}
