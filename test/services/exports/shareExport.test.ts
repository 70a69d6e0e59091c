import { shareTicketPdf } from '../../../services/exports/shareExport';
import { createTestApp } from '../../support/createTestApp';

jest.useFakeTimers();

test('an export deletes earlier exports and no other file', async () => {
  const { device } = await createTestApp({
    user: { role: 'office' },
    handlers: { 'GET /jobs/job-2/ticket.pdf': new ArrayBuffer(8) },
  });
  await device.files.writeBytes('Ticket-1001.pdf', new Uint8Array(1));
  await device.files.writeBytes('other.pdf', new Uint8Array(1));

  await shareTicketPdf(device, { id: 'job-2', ticketNumber: '1002' });

  expect(device.files.listNames().sort()).toEqual(['Ticket-1002.pdf', 'other.pdf']);
});
