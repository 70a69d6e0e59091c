import type { AssetResponse } from '../../../services/api/generated';
import { applyQueuedItems } from '../../../services/queue/applyQueuedItems';
import { applyQueuedItemsToAsset } from '../../../services/queue/applyQueuedItemsToAsset';
import {
  createQueueItem,
  isNewerThanData,
  type QueueItem,
} from '../../../services/queue/queueItem';
import { buildJobSummary } from '../../support/jobs';
import {
  buildAcceptContent,
  buildSignatureContent,
  FIRST_JOB,
  SECOND_JOB,
} from '../../support/queue';

const ASSIGNED_JOB = buildJobSummary({ status: 'assigned', allowedActions: ['accept', 'decline'] });
const ACCEPT = createQueueItem(buildAcceptContent(), 'accept-1', 'user-1');
const SECOND_ACCEPT = createQueueItem(buildAcceptContent(SECOND_JOB), 'accept-2', 'user-1');
const WAYBILL = createQueueItem(
  { kind: 'waybill', job: FIRST_JOB, photos: [{ id: 'photo-1' }] },
  'waybill-1',
  'user-1',
);
const SIGNATURE = createQueueItem(buildSignatureContent('waybill-1'), 'signature-1', 'user-1');

describe('applyQueuedItems', () => {
  it('starts a job whose accept is queued', () => {
    expect(applyQueuedItems(ASSIGNED_JOB, [ACCEPT])).toMatchObject({
      status: 'in_progress',
      truckUnitNumber: 'T-410',
      allowedActions: ['sign'],
      queueState: 'queued',
    });
  });

  it('asks for a signature once a waybill is queued', () => {
    expect(applyQueuedItems(ASSIGNED_JOB, [ACCEPT, WAYBILL]).hasUnsignedWaybill).toBe(true);
  });

  it('shows a job with a queued signature as awaiting approval', () => {
    expect(applyQueuedItems(ASSIGNED_JOB, [ACCEPT, WAYBILL, SIGNATURE]).status).toBe(
      'awaiting_approval',
    );
  });

  it('ignores the items of another job', () => {
    expect(applyQueuedItems(ASSIGNED_JOB, [SECOND_ACCEPT])).toEqual({
      ...ASSIGNED_JOB,
      queueState: null,
    });
  });

  it('never hides a cancellation', () => {
    const cancelledJob = buildJobSummary({ status: 'cancelled', allowedActions: [] });

    expect(applyQueuedItems(cancelledJob, [ACCEPT, WAYBILL, SIGNATURE]).status).toBe('cancelled');
  });

  it('stops at a step that the server refused', () => {
    const items: QueueItem[] = [ACCEPT, { ...WAYBILL, state: 'rejected' }, SIGNATURE];

    expect(applyQueuedItems(ASSIGNED_JOB, items)).toMatchObject({
      status: 'in_progress',
      queueState: 'rejected',
    });
  });

  it('does not ask for the signature again when only a photo was refused', () => {
    const lastError = { kind: 'rejection', photoId: 'photo-1' } as const;
    const items: QueueItem[] = [ACCEPT, { ...WAYBILL, state: 'rejected', lastError }, SIGNATURE];

    expect(applyQueuedItems(ASSIGNED_JOB, items).allowedActions).toEqual([]);
  });
});

describe('isNewerThanData', () => {
  it('is false for a send time in the future, which a clock that was set back leaves', () => {
    const sentItem: QueueItem = {
      ...SIGNATURE,
      state: 'sent',
      sentAtMs: Date.now() + 3 * 3_600_000,
    };

    expect(isNewerThanData(sentItem, Date.now())).toBe(false);
  });
});

describe('applyQueuedItemsToAsset', () => {
  const truck = { id: 'truck-1', status: 'available', currentAssignment: null } as AssetResponse;

  it('puts a unit in use for a queued accept', () => {
    expect(applyQueuedItemsToAsset(truck, [ACCEPT])).toMatchObject({
      status: 'in_use',
      currentAssignment: { ticketNumber: '1001', canRelease: false },
    });
  });

  it('lets a unit be released once the signature is queued', () => {
    const { currentAssignment } = applyQueuedItemsToAsset(truck, [ACCEPT, WAYBILL, SIGNATURE]);

    expect(currentAssignment?.canRelease).toBe(true);
  });

  it('puts a unit out of service for a queued report of an unsafe defect', () => {
    const answers = { asset_id: 'truck-1', is_safe_to_operate: false };
    const report = {
      kind: 'safety',
      state: 'queued',
      payload: { answers },
    } as unknown as QueueItem;

    expect(applyQueuedItemsToAsset(truck, [report]).isOutOfService).toBe(true);
  });

  it('transfers a unit to the next queued load', () => {
    const { currentAssignment } = applyQueuedItemsToAsset(truck, [
      ACCEPT,
      SIGNATURE,
      SECOND_ACCEPT,
    ]);

    expect(currentAssignment).toMatchObject({ ticketNumber: '1002', canRelease: false });
  });
});
