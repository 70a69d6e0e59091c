import { useState, type ReactElement } from 'react';

import { useShareTicketsCsv } from '../../hooks/useExports';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import type { DateRange } from '../../utils/dateRanges';
import { IconButton } from '../ui/IconButton';
import { DateRangeSheet } from './DateRangeSheet';

/** A header action that shares the approved tickets of a date range as CSV. */
export function ExportTicketsButton({ defaultRange }: { defaultRange?: DateRange }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const sharing = useShareTicketsCsv();

  function closeSheet(): void {
    setIsOpen(false);
    sharing.reset();
  }

  return (
    <>
      <IconButton icon="share-outline" label="Export tickets" onPress={() => setIsOpen(true)} />
      <DateRangeSheet
        // A new default replaces the dates chosen for an earlier export.
        key={JSON.stringify(defaultRange)}
        isVisible={isOpen}
        title="Export approved tickets"
        message="One row for each approved ticket scheduled on these days, in a file that opens in Excel."
        defaultRange={defaultRange}
        submitLabel="Share CSV"
        isBusy={sharing.isPending}
        error={sharing.error ? getErrorMessage(sharing.error) : undefined}
        onSubmit={(range) => sharing.mutate(range, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
