import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakePickers } from '../../../dev/standIns/fakePickers';
import { MAX_IMPORT_BYTES } from '../../../services/api/generated/rules';
import { buildErrorResponse, type FakeHandler } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

const IMPORT_ROUTE = 'POST /assets/import';
const READY_ROW = {
  sheetName: null,
  rowNumber: 2,
  unitNumber: 'T-410',
  status: 'ready',
  problems: [],
  asset: null,
};
const INVALID_ROW = {
  ...READY_ROW,
  rowNumber: 3,
  unitNumber: 'F-22',
  status: 'invalid',
  problems: ['Axles is missing'],
};

async function chooseFile(response: FakeHandler, sizeBytes = 100) {
  const app = await renderApp({
    path: '/units/import',
    user: { role: 'office' },
    handlers: { [IMPORT_ROUTE]: response },
    pickers: createFakePickers({
      document: { name: 'fleet.csv', sizeBytes, uploadPart: new Blob() },
    }),
  });
  await fireEvent.press(await screen.findByRole('button', { name: 'Choose file' }));
  return app;
}

test('choosing a file only previews it', async () => {
  const { api } = await chooseFile({ createdCount: 0, rows: [READY_ROW] });

  await screen.findByRole('button', { name: 'Add 1 unit' });

  expect(api.getRequests(IMPORT_ROUTE).map(({ params }) => params)).toEqual([{ dryRun: true }]);
});

test('the preview opens on the rows that need a fix', async () => {
  await chooseFile({ createdCount: 0, rows: [READY_ROW, INVALID_ROW] });

  expect(await screen.findByText('Axles is missing')).toBeOnTheScreen();
});

test('a refused file shows the cause', async () => {
  const cause = 'This file has no column for: Axles.';

  await chooseFile(buildErrorResponse(422, 'invalid_spreadsheet', { file: cause }));

  expect(await screen.findByText(cause)).toBeOnTheScreen();
});

test('a file past the size limit is refused without an upload', async () => {
  const { api } = await chooseFile({}, MAX_IMPORT_BYTES + 1);

  expect(await screen.findByText(/This file is over 5 MB/)).toBeOnTheScreen();
  expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('a failed import keeps the preview for another attempt', async () => {
  const { api } = await chooseFile({ createdCount: 0, rows: [READY_ROW] });
  const addButton = await screen.findByRole('button', { name: 'Add 1 unit' });
  api.handlers[IMPORT_ROUTE] = buildErrorResponse(503, 'service_unavailable');

  await fireEvent.press(addButton);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 unit' })).toBeEnabled();
});
