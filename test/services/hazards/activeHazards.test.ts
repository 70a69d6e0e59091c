import { listActiveHazards, sortByDistance } from '../../../services/hazards/activeHazards';
import { createQueueItem, type QueueItem } from '../../../services/queue/queueItem';
import { buildHazard } from '../../support/hazards';

const HOUR_MS = 3_600_000;
const SAVED_HAZARD = { ...buildHazard(), expiresAtMs: HOUR_MS };

/** An accident with the clientId of `SAVED_HAZARD`, tapped at time 0. */
function buildQueuedAccident(payload: object = {}) {
  const content = {
    kind: 'hazard',
    payload: { kind: 'accident', lat: 31, lng: -103, note: null, ...payload },
  } as const;
  return {
    ...createQueueItem(content, SAVED_HAZARD.clientId, 'user-1'),
    createdAtMs: 0,
  } as QueueItem<'hazard'>;
}

test.each([
  [2 * HOUR_MS - 1, 1],
  [2 * HOUR_MS, 0],
])('%i ms after the tap, the count of queued accidents is %i', (nowMs, expectedCount) => {
  expect(listActiveHazards([], [buildQueuedAccident()], nowMs)).toHaveLength(expectedCount);
});

test('a queued note replaces the saved copy of its alert', () => {
  const hazards = listActiveHazards([SAVED_HAZARD], [buildQueuedAccident({ note: 'Rollover' })], 0);

  expect(hazards).toMatchObject([{ note: 'Rollover' }]);
});

test('a queued withdrawal hides the saved copy of its alert', () => {
  expect(
    listActiveHazards([SAVED_HAZARD], [buildQueuedAccident({ isWithdrawn: true })], 0),
  ).toEqual([]);
});

test('an alert that the server rejected is not listed', () => {
  expect(listActiveHazards([], [{ ...buildQueuedAccident(), state: 'rejected' }], 0)).toEqual([]);
});

test('the nearest alert is sorted first', () => {
  const farHazard = { ...SAVED_HAZARD, lat: 33 };

  expect(sortByDistance([farHazard, SAVED_HAZARD], { lat: 31, lng: -103 })).toEqual([
    SAVED_HAZARD,
    farHazard,
  ]);
});
