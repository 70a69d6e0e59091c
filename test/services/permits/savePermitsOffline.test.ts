import type { PermitResponse } from '../../../services/api/generated';
import { createPermitQuery } from '../../../services/queries/permits';
import { buildCompany } from '../../support/accounts';
import { createTestApp, restartTestApp, type TestApp } from '../../support/createTestApp';
import { buildPage, type FakeHandler } from '../../support/fakeApi';
import { buildJobDetail, buildJobSummary } from '../../support/jobs';
import { buildPermit } from '../../support/permits';

const PDF_BYTES = new TextEncoder().encode('%PDF-1.7');
const permit = buildPermit({ pdfKey: 'first.pdf' });

async function createDriverApp(handlers: Record<string, FakeHandler> = {}) {
  const app = await createTestApp({
    handlers: {
      'GET /jobs': buildPage([buildJobSummary({ id: 'job-1' })]),
      'GET /jobs/job-1': buildJobDetail({ id: 'job-1', permits: [permit] }),
      'GET /media/first.pdf': PDF_BYTES,
      'GET /media/second.pdf': PDF_BYTES,
      ...handlers,
    },
  });
  await jest.advanceTimersByTimeAsync(1);
  return app;
}

async function changePermits({ api, services }: TestApp, permits: PermitResponse[]) {
  api.handlers['GET /jobs/job-1'] = buildJobDetail({ id: 'job-1', permits });
  await services.queryClient.invalidateQueries({ queryKey: ['jobs'] });
  await services.sync.run();
  await jest.advanceTimersByTimeAsync(1);
}

function getSavedPermit({ services }: TestApp) {
  return services.queryClient.getQueryData(createPermitQuery(permit.id).queryKey);
}

beforeEach(() => jest.useFakeTimers());

test('a permit and its PDF are saved before the driver opens them', async () => {
  const app = await createDriverApp();

  expect(getSavedPermit(app)).toEqual(permit);
  expect(app.device.files.listNames()).toEqual(['permit-first.pdf']);
});

test('the company’s blanket PDF is saved even when no job uses it yet', async () => {
  const blanketPermits = buildCompany().blanketPermits.map((blanket) => ({
    ...blanket,
    isEnabled: true,
    pdfKey: 'second.pdf',
  }));

  const { device } = await createDriverApp({ 'GET /company': buildCompany({ blanketPermits }) });

  expect(device.files.listNames()).toContain('permit-second.pdf');
});

test('an unchanged PDF is downloaded once', async () => {
  const app = await createDriverApp();

  await changePermits(app, [{ ...permit, status: 'submitted' }]);

  expect(app.api.getRequests('GET /media/first.pdf')).toHaveLength(1);
});

test('a replaced PDF replaces the saved file', async () => {
  const app = await createDriverApp();

  await changePermits(app, [{ ...permit, pdfKey: 'second.pdf' }]);

  expect(app.device.files.listNames()).toEqual(['permit-second.pdf']);
});

test('a deleted permit is no longer saved', async () => {
  const app = await createDriverApp();

  await changePermits(app, []);

  expect(getSavedPermit(app)).toBeUndefined();
});

test('saved PDFs outlast a restart with no signal', async () => {
  const app = await createDriverApp();
  app.device.network.setOnline(false);

  await restartTestApp(app).services.restore();

  expect(app.device.files.listNames()).toEqual(['permit-first.pdf']);
});

test('signing out removes the PDFs and leaves queued photos', async () => {
  const { device, services } = await createDriverApp();
  await device.files.writeBytes('photo.jpg', new Uint8Array(1));

  await services.session.signOut();

  expect(device.files.listNames()).toEqual(['photo.jpg']);
});
