import { fireEvent, screen } from '@testing-library/react-native';

import type { Board } from '../../../services/api/generated';
import type { TestAppOptions } from '../../support/createTestApp';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import { buildBoard, buildJobSummary } from '../../support/jobs';
import { renderApp } from '../../support/renderApp';

const openJob = buildJobSummary();
const laterOpenJob = buildJobSummary({ id: 'job-2', loadDesc: 'Shaker tank' });
const assignedJob = buildJobSummary({
  id: 'job-3',
  loadDesc: 'Doghouse',
  status: 'assigned',
  driverName: 'Dale Whitaker',
  driverPhone: '432-555-0117',
});
const pagedBoard = buildBoard({ open: { items: [openJob], count: 2, nextCursor: 'cursor-1' } });

function renderBoard(board: Board, { handlers, ...options }: TestAppOptions = {}) {
  return renderApp({
    path: '/board',
    user: { role: 'admin' },
    handlers: { 'GET /board': board, 'GET /jobs': buildPage([]), ...handlers },
    ...options,
  });
}

test('a flagged job shows its attention reason in words', async () => {
  const job = buildJobSummary({
    attentionReasons: ['permit_blocked'],
    attentionStates: { permit_blocked: ['NM'] },
  });

  await renderBoard(buildBoard({ needs_attention: { items: [job] } }));

  expect(await screen.findByText('Blocked NM permit')).toBeOnTheScreen();
});

test('a count tile filters the Board to its group', async () => {
  await renderBoard(buildBoard({ open: { items: [openJob] }, assigned: { items: [assignedJob] } }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Assigned: 1' }));

  expect(screen.getByText('Doghouse')).toBeOnTheScreen();
  expect(screen.queryByText('Generator house')).toBeNull();
});

test('Show more loads further jobs of that group', async () => {
  const { api } = await renderBoard(pagedBoard, {
    handlers: { 'GET /jobs': buildPage([openJob, laterOpenJob]) },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Show more: Open' }));

  expect(await screen.findByText('Shaker tank')).toBeOnTheScreen();
  expect(api.getRequests('GET /jobs')[0]?.params).toMatchObject({ group: 'open' });
});

test('a failed page offers a retry under the jobs already loaded', async () => {
  await renderBoard(pagedBoard, {
    handlers: { 'GET /jobs': buildErrorResponse(429, 'rate_limited') },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Show more: Open' }));

  expect(await screen.findByText('Couldn’t load more. Retry')).toBeOnTheScreen();
  expect(screen.getByText('Generator house')).toBeOnTheScreen();
});

test('Call on an unseen job dials its driver', async () => {
  const callPhone = jest.fn().mockResolvedValue(undefined);
  await renderBoard(buildBoard({ assigned: { items: [assignedJob] } }), {
    systemApps: { callPhone },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Call Dale Whitaker' }));

  expect(callPhone).toHaveBeenCalledWith('432-555-0117');
});

test('a job that its driver has opened is not marked unseen', async () => {
  await renderBoard(
    buildBoard({
      assigned: { items: [{ ...assignedJob, firstViewedAt: '2027-01-12T12:00:00Z' }] },
    }),
  );

  await screen.findByText('Doghouse');

  expect(screen.queryByText('Not seen yet')).toBeNull();
});

test('the safety button counts unreviewed reports', async () => {
  await renderBoard(buildBoard(), {
    handlers: { 'GET /safety-reports': { ...buildPage([]), unreviewedCount: 3 } },
  });

  expect(await screen.findByRole('button', { name: 'Safety reports, 3 new' })).toBeOnTheScreen();
});

test('a new company sees its next steps', async () => {
  await renderBoard(buildBoard());

  expect(await screen.findByText('No jobs yet — create one')).toBeOnTheScreen();
  expect(screen.getByText('Add a truck')).toBeOnTheScreen();
});

test('a company whose jobs are all finished sees a clear Board', async () => {
  await renderBoard(buildBoard(), {
    handlers: { 'GET /jobs': buildPage([buildJobSummary({ status: 'approved' })]) },
  });

  expect(await screen.findByText('The Board is clear')).toBeOnTheScreen();
});

test('a failed load shows Retry instead of the empty state', async () => {
  await renderBoard(buildBoard(), {
    handlers: { 'GET /board': buildErrorResponse(429, 'rate_limited') },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No jobs yet — create one')).toBeNull();
});
