import type { Coordinates } from './coordinates';
import type { ParseResult } from './parseResult';
import { collapseWhitespace } from './text';

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
// Groups: sign, degrees, minutes, seconds.
const ANGLE = String.raw`([-−–])?${NUMBER}(?: ?°(?: ?${NUMBER} ?['′’](?: ?${NUMBER} ?["″”])?)?)?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE}(?: ?([NS]))?(?: ?, ?| )${ANGLE}(?: ?([EW]))?\)?$`,
);
const GROUPS_PER_ANGLE = 5;

function convertToDegrees([sign, degrees, minutes = '0', seconds = '0', hemisphere]: (
  string | undefined
)[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) {
    return NaN;
  }
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/** Parses `31.7815, -103.346`, `31.7815 N 103.346 W` or `31°46'53"N 103°20'46"W`. */
export function parseCoordinates(text: string): ParseResult<Coordinates> {
  const groups = COORDINATES_PATTERN.exec(collapseWhitespace(text).toUpperCase())?.slice(1);
  if (!groups) {
    return { error: 'Enter latitude and longitude, like 31.7815, -103.3460.' };
  }
  const lat = convertToDegrees(groups.slice(0, GROUPS_PER_ANGLE));
  const lng = convertToDegrees(groups.slice(GROUPS_PER_ANGLE));
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange
    ? { value: { lat, lng } }
    : { error: 'That isn’t on the map. Latitude comes first.' };
}
