import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useSavedPdf } from '../../hooks/useSavedPdf';
import { ApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';
import { showErrorToast } from '../ui/toast';

function showOpenFailure(error: unknown): void {
  showErrorToast(
    'Couldn’t open the PDF',
    error instanceof ApiError
      ? getErrorMessage(error)
      : 'Check that this phone has a PDF viewer and free space.',
  );
}

export function PdfRow({ pdfKey }: { pdfKey: string }): ReactElement {
  const { isSaved, isDownloading, open } = useSavedPdf(pdfKey);
  const unsavedText = isDownloading ? 'Downloading…' : 'Tap to download and open';
  return (
    <ListRow
      icon="document-text"
      title="Permit PDF"
      subtitle={isSaved ? 'Saved. Opens with no signal.' : unsavedText}
      trailing={isDownloading ? <ActivityIndicator /> : undefined}
      onPress={() => open().catch(showOpenFailure)}
    />
  );
}

/** The driver's main action: the PDF is what an officer asks to see. */
export function OpenPdfBar({ pdfKey }: { pdfKey: string }): ReactElement {
  const { isDownloading, open } = useSavedPdf(pdfKey);
  return (
    <ActionBar>
      <ActionButton
        label="Open PDF"
        icon="document-text"
        isBusy={isDownloading}
        shouldGrow
        onPress={() => open().catch(showOpenFailure)}
      />
    </ActionBar>
  );
}
