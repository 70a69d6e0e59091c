export interface Coordinates {
  lat: number;
  lng: number;
}

/** A center, and the degrees from edge to edge. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

const EARTH_RADIUS_MILES = 3958.8;
const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const MIN_DISTANCE_MILES = 0.1;
const MIN_REGION_SPAN_DEGREES = 0.06;
const REGION_PADDING_FACTOR = 1.6;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMiles(origin: Coordinates, target: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(target.lat - origin.lat) / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(target.lat)) *
      Math.sin(convertToRadians(target.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function getCompassDirection(origin: Coordinates, target: Coordinates): string | undefined {
  const eastDegrees = (target.lng - origin.lng) * Math.cos(convertToRadians(origin.lat));
  const northDegrees = target.lat - origin.lat;
  const turnFraction = Math.atan2(eastDegrees, northDegrees) / (2 * Math.PI);
  return COMPASS_DIRECTIONS.at(Math.round(turnFraction * COMPASS_DIRECTIONS.length));
}

/** Returns "31.7815, -103.3460", which is exact to about 35 ft. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** Returns where `target` lies as seen from `origin`: "2.4 mi NE", "38 mi W" or "Right here". */
export function formatRelativePosition(origin: Coordinates, target: Coordinates): string {
  const distanceMiles = getDistanceMiles(origin, target);
  if (distanceMiles < MIN_DISTANCE_MILES) {
    return 'Right here';
  }
  const fractionDigits = distanceMiles < 9.95 ? 1 : 0;
  return `${distanceMiles.toFixed(fractionDigits)} mi ${getCompassDirection(origin, target)}`;
}

/** Returns a region that shows every position with a margin, or null for no positions. */
export function getEnclosingRegion(positions: Coordinates[]): MapRegion | null {
  if (positions.length === 0) {
    return null;
  }
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latSpan: getPaddedSpan(north - south, 180),
    lngSpan: getPaddedSpan(east - west, 360),
  };
}

function getPaddedSpan(spanDegrees: number, maxSpanDegrees: number): number {
  const paddedSpanDegrees = Math.max(spanDegrees * REGION_PADDING_FACTOR, MIN_REGION_SPAN_DEGREES);
  return Math.min(paddedSpanDegrees, maxSpanDegrees);
}
