import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../support/accounts';
import { buildErrorResponse } from '../../support/fakeApi';
import {
  createQueueTestApp,
  enqueueSignedWaybill,
  enqueueWaybill,
  interceptRoute,
  setOnline,
} from '../../support/queue';
import { renderTestApp } from '../../support/renderApp';

async function renderWithRejectedWaybill(path = '/queue') {
  const app = await createQueueTestApp();
  const restoreRoute = interceptRoute(app, 'POST /waybills', () =>
    buildErrorResponse(409, 'job_cancelled'),
  );
  const { photos } = await enqueueWaybill(app);
  return { ...(await renderTestApp(app, path)), photos, restoreRoute };
}

describe('the banner', () => {
  it('counts the queued items while offline and opens the queue', async () => {
    const app = await createQueueTestApp({ isOnline: false });
    await enqueueSignedWaybill(app);
    const { getPathname } = await renderTestApp(app, '/inbox');

    await fireEvent.press(await screen.findByText('Offline · 2 queued items'));

    expect(getPathname()).toBe('/queue');
  });

  it('shows before sign-in too', async () => {
    await renderTestApp(await createQueueTestApp({ isOnline: false, user: null }), '/sign-in');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it("does not say that a deactivated driver's queue is sending", async () => {
    const app = await createQueueTestApp({
      handlers: {
        'POST /waybills': buildErrorResponse(403, 'user_not_active'),
        'GET /me': buildUser({ status: 'inactive' }),
      },
    });
    await enqueueWaybill(app);

    await renderTestApp(app, '/waiting');

    await screen.findByText('Your account is deactivated');
    expect(screen.queryByText(/Still sending/)).toBeNull();
  });

  it('reports a rejected item while online', async () => {
    await renderWithRejectedWaybill('/inbox');

    expect(await screen.findByText('1 item couldn’t be sent')).toBeOnTheScreen();
  });
});

describe('a rejected waybill', () => {
  it('appears in the Inbox with its reason', async () => {
    await renderWithRejectedWaybill('/inbox');

    expect(await screen.findByText('Dispatch cancelled this job.')).toBeOnTheScreen();
  });

  it('is sent with Retry', async () => {
    const { restoreRoute } = await renderWithRejectedWaybill();
    restoreRoute();

    await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('shares its photos', async () => {
    const { device, photos } = await renderWithRejectedWaybill();

    await fireEvent.press(await screen.findByRole('button', { name: 'Share photos' }));
    await fireEvent.press(await screen.findByRole('button', { name: 'Share photo 2' }));

    expect(device.sharing.sharedFileNames).toEqual([`${photos[1]?.id}.jpg`]);
  });

  it('keeps its files until Dismiss is confirmed', async () => {
    const { device } = await renderWithRejectedWaybill();

    await fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

    expect(await screen.findByText('Dismiss without sending?')).toBeOnTheScreen();
    expect(device.files.listNames()).toHaveLength(3);
  });
});

it('sends a waybill without a photo whose file is missing', async () => {
  const app = await createQueueTestApp({ isOnline: false });
  const { photos } = await enqueueWaybill(app);
  await app.device.files.remove(`${photos[0]?.id}.jpg`);
  await setOnline(app, true);
  await renderTestApp(app, '/queue');

  await fireEvent.press(await screen.findByRole('button', { name: 'Send without this photo' }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
