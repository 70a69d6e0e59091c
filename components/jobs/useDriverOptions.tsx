import { useFleetDrivers } from '../../hooks/useFleetDrivers';
import type { DriverResponse } from '../../services/api/generated';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { describeAssignedJobs } from '../../utils/driverLabels';
import { joinDetails } from '../../utils/text';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import type { SelectOption } from '../ui/SelectSheet';

interface DriverOptions {
  options: SelectOption<string>[];
  /** Why `options` is empty. Undefined when it is not. */
  emptyMessage?: string;
}

function countJobs({ job, assignedJobCount }: DriverResponse): number {
  return assignedJobCount + (job ? 1 : 0);
}

function describeWorkload(driver: DriverResponse): string {
  const { job, assignedJobCount } = driver;
  return job
    ? joinDetails(
        `On #${job.ticketNumber}`,
        assignedJobCount > 0 ? `${assignedJobCount} more assigned` : job.loadDesc,
      )
    : describeAssignedJobs(driver);
}

/** The active drivers as choices, those with the fewest jobs first. */
export function useDriverOptions(): DriverOptions {
  const { data: drivers, error } = useFleetDrivers();
  if (!drivers) {
    return {
      options: [],
      emptyMessage: error ? `Drivers didn’t load. ${getErrorMessage(error)}` : 'Loading drivers…',
    };
  }
  if (drivers.length === 0) {
    return { options: [], emptyMessage: 'No drivers yet. They join with your company code.' };
  }
  const sortedDrivers = [...drivers].sort((first, second) => countJobs(first) - countJobs(second));
  return {
    options: sortedDrivers.map((driver) => ({
      value: driver.id,
      label: driver.name,
      description: describeWorkload(driver),
      leading: <InitialsAvatar name={driver.name} />,
    })),
  };
}
