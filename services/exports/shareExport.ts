import { exportTickets, getTicketPdf, type JobSummary } from '../api/generated';
import type { RequestOptions } from '../api/sendRequest';
import type { DeviceServices } from '../device/deviceServices';
import { downloadFile } from '../device/downloadFile';
import type { DateRange } from '../../utils/dateRanges';

const EXPORT_NAME_PATTERN = /^Tickets?-.*\.(pdf|csv)$/;

export type TicketReference = Pick<JobSummary, 'id' | 'ticketNumber'>;

async function shareExport(
  { files, sharing }: DeviceServices,
  name: string,
  requestFile: (options: RequestOptions) => Promise<unknown>,
): Promise<void> {
  // The receiving app may read a file after the share sheet closes, so it stays until the next export.
  const earlierNames = files.listNames().filter((fileName) => EXPORT_NAME_PATTERN.test(fileName));
  await Promise.all(earlierNames.map((earlierName) => files.remove(earlierName)));

  await downloadFile(files, name, requestFile);
  await sharing.shareFile(name);
}

export function shareTicketPdf(device: DeviceServices, job: TicketReference): Promise<void> {
  return shareExport(device, `Ticket-${job.ticketNumber}.pdf`, (options) =>
    getTicketPdf(job.id, options),
  );
}

export function shareTicketsCsv(device: DeviceServices, range: DateRange): Promise<void> {
  return shareExport(device, `Tickets-${range.from}-to-${range.to}.csv`, (options) =>
    exportTickets(range, options),
  );
}
