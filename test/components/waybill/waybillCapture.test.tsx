import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeCamera } from '../../../dev/standIns/fakeCamera';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '../../support/accounts';
import type { TestApp, TestAppOptions } from '../../support/createTestApp';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import { createFakeSocketServer } from '../../support/fakeSocketServer';
import { buildJobDetail } from '../../support/jobs';
import {
  createQueueTestApp,
  dropConnection,
  enqueueSignedWaybill,
  enqueueWaybill,
  getUnsentItems,
  relaunchApp,
  setOnline,
  storePhotos,
} from '../../support/queue';
import { renderTestApp } from '../../support/renderApp';
import { drawSignature } from '../../support/screenActions';

const JOB = buildJobDetail({ status: 'in_progress', allowedActions: ['sign'], rate: null });

/** An offline driver whose phone has saved a job in progress. */
async function createOfflineApp(options: TestAppOptions = {}) {
  const app = await createQueueTestApp({
    handlers: { 'GET /jobs': buildPage([JOB]), 'GET /jobs/job-1': JOB },
    ...options,
  });
  await jest.advanceTimersByTimeAsync(5_000);
  await setOnline(app, false);
  return app;
}

async function reconnectAfterReassignment(app: TestApp) {
  app.api.handlers['GET /jobs'] = buildPage([]);
  app.api.handlers['GET /jobs/job-1'] = buildErrorResponse(404, 'not_found');
  await act(() => setOnline(app, true));
  await act(() => app.services.queryClient.invalidateQueries({ queryKey: ['jobs'] }));
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

describe('the waybill camera', () => {
  it('queues the photos on Save and opens the signature', async () => {
    const app = await renderTestApp(await createOfflineApp(), '/jobs/job-1/waybill');
    await pressButton('Take photo');
    await pressButton('Take photo');

    await pressButton('Save');

    expect(await screen.findByText('#1001 · 2 waybill photos saved')).toBeOnTheScreen();
    expect(getUnsentItems(app)).toMatchObject([{ kind: 'waybill' }]);
  });

  it('leads to the signature when the office takes the job away meanwhile', async () => {
    const app = await renderTestApp(await createOfflineApp(), '/jobs/job-1/waybill');
    await pressButton('Take photo');
    await reconnectAfterReassignment(app);

    await pressButton('Save');

    expect(await screen.findByLabelText('Signature pad')).toBeOnTheScreen();
  });

  it('deletes a photo with its file', async () => {
    const { device } = await renderTestApp(await createOfflineApp(), '/jobs/job-1/waybill');
    await pressButton('Take photo');

    await pressButton('Delete photo 1');
    await pressButton('Delete');

    expect(screen.getByText('#1001 · 0 photos')).toBeOnTheScreen();
    expect(device.files.listNames()).toEqual([]);
  });

  it('has the unsaved photos after a kill', async () => {
    const app = await renderTestApp(await createOfflineApp(), '/jobs/job-1/waybill');
    await pressButton('Take photo');
    await screen.unmount();

    await renderTestApp(await relaunchApp(app), '/jobs/job-1/waybill');

    expect(await screen.findByText('#1001 · 1 photo')).toBeOnTheScreen();
  });

  it('warns past 20 photos and carries on', async () => {
    const app = await createOfflineApp();
    (await storePhotos(app, 20)).forEach(({ id }) => app.stores.waybillDrafts.addPhoto(JOB, id));
    await renderTestApp(app, '/jobs/job-1/waybill');

    await pressButton('Take photo');

    expect(await screen.findByText('More than 20 photos will be slow to send.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('turns the flash off for a camera that has none', async () => {
    await renderTestApp(await createOfflineApp(), '/jobs/job-1/waybill');
    await pressButton('Turn flash on');

    await pressButton('Flip camera');

    expect(screen.getByRole('button', { name: 'Turn flash on' })).toBeDisabled();
  });

  it('links to Settings when the permission is denied', async () => {
    const app = await createOfflineApp({ camera: createFakeCamera({ permission: 'denied' }) });
    await renderTestApp(app, '/jobs/job-1/waybill');

    await pressButton('Open Settings');

    expect(app.device.systemApps.wasSettingsOpened()).toBe(true);
  });
});

describe('the unsaved photos of a job that was reassigned', () => {
  async function renderJobsTab() {
    const app = await createOfflineApp();
    const [photo] = await storePhotos(app, 1);
    app.stores.waybillDrafts.addPhoto(JOB, photo!.id);
    await renderTestApp(app, '/jobs');
    await reconnectAfterReassignment(app);
    return app;
  }

  it('can be shared from the Jobs tab', async () => {
    const { device } = await renderJobsTab();

    await pressButton('Share photos');
    await pressButton('Share photo 1');

    expect(device.sharing.sharedFileNames).toEqual(device.files.listNames());
  });

  it('can be deleted with their files', async () => {
    const { device } = await renderJobsTab();

    await pressButton('Delete');
    await pressButton('Delete photos');

    expect(device.files.listNames()).toEqual([]);
  });
});

describe('the signature', () => {
  async function renderWithDrawnSignature() {
    const app = await createOfflineApp();
    const waybill = await enqueueWaybill(app);
    await renderTestApp(app, '/jobs/job-1/signature');
    await drawSignature();
    return { app, waybill };
  }

  it('cannot be submitted without a name', async () => {
    await renderWithDrawnSignature();

    await fireEvent.changeText(screen.getByLabelText('Signer’s name'), '  ');

    expect(screen.getByRole('button', { name: 'Submit waybill' })).toBeDisabled();
  });

  it('is queued for the saved waybill', async () => {
    const { app, waybill } = await renderWithDrawnSignature();
    await fireEvent.changeText(screen.getByLabelText('Signer’s name'), ' R. Dunlap ');

    await pressButton('Submit waybill');

    expect(getUnsentItems(app)[1]).toMatchObject({
      payload: { waybillClientId: waybill.clientId, signerName: 'R. Dunlap', padWidth: 320 },
    });
  });

  it('stays on screen when the office takes the job away meanwhile', async () => {
    const { app } = await renderWithDrawnSignature();

    await reconnectAfterReassignment(app);

    expect(screen.getByText('Type the signer’s name')).toBeOnTheScreen();
  });
});

describe('the back swipe', () => {
  function isBackSwipeEnabled() {
    const nativeScreens = screen.container.queryAll(({ type }) => type === 'RNSScreen');
    return nativeScreens.at(-1)!.props.gestureEnabled !== false;
  }

  it('is off on the signature route', async () => {
    const app = await createOfflineApp();
    await enqueueWaybill(app);

    await renderTestApp(app, '/jobs/job-1/signature');

    await screen.findByLabelText('Signature pad');
    expect(isBackSwipeEnabled()).toBe(false);
  });

  it('turns off when the camera leads to the signature', async () => {
    await renderTestApp(await createOfflineApp(), '/jobs/job-1/waybill');
    await pressButton('Take photo');
    expect(isBackSwipeEnabled()).toBe(Platform.OS === 'ios');

    await pressButton('Save');

    await screen.findByLabelText('Signature pad');
    expect(isBackSwipeEnabled()).toBe(false);
  });
});

describe('Job detail', () => {
  it('shows the queued photos and signature', async () => {
    const app = await createOfflineApp();
    await enqueueSignedWaybill(app, { photoCount: 3 });

    await renderTestApp(app, '/jobs/job-1');

    expect(await screen.findByText('Signed by R. Dunlap')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Open photo/ })).toHaveLength(3);
  });

  it('keeps a queued step through a refetch that lacks it', async () => {
    const app = await createOfflineApp();
    await enqueueSignedWaybill(app);
    await renderTestApp(app, '/jobs/job-1');
    app.api.handlers['POST /signatures'] = dropConnection;
    app.api.handlers['GET /jobs/job-1'] = { ...JOB, loadDesc: 'Generator house and cables' };

    await act(() => setOnline(app, true));

    await screen.findByText('Generator house and cables');
    expect(screen.getByText('Awaiting approval')).toBeOnTheScreen();
  });

  it('keeps a sent step when the signal is lost before the refetch', async () => {
    const app = await createOfflineApp();
    await enqueueSignedWaybill(app);
    app.api.handlers['GET /jobs/job-1'] = dropConnection;
    await setOnline(app, true);
    await setOnline(app, false);

    await renderTestApp(await relaunchApp(app), '/jobs/job-1');

    expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
    expect(getUnsentItems(app)).toEqual([]);
  });

  it('replaces the token of its photos before it expires', async () => {
    const app = await createOfflineApp({ openSocket: createFakeSocketServer().openSocket });
    await enqueueWaybill(app);
    app.api.handlers['POST /waybills'] = buildErrorResponse(409, 'job_cancelled');
    await setOnline(app, true);
    await renderTestApp(app, '/jobs/job-1');

    await act(() => jest.advanceTimersByTimeAsync((ACCESS_TOKEN_LIFETIME_SECONDS - 1) * 1000));

    expect(app.api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('offers to finish photos that were never saved', async () => {
    const app = await createOfflineApp();
    app.stores.waybillDrafts.addPhoto(JOB, 'photo-1');
    const { getPathname } = await renderTestApp(app, '/jobs/job-1');

    await fireEvent.press(await screen.findByText('Finish the waybill'));

    expect(getPathname()).toBe('/jobs/job-1/waybill');
  });
});
