import { useQuery } from '@tanstack/react-query';

import { createSavedPdfQuery, getPdfFileName } from '../services/permits/permitPdfs';
import { useServices } from './useServices';
import { useIsOfficeUser } from './useSession';

interface SavedPdf {
  isSaved: boolean;
  isDownloading: boolean;
  /** Downloads the PDF first if the phone does not have it. */
  open: () => Promise<void>;
}

/** A driver's copy is downloaded at once; the office's only when it is opened. */
export function useSavedPdf(pdfKey: string): SavedPdf {
  const { files, sharing } = useServices().device;
  const fileName = getPdfFileName(pdfKey);
  const download = useQuery({ ...createSavedPdfQuery(files, pdfKey), enabled: !useIsOfficeUser() });
  const isSaved = files.exists(fileName);

  async function open(): Promise<void> {
    await download.refetch({ cancelRefetch: false, throwOnError: true });
    await sharing.openPdf(fileName);
  }

  return { isSaved, isDownloading: download.isFetching && !isSaved, open };
}
