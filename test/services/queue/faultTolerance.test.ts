import * as fc from 'fast-check';

import { buildErrorResponse, FakeResponse, type FakeRequest } from '../../support/fakeApi';
import type { RequestHandler } from '../../support/fakeUploadServer';
import {
  buildAcceptContent,
  buildSignatureContent,
  createQueueTestApp,
  dropConnection,
  enqueueHazard,
  enqueueSafetyReport,
  enqueueWaybill,
  FIRST_JOB,
  flushPromises,
  getUnsentItems,
  interceptRoute,
  relaunchApp,
  SECOND_JOB,
  setOnline,
  THIRD_JOB,
  waitForever,
} from '../../support/queue';

const SEED = 20270109;
const RUN_COUNT = 100;
const JOBS = [FIRST_JOB, SECOND_JOB, THIRD_JOB];

/** What happens to one request, either before or after the server has stored it. */
const faultArbitrary = fc.record({
  outcome: fc.constantFrom('success', 'success', 'drop', 'serverError', 'captivePortal', 'kill'),
  isStoredFirst: fc.boolean(),
});

const actionArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('jobStep'), job: fc.constantFrom(...JOBS) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('hazard', 'safety', 'toggleNetwork', 'kill') }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('wait'), delayMs: fc.constantFrom(5_000, 120_000) }),
  },
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface ExpectedRecord {
  clientId: string;
  photos?: { id: string }[];
  jobId?: string;
}

function getExpectedPhotos({ photos = [] }: ExpectedRecord) {
  return Object.fromEntries(photos.map(({ id }, index) => [id, `page ${index + 1}`]));
}

/** Performs `actions` while `faults` hit the requests in turn, then lets the queue run unaided. */
async function simulateShift(
  actions: ValueOf<typeof actionArbitrary>[],
  faults: ValueOf<typeof faultArbitrary>[],
) {
  let app = await createQueueTestApp();
  let wasKilled = false;
  const remainingFaults = [...faults];
  const expectedRecords: ExpectedRecord[] = [];
  const outOfOrderClientIds: string[] = [];

  function isComplete({ clientId, photos = [] }: ExpectedRecord) {
    const record = app.server.records.find((candidate) => candidate.clientId === clientId);
    return record !== undefined && photos.every(({ id }) => id in record.photos);
  }

  function checkOrder() {
    for (const [index, { clientId, jobId }] of expectedRecords.entries()) {
      const earlierSteps = expectedRecords
        .slice(0, index)
        .filter((step) => jobId && step.jobId === jobId);
      const hasArrived = app.server.records.some((record) => record.clientId === clientId);
      if (hasArrived && !earlierSteps.every(isComplete)) {
        outOfOrderClientIds.push(clientId);
      }
    }
  }

  async function applyNextFault(request: FakeRequest, forward: RequestHandler) {
    checkOrder();
    const { outcome = 'success', isStoredFirst = true } = remainingFaults.shift() ?? {};
    const reply = outcome === 'success' || isStoredFirst ? await forward(request) : undefined;
    wasKilled = outcome === 'kill';
    return {
      success: () => reply,
      drop: dropConnection,
      serverError: () => buildErrorResponse(503, 'service_unavailable'),
      captivePortal: () => new FakeResponse(200, '<html></html>'),
      kill: waitForever,
    }[outcome]();
  }

  async function enqueueNextStep(job: typeof FIRST_JOB) {
    const { queue } = app.services;
    const [accept, waybill, signature] = expectedRecords.filter(({ jobId }) => jobId === job.id);
    if (!accept) {
      expectedRecords.push({ jobId: job.id, clientId: queue.enqueue(buildAcceptContent(job)) });
    } else if (!waybill) {
      expectedRecords.push({ jobId: job.id, ...(await enqueueWaybill(app, { job })) });
    } else if (!signature) {
      const clientId = queue.enqueue(buildSignatureContent(waybill.clientId, job));
      expectedRecords.push({ jobId: job.id, clientId });
    }
  }

  async function performAction(action: ValueOf<typeof actionArbitrary>) {
    if (action.type === 'jobStep') await enqueueNextStep(action.job);
    if (action.type === 'hazard') expectedRecords.push({ clientId: await enqueueHazard(app) });
    if (action.type === 'safety') expectedRecords.push(await enqueueSafetyReport(app, 2));
    if (action.type === 'toggleNetwork') await setOnline(app, !app.device.network.isOnline());
    if (action.type === 'wait') await jest.advanceTimersByTimeAsync(action.delayMs);
    if (action.type === 'kill') wasKilled = true;
    await flushPromises();
    while (wasKilled) {
      wasKilled = false;
      app = await relaunchApp(app);
    }
  }

  Object.keys(app.server.handlers).forEach((route) => interceptRoute(app, route, applyNextFault));
  for (const action of actions) {
    await performAction(action);
  }
  // Every second toggle is a reconnect, which uses up at least one fault.
  for (
    let toggleCount = 0;
    toggleCount <= 2 * faults.length + 1 && getUnsentItems(app).length > 0;
    toggleCount++
  ) {
    await performAction({ type: 'toggleNetwork' });
  }
  app.services.sync.dispose();
  jest.clearAllTimers();
  return { app, expectedRecords, outOfOrderClientIds };
}

it('loses, duplicates and reorders nothing under kills, lost replies, 5xx and reconnects', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 30, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
    async (actions, faults) => {
      const { app, expectedRecords, outOfOrderClientIds } = await simulateShift(actions, faults);

      expect(new Map(app.server.records.map(({ clientId, photos }) => [clientId, photos]))).toEqual(
        new Map(expectedRecords.map((record) => [record.clientId, getExpectedPhotos(record)])),
      );
      expect(outOfOrderClientIds).toEqual([]);
      expect(getUnsentItems(app)).toEqual([]);
      expect(app.device.files.listNames()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
