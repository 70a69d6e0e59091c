import type { AssetResponse, JobDetail } from '../services/api/generated';
import type { Dimensions } from './oversize';

/** The front of a trailer rides on the truck's frame. */
const COUPLING_OVERLAP_FT = 8;

export interface RigMeasurements extends Dimensions {
  axles: number;
}

type UnitSize = Pick<
  AssetResponse,
  'lengthFt' | 'widthFt' | 'heightFt' | 'axles' | 'emptyWeightLb'
>;

type LoadSize = Pick<JobDetail, 'loadLengthFt' | 'loadWidthFt' | 'loadHeightFt' | 'loadWeightLb'>;

/** Estimates the loaded rig. A trailer's `heightFt` is its deck height. */
export function estimateRig(
  truck: UnitSize,
  trailer: UnitSize | null,
  job: LoadSize,
): RigMeasurements {
  return {
    lengthFt: trailer
      ? truck.lengthFt + Math.max(trailer.lengthFt, job.loadLengthFt) - COUPLING_OVERLAP_FT
      : Math.max(truck.lengthFt, job.loadLengthFt),
    widthFt: Math.max(truck.widthFt, trailer?.widthFt ?? 0, job.loadWidthFt),
    heightFt: Math.max(truck.heightFt, (trailer?.heightFt ?? 0) + job.loadHeightFt),
    weightLb: truck.emptyWeightLb + (trailer?.emptyWeightLb ?? 0) + job.loadWeightLb,
    axles: truck.axles + (trailer?.axles ?? 0),
  };
}
