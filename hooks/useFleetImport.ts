import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError, hasErrorStatus } from '../services/api/apiError';
import { importAssets, type ImportRow } from '../services/api/generated';
import { MAX_IMPORT_BYTES } from '../services/api/generated/rules';
import { getErrorMessage } from '../services/api/getErrorMessage';
import type { PickedDocument } from '../services/device/pickers';
import { useServices } from './useServices';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface ImportPreview {
  document: PickedDocument;
  rows: ImportRow[];
}

interface FleetImport {
  preview: ImportPreview | undefined;
  errorMessage: string | undefined;
  isReading: boolean;
  isImporting: boolean;
  chooseFile: () => void;
  confirmImport: (document: PickedDocument) => void;
}

function getImportErrorMessage(error: Error): string {
  if (hasErrorStatus(error, 413)) {
    return `This file is over ${MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE} MB. Copy the fleet list into a file of its own.`;
  }
  return (error instanceof ApiError && error.fields.file) || getErrorMessage(error);
}

export function useFleetImport(onImported: (createdCount: number) => void): FleetImport {
  const { pickers } = useServices().device;
  const queryClient = useQueryClient();
  const [preview, setPreview] = useState<ImportPreview>();

  const confirmation = useMutation({
    mutationFn: (document: PickedDocument) => importAssets({ file: document.uploadPart }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['assets'] }),
  });

  const dryRun = useMutation({
    mutationFn: async () => {
      const document = await pickers.pickDocument('spreadsheet');
      if (!document) {
        return;
      }
      setPreview(undefined);
      confirmation.reset();
      if (document.sizeBytes > MAX_IMPORT_BYTES) {
        const detail = `sizeBytes=${document.sizeBytes}; expected at most ${MAX_IMPORT_BYTES}`;
        throw new ApiError('rejection', detail, { status: 413 });
      }
      const { rows } = await importAssets({ file: document.uploadPart }, { dryRun: true });
      setPreview({ document, rows });
    },
  });

  const error = dryRun.error ?? confirmation.error;
  return {
    preview,
    errorMessage: error ? getImportErrorMessage(error) : undefined,
    isReading: dryRun.isPending,
    isImporting: confirmation.isPending,
    chooseFile: () => dryRun.mutate(),
    confirmImport: (document) =>
      confirmation.mutate(document, { onSuccess: (result) => onImported(result.createdCount) }),
  };
}
