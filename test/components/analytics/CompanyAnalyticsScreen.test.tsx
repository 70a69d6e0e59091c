import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildErrorResponse, type FakeHandler } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

const ANALYTICS = {
  firstDate: '2026-12-14',
  lastDate: '2027-01-12',
  jobCount: 4,
  totalRevenue: '8580.50',
  revenuePerTicket: '2860.17',
  approvalRate: 0.75,
  neverReturnedRate: 1,
  jobsByStatus: { approved: 3, rejected: 1 },
  jobsPerDriver: [{ driverId: 'driver-1', driverName: 'Marco Vega', count: 4 }],
  jobsPerWeek: [{ weekStart: '2026-12-14', count: 4, isPartial: false }],
};

function renderAnalytics(handlers: Record<string, FakeHandler> = {}) {
  return renderApp({
    path: '/analytics',
    user: { role: 'admin' },
    handlers: {
      'GET /analytics': ANALYTICS,
      'GET /exports/tickets.csv': new ArrayBuffer(8),
      ...handlers,
    },
  });
}

async function exportTickets() {
  await screen.findByText('$8,580.50');
  await fireEvent.press(screen.getByRole('button', { name: 'Export tickets' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Share CSV' }));
}

test('shows the figures of the range', async () => {
  await renderAnalytics();

  expect(await screen.findByLabelText('Revenue / ticket: $2,860')).toBeOnTheScreen();
  expect(screen.getByLabelText('Approval rate: 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Week of Dec 14: 4 jobs')).toBeOnTheScreen();
  expect(screen.getByLabelText('Marco Vega: 4 jobs')).toBeOnTheScreen();
});

test('shows a dash for a ratio with nothing to divide by', async () => {
  await renderAnalytics({ 'GET /analytics': { ...ANALYTICS, approvalRate: null } });

  expect(await screen.findByLabelText('Approval rate: —')).toBeOnTheScreen();
});

test('leaves the dates of a preset to the server', async () => {
  const { api } = await renderAnalytics();

  await fireEvent.press(await screen.findByRole('radio', { name: '7 days' }));

  await waitFor(() =>
    expect(api.getRequests('GET /analytics').at(-1)?.params).toEqual({ days: 7 }),
  );
});

test('exports the range that is shown', async () => {
  const { device } = await renderAnalytics();

  await exportTickets();

  await waitFor(() =>
    expect(device.sharing.sharedFileNames).toEqual(['Tickets-2026-12-14-to-2027-01-12.csv']),
  );
});

test('a failed export shows an error and shares nothing', async () => {
  const { device } = await renderAnalytics({
    'GET /exports/tickets.csv': buildErrorResponse(503, 'service_unavailable'),
  });

  await exportTickets();

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(device.sharing.sharedFileNames).toEqual([]);
});
