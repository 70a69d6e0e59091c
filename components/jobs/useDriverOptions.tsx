import { useDrivers } from '../../hooks/useDrivers';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { joinDetails } from '../../utils/text';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import type { SelectOption } from '../ui/SelectSheet';

interface DriverOptions {
  options: SelectOption<string>[];
  /** Why `options` is empty. Undefined when it is not. */
  emptyMessage?: string;
}

/** The active drivers as choices, those with no load in progress first. */
export function useDriverOptions(): DriverOptions {
  const { data: drivers, error } = useDrivers();
  if (!drivers) {
    return {
      options: [],
      emptyMessage: error ? `Drivers didn’t load. ${getErrorMessage(error)}` : 'Loading drivers…',
    };
  }
  if (drivers.length === 0) {
    return { options: [], emptyMessage: 'No drivers yet. They join with your company code.' };
  }
  const sortedDrivers = [...drivers.filter(({ job }) => !job), ...drivers.filter(({ job }) => job)];
  return {
    options: sortedDrivers.map(({ id, name, job }) => ({
      value: id,
      label: name,
      description: job ? joinDetails(`On #${job.ticketNumber}`, job.loadDesc) : 'Not on a load',
      leading: <InitialsAvatar name={name} />,
    })),
  };
}
