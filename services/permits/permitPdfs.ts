import type { UseQueryOptions } from '@tanstack/react-query';

import { getMedia } from '../api/generated';
import { downloadFile } from '../device/downloadFile';
import type { FileStorage } from '../device/fileStorage';
import type { Session } from '../session/createSession';

const FILE_NAME_PREFIX = 'permit-';

// Replacing a PDF gives it a new key, so a saved file is never out of date.
export function getPdfFileName(pdfKey: string): string {
  return FILE_NAME_PREFIX + pdfKey;
}

/** Downloads the PDF unless the phone has it. As a query, concurrent callers share one download. */
export function createSavedPdfQuery(files: FileStorage, pdfKey: string): UseQueryOptions<null> {
  return {
    queryKey: ['savedPdfs', pdfKey],
    async queryFn() {
      if (!files.exists(getPdfFileName(pdfKey))) {
        await downloadFile(files, getPdfFileName(pdfKey), (options) => getMedia(pdfKey, options));
      }
      return null;
    },
    meta: { shouldPersist: false },
  };
}

/** Never rejects: a file that cannot be removed only wastes space. */
export async function removePdfsExcept(files: FileStorage, keptPdfKeys: string[]): Promise<void> {
  const keptNames = keptPdfKeys.map(getPdfFileName);
  const unusedNames = files
    .listNames()
    .filter((name) => name.startsWith(FILE_NAME_PREFIX) && !keptNames.includes(name));
  await Promise.allSettled(unusedNames.map((name) => files.remove(name)));
}

/** Only a driver's PDFs outlast a launch, and nobody's outlast a sign-out. */
export function removePdfsOnUserChange(files: FileStorage, session: Session): void {
  let previousUserId: string | undefined;
  session.subscribe(({ user }) => {
    if (user?.id !== previousUserId && user?.role !== 'driver') {
      void removePdfsExcept(files, []);
    }
    previousUserId = user?.id;
  });
}
