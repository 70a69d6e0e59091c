import type { JobCardFields } from '../../utils/jobLabels';
import type { Stroke } from '../../utils/signatures';
import type { JobDetail, PhotoResponse, WaybillResponse } from '../api/generated';
import { filterItemsByKind, type QueuedPhoto, type QueueItem } from './queueItem';

/** A job's detail or, when that is not saved, its summary. */
export type WaybillJobFields = JobCardFields & Partial<Pick<JobDetail, 'poNumber' | 'waybills'>>;

/** A waybill as far as the server and this phone know it together. */
export interface JobWaybill {
  clientId: string;
  capturedAt: string | number;
  /** A photo that has no media keys yet is on this phone. */
  photos: (PhotoResponse | QueuedPhoto)[];
  /** The photos that are still on another phone. */
  missingPhotoCount: number;
  signature: {
    signerName: string;
    signedAt: string | number;
    imageKey?: string;
    strokes?: Stroke[];
  } | null;
}

function convertStoredWaybill(waybill: WaybillResponse): JobWaybill {
  const { clientId, capturedAt, photos, signerName, signedAt, signatureKey } = waybill;
  const isSigned = signerName !== null && signedAt !== null && signatureKey !== null;
  return {
    clientId,
    capturedAt,
    photos,
    missingPhotoCount: waybill.missingPhotoIds.length,
    signature: isSigned ? { signerName, signedAt, imageKey: signatureKey } : null,
  };
}

/** Merges a job's stored waybills with its queued waybills and signatures, oldest first. */
export function listJobWaybills(job: WaybillJobFields, items: readonly QueueItem[]): JobWaybill[] {
  const waybills = new Map(
    job.waybills?.map((waybill) => [waybill.clientId, convertStoredWaybill(waybill)]),
  );

  for (const item of filterItemsByKind(items, 'waybill').filter(
    (waybill) => waybill.job.id === job.id,
  )) {
    const stored = waybills.get(item.clientId);
    waybills.set(item.clientId, {
      clientId: item.clientId,
      capturedAt: item.createdAtMs,
      // Until the waybill is sent its files are on this phone, where they open with no signal.
      photos:
        item.state === 'sent' && stored?.missingPhotoCount === 0 ? stored.photos : item.photos,
      missingPhotoCount: 0,
      signature: stored?.signature ?? null,
    });
  }

  for (const { payload, createdAtMs } of filterItemsByKind(items, 'signature')) {
    const waybill = waybills.get(payload.waybillClientId);
    if (waybill) {
      const { signerName, strokes } = payload;
      waybill.signature ??= { signerName, strokes, signedAt: createdAtMs };
    }
  }
  return [...waybills.values()];
}
