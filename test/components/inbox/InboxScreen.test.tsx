import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '../../../dev/standIns/fakePushGateway';
import type { TestAppOptions } from '../../support/createTestApp';
import type { FakeRequest } from '../../support/fakeApi';
import { buildNotification, buildNotificationPage } from '../../support/notifications';
import { setOnline } from '../../support/queue';
import { renderApp } from '../../support/renderApp';

const READ_NOTIFICATION = buildNotification(1, { readAt: '2027-01-04T16:00:00Z' });
const PAGE = buildNotificationPage([buildNotification(3), buildNotification(2), READ_NOTIFICATION]);

async function renderInbox({ handlers, ...options }: TestAppOptions = {}) {
  const app = await renderApp({
    path: '/inbox',
    handlers: {
      'GET /notifications': PAGE,
      'POST /notifications/read': { unreadCount: 0 },
      ...handlers,
    },
    ...options,
  });
  await screen.findByText('New job #1003');
  return app;
}

function getTitles() {
  return screen.getAllByText(/^New job/).map((title) => title.props.children);
}

describe('the Inbox', () => {
  it('marks the unread notifications', async () => {
    await renderInbox();

    expect(screen.getAllByRole('button', { name: /^Unread/ })).toHaveLength(2);
  });

  it("keeps the server's order when the phone's clock is 3 hours behind", async () => {
    const createdAt = new Date(Date.now() + 3 * 3_600_000).toISOString();
    const page = buildNotificationPage([buildNotification(3, { createdAt }), READ_NOTIFICATION]);

    await renderInbox({ handlers: { 'GET /notifications': page } });

    expect(getTitles()).toEqual(['New job #1003', 'New job #1001']);
  });

  it('loads older notifications at the end of the list', async () => {
    const listNotifications = ({ params }: FakeRequest) =>
      params.cursor
        ? buildNotificationPage([buildNotification(0)])
        : { ...PAGE, nextCursor: 'page-2' };

    await renderInbox({ handlers: { 'GET /notifications': listNotifications } });

    expect(await screen.findByText('New job #1000')).toBeOnTheScreen();
  });

  it('opens the deep link of a pressed notification', async () => {
    const { getPathname } = await renderInbox();

    await fireEvent.press(screen.getByText('New job #1002'));

    expect(getPathname()).toBe('/jobs/job-2');
  });

  it('reports a notification that was read offline at the reconnect', async () => {
    const app = await renderInbox();
    await act(() => setOnline(app, false));
    await fireEvent.press(screen.getByText('New job #1002'));

    await act(() => setOnline(app, true));

    expect(app.api.getRequests('POST /notifications/read')).toMatchObject([
      { body: { ids: ['notification-2'] } },
    ]);
  });

  it('marks everything read', async () => {
    await renderInbox();

    await fireEvent.press(screen.getByRole('button', { name: 'Mark all read' }));

    expect(await screen.findByText('Nothing unread')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
  });

  it('fills when notification permission is denied, and says so', async () => {
    await renderInbox({ push: createFakePushGateway({ permission: 'denied' }) });

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(getTitles()).toHaveLength(3);
  });
});

describe('a tapped push', () => {
  it('opens its deep link from a cold start', async () => {
    const push = createFakePushGateway();
    push.tapMessage(buildNotification(2));

    const { getPathname } = await renderApp({ push });

    await waitFor(() => expect(getPathname()).toBe('/jobs/job-2'));
  });

  it('says "No longer available" when its record is gone', async () => {
    const { device } = await renderInbox();

    await act(() => device.push.tapMessage(buildNotification(2)));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
