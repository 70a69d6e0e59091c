import { NO_CONTENT, type FakeRequest } from './fakeApi';

export interface ServerRecord {
  id: string;
  clientId: string;
  route: string;
  fields: Record<string, unknown>;
  /** The content of each received file, by photo id. */
  photos: Record<string, string>;
}

export type RequestHandler = (request: FakeRequest) => unknown;

export function getPhotoFiles({ body }: FakeRequest): File[] {
  return body instanceof FormData ? (body.getAll('photos') as File[]) : [];
}

/** The API's write operations as the queue sees them: idempotent on clientId, and resumable. */
export function createFakeUploadServer(jobIds: string[]) {
  const records: ServerRecord[] = [];

  function storeRecord(route: string, fields: Record<string, unknown>): ServerRecord {
    const clientId = fields.clientId as string;
    let record = records.find((candidate) => candidate.clientId === clientId);
    if (record === undefined) {
      record = { id: `record-${records.length + 1}`, clientId, route, fields, photos: {} };
      records.push(record);
    }
    return record;
  }

  function handleJsonPost({ route, body }: FakeRequest) {
    const { id, fields } = storeRecord(route, body as Record<string, unknown>);
    return { ...fields, id };
  }

  async function handleUpload(request: FakeRequest) {
    const form = request.body as FormData;
    const record = storeRecord(request.route, Object.fromEntries(form.entries()));
    for (const file of getPhotoFiles(request)) {
      record.photos[file.name.replace('.jpg', '')] = await file.text();
    }
    const photoIds: string[] = form.has('photoMetadata')
      ? JSON.parse(form.get('photoMetadata') as string).map((photo: { id: string }) => photo.id)
      : form.getAll('photoIds');
    return { id: record.id, missingPhotoIds: photoIds.filter((id) => !(id in record.photos)) };
  }

  const handlers: Record<string, RequestHandler> = {
    ...Object.fromEntries(jobIds.map((jobId) => [`POST /jobs/${jobId}/accept`, handleJsonPost])),
    'POST /signatures': handleJsonPost,
    'POST /hazards': handleJsonPost,
    'PATCH /hazards/record-1': () => ({ id: 'record-1' }),
    'DELETE /hazards/record-1': () => NO_CONTENT,
    'POST /waybills': handleUpload,
    'POST /safety-reports': handleUpload,
  };
  return { records, handlers };
}
