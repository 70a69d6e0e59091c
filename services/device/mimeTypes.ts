export const MIME_TYPES = {
  csv: 'text/csv',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function getMimeType(fileName: string): string {
  const match = Object.entries(MIME_TYPES).find(([extension]) =>
    fileName.toLowerCase().endsWith(`.${extension}`),
  );
  return match?.[1] ?? 'application/octet-stream';
}
