import { v4 as createUuid } from 'uuid';

import { pickShownAnswers, type SafetyAnswers } from '../utils/safetyAnswers';
import type { SafetyCategory } from '../services/api/generated';
import { MAX_SAFETY_PHOTO_COUNT, SAFETY_CATALOG_VERSION } from '../services/api/generated/rules';
import type { DeviceServices } from '../services/device/deviceServices';
import type { PickedPhoto } from '../services/device/pickers';
import type { Unsubscribe } from '../services/device/subscription';
import type { Queue } from '../services/queue/createQueue';
import { createRecordStore } from '../services/queue/createRecordStore';
import { removePhotoFiles, storePhoto } from '../services/queue/photoFiles';
import type { QueuedJob, QueuedSafetyPhoto } from '../services/queue/queueItem';

const STORAGE_KEY = 'safety.drafts';
const RECORD_VERSION = 1;

export interface SafetyDraft {
  /** Becomes the clientId of the queue item. */
  clientId: string;
  ownerId: string | null;
  category: SafetyCategory;
  answers: SafetyAnswers;
  /** The job in progress at the first answer, or null. Undefined until then. */
  job?: QueuedJob | null;
  photos: QueuedSafetyPhoto[];
}

/**
 * Each user's unfinished reports, one per category, which survive the app being killed. A method
 * that adds content throws or rejects when the draft could not be persisted.
 */
export interface SafetyDrafts {
  find(category: SafetyCategory): SafetyDraft | undefined;
  subscribe(listener: () => void): Unsubscribe;
  /** Never throws: the form still holds the answers, and `submit` reports the failure. */
  saveAnswers(category: SafetyCategory, answers: SafetyAnswers, job: QueuedJob | null): void;
  /** Adds a stored photo at once, and the phone's position when the fix arrives. */
  addCapturedPhoto(category: SafetyCategory, photoId: string): void;
  addLibraryPhotos(category: SafetyCategory, photos: readonly PickedPhoto[]): Promise<void>;
  removePhoto(category: SafetyCategory, photoId: string): Promise<void>;
  discard(category: SafetyCategory): Promise<void>;
  /** Waits for photos and positions on their way, then moves the draft, if any, to the queue. */
  submit(category: SafetyCategory): Promise<void>;
}

interface SafetyDraftDependencies {
  device: Pick<DeviceServices, 'files' | 'location' | 'photos' | 'storage'>;
  queue: Pick<Queue, 'enqueue' | 'getItems'>;
  getOwnerId(): string | null;
}

export function createSafetyDrafts({
  device,
  queue,
  getOwnerId,
}: SafetyDraftDependencies): SafetyDrafts {
  const records = createRecordStore<SafetyDraft>(device.storage, STORAGE_KEY, RECORD_VERSION);
  const pendingPhotoTasks = new Set<Promise<void>>();

  function trackPhotoTask(task: Promise<void>): Promise<void> {
    pendingPhotoTasks.add(task);
    return task.finally(() => pendingPhotoTasks.delete(task));
  }

  function isOwnDraft(draft: SafetyDraft, category: SafetyCategory): boolean {
    return draft.category === category && draft.ownerId === getOwnerId();
  }

  function listOtherDrafts(category: SafetyCategory): SafetyDraft[] {
    return records.getAll().filter((draft) => !isOwnDraft(draft, category));
  }

  function findDraft(category: SafetyCategory): SafetyDraft | undefined {
    const draft = records.getAll().find((candidate) => isOwnDraft(candidate, category));
    // A kill between the two writes of `submit` leaves a draft whose photos belong to the queue.
    return queue.getItems().some((item) => item.clientId === draft?.clientId) ? undefined : draft;
  }

  function findOrCreateDraft(category: SafetyCategory): SafetyDraft {
    const ownerId = getOwnerId();
    return (
      findDraft(category) ?? { clientId: createUuid(), ownerId, category, answers: {}, photos: [] }
    );
  }

  function addPhoto(category: SafetyCategory, photo: QueuedSafetyPhoto): void {
    const draft = findOrCreateDraft(category);
    if (draft.photos.length >= MAX_SAFETY_PHOTO_COUNT) {
      void removePhotoFiles(device.files, [photo]);
      throw new Error(`Draft of category=${category} already has ${draft.photos.length} photos`);
    }
    records.save([...listOtherDrafts(category), { ...draft, photos: [...draft.photos, photo] }]);
  }

  async function tagPhotoWithPosition(photoId: string): Promise<void> {
    const position = await device.location.getCurrentPosition();
    records.saveIfPossible(
      records.getAll().map((draft) => ({
        ...draft,
        photos: draft.photos.map((photo) =>
          photo.id === photoId ? { ...photo, ...position } : photo,
        ),
      })),
    );
  }

  async function addLibraryPhoto(category: SafetyCategory, photo: PickedPhoto): Promise<void> {
    const id = await storePhoto(device.photos, photo.uri);
    addPhoto(category, { id, lat: null, lng: null, ...photo.position, takenAt: photo.takenAt });
  }

  return {
    find: findDraft,
    subscribe: records.subscribe,
    saveAnswers(category, answers, job) {
      const draft = { ...findOrCreateDraft(category), answers, job };
      records.saveIfPossible([...listOtherDrafts(category), draft]);
    },
    addCapturedPhoto(category, photoId) {
      addPhoto(category, { id: photoId, lat: null, lng: null, takenAt: new Date().toISOString() });
      void trackPhotoTask(tagPhotoWithPosition(photoId));
    },
    async addLibraryPhotos(category, photos) {
      await Promise.all(photos.map((photo) => trackPhotoTask(addLibraryPhoto(category, photo))));
    },
    async removePhoto(category, photoId) {
      const draft = findDraft(category);
      if (draft) {
        const photos = draft.photos.filter(({ id }) => id !== photoId);
        records.saveIfPossible([...listOtherDrafts(category), { ...draft, photos }]);
        await removePhotoFiles(device.files, [{ id: photoId }]);
      }
    },
    async discard(category) {
      const photos = findDraft(category)?.photos ?? [];
      records.saveIfPossible(listOtherDrafts(category));
      await removePhotoFiles(device.files, photos);
    },
    async submit(category) {
      // The answers are those that were validated, whatever is typed during the wait.
      const validatedDraft = findDraft(category);
      await Promise.allSettled(pendingPhotoTasks);
      const draft = findDraft(category);
      if (draft && draft.clientId === validatedDraft?.clientId) {
        const payload = {
          category,
          catalogVersion: SAFETY_CATALOG_VERSION,
          submittedAt: new Date().toISOString(),
          answers: pickShownAnswers(category, validatedDraft.answers),
          jobId: draft.job?.id ?? null,
        };
        queue.enqueue({ kind: 'safety', clientId: draft.clientId, payload, photos: draft.photos });
        records.saveIfPossible(listOtherDrafts(category));
      }
    },
  };
}
