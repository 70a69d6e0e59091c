import { millisecondsInDay } from 'date-fns/constants';

import type { JobCreate, JobDetail } from '../services/api/generated';
import { formatDimension } from './dimensions';
import type { JobFormValues } from './jobFormSchema';
import { formatPickupCoordinates } from './jobLabels';
import { readFeet, readPounds } from './measurementSchemas';
import { formatMoney, parseMoney } from './money';
import { formatInteger } from './numbers';
import { getParsedValue } from './parseResult';
import { convertToInstant, convertToLocalDateTime } from './timeZones';
import { parseCoordinates } from './typedCoordinates';

const DEFAULT_PICKUP_TIME = '07:00';

/** The fields that creating and editing a job have in common. */
type JobFields = Omit<JobCreate, 'clientId' | 'count' | 'driverId'>;

export function getBlankJobValues(timeZone: string): JobFormValues {
  return {
    count: '1',
    customer: '',
    poNumber: '',
    rate: '',
    pickup: '',
    pickupCoordinates: '',
    dropoff: '',
    routeStates: ['TX'],
    date: convertToLocalDateTime(Date.now() + millisecondsInDay, timeZone).date,
    time: DEFAULT_PICKUP_TIME,
    loadDesc: '',
    loadLengthFt: '',
    loadWidthFt: '',
    loadHeightFt: '',
    loadWeightLb: '',
    oversize: false,
    driverId: null,
    notes: '',
  };
}

export function getJobValues(job: JobDetail, timeZone: string): JobFormValues {
  return {
    count: '1',
    customer: job.customer,
    poNumber: job.poNumber ?? '',
    rate: job.rate === null ? '' : formatMoney(job.rate),
    pickup: job.pickup,
    pickupCoordinates: formatPickupCoordinates(job),
    dropoff: job.dropoff,
    routeStates: job.routeStates,
    ...convertToLocalDateTime(job.scheduledAt, timeZone),
    loadDesc: job.loadDesc,
    loadLengthFt: formatDimension(job.loadLengthFt),
    loadWidthFt: formatDimension(job.loadWidthFt),
    loadHeightFt: formatDimension(job.loadHeightFt),
    loadWeightLb: formatInteger(job.loadWeightLb),
    oversize: job.isFlaggedOversize,
    driverId: null,
    notes: job.notes ?? '',
  };
}

/** A copy of a job whose time has passed moves to tomorrow, so that it is not created overdue. */
export function getDuplicateJobValues(job: JobDetail, timeZone: string): JobFormValues {
  const values = getJobValues(job, timeZone);
  const hasPassed = Date.parse(job.scheduledAt) < Date.now();
  return hasPassed ? { ...values, date: getBlankJobValues(timeZone).date } : values;
}

/** `values` must have passed `jobFormSchema`. */
export function buildJobFields(values: JobFormValues, timeZone: string): JobFields {
  const coordinates = parseCoordinates(values.pickupCoordinates).value;
  return {
    customer: values.customer,
    poNumber: values.poNumber || null,
    rate: getParsedValue(parseMoney(values.rate)),
    pickup: values.pickup,
    pickupLat: coordinates?.lat ?? null,
    pickupLng: coordinates?.lng ?? null,
    dropoff: values.dropoff,
    routeStates: values.routeStates,
    scheduledAt: convertToInstant(values, timeZone),
    loadDesc: values.loadDesc,
    loadLengthFt: readFeet(values.loadLengthFt),
    loadWidthFt: readFeet(values.loadWidthFt),
    loadHeightFt: readFeet(values.loadHeightFt),
    loadWeightLb: readPounds(values.loadWeightLb),
    oversize: values.oversize,
    notes: values.notes || null,
  };
}
