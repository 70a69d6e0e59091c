// The server has the same rule, and both run test/fixtures/oversize.json.
import { DIMENSION_TOLERANCE, LEGAL_LIMITS } from '../services/api/generated/rules';
import { formatDimension } from './dimensions';
import { formatList } from './text';
import { formatWeight } from './weights';

const DIMENSIONS = ['length', 'width', 'height', 'weight'] as const;

export const DIMENSION_KEYS = {
  length: 'lengthFt',
  width: 'widthFt',
  height: 'heightFt',
  weight: 'weightLb',
} as const;

const DIMENSION_ADJECTIVES = { length: ' long', width: ' wide', height: ' high', weight: '' };

export type Dimension = (typeof DIMENSIONS)[number];

export type Dimensions<Value = number> = Record<(typeof DIMENSION_KEYS)[Dimension], Value>;

/** An absent or null entry is an unknown value, or no limit. */
export type PartialDimensions = Partial<Dimensions<number | null>>;

/** The numbers are in feet, or in pounds for weight. */
export interface ExceededLimit {
  dimension: Dimension;
  value: number;
  limit: number;
  excess: number;
}

/** The load as the office entered it and, once known, the whole rig as the driver measured it. */
export interface TripDimensions {
  load: PartialDimensions;
  measured?: PartialDimensions | null;
}

/** Compares the greater of each load and measured value with its limit. */
export function findExceededLimits(
  { load, measured }: TripDimensions,
  limits: PartialDimensions = LEGAL_LIMITS,
): ExceededLimit[] {
  return DIMENSIONS.flatMap((dimension) => {
    const key = DIMENSION_KEYS[dimension];
    const value = Math.max(load[key] ?? 0, measured?.[key] ?? 0);
    const limit = limits[key] ?? Infinity;
    const excess = value - limit;
    return excess > DIMENSION_TOLERANCE ? [{ dimension, value, limit, excess }] : [];
  });
}

export function isOversize(trip: TripDimensions & { isFlagged: boolean }): boolean {
  return trip.isFlagged || findExceededLimits(trip).length > 0;
}

/** "13′ 6″", or "46,000 lb" for weight. */
export function formatMeasurement(dimension: Dimension, value: number): string {
  return dimension === 'weight' ? formatWeight(value) : formatDimension(value);
}

/** Length, width and height: "64′ 0″ × 8′ 6″ × 13′ 6″". */
export function formatSize({ lengthFt, widthFt, heightFt }: Omit<Dimensions, 'weightLb'>): string {
  return [lengthFt, widthFt, heightFt].map(formatDimension).join(' × ');
}

/** "10′ 0″ wide". */
export function formatExceededValue({ dimension, value }: ExceededLimit): string {
  return formatMeasurement(dimension, value) + DIMENSION_ADJECTIVES[dimension];
}

/** "1′ 6″ over legal width and 2,000 lb over legal weight". */
export function describeLegalExcess(exceededLimits: readonly ExceededLimit[]): string {
  return formatList(
    exceededLimits.map(
      ({ dimension, excess }) => `${formatMeasurement(dimension, excess)} over legal ${dimension}`,
    ),
  );
}
