import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import type { TestAppOptions } from '../../support/createTestApp';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import { buildBoard, buildJobDetail } from '../../support/jobs';
import { renderApp } from '../../support/renderApp';
import { fillFields, pressButton } from '../../support/screenActions';

const DUPLICATE_PATH = '/jobs/new?duplicateOf=job-1';
const EDIT_PATH = '/jobs/job-1/edit';
const savedJob = { ...buildJobDetail(), jobIds: ['job-1'] };

async function renderForm(path: string, { handlers, ...options }: TestAppOptions = {}) {
  const app = await renderApp({
    path,
    user: { role: 'office' },
    handlers: {
      'GET /board': buildBoard(),
      'GET /drivers': buildPage([]),
      'GET /job-suggestions': {
        customers: ['Llano Energy', 'Pecos Basin Drilling'],
        locations: [],
      },
      'GET /jobs/job-1': savedJob,
      'PATCH /jobs/job-1': savedJob,
      'POST /jobs': savedJob,
      ...handlers,
    },
    ...options,
  });
  await screen.findByLabelText('Customer');
  return app;
}

async function renderFormAfterLostResponse() {
  const app = await renderForm(DUPLICATE_PATH, {
    handlers: { 'POST /jobs': () => Promise.reject(new Error('connection reset')) },
  });
  await pressButton('Create job');
  await screen.findByText(/Can’t reach Winchline/);
  app.api.handlers['POST /jobs'] = savedJob;
  return app;
}

test('an incomplete form shows field errors and sends nothing', async () => {
  const { api } = await renderForm('/jobs/new');

  await pressButton('Create job');

  expect(await screen.findByText('Enter the customer.')).toBeOnTheScreen();
  expect(api.getRequests('POST /jobs')).toEqual([]);
});

test('a recent customer fills the field', async () => {
  await renderForm('/jobs/new');
  await fillFields({ Customer: 'llan' });

  await pressButton('Llano Energy');

  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Llano Energy');
});

test('a width over the limit names the excess', async () => {
  await renderForm('/jobs/new');

  await fillFields({ Width: '10' });

  expect(screen.getByText(/This load is 1′ 6″ over legal width/)).toBeOnTheScreen();
});

test('a width exactly at the limit is not oversize', async () => {
  await renderForm('/jobs/new');

  await fillFields({ Width: '102"' });

  expect(screen.queryByText('Oversize load')).toBeNull();
});

test('Use my position fills the coordinates', async () => {
  const location = createFakeLocation({
    permission: 'granted',
    position: { lat: 31.7815, lng: -103.346 },
  });
  await renderForm('/jobs/new', { location });

  await pressButton('Use my position');

  expect(await screen.findByDisplayValue('31.7815, -103.3460')).toBeOnTheScreen();
});

test('denied location permission offers Settings', async () => {
  await renderForm('/jobs/new', { location: createFakeLocation({ permission: 'denied' }) });

  await pressButton('Use my position');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a save while offline fails and keeps what was typed', async () => {
  const { device } = await renderForm(DUPLICATE_PATH);
  await fillFields({ 'Load description': 'Shaker tank' });
  await act(() => device.network.setOnline(false));

  await pressButton('Create job');

  expect(await screen.findByText(/Can’t reach Winchline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Load description')).toHaveDisplayValue('Shaker tank');
});

test('a field that the server refuses is marked', async () => {
  await renderForm(DUPLICATE_PATH, {
    handlers: { 'POST /jobs': buildErrorResponse(422, 'validation_error', { rate: 'less_than' }) },
  });

  await pressButton('Create job');

  expect(await screen.findByText('Check this and try again.')).toBeOnTheScreen();
});

test('a retry after a lost response repeats the request with its clientId', async () => {
  const { api } = await renderFormAfterLostResponse();

  await pressButton('Create job');

  await screen.findByText('Job created');
  const [firstBody, secondBody] = api.getRequests('POST /jobs').map(({ body }) => body);
  expect(firstBody).toMatchObject({ clientId: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});

test('a field edited after a lost response is saved to the job that was created', async () => {
  const { api } = await renderFormAfterLostResponse();
  await fillFields({ Rate: '3,000' });

  await pressButton('Create job');

  await screen.findByText('Job created');
  expect(api.getRequests('PATCH /jobs/job-1').map(({ body }) => body)).toEqual([
    { rate: '3000.00' },
  ]);
});

test('an edit sends only the changed fields with the version', async () => {
  const { api } = await renderForm(EDIT_PATH, {
    handlers: {
      'GET /jobs/job-1': buildJobDetail({ pickupLat: 31.781532, pickupLng: -103.346017 }),
    },
  });
  await fillFields({ Rate: '$2,650' });

  await pressButton('Save changes');

  await waitFor(() =>
    expect(api.getRequests('PATCH /jobs/job-1')[0]?.body).toEqual({ rate: '2650.00', version: 1 }),
  );
});

test('a stale version merges the other change with what was typed', async () => {
  const { api } = await renderForm(EDIT_PATH, {
    handlers: { 'PATCH /jobs/job-1': buildErrorResponse(409, 'stale_version') },
  });
  await fillFields({ Rate: '$2,650' });
  api.handlers['GET /jobs/job-1'] = buildJobDetail({ version: 2, dropoff: 'Odessa yard' });

  await pressButton('Save changes');

  expect(await screen.findByText(/Someone else changed this job/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('$2,650');
  expect(screen.getByLabelText('Drop-off')).toHaveDisplayValue('Odessa yard');
});

test('a stale version that already holds the edit counts as saved', async () => {
  const { api } = await renderForm(EDIT_PATH, {
    handlers: { 'PATCH /jobs/job-1': buildErrorResponse(409, 'stale_version') },
  });
  await fillFields({ Rate: '2650' });
  api.handlers['GET /jobs/job-1'] = buildJobDetail({ version: 2, rate: '2650.00' });

  await pressButton('Save changes');

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
});

test('leaving while a save is pending asks first', async () => {
  const response = Promise.withResolvers();
  await renderForm(DUPLICATE_PATH, { handlers: { 'POST /jobs': () => response.promise } });
  await fillFields({ Customer: 'Llano Energy' });
  await pressButton('Create job');

  await pressButton('Go back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  await act(() => response.resolve(savedJob));
});

test('leaving with unsaved changes asks first', async () => {
  await renderForm('/jobs/new');
  await fillFields({ Customer: 'Llano Energy' });

  await pressButton('Go back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('Discard closes the form', async () => {
  const { getPathname } = await renderForm('/jobs/new');
  await fillFields({ Customer: 'Llano Energy' });
  await pressButton('Go back');

  await pressButton('Discard');

  await waitFor(() => expect(getPathname()).toBe('/board'));
});
