import type { DateRange } from '../../utils/dateRanges';
import { exportTickets, getTicketPdf, type JobSummary } from '../api/generated';
import type { RequestOptions } from '../api/sendRequest';
import type { DeviceServices } from '../device/deviceServices';
import { downloadFile } from '../device/downloadFile';
import type { FileStorage } from '../device/fileStorage';
import type { Session } from '../session/createSession';

const EXPORT_NAME_PATTERN = /^Tickets?-.*\.(pdf|csv)$/;

export type TicketReference = Pick<JobSummary, 'id' | 'ticketNumber'>;

async function removeExports(files: FileStorage): Promise<void> {
  const names = files.listNames().filter((name) => EXPORT_NAME_PATTERN.test(name));
  await Promise.allSettled(names.map((name) => files.remove(name)));
}

/** Exports hold rates, which the phone's next user may not be allowed to see. */
export function removeExportsOnSignOut(files: FileStorage, session: Session): void {
  session.subscribe(({ status }) => {
    if (status === 'signedOut') {
      void removeExports(files);
    }
  });
}

async function shareExport(
  { files, sharing }: DeviceServices,
  name: string,
  requestFile: (options: RequestOptions) => Promise<unknown>,
): Promise<void> {
  // The receiving app may read a file after the share sheet closes, so it stays until the next export.
  await removeExports(files);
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
