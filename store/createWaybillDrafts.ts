import { v4 as createUuid } from 'uuid';

import type { FileStorage } from '../services/device/fileStorage';
import type { KeyValueStorage } from '../services/device/keyValueStorage';
import type { Unsubscribe } from '../services/device/subscription';
import type { Queue } from '../services/queue/createQueue';
import { createRecordStore } from '../services/queue/createRecordStore';
import { removePhotoFiles } from '../services/queue/photoFiles';
import type { QueuedJob, QueuedPhoto } from '../services/queue/queueItem';

const STORAGE_KEY = 'queue.waybillDrafts';
const RECORD_VERSION = 1;

export interface WaybillDraft {
  /** Becomes the clientId of the queue item. */
  clientId: string;
  ownerId: string | null;
  job: QueuedJob;
  photos: QueuedPhoto[];
}

/** The photos taken for a job before Save, which survive the app being killed. */
export interface WaybillDrafts {
  /** Returns the signed-in user's drafts. */
  list(): WaybillDraft[];
  subscribe(listener: () => void): Unsubscribe;
  /** Throws when the draft could not be persisted, as does `enqueue`. */
  addPhoto(job: QueuedJob, photoId: string): void;
  removePhoto(jobId: string, photoId: string): Promise<void>;
  discard(jobId: string): Promise<void>;
  /** Moves the job's draft to the queue. Does nothing when there is none. */
  enqueue(jobId: string): void;
}

interface WaybillDraftDependencies {
  storage: KeyValueStorage;
  files: FileStorage;
  queue: Queue;
  getOwnerId(): string | null;
}

export function createWaybillDrafts({
  storage,
  files,
  queue,
  getOwnerId,
}: WaybillDraftDependencies): WaybillDrafts {
  const records = createRecordStore<WaybillDraft>(storage, STORAGE_KEY, RECORD_VERSION);

  // A kill between the two writes of `enqueue` leaves a draft whose photos belong to the queue.
  function listDrafts(): WaybillDraft[] {
    const queuedIds = queue.getItems().map((item) => item.clientId);
    return records.getAll().filter((draft) => !queuedIds.includes(draft.clientId));
  }

  function listOwnDrafts(): WaybillDraft[] {
    return listDrafts().filter(({ ownerId }) => ownerId === getOwnerId());
  }

  function findDraft(jobId: string): WaybillDraft | undefined {
    return listOwnDrafts().find(({ job }) => job.id === jobId);
  }

  function listOtherDrafts(draft: WaybillDraft): WaybillDraft[] {
    return listDrafts().filter(({ clientId }) => clientId !== draft.clientId);
  }

  return {
    list: listOwnDrafts,
    subscribe: records.subscribe,
    addPhoto({ id, ticketNumber }, photoId) {
      const draft = findDraft(id) ?? {
        clientId: createUuid(),
        ownerId: getOwnerId(),
        job: { id, ticketNumber },
        photos: [],
      };
      const photos = [...draft.photos, { id: photoId }];
      records.save([...listOtherDrafts(draft), { ...draft, photos }]);
    },
    async removePhoto(jobId, photoId) {
      const draft = findDraft(jobId);
      if (draft) {
        const photos = draft.photos.filter(({ id }) => id !== photoId);
        const drafts = [...listOtherDrafts(draft), { ...draft, photos }];
        records.saveIfPossible(drafts.filter((candidate) => candidate.photos.length > 0));
        await removePhotoFiles(files, [{ id: photoId }]);
      }
    },
    async discard(jobId) {
      const draft = findDraft(jobId);
      if (draft) {
        records.saveIfPossible(listOtherDrafts(draft));
        await removePhotoFiles(files, draft.photos);
      }
    },
    enqueue(jobId) {
      const draft = findDraft(jobId);
      if (draft) {
        const { clientId, job, photos } = draft;
        queue.enqueue({ kind: 'waybill', clientId, job, photos });
        records.saveIfPossible(listOtherDrafts(draft));
      }
    },
  };
}
