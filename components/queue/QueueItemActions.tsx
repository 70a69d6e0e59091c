import { useState, type ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import {
  getItemPhotos,
  getSkippablePhotoId,
  isDismissible,
  type QueueItem,
  type QueueItemKind,
} from '../../services/queue/queueItem';
import { ActionButton } from '../ui/ActionButton';
import { ColumnRow } from '../ui/ColumnRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SharePhotosSheet } from './SharePhotosSheet';

const DISMISS_WARNINGS: Record<QueueItemKind, string> = {
  accept: 'The office will not see that you accepted this job.',
  waybill:
    'Its photos and signature will be deleted from this phone. Share the photos first if the office needs them.',
  signature: 'The signature will be deleted from this phone.',
  hazard: 'Other drivers will not see this alert.',
  safety: 'The report and its photos will be deleted from this phone.',
};

/** What the user can do about a failed or rejected item. */
export function QueueItemActions({ item }: { item: QueueItem }): ReactElement {
  const { queue } = useServices();
  const [openSheet, setOpenSheet] = useState<'share' | 'dismiss' | null>(null);
  const photos = getItemPhotos(item);

  return (
    <>
      <ActionButton
        label="Retry"
        icon="refresh"
        isCompact
        onPress={() => queue.retry(item.clientId)}
      />
      {getSkippablePhotoId(item) !== undefined && (
        <ActionButton
          variant="outline"
          label="Send without this photo"
          isCompact
          onPress={() => void queue.skipPhoto(item.clientId)}
        />
      )}
      {(photos.length > 0 || isDismissible(item)) && (
        <ColumnRow>
          {photos.length > 0 && (
            <ActionButton
              variant="outline"
              label="Share photos"
              isCompact
              onPress={() => setOpenSheet('share')}
            />
          )}
          {isDismissible(item) && (
            <ActionButton
              variant="outline"
              label="Dismiss"
              isCompact
              onPress={() => setOpenSheet('dismiss')}
            />
          )}
        </ColumnRow>
      )}
      <SharePhotosSheet
        isVisible={openSheet === 'share'}
        photos={photos}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'dismiss'}
        title="Dismiss without sending?"
        message={DISMISS_WARNINGS[item.kind]}
        confirmLabel="Dismiss"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => void queue.dismiss(item.clientId)}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
