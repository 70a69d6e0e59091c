import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../components/wizard/StepButtons';
import { buildCompany } from '../../support/accounts';
import { buildAssetPage, buildFloat, buildPreset, buildTruck } from '../../support/assets';
import { buildErrorResponse, buildPage, type FakeHandler } from '../../support/fakeApi';
import { buildJobDetail } from '../../support/jobs';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

const ACCEPT_ROUTE = 'POST /jobs/job-1/accept';
const job = buildJobDetail({
  status: 'assigned',
  allowedActions: ['accept', 'decline'],
  firstViewedAt: '2027-01-04T15:00:00Z',
});

async function pressChoice(role: 'radio' | 'checkbox', name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function pressStepButton(name: string) {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  await pressButton(name);
}

async function openWizard(handlers: Record<string, FakeHandler> = {}) {
  const app = await renderApp({
    path: '/jobs',
    handlers: {
      'GET /jobs': buildPage([job]),
      'GET /jobs/job-1': job,
      'GET /assets': buildAssetPage([buildTruck(), buildFloat()]),
      'GET /presets': buildPage([]),
      [ACCEPT_ROUTE]: job,
      ...handlers,
    },
  });
  await pressButton('Accept job');
  return app;
}

async function openMeasurements(handlers?: Record<string, FakeHandler>) {
  const app = await openWizard(handlers);
  await pressChoice('radio', /T-410/);
  await pressStepButton('Continue');
  await pressChoice('radio', /F-22/);
  await pressStepButton('Continue');
  return app;
}

it('sends the estimate with the driver’s correction', async () => {
  const { api } = await openMeasurements();

  await fireEvent.changeText(screen.getByLabelText('Height'), '13’9”');
  await pressStepButton('Continue');
  await pressStepButton('Confirm and go');

  await waitFor(() => expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(1));
  expect(api.getRequests(ACCEPT_ROUTE)[0]?.body).toEqual({
    clientId: expect.any(String),
    truckId: 'truck-1',
    trailerId: 'float-1',
    measuredLengthFt: 64,
    measuredWidthFt: 8.5,
    measuredHeightFt: 13.75,
    measuredWeightLb: 75_200,
    measuredAxles: 6,
    oversizeAcknowledged: false,
  });
});

it('does not accept the job on the second tap of a double tap on Continue', async () => {
  const { api } = await openMeasurements();

  await pressStepButton('Continue');
  await userEvent.press(await screen.findByRole('button', { name: 'Confirm and go' }));

  expect(api.getRequests(ACCEPT_ROUTE)).toEqual([]);
});

it('applies a preset’s trailer in the next step', async () => {
  await openWizard({ 'GET /presets': buildPage([buildPreset()]) });

  await pressButton(/Rig move/);

  expect(await screen.findByRole('radio', { name: /F-22/ })).toBeChecked();
});

it('goes back one step on a back gesture', async () => {
  await openMeasurements();

  await act(() => router.back());

  expect(await screen.findByText('Confirm the trailer')).toBeOnTheScreen();
});

it('estimates again for another rig and keeps only the corrected value', async () => {
  await openMeasurements();
  await fireEvent.changeText(screen.getByLabelText('Width'), '8-2');

  await pressStepButton('Back');
  await pressChoice('radio', /No trailer/);
  await pressStepButton('Continue');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('8-2');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('30′ 0″');
});

it('stays on the measurements until the oversize warning is acknowledged', async () => {
  await openMeasurements();
  await fireEvent.changeText(screen.getByLabelText('Width'), '10');

  await pressStepButton('Continue');

  expect(await screen.findByText(/check its box to go on/)).toBeOnTheScreen();
  expect(screen.getByText('Verify measurements')).toBeOnTheScreen();
});

it('asks again when the acknowledged measurement changes', async () => {
  await openMeasurements();
  await fireEvent.changeText(screen.getByLabelText('Width'), '10');
  await pressChoice('checkbox', /I understand/);

  await fireEvent.changeText(screen.getByLabelText('Width'), '14');

  expect(screen.getByRole('checkbox', { name: /I understand/ })).not.toBeChecked();
});

it('shows the warning when the server knows of an oversize flag that the phone did not', async () => {
  const { api } = await openMeasurements({
    [ACCEPT_ROUTE]: buildErrorResponse(409, 'oversize_not_acknowledged'),
  });
  await pressStepButton('Continue');
  api.handlers['GET /jobs/job-1'] = { ...job, isFlaggedOversize: true };

  await pressStepButton('Confirm and go');

  expect(await screen.findByText('Oversize with no TX permit')).toBeOnTheScreen();
});

it('warns about a blanket permit that has expired since the job was saved', async () => {
  const lastDate = '2020-06-30';
  const blanketPermits = buildCompany().blanketPermits.map((blanket) => ({
    ...blanket,
    isEnabled: true,
    expiresOn: lastDate,
  }));

  await openMeasurements({
    'GET /jobs/job-1': { ...job, loadWidthFt: 10, tripDate: lastDate, blanketPermits },
  });

  expect(await screen.findByText('Oversize with no TX permit')).toBeOnTheScreen();
});

it('saves the rig as a preset named after its units', async () => {
  const { api } = await openMeasurements({ 'POST /presets': buildPreset() });
  await pressStepButton('Continue');

  await fireEvent.press(await screen.findByText('Save as preset'));
  await pressStepButton('Confirm and go');

  await waitFor(() => expect(api.getRequests('POST /presets')).toHaveLength(1));
  expect(api.getRequests('POST /presets')[0]?.body).toEqual({
    name: 'T-410 + F-22',
    truckId: 'truck-1',
    trailerId: 'float-1',
  });
});

it('does not accept with a trailer that went out of service after it was chosen', async () => {
  const { api, services } = await openMeasurements();
  api.handlers['GET /assets'] = buildAssetPage([
    buildTruck(),
    buildFloat({ isOutOfService: true }),
  ]);
  await act(() => services.queryClient.invalidateQueries({ queryKey: ['assets'] }));
  await pressStepButton('Continue');

  await pressStepButton('Confirm and go');

  expect(
    await screen.findByText('F-22 is no longer available. Choose another trailer.'),
  ).toBeOnTheScreen();
  expect(api.getRequests(ACCEPT_ROUTE)).toEqual([]);
});
