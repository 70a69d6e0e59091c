import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAssetPage, buildPreset, buildTruck } from '../../support/assets';
import { buildPage, NO_CONTENT } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

it('saves a preset with a truck and no trailer', async () => {
  const { api } = await renderApp({
    path: '/presets/new',
    handlers: { 'GET /assets': buildAssetPage([buildTruck()]), 'POST /presets': buildPreset() },
  });

  await fireEvent.changeText(await screen.findByLabelText('Preset name'), ' Hot shot ');
  await pressButton(/^Truck/);
  await fireEvent.press(await screen.findByRole('radio', { name: /T-410/ }));
  await pressButton('Save preset');

  await waitFor(() => expect(api.getRequests('POST /presets')).toHaveLength(1));
  expect(api.getRequests('POST /presets')[0]?.body).toMatchObject({
    name: 'Hot shot',
    truckId: 'truck-1',
    trailerId: null,
  });
});

it('deletes a preset after a confirmation', async () => {
  const { api } = await renderApp({
    path: '/presets',
    handlers: {
      'GET /presets': buildPage([buildPreset()]),
      'DELETE /presets/preset-1': NO_CONTENT,
    },
  });
  await pressButton('Delete Rig move');
  api.handlers['GET /presets'] = buildPage([]);

  await pressButton('Delete preset');

  expect(await screen.findByText('No presets yet')).toBeOnTheScreen();
  expect(api.getRequests('DELETE /presets/preset-1')).toHaveLength(1);
});
