import { useState, type ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import type { WaybillDraft } from '../../store/createWaybillDrafts';
import { formatCount } from '../../utils/text';
import { SharePhotosSheet } from '../queue/SharePhotosSheet';
import { ActionButton } from '../ui/ActionButton';
import { ColumnRow } from '../ui/ColumnRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

/** For a draft whose job no longer takes a waybill from this driver. */
export function UnsentPhotosCard({ draft }: { draft: WaybillDraft }): ReactElement {
  const { waybillDrafts } = useStores();
  const [openSheet, setOpenSheet] = useState<'share' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Notice
        tone="warning"
        icon="camera"
        title={`${formatCount(draft.photos.length, 'photo')} for #${draft.job.ticketNumber} not sent`}
        message="The job changed before you saved this waybill."
      >
        <ColumnRow>
          <ActionButton
            variant="outline"
            label="Share photos"
            isCompact
            onPress={() => setOpenSheet('share')}
          />
          <ActionButton
            variant="outline"
            label="Delete"
            isCompact
            onPress={() => setOpenSheet('delete')}
          />
        </ColumnRow>
      </Notice>
      <SharePhotosSheet
        isVisible={openSheet === 'share'}
        photos={draft.photos}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete without sending?"
        message="The office has no copy of these photos."
        confirmLabel="Delete photos"
        cancelLabel="Keep them"
        isDestructive
        onConfirm={() => void waybillDrafts.discard(draft.job.id)}
        onClose={closeSheet}
      />
    </>
  );
}
