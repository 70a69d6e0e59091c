import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { SafetyReportResponse } from '../../../services/api/generated';
import { createTestApp } from '../../support/createTestApp';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import { buildJobSummary } from '../../support/jobs';
import { renderApp, renderTestApp } from '../../support/renderApp';
import { buildSafetyReport, NEAR_MISS_ANSWERS } from '../../support/safetyReports';
import { pressButton } from '../../support/screenActions';

const HOUR_MS = 3_600_000;
const NEAR_MISS_FORM_PATH = '/safety-reports/new?category=near_miss';

async function chooseAnswer(question: string, answer: string) {
  await fireEvent.press(within(await screen.findByLabelText(question)).getByLabelText(answer));
}

function renderReport(role: 'office' | 'driver', overrides: Partial<SafetyReportResponse> = {}) {
  return renderApp({
    path: '/safety-reports/report-1',
    user: { role },
    handlers: { 'GET /safety-reports/report-1': buildSafetyReport(overrides) },
  });
}

describe('the report form', () => {
  test('opens an incident with the advice to call 911', async () => {
    await renderApp({ path: '/safety-reports/new' });

    await pressButton(/Incident/);

    expect(await screen.findByText('Anyone hurt? Call 911 first.')).toBeOnTheScreen();
  });

  test('shows a follow-up question only for the answer that it depends on', async () => {
    await renderApp({ path: NEAR_MISS_FORM_PATH });

    await chooseAnswer('Is the danger still there?', 'Yes');
    expect(screen.getByLabelText('Where is it?')).toBeOnTheScreen();
    await chooseAnswer('Is the danger still there?', 'No');
    expect(screen.queryByLabelText('Where is it?')).toBeNull();
  });

  test('names the first unanswered question and queues nothing', async () => {
    const { services } = await renderApp({ path: NEAR_MISS_FORM_PATH });
    await chooseAnswer('What kind of close call?', 'Backing');

    await pressButton('Submit report');

    expect(
      await screen.findByText('Check “How bad could it have been?” and 2 more.'),
    ).toBeOnTheScreen();
    expect(services.queue.getItems()).toEqual([]);
  });

  test('queues the answers with the job in progress', async () => {
    const { services } = await renderApp({
      path: NEAR_MISS_FORM_PATH,
      handlers: { 'GET /jobs': buildPage([buildJobSummary({ status: 'in_progress' })]) },
    });
    await screen.findByText('New report · #1001');
    await chooseAnswer('What kind of close call?', 'Backing');
    await chooseAnswer('How bad could it have been?', 'Serious');
    await chooseAnswer('Is the danger still there?', 'No');
    await fireEvent.changeText(
      screen.getByLabelText('What happened?'),
      NEAR_MISS_ANSWERS.description,
    );

    await pressButton('Submit report');

    await screen.findByText('Report filed');
    expect(services.queue.getItems()).toMatchObject([
      { payload: { answers: NEAR_MISS_ANSWERS, jobId: 'job-1' } },
    ]);
  });

  test('can be submitted again after the storage was full', async () => {
    jest.useFakeTimers();
    const app = await createTestApp({ isOnline: false });
    app.stores.safetyDrafts.saveAnswers('near_miss', NEAR_MISS_ANSWERS, null);
    await renderTestApp(app, NEAR_MISS_FORM_PATH);
    jest.spyOn(app.services.queue, 'enqueue').mockImplementationOnce(() => {
      throw new Error('Storage is full');
    });

    await pressButton('Submit report');
    await screen.findByText(/The report wasn’t saved/);
    await pressButton('Submit report');

    expect(await screen.findByText('Report filed')).toBeOnTheScreen();
  });

  test('deletes a photo only after a confirmation', async () => {
    const { safetyDrafts } = (await renderApp({ path: NEAR_MISS_FORM_PATH })).stores;
    await act(() => safetyDrafts.addCapturedPhoto('near_miss', 'photo-1'));

    await pressButton('Remove photo 1');
    expect(safetyDrafts.find('near_miss')?.photos).toHaveLength(1);
    await pressButton('Delete');
    expect(safetyDrafts.find('near_miss')?.photos).toEqual([]);
  });

  test('discards the draft only after a confirmation', async () => {
    const { stores } = await renderApp({ path: NEAR_MISS_FORM_PATH });
    await chooseAnswer('What kind of close call?', 'Backing');

    await pressButton('Discard draft');
    expect(stores.safetyDrafts.find('near_miss')).toBeDefined();
    await pressButton('Discard');
    expect(stores.safetyDrafts.find('near_miss')).toBeUndefined();
  });
});

describe('the Safety tab', () => {
  async function createAppWithQueuedReport(isOnline: boolean) {
    const app = await createTestApp({
      isOnline,
      handlers: { 'POST /safety-reports': buildErrorResponse(503, 'service_unavailable') },
    });
    app.stores.safetyDrafts.saveAnswers('near_miss', NEAR_MISS_ANSWERS, null);
    await app.stores.safetyDrafts.submit('near_miss');
    return app;
  }

  beforeEach(() => jest.useFakeTimers());

  test('shows a queued report when no list was ever loaded', async () => {
    await renderTestApp(await createAppWithQueuedReport(false), '/safety');

    expect(
      await screen.findByRole('button', { name: /Near miss: Backing.*Queued/ }),
    ).toBeOnTheScreen();
  });

  test('shows a report once while both the queue and the server have it', async () => {
    const app = await createAppWithQueuedReport(true);
    app.api.handlers['GET /safety-reports'] = buildPage([
      buildSafetyReport({ clientId: app.services.queue.getItems()[0]?.clientId }),
      buildSafetyReport({
        id: 'report-2',
        answers: { near_miss_type: 'traffic', description: 'Dust.' },
      }),
    ]);
    await app.services.queryClient.invalidateQueries({ queryKey: ['safetyReports'] });

    await renderTestApp(app, '/safety');

    await screen.findByText('Near miss: Traffic');
    expect(screen.getAllByText('Near miss: Backing')).toHaveLength(1);
  });
});

describe('the report detail', () => {
  test('counts down the post-accident deadlines for the office', async () => {
    const postAccidentDeadlines = {
      alcoholTestDueAt: new Date(Date.now() - HOUR_MS).toISOString(),
      drugTestDueAt: new Date(Date.now() + 23 * HOUR_MS).toISOString(),
    };

    await renderReport('office', { postAccidentDeadlines });

    expect(await screen.findByText('Time is up')).toBeOnTheScreen();
    expect(screen.getByText(/ h.* left$/)).toBeOnTheScreen();
  });

  test('says how many photos have not arrived', async () => {
    await renderReport('office', { missingPhotoIds: ['photo-1', 'photo-2'] });

    expect(await screen.findByText(/Waiting for 2 photos/)).toBeOnTheScreen();
  });

  test('shows a failed review and keeps the report unreviewed', async () => {
    const { api } = await renderReport('office');
    api.handlers['POST /safety-reports/report-1/review'] = buildErrorResponse(
      503,
      'service_unavailable',
    );

    await pressButton('Mark reviewed');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByText('To review')).toBeOnTheScreen();
  });

  test('offers a driver none of the office actions', async () => {
    await renderReport('driver', {
      category: 'defect',
      answers: { is_safe_to_operate: false, description: 'Air leak.' },
      assetId: 'asset-1',
      unitNumber: 'T-410',
      isOutOfService: true,
    });

    await screen.findByText('T-410 is out of service');
    expect(screen.queryByRole('button', { name: /Record repair|Mark reviewed/ })).toBeNull();
  });
});
