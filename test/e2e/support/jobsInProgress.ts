import { acceptJob, createJob, createTruck, type TestCompany } from './api';

/** Creates a job that the company's driver has accepted with a truck of its own. */
export async function createJobInProgress({ office, driver }: TestCompany, unitNumber = 'T-410') {
  const truck = await createTruck(office, { unitNumber });
  const job = await createJob(office, { driverId: driver.id, poNumber: '27-0114' });
  return acceptJob(driver, job.id, { truckId: truck.id });
}
