import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAssetPage, buildAssignment, buildFloat, buildTruck } from '../../support/assets';
import { buildErrorResponse, buildPage, type FakeHandler } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { fillFields, pressButton } from '../../support/screenActions';

const UPDATE_ROUTE = 'PATCH /assets/truck-1';

function renderFleet(path: string, handlers: Record<string, FakeHandler> = {}) {
  return renderApp({
    path,
    user: { role: 'office' },
    handlers: {
      'GET /assets/truck-1': buildTruck(),
      'GET /assets/truck-1/assignments': buildPage([]),
      ...handlers,
    },
  });
}

it('filters the units by type', async () => {
  await renderFleet('/fleet', {
    'GET /assets': ({ params }) =>
      buildAssetPage(String(params.type) === 'float' ? [buildFloat()] : [buildTruck()]),
  });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Floats' }));

  expect(await screen.findByText('F-22')).toBeOnTheScreen();
});

it('echoes a typed dimension as feet and inches', async () => {
  await renderFleet('/units/new');

  await fireEvent.changeText(await screen.findByLabelText('Height'), '162 in');
  await fireEvent(screen.getByLabelText('Height'), 'blur');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('13′ 6″');
});

it('sends only the fields that an edit changed', async () => {
  const { api } = await renderFleet('/units/truck-1/edit', { [UPDATE_ROUTE]: buildTruck() });

  await fireEvent.changeText(await screen.findByLabelText('Empty weight'), '20,100');
  await pressButton('Save unit');

  await waitFor(() => expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(1));
  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ emptyWeightLb: 20_100 });
});

it('corrects a new unit that an earlier attempt saved with other values', async () => {
  const earlierTruck = buildTruck({
    lengthFt: 24,
    widthFt: 8.5,
    heightFt: 12,
    axles: 3,
    emptyWeightLb: 1940,
  });
  const { api } = await renderFleet('/units/new', {
    'POST /assets': earlierTruck,
    [UPDATE_ROUTE]: buildTruck(),
  });
  await fillFields({
    'Unit number': 'T-410',
    Length: '24',
    Width: '8-6',
    Height: '12',
    'Empty weight': '19,400',
  });

  await pressButton('Save unit');

  await screen.findByText('T-410 saved');
  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ emptyWeightLb: 19_400 });
});

it('keeps a unit number that is taken, with the reason beside it', async () => {
  await renderFleet('/units/truck-1/edit', {
    [UPDATE_ROUTE]: buildErrorResponse(409, 'unit_number_taken'),
  });

  await fireEvent.changeText(await screen.findByLabelText('Unit number'), 'T-417');
  await pressButton('Save unit');

  expect(await screen.findByText(/Another unit has this number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit number')).toHaveDisplayValue('T-417');
});

it('offers neither Retire nor release while the unit’s job is unsigned', async () => {
  await renderFleet('/units/truck-1', {
    'GET /assets/truck-1': buildTruck({ status: 'in_use', currentAssignment: buildAssignment() }),
  });

  expect(await screen.findByText('M. Vega · #1046')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Retire|Release/ })).toBeNull();
});

it('records the repair of a unit that is out of service', async () => {
  const { api } = await renderFleet('/units/truck-1', {
    'GET /assets/truck-1': buildTruck({ isOutOfService: true }),
    'POST /assets/truck-1/repair': buildTruck(),
  });
  await pressButton('Record repair');
  api.handlers['GET /assets/truck-1'] = buildTruck();

  await pressButton('Put back in service');

  expect(await screen.findByText('Available')).toBeOnTheScreen();
  expect(api.getRequests('POST /assets/truck-1/repair')).toHaveLength(1);
});
