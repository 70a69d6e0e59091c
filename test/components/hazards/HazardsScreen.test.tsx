import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation, DEFAULT_POSITION } from '../../../dev/standIns/fakeLocation';
import { createFakeMap } from '../../../dev/standIns/fakeMap';
import type { HazardResponse } from '../../../services/api/generated';
import { buildUser } from '../../support/accounts';
import { buildErrorResponse, buildPage, NO_CONTENT } from '../../support/fakeApi';
import { buildHazard } from '../../support/hazards';
import type { TestAppOptions } from '../../support/createTestApp';
import { renderApp } from '../../support/renderApp';

const OWN_HAZARD = buildHazard({ driverId: buildUser().id });

function renderHazards(hazards: HazardResponse[] = [], options: TestAppOptions = {}) {
  return renderApp({
    path: '/hazards',
    ...options,
    handlers: {
      'GET /hazards': buildPage(hazards),
      'POST /hazards': { ...OWN_HAZARD, note: null },
      'PATCH /hazards/hazard-1': OWN_HAZARD,
      'DELETE /hazards/hazard-1': NO_CONTENT,
      ...options.handlers,
    },
  });
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function advanceSeconds(seconds: number) {
  for (let second = 0; second < seconds; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

async function clearAlert() {
  await pressButton(/Pipe in the right lane/);
  await pressButton('Clear alert');
  await pressButton('Clear for everyone');
}

describe('the list', () => {
  test('an alert leaves an open screen when its time is up', async () => {
    await renderHazards([buildHazard({ remainingMs: 15_000 })]);
    await screen.findByText('1 min left');

    await advanceSeconds(25);

    expect(screen.getByText('No active alerts')).toBeOnTheScreen();
  });

  test('a failed load does not look like a clear road', async () => {
    await renderHazards([], { isOnline: false });

    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.queryByText('No active alerts')).not.toBeOnTheScreen();
  });

  test('a build without a map shows the list alone', async () => {
    await renderHazards([buildHazard()], { map: createFakeMap({ isAvailable: false }) });

    await screen.findByText('2.4 mi NE');

    expect(screen.queryByLabelText('Hazard on the map')).not.toBeOnTheScreen();
  });
});

describe('posting', () => {
  test('one tap posts the alert at the current position', async () => {
    const { api } = await renderHazards();

    await pressButton('Report road closure');

    await waitFor(() =>
      expect(api.getRequests('POST /hazards')).toMatchObject([
        { body: { kind: 'closure', ...DEFAULT_POSITION } },
      ]),
    );
  });

  test('a denied permission leads to Settings and posts nothing', async () => {
    const { device, services } = await renderHazards([], {
      location: createFakeLocation({ permission: 'denied' }),
    });

    await pressButton('Report hazard');
    await pressButton('Open Settings');

    expect(device.systemApps.wasSettingsOpened()).toBe(true);
    expect(services.queue.getItems()).toEqual([]);
  });

  test('a phone without a fix says so and posts nothing', async () => {
    const { services } = await renderHazards([], {
      location: createFakeLocation({ position: null }),
    });

    await pressButton('Report hazard');

    expect(await screen.findByText('Location unavailable')).toBeOnTheScreen();
    expect(services.queue.getItems()).toEqual([]);
  });

  test('an alert posted with no signal is listed as saved', async () => {
    await renderHazards([], { isOnline: false });

    await pressButton('Report hazard');
    await pressButton('Done');

    expect(screen.getByText('Saved on this phone. Sends with signal.')).toBeOnTheScreen();
  });

  test('an accident offers an incident report', async () => {
    const { getPathname } = await renderHazards();

    await pressButton('Report accident');
    await pressButton('Done');
    await pressButton('Start incident report');

    expect(getPathname()).toBe('/safety-reports/new');
  });
});

describe('the note sheet', () => {
  test.each([
    [9, 1],
    [10, 0],
  ])('after %i s, the count of note fields is %i', async (seconds, expectedCount) => {
    await renderHazards();
    await pressButton('Report hazard');

    await advanceSeconds(seconds);

    expect(screen.queryAllByLabelText('Note (optional)')).toHaveLength(expectedCount);
  });

  test('a suggested note is sent when the time is up', async () => {
    const { api } = await renderHazards();
    await pressButton('Report hazard');

    await fireEvent.press(screen.getByRole('radio', { name: 'Livestock' }));
    await advanceSeconds(10);

    expect(api.getRequests('PATCH /hazards/hazard-1')).toMatchObject([
      { body: { note: 'Livestock' } },
    ]);
  });

  test('a driver who is typing is not cut off', async () => {
    await renderHazards();
    await pressButton('Report hazard');

    await fireEvent(screen.getByLabelText('Note (optional)'), 'focus');
    await advanceSeconds(12);

    expect(screen.getByLabelText('Note (optional)')).toBeOnTheScreen();
  });

  test('Undo deletes an alert that was already sent', async () => {
    const { api } = await renderHazards();
    await pressButton('Report hazard');
    await advanceSeconds(1);

    await pressButton('Undo');

    await waitFor(() => expect(api.getRequests('DELETE /hazards/hazard-1')).toHaveLength(1));
  });

  test('an alert undone while queued is never sent', async () => {
    const { api, device } = await renderHazards([], { isOnline: false });
    await pressButton('Report hazard');

    await pressButton('Undo');
    await act(() => device.network.setOnline(true));
    await advanceSeconds(1);

    expect(api.getRequests('POST /hazards')).toEqual([]);
  });
});

describe('clearing', () => {
  test('the author can clear an alert', async () => {
    await renderHazards([OWN_HAZARD]);

    await clearAlert();

    expect(await screen.findByText('No active alerts')).toBeOnTheScreen();
  });

  test('a failure to clear is shown', async () => {
    await renderHazards([OWN_HAZARD], {
      handlers: { 'DELETE /hazards/hazard-1': buildErrorResponse(503, 'service_unavailable') },
    });

    await clearAlert();

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });

  test('another driver cannot clear an alert', async () => {
    await renderHazards([buildHazard()]);

    await pressButton(/Pipe in the right lane/);
    await screen.findByText('Nora Pike');

    expect(screen.queryByRole('button', { name: 'Clear alert' })).not.toBeOnTheScreen();
  });
});
