import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useServices } from '../../hooks/useServices';
import { MAX_PDF_BYTES } from '../../services/api/generated/rules';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { ListRow } from '../ui/ListRow';
import { showErrorToast, showSuccessToast } from '../ui/toast';

const MAX_PDF_SIZE_TEXT = `${MAX_PDF_BYTES / 2 ** 20} MB`;
const FAILURE_TITLE = 'PDF not uploaded';

interface PdfUploadRowProps {
  isReplacement: boolean;
  upload: { isPending: boolean; mutateAsync: (file: Blob) => Promise<unknown> };
}

export function PdfUploadRow({ isReplacement, upload }: PdfUploadRowProps): ReactElement {
  const { pickers } = useServices().device;

  async function pickAndUpload(): Promise<void> {
    const document = await pickers.pickDocument('pdf');
    if (document === null) {
      return;
    }
    if (document.sizeBytes > MAX_PDF_BYTES) {
      showErrorToast(
        FAILURE_TITLE,
        `That file is over ${MAX_PDF_SIZE_TEXT}. Choose a smaller one.`,
      );
      return;
    }
    await upload.mutateAsync(document.uploadPart);
    showSuccessToast('PDF uploaded');
  }

  return (
    <ListRow
      icon="cloud-upload"
      title={isReplacement ? 'Replace PDF' : 'Upload PDF'}
      subtitle={upload.isPending ? 'Uploading…' : `Up to ${MAX_PDF_SIZE_TEXT}`}
      trailing={upload.isPending ? <ActivityIndicator /> : undefined}
      isDisabled={upload.isPending}
      onPress={() =>
        pickAndUpload().catch((error) => showErrorToast(FAILURE_TITLE, getErrorMessage(error)))
      }
    />
  );
}
