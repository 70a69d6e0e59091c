import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeMap } from '../../../dev/standIns/fakeMap';
import type { TestAppOptions } from '../../support/createTestApp';
import { buildDriver } from '../../support/drivers';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import { buildHazard } from '../../support/hazards';
import { renderApp } from '../../support/renderApp';
import { fillFields, pressButton } from '../../support/screenActions';

async function renderSection(name: 'Drivers' | 'Map', options: TestAppOptions = {}) {
  const app = await renderApp({
    path: '/fleet',
    user: { role: 'office' },
    ...options,
    handlers: {
      'GET /drivers': () =>
        buildPage([
          buildDriver({ id: 'driver-2', name: 'Abel Ruiz', job: null, position: null }),
          buildDriver(),
        ]),
      'GET /hazards': buildPage([buildHazard()]),
      ...options.handlers,
    },
  });
  await fireEvent.press(await screen.findByRole('tab', { name }));
  return app;
}

test('a driver is listed with their job, units and the age of their position', async () => {
  await renderSection('Drivers');

  expect(await screen.findByRole('button', { name: /Nora Pike/ })).toHaveTextContent(
    /5 min ago.*#1049.*T-410 \+ F-22/,
  );
});

test('drivers on a job come first', async () => {
  await renderSection('Drivers');

  const [firstName] = await screen.findAllByText(/Abel Ruiz|Nora Pike/);

  expect(firstName).toHaveTextContent('Nora Pike');
});

test('searching narrows the drivers', async () => {
  await renderSection('Drivers');
  await pressButton('Search drivers');

  await fillFields({ 'Search by name': 'ruiz' });

  expect(await screen.findByText('Abel Ruiz')).toBeOnTheScreen();
  expect(screen.queryByText('Nora Pike')).toBeNull();
});

test('the map has a marker for each alert and each driver on a job', async () => {
  await renderSection('Map');

  expect(await screen.findByLabelText('Hazard on the map')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nora Pike on the map')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Abel Ruiz on the map')).not.toBeOnTheScreen();
});

test('a marker leads to its job', async () => {
  const { getPathname } = await renderSection('Map');

  await fireEvent.press(await screen.findByLabelText('Nora Pike on the map'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Open job' }));

  expect(getPathname()).toBe('/jobs/job-1');
});

test('choosing an alert’s chip shows its card', async () => {
  await renderSection('Map');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Hazard' }));

  expect(screen.getByText('Pipe in the right lane')).toBeOnTheScreen();
});

test('the map says when its alerts failed to load', async () => {
  await renderSection('Map', {
    handlers: { 'GET /hazards': buildErrorResponse(429, 'rate_limited') },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a build without a map lists the alerts instead', async () => {
  await renderSection('Map', { map: createFakeMap({ isAvailable: false }) });

  expect(await screen.findByText('Pipe in the right lane')).toBeOnTheScreen();
});
