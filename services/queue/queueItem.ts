import type {
  JobAcceptRequest,
  HazardKind,
  SafetyCategory,
  SignatureRequest,
} from '../api/generated';

/** Its file is `getPhotoFileName(id)` in the file storage. */
export interface QueuedPhoto {
  id: string;
}

export interface QueuedSafetyPhoto extends QueuedPhoto {
  lat: number | null;
  lng: number | null;
  takenAt: string | null;
}

export interface QueuedJob {
  id: string;
  ticketNumber: string;
}

export interface AcceptContent {
  kind: 'accept';
  job: QueuedJob;
  payload: Omit<JobAcceptRequest, 'clientId' | 'queuedAt'>;
  truckUnitNumber: string;
  trailerUnitNumber: string | null;
}

interface WaybillContent {
  kind: 'waybill';
  job: QueuedJob;
  photos: QueuedPhoto[];
}

interface SignatureContent {
  kind: 'signature';
  job: QueuedJob;
  payload: Omit<SignatureRequest, 'clientId' | 'signedAt'>;
}

interface HazardContent {
  kind: 'hazard';
  payload: { kind: HazardKind; lat: number; lng: number; note: string | null; isWithdrawn?: true };
}

interface SafetyContent {
  kind: 'safety';
  payload: {
    category: SafetyCategory;
    catalogVersion: number;
    submittedAt: string;
    answers: Record<string, unknown>;
    jobId: string | null;
  };
  photos: QueuedSafetyPhoto[];
}

export type QueueItemContent =
  AcceptContent | WaybillContent | SignatureContent | HazardContent | SafetyContent;

export type QueueItemKind = QueueItemContent['kind'];

/** A `sent` item stays for a while, so that data saved before it was sent cannot undo its step. */
export type QueueItemState = 'queued' | 'uploading' | 'failed' | 'rejected' | 'sent';

export interface QueueItemError {
  /** `transient` covers network errors, rate limits and a paused session. */
  kind: 'transient' | 'server' | 'rejection' | 'missing_file' | 'unexpected';
  status?: number;
  code?: string;
  /** Set when this one photo is the cause. */
  photoId?: string;
}

export interface QueueItemProgress {
  state: QueueItemState;
  /** False for as long as the server cannot have received the item. */
  hasStarted: boolean;
  /** The failures that count toward `MAX_SERVER_FAILURE_COUNT`. */
  attempts: number;
  /** The consecutive failures of any kind, which select the retry delay. */
  backoffCount: number;
  /** Set while the item is in backoff. */
  retryDelayMs: number | null;
  lastError: QueueItemError | null;
  /** From the latest reply; null before the first one. */
  missingPhotoIds: string[] | null;
  sentAtMs: number | null;
}

interface QueueItemIdentity {
  clientId: string;
  ownerId: string;
  createdAtMs: number;
}

export type QueueItem<Kind extends QueueItemKind = QueueItemKind> = QueueItemIdentity &
  QueueItemProgress &
  Extract<QueueItemContent, { kind: Kind }>;

export type UploadItem = QueueItem<'waybill' | 'safety'>;

export const INITIAL_RETRY_STATE = {
  attempts: 0,
  backoffCount: 0,
  retryDelayMs: null,
  lastError: null,
} as const satisfies Partial<QueueItemProgress>;

export function createQueueItem(
  content: QueueItemContent,
  clientId: string,
  ownerId: string,
): QueueItem {
  return {
    ...content,
    ...INITIAL_RETRY_STATE,
    clientId,
    ownerId,
    createdAtMs: Date.now(),
    state: 'queued',
    hasStarted: false,
    missingPhotoIds: null,
    sentAtMs: null,
  };
}

export function isUnsent(item: QueueItem): boolean {
  return item.state !== 'sent';
}

/** True for an item that is not retried on a timer. */
export function needsAttention(item: QueueItem): boolean {
  return item.state === 'failed' || item.state === 'rejected';
}

/** True when the latest request for `item` got no response. */
export function isWaitingForNetwork({ lastError }: QueueItem): boolean {
  return lastError?.kind === 'transient' && lastError.status === undefined;
}

/** True when data fetched at `dataUpdatedAtMs` cannot contain the effect of `item`. */
export function isNewerThanData(item: QueueItem, dataUpdatedAtMs: number): boolean {
  if (item.sentAtMs === null) {
    return true;
  }
  // After the clock is set back, a time in the future would hide every later decision of the office.
  return item.sentAtMs > dataUpdatedAtMs && item.sentAtMs <= Date.now();
}

export function filterItemsByKind<Kind extends QueueItemKind>(
  items: readonly QueueItem[],
  kind: Kind,
): QueueItem<Kind>[] {
  return items.filter((item): item is QueueItem & QueueItem<Kind> => item.kind === kind);
}

export function getItemJobId(item: QueueItem): string | null {
  return 'job' in item ? item.job.id : null;
}

export function getItemPhotos(item: QueueItem): readonly QueuedPhoto[] {
  return 'photos' in item ? item.photos : [];
}

/** Returns the missing or refused photo that `item` can be sent without. A waybill must keep one. */
export function getSkippablePhotoId(item: QueueItem): string | undefined {
  const isLastWaybillPhoto = item.kind === 'waybill' && item.photos.length === 1;
  return needsAttention(item) && !isLastWaybillPhoto ? item.lastError?.photoId : undefined;
}

/** An item that failed on server errors is not dismissible: it can still be delivered as it is. */
export function isDismissible(item: QueueItem): boolean {
  return needsAttention(item) && item.lastError?.kind !== 'server';
}
