import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakePickers } from '../../../dev/standIns/fakePickers';
import type { PermitResponse } from '../../../services/api/generated';
import { MAX_PDF_BYTES } from '../../../services/api/generated/rules';
import { buildCompany } from '../../support/accounts';
import type { TestAppOptions } from '../../support/createTestApp';
import { buildErrorResponse, buildPage, NO_CONTENT } from '../../support/fakeApi';
import { buildJobDetail } from '../../support/jobs';
import { buildPermit } from '../../support/permits';
import { renderApp } from '../../support/renderApp';
import { fillFields, pressButton } from '../../support/screenActions';

const UPDATE_ROUTE = 'PATCH /permits/permit-1';

function renderPermit(overrides: Partial<PermitResponse>, options: TestAppOptions = {}) {
  const permit = buildPermit(overrides);
  return renderApp({
    path: '/permits/permit-1',
    user: { role: 'office' },
    ...options,
    handlers: { 'GET /permits/permit-1': permit, [UPDATE_ROUTE]: permit, ...options.handlers },
  });
}

test('a status chip filters the queue', async () => {
  const counts = {
    todo: 2,
    pending: 1,
    submitted: 0,
    approved: 0,
    issued: 0,
    delivered: 0,
    blocked: 1,
  };
  const blockedPermit = buildPermit({ status: 'blocked', blockedReason: 'Route survey needed' });
  await renderApp({
    path: '/permits',
    user: { role: 'office' },
    handlers: {
      'GET /permits': ({ params }) => ({
        ...buildPage([params.status === 'blocked' ? blockedPermit : buildPermit()]),
        counts,
      }),
    },
  });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Blocked 1' }));

  expect(await screen.findByText('Route survey needed')).toBeOnTheScreen();
});

test('blocking sends the reason', async () => {
  const { api } = await renderPermit({ allowedActions: ['advance', 'block'] });
  await pressButton('More actions');
  await pressButton(/Block$/);

  await fillFields({ Reason: 'Bridge closed on FM 652' });
  await pressButton('Block permit');

  await screen.findByText('Permit blocked');
  expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
    { body: { status: 'blocked', blockedReason: 'Bridge closed on FM 652' } },
  ]);
});

test('unblocking returns the permit to pending', async () => {
  const { api } = await renderPermit({ status: 'blocked', allowedActions: ['unblock'] });

  await pressButton('Unblock');
  await pressButton('Unblock permit');

  await screen.findByText('Permit unblocked');
  expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { status: 'pending' } }]);
});

test('a load within the blanket’s limits can use the blanket permit', async () => {
  const { api } = await renderPermit({ allowedActions: ['advance', 'use_blanket'] });

  await pressButton('More actions');
  await pressButton(/Use blanket permit$/);
  await pressButton('Use blanket');

  await screen.findByText('Issued on the blanket permit');
  expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { blanket: true } }]);
});

test('a status change that someone else got to first is explained', async () => {
  await renderPermit(
    { allowedActions: ['advance'] },
    { handlers: { [UPDATE_ROUTE]: buildErrorResponse(409, 'invalid_permit_transition') } },
  );

  await pressButton('Mark submitted');

  expect(await screen.findByText(/Someone else just changed this permit/)).toBeOnTheScreen();
});

test('a status change whose response was lost does not invite a retry', async () => {
  const { api } = await renderPermit({ allowedActions: ['advance'] });
  api.handlers[UPDATE_ROUTE] = () => {
    api.handlers['GET /permits/permit-1'] = buildPermit({
      status: 'submitted',
      nextStatus: 'approved',
      allowedActions: ['advance'],
    });
    throw new Error('connection reset');
  };

  await pressButton('Mark submitted');

  await screen.findByLabelText('Status: Submitted');
  expect(screen.queryByText(/Can’t reach Winchline/)).toBeNull();
});

test('printed limits are read as typed, and a blank one means no limit', async () => {
  const { api } = await renderPermit({ allowedActions: ['edit_dimensions'] });
  await pressButton(/Limits on the permit/);

  await fillFields({ 'Max width': `13'6"`, 'Max weight': '96,000' });
  await pressButton('Save');

  await screen.findByText('Limits saved');
  expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
    { body: { maxWidthFt: 13.5, maxHeightFt: null, maxLengthFt: null, maxWeightLb: 96_000 } },
  ]);
});

test('deleting a permit closes its screen', async () => {
  await renderPermit(
    { allowedActions: ['delete'] },
    { handlers: { 'DELETE /permits/permit-1': NO_CONTENT } },
  );

  await pressButton('More actions');
  await pressButton(/Delete permit$/);
  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Board' })).toBeOnTheScreen();
});

test('a PDF over the size limit is refused without an upload', async () => {
  const document = { name: 'scan.pdf', sizeBytes: MAX_PDF_BYTES + 1, uploadPart: new Blob([]) };
  const { api } = await renderPermit({}, { pickers: createFakePickers({ document }) });

  await pressButton(/Upload PDF/);

  expect(await screen.findByText(/That file is over 25 MB/)).toBeOnTheScreen();
  expect(api.getRequests('PUT /permits/permit-1/pdf')).toEqual([]);
});

test('a driver is told by how much an issued permit falls short', async () => {
  await renderPermit(
    {
      status: 'issued',
      coverage: 'limit_exceeded',
      exceededLimits: [{ dimension: 'width', value: 13, limit: 12, excess: 1 }],
    },
    { user: { role: 'driver' } },
  );

  expect(await screen.findByText('Does not cover this load')).toBeOnTheScreen();
  expect(screen.getByText(/1′ 0″ over the permit’s 12′ 0″ width limit/)).toBeOnTheScreen();
});

test.each([
  ['in_progress', 'Does not cover this load'],
  ['awaiting_approval', 'Covers this load'],
] as const)(
  'a saved permit whose blanket has since expired, on a job %s, reads “%s”',
  async (jobStatus, expectedText) => {
    await renderPermit(
      {
        status: 'issued',
        blanket: true,
        coverage: 'covered',
        blanketExpiresOn: '2020-01-31',
        jobStatus,
      },
      { user: { role: 'driver' } },
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the office adds a permit from Job detail', async () => {
  const { api } = await renderApp({
    path: '/jobs/job-1',
    user: { role: 'office' },
    handlers: {
      'GET /jobs/job-1': buildJobDetail({ id: 'job-1', allowedActions: ['edit'] }),
      'POST /permits': buildPermit({ state: 'NM' }),
    },
  });

  await pressButton('Add permit');
  await fireEvent.press(await screen.findByRole('radio', { name: /New Mexico/ }));

  await screen.findByText('Permit added');
  expect(api.getRequests('POST /permits')).toMatchObject([
    { body: { jobId: 'job-1', state: 'NM' } },
  ]);
});

test('a load measured oversize is checked against the blanket before its permit exists', async () => {
  const blanketPermits = buildCompany().blanketPermits.map((blanket) => ({
    ...blanket,
    isEnabled: true,
  }));
  await renderApp({
    path: '/jobs/job-1',
    handlers: {
      'GET /company': buildCompany({ blanketPermits }),
      'GET /jobs/job-1': buildJobDetail({ id: 'job-1', routeStates: ['TX'], measuredWidthFt: 13 }),
    },
  });

  expect(await screen.findByText(/^Does not cover this load/)).toBeOnTheScreen();
});

describe('the status steps', () => {
  const originalWindow = Dimensions.get('window');

  afterAll(() => Dimensions.set({ window: originalWindow }));

  test.each([
    [360, 1, 'row'],
    [390, 1.3, 'column'],
  ] as const)(
    'at width %d and font scale %d form a %s',
    async (width, fontScale, flexDirection) => {
      Dimensions.set({ window: { ...originalWindow, width, fontScale } });

      await renderPermit({ status: 'submitted' });

      expect(await screen.findByLabelText('Status: Submitted')).toHaveStyle({ flexDirection });
    },
  );
});
