import type { JobDetail } from '../services/api/generated';
import type { Trip } from './permitCoverage';

/** Returns the job's values in the shape that the oversize and permit coverage rules take. */
export function getJobTrip(job: JobDetail): Trip {
  return {
    load: {
      lengthFt: job.loadLengthFt,
      widthFt: job.loadWidthFt,
      heightFt: job.loadHeightFt,
      weightLb: job.loadWeightLb,
    },
    measured: {
      lengthFt: job.measuredLengthFt,
      widthFt: job.measuredWidthFt,
      heightFt: job.measuredHeightFt,
      weightLb: job.measuredWeightLb,
    },
    scheduledDate: job.tripDate,
  };
}
