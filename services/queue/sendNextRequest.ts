import { ApiError, hasErrorStatus } from '../api/apiError';
import {
  acceptJob,
  createHazard,
  deleteHazard,
  signWaybill,
  updateHazard,
  uploadSafetyReport,
  uploadWaybill,
} from '../api/generated';
import { MAX_HAZARD_AGE_MS } from '../api/generated/rules';
import type { RequestOptions } from '../api/sendRequest';
import type { FileStorage } from '../device/fileStorage';
import type { QueueItem } from './queueItem';
import { sendNextUploadPart } from './resumableUpload';

/** A captive portal or proxy can answer 200 to a request that never reached the API. */
async function requireRecord<Reply extends { id: string }>(
  request: Promise<Reply>,
): Promise<Reply> {
  const reply = await request;
  if (typeof reply?.id !== 'string') {
    throw new ApiError('network', 'The response body has no id; expected an API record');
  }
  return reply;
}

function getHazardAgeMs(item: QueueItem<'hazard'>): number {
  // A withdrawn alert is posted only to learn its id. If the first post never arrived, this age
  // makes the server store it as expired, which is not broadcast.
  if (item.payload.isWithdrawn) {
    return MAX_HAZARD_AGE_MS;
  }
  return Math.min(Math.max(Date.now() - item.createdAtMs, 0), MAX_HAZARD_AGE_MS);
}

async function sendHazard(item: QueueItem<'hazard'>, options: RequestOptions): Promise<void> {
  const { isWithdrawn, ...fields } = item.payload;
  const hazard = await requireRecord(
    createHazard({ ...fields, clientId: item.clientId, ageMs: getHazardAgeMs(item) }, options),
  );
  // A repeated post returns the first record, so a later change needs a request of its own.
  try {
    if (isWithdrawn) {
      await deleteHazard(hazard.id, options);
    } else if (hazard.note !== fields.note) {
      await updateHazard(hazard.id, { note: fields.note }, options);
    }
  } catch (error) {
    const isAlreadyCleared = hasErrorStatus(error, 404);
    if (!isAlreadyCleared) {
      throw error;
    }
  }
}

/** Makes the next request for `item`. It is complete when no photo ids remain in the result. */
export async function sendNextRequest(item: QueueItem, files: FileStorage): Promise<string[]> {
  const { clientId } = item;
  const options = { expectedUserId: item.ownerId };
  const createdAt = new Date(item.createdAtMs).toISOString();

  switch (item.kind) {
    case 'accept': {
      const body = { ...item.payload, clientId, queuedAt: createdAt };
      await requireRecord(acceptJob(item.job.id, body, options));
      return [];
    }
    case 'signature':
      await requireRecord(signWaybill({ ...item.payload, clientId, signedAt: createdAt }, options));
      return [];
    case 'hazard':
      await sendHazard(item, options);
      return [];
    case 'waybill': {
      const photoIds = item.photos.map((photo) => photo.id);
      const fields = { clientId, jobId: item.job.id, capturedAt: createdAt, photoIds };
      return sendNextUploadPart(item, files, (photos) =>
        requireRecord(uploadWaybill({ ...fields, photos }, options)),
      );
    }
    case 'safety': {
      const fields = {
        ...item.payload,
        clientId,
        answers: JSON.stringify(item.payload.answers),
        photoMetadata: JSON.stringify(item.photos),
      };
      return sendNextUploadPart(item, files, (photos) =>
        requireRecord(uploadSafetyReport({ ...fields, photos }, options)),
      );
    }
  }
}
