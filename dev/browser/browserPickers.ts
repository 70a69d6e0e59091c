import type { DocumentKind, Pickers } from '../../services/device/pickers';
import { createPickedDocument } from '../standIns/fakePickers';

const ACCEPTED_EXTENSIONS: Record<DocumentKind, string> = {
  pdf: '.pdf',
  spreadsheet: '.csv,.xlsx',
};

function pickFiles(attributes: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...attributes,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    function finishPicking(): void {
      input.remove();
      resolve([...(input.files ?? [])]);
    }
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    input.click();
  });
}

export const browserPickers: Pickers = {
  async pickDocument(kind) {
    const [file] = await pickFiles({ accept: ACCEPTED_EXTENSIONS[kind], multiple: false });
    return file === undefined ? null : createPickedDocument(file);
  },
  async pickPhotos(maxCount) {
    const files = await pickFiles({ accept: 'image/*', multiple: true });
    return files
      .slice(0, maxCount)
      .map((file) => ({ uri: URL.createObjectURL(file), position: null, takenAt: null }));
  },
};
