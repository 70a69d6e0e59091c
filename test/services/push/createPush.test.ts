import type { NotificationResponse } from '../../../services/api/generated';
import { createFakeSocketServer } from '../../support/fakeSocketServer';
import { buildNotification, buildNotificationPage } from '../../support/notifications';
import { createQueueTestApp, flushPromises, relaunchApp, setOnline } from '../../support/queue';

/** `inbox` is the server's list, newest first. */
async function createPushApp(inbox: NotificationResponse[] = []) {
  const { openSocket, sendMessage } = createFakeSocketServer();
  const app = await createQueueTestApp({
    openSocket,
    handlers: { 'GET /notifications': () => buildNotificationPage([...inbox]) },
  });

  async function pushOverSocket(notification: NotificationResponse) {
    inbox.unshift(notification);
    sendMessage({ ...notification, type: 'notification' });
    await flushPromises();
  }

  const getShownTitles = () => app.device.push.shownMessages.getState().map(({ title }) => title);
  return { ...app, inbox, pushOverSocket, getShownTitles };
}

it('shows a notification that arrives over the socket', async () => {
  const app = await createPushApp();

  await app.pushOverSocket(buildNotification(1));

  expect(app.getShownTitles()).toEqual(['New job #1001']);
});

it('does not show it again when a launch finds it unread', async () => {
  const app = await createPushApp();
  await app.pushOverSocket(buildNotification(1));

  await relaunchApp(app);

  expect(app.getShownTitles()).toEqual(['New job #1001']);
});

it('shows what was missed offline at the reconnect, oldest first', async () => {
  const app = await createPushApp();
  await setOnline(app, false);
  app.inbox.unshift(buildNotification(2), buildNotification(1));

  await setOnline(app, true);

  expect(app.getShownTitles()).toEqual(['New job #1001', 'New job #1002']);
});

it('shows a missed permit change however many hazard alerts followed it', async () => {
  const app = await createPushApp();
  const hazardAlerts = [7, 6, 5, 4, 3, 2].map((number) =>
    buildNotification(number, { type: 'hazard' }),
  );
  app.inbox.unshift(
    ...hazardAlerts,
    buildNotification(1, { type: 'permit_status', title: 'TX permit blocked' }),
  );

  await app.services.sync.run();

  expect(app.getShownTitles()).toContain('TX permit blocked');
});

it('has shown what was missed by the time a background run ends', async () => {
  const app = await createPushApp();
  app.inbox.unshift(buildNotification(1));

  await app.services.sync.run();

  expect(app.getShownTitles()).toEqual(['New job #1001']);
});

it("fetches what was missed after the phone's clock is set back", async () => {
  const app = await createPushApp();
  jest.setSystemTime(Date.now() - 3 * 3_600_000);
  app.inbox.unshift(buildNotification(1));

  await app.services.sync.run();

  expect(app.getShownTitles()).toEqual(['New job #1001']);
});

it('does not show a missed notification that was read on another phone', async () => {
  const app = await createPushApp();
  app.inbox.unshift(buildNotification(1, { readAt: '2027-01-04T16:00:00Z' }));

  await app.services.sync.run();

  expect(app.getShownTitles()).toEqual([]);
});

it('does not replay the Inbox from before the first sign-in', async () => {
  const app = await createPushApp([buildNotification(1)]);

  await app.services.sync.run();

  expect(app.getShownTitles()).toEqual([]);
});

it('removes its notifications from the phone at sign-out', async () => {
  const app = await createPushApp();
  await app.pushOverSocket(buildNotification(1));

  await app.services.session.signOut();

  expect(app.getShownTitles()).toEqual([]);
});
