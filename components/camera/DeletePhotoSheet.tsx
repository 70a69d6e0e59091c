import type { ReactElement } from 'react';

import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeletePhotoSheetProps {
  /** Null hides the sheet. */
  photoId: string | null;
  onDelete: (photoId: string) => void;
  onClose: () => void;
}

export function DeletePhotoSheet({
  photoId,
  onDelete,
  onClose,
}: DeletePhotoSheetProps): ReactElement {
  function deletePhoto(): void {
    if (photoId !== null) {
      onDelete(photoId);
    }
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={photoId !== null}
      title="Delete this photo?"
      message="It will not be sent to the office."
      confirmLabel="Delete"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={deletePhoto}
      onClose={onClose}
    />
  );
}
