import type { DriverResponse } from '../services/api/generated';
import { formatCount } from './text';

/** "2 jobs assigned": those that the driver has not accepted yet. */
export function describeAssignedJobs({ assignedJobCount }: DriverResponse): string {
  return `${assignedJobCount > 0 ? formatCount(assignedJobCount, 'job') : 'No jobs'} assigned`;
}
